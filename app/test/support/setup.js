jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// The native module's stand-in gives no random bytes and no locale.
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => require("node:crypto").getRandomValues(bytes) }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB", regionCode: "GB" }] }));
