// What the phone's system does to the app. Its events go in where native code emits them, below React Native's own
// AppState, Keyboard and Linking.
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { serverAddress } from "../src/api/client";
import { ServerModal } from "../src/components/signIn/ServerModal";
import { RootNavigator } from "../src/navigation/RootNavigator";
import { CameraScreen } from "../src/screens/CameraScreen";
import { HelpScreen } from "../src/screens/HelpScreen";
import { SignInScreen } from "../src/screens/SignInScreen";
import { useMeasurementsStore } from "../src/state/measurementsStore";
import { endSession } from "../src/state/sessionStore";
import { keepInSync, syncNow } from "../src/sync/sync";
import { appInviteLink } from "../src/utils/inviteLink";
import { factory } from "./support/nativeCamera";
import { freshPhone, measurementOf, queue, queueBundles } from "./support/phone";
import { renderScreen } from "./support/renderScreen";
import { refusal } from "./support/standInServer";

jest.mock("react-native/Libraries/AppState/AppState", () =>
  jest.requireActual("react-native/Libraries/AppState/AppState"),
);
jest.mock("react-native/Libraries/AppState/NativeAppState", () => ({
  getConstants: () => ({ initialAppState: "active" }),
  getCurrentAppState() {},
  addListener() {},
  removeListeners() {},
}));
jest.mock("react-native/Libraries/Linking/Linking", () => jest.requireActual("react-native/Libraries/Linking/Linking"));
jest.mock("react-native/Libraries/Linking/NativeLinkingManager", () => ({
  getInitialURL: jest.fn(async () => null),
  addListener() {},
  removeListeners() {},
}));
const NativeLinking = jest.requireMock("react-native/Libraries/Linking/NativeLinkingManager");

let server;
beforeEach(async () => (server = await freshPhone()));
afterEach(() => jest.useRealTimers());

const emit = (event, details) => act(async () => DeviceEventEmitter.emit(event, details));
const enter = (state) => emit("appStateDidChange", { app_state: state });
const button = (name) => screen.getByRole("button", { name });

describe("the background", () => {
  afterEach(() => enter("active"));

  test("stops the camera, and it is ready again on return", async () => {
    await renderScreen(CameraScreen);
    await waitFor(() => expect(button("Take photo")).toBeEnabled());
    await enter("background");
    expect(factory.isRunning).toBe(false);
    await enter("active");
    await waitFor(() => expect(button("Take photo")).toBeEnabled());
  });

  test("a camera that was allowed in the settings meanwhile starts on return", async () => {
    factory.cameraPermissionStatus = "denied";
    await renderScreen(CameraScreen);
    await screen.findByText("The camera is not allowed");
    await enter("background");
    factory.cameraPermissionStatus = "authorized";
    await enter("active");
    await waitFor(() => expect(button("Take photo")).toBeEnabled());
  });

  test("stops the polling, and on return the phone sends and fetches at once", async () => {
    jest.useFakeTimers();
    const stop = keepInSync();
    await enter("background");
    await syncNow();
    const reachable = global.fetch;
    global.fetch = jest.fn(() => Promise.reject(new TypeError("Network request failed")));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(global.fetch).not.toHaveBeenCalled();

    await queueBundles("7");
    await jest.advanceTimersByTimeAsync(1);
    const colleagues = server.store(measurementOf());
    global.fetch = reachable;
    await enter("active");
    stop();
    jest.useRealTimers();
    await waitFor(() => expect(queue()).toEqual([]));
    await waitFor(() => expect(useMeasurementsStore.getState().summaries.has(colleagues.id)).toBe(true));
  });
});

test.each([
  ["Sign in", () => renderScreen(SignInScreen)],
  ["a page", () => renderScreen(HelpScreen)],
  ["a sheet", () => render(<ServerModal address="" onClose={() => {}} />)],
])("%s ends above the keyboard while it is open", async (_, show) => {
  await show();
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  const padding = () => StyleSheet.flatten(frame().props.style).paddingBottom;
  await act(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 640 } } }));
  await emit("keyboardWillShow", { endCoordinates: { screenY: 380, height: 260 } });
  expect(padding()).toBe(260);
  await emit("keyboardWillHide", { endCoordinates: { screenY: 640, height: 260 } });
  expect(padding()).toBe(0);
});

describe("an invite link", () => {
  const OTHER_SERVER = "https://192.0.2.10:8443";
  beforeEach(() => endSession());

  test("that starts the app opens Join with its code", async () => {
    NativeLinking.getInitialURL.mockResolvedValueOnce(appInviteLink({ server: serverAddress(), code: "ACDEFGHJ" }));
    render(<RootNavigator />);
    expect(await screen.findByLabelText("Invite code")).toHaveDisplayValue("ACDEFGHJ");
    expect(screen.queryByLabelText("Server address")).toBeNull();
  });

  test("changes the server only once the user has agreed, be its disk full or not", async () => {
    render(<RootNavigator />);
    await screen.findByRole("button", { name: "Sign in" });
    await emit("url", { url: appInviteLink({ server: OTHER_SERVER, code: "ACDEFGHJ" }) });
    expect(screen.getByLabelText("Server address")).toHaveDisplayValue(OTHER_SERVER);
    expect(serverAddress()).not.toBe(OTHER_SERVER);

    server.interceptors.push(() => refusal(507, "disk_full"));
    await act(async () => fireEvent.press(button("Connect")));
    await waitFor(() => expect(serverAddress()).toBe(OTHER_SERVER));
    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("ACDEFGHJ");
  });
});
