const preset = require("jest-expo/jest-preset");

// These are published only as ES modules, so Jest must compile them like React Native's own packages.
const [uncompiled, ...others] = preset.transformIgnorePatterns;
const ES_MODULES = "uuid|";

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js", "./test/support/setup.js"],
  testMatch: ["<rootDir>/test/**/*.test.js"],
  transformIgnorePatterns: [uncompiled.replace("(?!(", `(?!(${ES_MODULES}`), ...others],
  // The first test of a file also waits for React Native to be compiled.
  testTimeout: 120_000,
};
