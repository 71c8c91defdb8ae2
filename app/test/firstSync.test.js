import { act, fireEvent, screen } from "@testing-library/react-native";
import { HomeScreen } from "../src/screens/HomeScreen";
import { detailFiles } from "../src/state/measurementFiles";
import { openCache, useMeasurementsStore } from "../src/state/measurementsStore";
import { currentWork } from "../src/state/workStore";
import { fillDetails } from "../src/sync/fillDetails";
import { pullChanges } from "../src/sync/pullChanges";
import { freshPhone, measurementOf, MEASURER } from "./support/phone";
import { renderScreen } from "./support/renderScreen";

let server;
beforeEach(async () => (server = await freshPhone()));

const cached = () => useMeasurementsStore.getState().summaries;
const restart = () => openCache(null).then(() => openCache(MEASURER.id));
const storedIds = async () => (await detailFiles(MEASURER.id).keys()).sort();
const idsOf = (bundles) => bundles.map(({ id }) => id).sort();
const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const storeMany = (count) =>
  Array.from({ length: count }, (_, n) => server.store(measurementOf({ createdAt: minutesAgo(count - n) })));

const pass = (_, answer) => answer();
const breakOff = () => Promise.reject(new TypeError("Network request failed"));

test("the newest rows show after one request, and a list that broke off is finished by the next sync", async () => {
  const bundles = storeMany(230);
  server.interceptors.push(pass, breakOff);
  await expect(pullChanges()).rejects.toMatchObject({ code: "unreachable" });
  expect([...cached().keys()].sort()).toEqual(idsOf(bundles.slice(30)));

  server.delete(bundles.pop().id);
  await pullChanges();
  await restart();
  expect([...cached().keys()].sort()).toEqual(idsOf(bundles));
  expect([await storedIds(), currentWork().losses]).toEqual([[], []]);
});

test("the boards of recent bundles follow, newest first, and go on after a restart", async () => {
  server.store(measurementOf({ updatedAt: "2020-01-01T00:00:00.000Z" }));
  const recent = storeMany(30);
  await pullChanges();
  server.interceptors.push(pass, breakOff);
  await expect(fillDetails()).rejects.toMatchObject({ code: "unreachable" });
  expect(await storedIds()).toEqual(idsOf(recent.slice(10)));

  await restart();
  await fillDetails();
  expect(await storedIds()).toEqual(idsOf(recent));
});

test("slow boards do not overwrite those of a later version", async () => {
  const [bundle] = storeMany(1);
  await pullChanges();
  server.interceptors.push(async (_, answer) => {
    const reply = answer();
    server.store({ ...bundle, version: 2 });
    await pullChanges();
    return reply;
  });
  await fillDetails();
  expect((await detailFiles(MEASURER.id).read(bundle.id)).version).toBe(2);
});

describe("after the server is restored", () => {
  let kept, setBack, revived;
  beforeEach(async () => {
    [kept, setBack, revived] = ["K", "S", "R"].map((bundleCode) =>
      measurementOf({ bundleCode, updatedAt: minutesAgo(60) }),
    );
    [kept, { ...setBack, status: "locked", version: 3, updatedAt: minutesAgo(1) }].forEach(server.store);
    server.store(measurementOf({ bundleCode: "G", boardCount: 7 }));
    await pullChanges();
    await fillDetails();

    server.timeline = "restored-";
    server.measurements = new Map(
      [kept, setBack, revived].map((bundle) => [bundle.id, { ...bundle, version: 10_001 }]),
    );
  });

  test("the phone agrees with it, boards too, though its first try broke off", async () => {
    server.interceptors.push(pass, breakOff);
    await expect(pullChanges()).rejects.toMatchObject({ code: "unreachable" });
    await restart();
    await pullChanges();
    await fillDetails();

    expect([...cached().keys()].sort()).toEqual(idsOf([kept, setBack, revived]));
    expect(await storedIds()).toEqual(idsOf([kept, setBack, revived]));
    expect(await detailFiles(MEASURER.id).read(setBack.id)).toEqual(server.measurements.get(setBack.id));
    expect(currentWork().losses.map(({ bundleCode, fate }) => bundleCode + fate)).toEqual(["SsetBack", "Ggone"]);
  });

  test("Home names what was lost, with its figures, until that is dismissed", async () => {
    await pullChanges();
    await renderScreen(HomeScreen);
    expect(screen.getByText("Lost or set back: S, G")).toBeOnTheScreen();
    fireEvent.press(screen.getByRole("button", { name: "Show" }));
    expect(screen.getByText(/^Spruce · 7.* · 0.096.m³ · Draft$/)).toBeOnTheScreen();
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Clear this list" })));
    expect(screen.queryByText(/Lost or set back/)).toBeNull();
  });
});
