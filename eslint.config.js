import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import importPlugin from "eslint-plugin-import";
import globals from "globals";

// The folders of the project that each folder may import, besides itself. Tests and benchmarks may import any.
const MAY_IMPORT = {
  core: [],
  vision: ["core"],
  server: ["core", "vision"],
  cli: ["core", "vision", "server"],
  app: ["core", "vision"],
  training: ["core", "vision"],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), "e2e", "bench"];

const importZones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: folder,
  from: FOLDERS.filter((other) => other !== folder && !allowed.includes(other)),
  message: `${folder}/ may import ${allowed.join(", ") || "no other folder"}.`,
}));

// The steps of an analysis, in order. None may import a later one, nor the part that needs Node.
const VISION_STEPS = [
  "picture",
  "markers",
  "looks",
  "outlines",
  "stacks",
  "joints",
  "edges",
  "plane",
  "doubts",
  "node",
];
const stepZones = [
  ...VISION_STEPS.slice(0, -1).map((step, i) => ({
    target: `vision/${step}`,
    from: VISION_STEPS.slice(i + 1).map((later) => `vision/${later}`),
    message: "A step may import only those before it.",
  })),
  { target: "vision/*.js", from: "vision/node", message: "The analysis must run outside Node too." },
  { target: "app/analyser", from: "vision/node", message: "The phone's analyser runs in a browser." },
  { target: "app/src", from: "vision", message: "Only app/analyser, which runs in a Worker, may analyse." },
];

const TESTS = ["**/test/**", "**/*.test.js"];
const SPOKEN_PROPS = ["accessibilityLabel", "accessibilityHint", "aria-label", "label", "placeholder", "title", "hint"];

export default defineConfig([
  globalIgnores(["data", "app/dist", "app/android", "app/ios", "**/.expo", "training/work", "test-results"]),
  {
    ignores: ["app/**"],
    extends: [js.configs.recommended],
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: "latest", sourceType: "module" },
    // Only the project's own modules are read for their exports:
    // many packages declare theirs in ways lint can't follow.
    settings: { "import/ignore": ["node_modules"] },
  },
  { files: ["app/**/*.js", "app/**/*.mjs"], extends: [expo] },
  { ignores: ["app/**", "core/**", "vision/**"], languageOptions: { globals: globals.nodeBuiltin } },
  { files: ["app/*.config.js", "app/scripts/**", "app/test/**"], languageOptions: { globals: globals.node } },
  { files: ["app/test/**", "app/**/*.test.js"], languageOptions: { globals: globals.jest } },
  // These hand functions to a browser page.
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "no-var": "error",
      "prefer-const": ["error", { destructuring: "all" }],
      "import/default": "error",
      "import/named": "error",
      "import/namespace": "error",
      "import/no-duplicates": "error",
    },
  },
  {
    ignores: ["app/**"],
    // Packages are left to npm; those of training/ are not installed by default.
    rules: { "import/no-unresolved": ["error", { ignore: ["^[^.]"] }] },
  },
  {
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: [...importZones, ...stepZones] }],
    },
  },
  {
    files: ["core/**"],
    ignores: TESTS,
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }],
    },
  },
  {
    files: ["vision/**"],
    ignores: [...TESTS, "vision/node/**"],
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-imports": ["error", { patterns: ["sharp", "onnxruntime-*", "heic-decode", "libheif-js"] }],
    },
  },
  { files: ["core/test/**", "vision/test/**", "vision/node/**"], languageOptions: { globals: globals.nodeBuiltin } },
  {
    files: ["app/App.js", "app/src/**/*.js"],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": { include: SPOKEN_PROPS },
          // Only these calls return markup; the strings passed to any other are keys and options.
          callees: { include: ["map", "flatMap", "memo", "forwardRef", "useMemo", "useCallback"] },
          // Digits and signs read the same in every language.
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
]);
