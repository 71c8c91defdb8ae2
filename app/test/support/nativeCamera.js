import { File, Paths } from "expo-file-system";
import { View } from "react-native";

// Stands in for the native half of vision-camera only, in the shapes of its *.nitro.ts specs. The library's own hooks
// and components run for real above it.

const subscription = { remove() {} };

export const backCamera = { id: "back-wide", position: "back", hasTorch: true, physicalDevices: [] };

export const controller = { setTorchMode: jest.fn(async () => {}), dispose() {} };

export const photoOutput = {
  capturePhotoToFile: jest.fn(async () => {
    const file = new File(Paths.cache, "capture.jpg");
    file.write("full-size photo");
    return { filePath: file.uri.replace("file://", "") };
  }),
};

function createSession() {
  const listeners = {};
  const listenFor = (event) => (listener) => {
    listeners[event] = listener;
    return subscription;
  };
  const run = (isRunning, event) => async () => {
    const wasRunning = factory.isRunning;
    factory.isRunning = isRunning;
    if (wasRunning !== isRunning) listeners[event]?.();
  };
  return {
    configure: async (connections) => connections.map(() => controller),
    start: run(true, "started"),
    stop: run(false, "stopped"),
    addOnStartedListener: listenFor("started"),
    addOnStoppedListener: listenFor("stopped"),
    addOnErrorListener: listenFor("error"),
  };
}

/** `answerToPrompt` is the status that the system's permission prompt leaves; `isRunning` follows the session. */
export const factory = {
  cameraPermissionStatus: "authorized",
  answerToPrompt: "authorized",
  isRunning: false,
  requestCameraPermission: async () => (factory.cameraPermissionStatus = factory.answerToPrompt) === "authorized",
  createDeviceFactory: async () => ({
    cameraDevices: [backCamera],
    getDefaultCamera: (position) => (position === "back" ? backCamera : undefined),
    addOnCameraDevicesChangedListener: () => subscription,
  }),
  createCameraSession: async () => createSession(),
  createPhotoOutput: jest.fn(() => photoOutput),
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
};

export const nitroModules = {
  NitroModules: { createHybridObject: () => factory },
  getHostComponent: () => View,
  callback: (f) => ({ f }),
};
