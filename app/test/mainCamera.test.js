import { openMainCamera } from "../src/device/mainCamera";

/** A browser with cameras of these labels, which gives the first for "environment", and has one open at a time. */
function browserWith(labels, { broken } = {}) {
  let isOpen = false;
  return {
    enumerateDevices: async () => labels.map((label) => ({ label, deviceId: label })),
    async getUserMedia({ video }) {
      const deviceId = video.deviceId?.exact ?? labels[0];
      if (isOpen || deviceId === broken) throw new Error("Could not start video source");
      isOpen = true;
      const tracks = () => [{ getSettings: () => ({ deviceId }), stop: () => (isOpen = false) }];
      return { deviceId, getTracks: tracks, getVideoTracks: tracks };
    },
  };
}

const ANDROID = [
  "camera2 2, facing back",
  "camera2 1, facing front",
  "camera2 10, facing back",
  "camera2 0, facing back",
];

test.each([
  ["the main camera takes the ultra-wide one's place", browserWith(ANDROID), ANDROID[3]],
  ["the browser's choice stays if the main one fails", browserWith(ANDROID, { broken: ANDROID[3] }), ANDROID[0]],
  [
    "the browser's choice stays where cameras have other names",
    browserWith(["Rückkamera", "Frontkamera"]),
    "Rückkamera",
  ],
])("%s", async (_, browser, opened) => {
  expect((await openMainCamera(browser)).deviceId).toBe(opened);
});
