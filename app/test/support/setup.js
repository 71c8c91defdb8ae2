jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// The native module's stand-in gives no random bytes and no locale.
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => require("node:crypto").getRandomValues(bytes) }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB", regionCode: "GB" }] }));

// Node's FormData would hide what a phone does with a file, so the tests use React Native's, as Expo patches it.
global.FormData = require("react-native/Libraries/Network/FormData").default;
jest.requireActual("expo/src/winter/FormData").installFormDataPatch(global.FormData);

jest.mock("react-native-nitro-modules", () => require("./nativeCamera").nitroModules);

jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

// The player extends a native class that has no stand-in, and the icon font would load after a test has ended.
jest.mock("expo-video", () => ({}));
jest.mock("@expo/vector-icons/Ionicons", () => require("react-native").Text);
