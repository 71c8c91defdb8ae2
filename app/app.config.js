const { version } = require("./package.json");

const APP_ID = process.env.LUMBER_APP_ID ?? "com.example.lumbermeasurement";

module.exports = {
  name: "Lumber Measurement",
  slug: "lumber-measurement",
  version,
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  // The server that the sign-in screen starts with. The web build falls back on the server that it came from.
  extra: { serverUrl: process.env.LUMBER_SERVER_URL ?? "" },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: false,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSCameraUsageDescription: "The camera photographs the end of a bundle, so that its boards can be measured.",
      NSLocalNetworkUsageDescription: "Bundles are sent to your company's server, which may be on this network.",
    },
  },
  android: {
    package: APP_ID,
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
  ],
};
