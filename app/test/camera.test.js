import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Accelerometer } from "expo-sensors";
import { Linking } from "react-native";
import { documents } from "../src/device/files";
import { CameraScreen } from "../src/screens/CameraScreen";
import { currentWork } from "../src/state/workStore";
import { controller, factory, photoOutput } from "./support/nativeCamera";
import { cameraPhoto, freshPhone } from "./support/phone";
import { renderScreen } from "./support/renderScreen";

// The library's own code runs, above a stand-in for its native module.
jest.mock("../../node_modules/expo-image-picker/src/ExponentImagePicker", () => ({
  launchImageLibraryAsync: jest.fn(),
}));
const NativeImagePicker = jest.requireMock("../../node_modules/expo-image-picker/src/ExponentImagePicker");

beforeEach(async () => {
  await freshPhone();
  jest.clearAllMocks();
  Object.assign(factory, { cameraPermissionStatus: "authorized", answerToPrompt: "authorized" });
});

const button = (name) => screen.getByRole("button", { name });

async function openLiveCamera() {
  const navigator = await renderScreen(CameraScreen, { otherRoutes: ["Help"] });
  await waitFor(() => expect(button("Take photo")).toBeEnabled());
  return navigator;
}

test("the shutter takes one photo of 12 MP, however often it is tapped, and moves it out of the cache", async () => {
  await openLiveCamera();
  const shutter = button("Take photo");
  await act(async () => [1, 2].forEach(() => fireEvent.press(shutter)));
  await screen.findByText("Check the photo");

  expect(factory.createPhotoOutput.mock.calls[0][0]).toMatchObject({
    targetResolution: { width: 3024, height: 4032 },
    containerFormat: "jpeg",
  });
  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledTimes(1);
  expect(await documents.readText(currentWork().captures[0].photoPath)).toBe("full-size photo");
  expect(new File(Paths.cache, "capture.jpg").exists).toBe(false);
});

test("a capture that fails says so, and the shutter works again", async () => {
  await openLiveCamera();
  photoOutput.capturePhotoToFile.mockRejectedValueOnce(new Error("No space left on device"));
  fireEvent.press(button("Take photo"));
  await screen.findByText(/No space left on device/);
  expect(button("Take photo")).toBeEnabled();
});

test("the torch follows its switch", async () => {
  await openLiveCamera();
  fireEvent.press(screen.getByRole("switch", { name: "Torch" }));
  await waitFor(() => expect(controller.setTorchMode).toHaveBeenLastCalledWith("on"));
});

test("the first visit asks for permission, and then starts the camera", async () => {
  factory.cameraPermissionStatus = "not-determined";
  await openLiveCamera();
  expect(factory.isRunning).toBe(true);
});

test("without permission the screen explains, opens the settings, and still takes a photo from the gallery", async () => {
  Object.assign(factory, { cameraPermissionStatus: "not-determined", answerToPrompt: "denied" });
  await renderScreen(CameraScreen);
  await screen.findByText("The camera is not allowed");
  fireEvent.press(button("Open settings"));
  expect(Linking.openSettings).toHaveBeenCalled();

  NativeImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [cameraPhoto("picked")] });
  fireEvent.press(button("Choose a photo"));
  await screen.findByText("Check the photo");
  expect(NativeImagePicker.launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    quality: 1,
    allowsEditing: false,
  });
  expect(await documents.readText(currentWork().captures[0].photoPath)).toBe("picked");
});

test("the level coaches without blocking the shutter, and it and the camera stop when the screen is left", async () => {
  const addListener = jest.spyOn(Accelerometer, "addListener");
  const navigator = await openLiveCamera();
  const report = addListener.mock.lastCall[0];
  const remove = jest.spyOn(addListener.mock.results.at(-1).value, "remove");

  // These tests run as iOS, where an upright phone reads -1 g along y.
  act(() => report({ x: 0, y: -0.8, z: -0.6 }));
  expect(screen.getByText("Hold the phone upright")).toBeOnTheScreen();
  expect(button("Take photo")).toBeEnabled();
  act(() => report({ x: 0.02, y: -1, z: 0.03 }));
  expect(screen.queryByText("Hold the phone upright")).toBeNull();

  await act(async () => navigator.navigate("Help"));
  expect([factory.isRunning, remove.mock.calls.length]).toEqual([false, 1]);
});
