import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { App } from "../App";
import { documents } from "../src/device/files";
import { currentBundle } from "../src/state/currentBundle";
import { currentHistory, loadUnsentHistories, useEditsStore } from "../src/state/editsStore";
import { openCache } from "../src/state/measurementsStore";
import { loadQueue } from "../src/state/queueStore";
import { endSession } from "../src/state/sessionStore";
import { syncNow } from "../src/sync/sync";
import { flushQueue } from "../src/sync/uploader";
import { freshPhone, measurementOf, MEASURER, queue } from "./support/phone";

// Each fixture is all that one release had stored on a phone in the middle of a day offline. Never change or remove one:
// a release that stores things differently migrates them, and adds its own.
const FIXTURES = join(__dirname, "fixtures");
const phones = readdirSync(FIXTURES).filter((name) => name.startsWith("phone-"));

// The bundles with corrections that a fixture holds, beside the four that every one has.
const CORRECTED = { "phone-0.1.0.json": 0, "phone-a3a8428.json": 2 };

async function restorePhone(name) {
  const stored = JSON.parse(readFileSync(join(FIXTURES, name), "utf8"));
  const server = await freshPhone();
  endSession();
  await openCache(null);
  useEditsStore.setState({}, true);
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
    expect(screen.getAllByTestId("bundle")).toHaveLength(4 + CORRECTED[name]);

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

  test("asks before its waiting retake wipes corrections", async () => {
    const server = await restorePhone(name);
    const { measurementId } = (await loadQueue()).find(({ kind }) => kind === "retake");
    const draft = measurementOf({ id: measurementId });
    server.store({ ...draft, boards: draft.boards.map((board) => ({ ...board, lengthMm: 3000, lengthTyped: true })) });
    await launch();
    expect(queue().find(({ kind }) => kind === "retake")).toMatchObject({ refusal: { code: "version_conflict" } });
    expect(server.uploads.map(({ id }) => id)).not.toContain(measurementId);
  });
});

test("the corrections that a3a8428 stored open whole, with their redo, and an overtaken one can be read", async () => {
  await restorePhone("phone-a3a8428.json");
  global.fetch = () => Promise.reject(new TypeError("Network request failed"));
  await launch();
  const row = screen.getAllByTestId("bundle").find((bundle) => within(bundle).queryByText("C-1"));
  expect(row).toHaveTextContent(/Ash.*10 pieces.*Unsent/);
  const id = (await loadUnsentHistories(MEASURER.id)).find((one) => currentBundle(one).bundleCode === "C-1");
  expect(currentHistory(MEASURER.id, id).undone).toEqual([{ type: "delete", ids: ["b4"] }]);

  expect(screen.getByText("Your edits of C-2 did not go in")).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole("button", { name: "Show" }).at(-1));
  await settle();
  expect(screen.getByText("Board 5: Width 140 mm")).toBeOnTheScreen();
});
