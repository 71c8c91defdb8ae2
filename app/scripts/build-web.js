// Builds the web app into app/dist, or into the folder given as the argument.
const { execFileSync } = require("node:child_process");
const path = require("node:path");
const { generateSW } = require("workbox-build");
const { buildAnalyser } = require("./build-analyser");

const appDir = path.dirname(require.resolve("../package.json"));
const outputDir = path.resolve(process.argv[2] ?? path.join(appDir, "dist"));

execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--output-dir", outputDir],
  // Progress goes to standard error, because `npm pack` prints its result on standard output.
  { cwd: appDir, stdio: ["ignore", 2, 2], env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
);

buildAnalyser(path.join(outputDir, "analyser"));

// The service worker keeps the page, so that it opens without a connection. The app itself fetches the analyser later.
generateSW({
  globDirectory: outputDir,
  globPatterns: ["**/*"],
  globIgnores: ["metadata.json", "analyser/*"],
  swDest: path.join(outputDir, "service-worker.js"),
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  ignoreURLParametersMatching: [/./],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
}).then(({ warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
});
