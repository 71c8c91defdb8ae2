// The phones' stores and sync code need nothing of React Native, and start again far quicker without it.
module.exports = {
  rootDir: "../..",
  testMatch: ["<rootDir>/test/phones/{walks,noSignal}.js"],
  transform: { "\\.js$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  globals: { __DEV__: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true },
  // An app that was stopped in mid-request leaves the timer of that request behind.
  forceExit: true,
  testTimeout: 120_000,
};
