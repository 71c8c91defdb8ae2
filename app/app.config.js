const { version } = require("./package.json");

const APP_ID = process.env.LUMBER_APP_ID ?? "com.example.lumbermeasurement";
// Stores refuse a build whose number has not risen, so by default it is the minutes since 2026 began.
const BUILD_NUMBER = process.env.LUMBER_BUILD_NUMBER ?? String(Math.floor((Date.now() - Date.UTC(2026, 0)) / 60_000));
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER))
  throw new Error("LUMBER_BUILD_NUMBER must be a whole number below a billion.");

module.exports = {
  name: "Lumber Measurement",
  slug: "lumber-measurement",
  version,
  // Of invite links; see src/utils/inviteLink.js.
  scheme: "lumber-measurement",
  platforms: ["ios", "android", "web"],
  // Only Results turns: the navigator holds the other screens upright.
  orientation: "default",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  // The server that the sign-in screen starts with. The web build falls back on the server that it came from.
  extra: { serverUrl: process.env.LUMBER_SERVER_URL ?? "" },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: false,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSCameraUsageDescription: "The camera photographs the end of a bundle, so that its boards can be measured.",
      NSLocalNetworkUsageDescription: "Bundles are sent to your company's server, which may be on this network.",
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#000000" },
    // A backup would copy the session token, and restore bundle numbers that have been used since.
    allowBackup: false,
    permissions: ["android.permission.CAMERA"],
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    [
      "expo-image-picker",
      { photosPermission: "You can choose a photo of a bundle that you took earlier.", microphonePermission: false },
    ],
    ["expo-sensors", { motionPermission: "The level helps you hold the phone upright." }],
    ["expo-localization", { supportedLocales: ["en", "de", "es", "fr", "it", "ro", "zh-Hans", "ru"] }],
    "@react-native-community/datetimepicker",
    // Built with the iOS 27 SDK, an app without the scene life cycle does not launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "./scripts/trust-user-authorities.js",
  ],
};
