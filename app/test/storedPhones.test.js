import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../App";
import { documents } from "../src/device/files";
import { openCache } from "../src/state/measurementsStore";
import { loadQueue } from "../src/state/queueStore";
import { endSession } from "../src/state/sessionStore";
import { syncNow } from "../src/sync/sync";
import { flushQueue } from "../src/sync/uploader";
import { freshPhone, measurementOf, queue } from "./support/phone";

// Each fixture is all that one release had stored on a phone in the middle of a day offline. Never change or remove one:
// a release that stores things differently migrates them, and adds its own.
const FIXTURES = join(__dirname, "fixtures");
const phones = readdirSync(FIXTURES).filter((name) => name.startsWith("phone-"));

async function restorePhone(name) {
  const stored = JSON.parse(readFileSync(join(FIXTURES, name), "utf8"));
  const server = await freshPhone();
  endSession();
  await openCache(null);
  await AsyncStorage.multiSet(Object.entries(stored.asyncStorage));
  for (const [path, content] of Object.entries(stored.documents)) await documents.write(path, content);
  return server;
}

// Lets a sync, and all that follows from it, run to its end.
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function launch() {
  render(<App />);
  await settle();
  await act(() => syncNow().then(flushQueue));
  await settle();
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));

describe.each(phones)("%s", (name) => {
  test("opens offline, signed in, with its list, its queue, its unused photo and its last form", async () => {
    await restorePhone(name);
    global.fetch = () => Promise.reject(new TypeError("Network request failed"));
    await launch();
    expect(screen.getByText("3 bundles waiting to upload")).toBeOnTheScreen();
    expect(screen.getByText("1 upload was refused")).toBeOnTheScreen();
    expect(screen.getAllByTestId("bundle")).toHaveLength(4);

    fireEvent.press(screen.getByRole("button", { name: "Continue" }));
    await settle();
    fireEvent.press(screen.getByRole("button", { name: "Use photo" }));
    await settle();
    expect(screen.getByLabelText("Bundle code")).toHaveDisplayValue("4");
    expect(screen.getByLabelText("Thickness")).toHaveDisplayValue("38");
  });

  test("sends what was waiting", async () => {
    const server = await restorePhone(name);
    const { measurementId } = (await loadQueue()).find(({ kind }) => kind === "retake");
    server.store(measurementOf({ id: measurementId }));
    await launch();
    expect(queue()).toMatchObject([{ refusal: { code: "bundle_code_taken" } }]);
    expect(server.uploads).toMatchObject([
      { bundleCode: "2", photo: "photo of 2" },
      { bundleCode: "3", photo: "photo of 3" },
      { id: measurementId, photo: "retaken photo" },
    ]);
  });
});
