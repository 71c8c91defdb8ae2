// What the walks cannot promise: that work done with no signal goes in by itself, and not merely is kept.
import { factsOf } from "./ledger";
import { comeToRest, newWorld } from "./world";

let world, measurer, supervisor;
beforeEach(async () => {
  world = await newWorld(1);
  [measurer, supervisor] = world.phones;
});
afterEach(() => world.phones.forEach((phone) => phone.stop()));

const onServer = (id) => world.ledger.onServer.get(id);
const movesOf = (id) => onServer(id).statusEvents.map(({ toStatus }) => toStatus);
const problemOf = (id) => measurer.app.currentWork().submissions[id]?.problem;

async function then(act) {
  await act();
  await world.network.untilQuiet();
}

const apply = (phone, edit) => then(() => phone.screen.editor.apply(edit));

const setWidth = (phone, position, widthMm) =>
  apply(phone, { type: "setWidth", ids: [phone.screen.editor.tally.live[position].id], widthMm });

/** Analyses the open bundle on the phone, corrects it, and taps "Submit when online". Resolves to the volume shown. */
async function tallyOnPhone(analysis) {
  await measurer.analyse(analysis);
  await setWidth(measurer, 0, 222);
  await then(() => measurer.finish());
  return measurer.screen.editor.tally.volumeM3;
}

function measureOffline(fields) {
  measurer.isOffline = true;
  return measurer.measure(fields);
}

async function expectSubmitted(id, volumeM3) {
  await comeToRest(world);
  expect(onServer(id)).toMatchObject({ status: "submitted", volumeM3 });
  expect(measurer.app.currentWork().submissions).toEqual({});
  expect([...measurer.disk.files.keys()].filter((path) => /photos|analyses|edits/.test(path))).toEqual([]);
}

const MISHAPS = ["lostRequest", "lostReply", "lostReplyAndSignal", "lateRequest", "slowReply"];

describe.each(["upload", "save", "submission"].map((message, position) => [message, position]))(
  "photo, analysis, edits and submission arrive in order, once, when the %s meets",
  (_, position) => {
    test.each(MISHAPS)("%s and a restart", async (mishap) => {
      const id = await measureOffline();
      const volumeM3 = await tallyOnPhone();
      await measurer.restart();
      Object.assign(measurer, { isOffline: false, mishaps: [...Array(position).fill(null), mishap] });
      await then(measurer.sync);
      expect(measurer.mishaps).toEqual([]);
      await measurer.restart();
      await expectSubmitted(id, volumeM3);
      expect([movesOf(id), onServer(id).version]).toEqual([["analysing", "draft", "submitted"], 4]);
    });
  },
);

test.each(["slowReply", "lostReplyAndSignal"])("the phone's tally replaces the server's after a %s", async (mishap) => {
  measurer.mishaps = [mishap];
  const id = await measurer.measure();
  expect(onServer(id).status).toBe("draft");
  await expectSubmitted(id, await tallyOnPhone({ markerFit: null }));
});

test("if a colleague has corrected the server's tally meanwhile, both people's edits can be had", async () => {
  measurer.mishaps = ["slowReply"];
  const id = await measurer.measure();
  await tallyOnPhone();
  await then(() => supervisor.open(id));
  await setWidth(supervisor, 1, 333);
  await then(supervisor.sync);
  await comeToRest(world);
  expect([onServer(id).status, problemOf(id), measurer.screen.listed]).toEqual(["draft", "edits", [id]]);

  await then(() => measurer.open(id));
  await measurer.app.applyAgain(measurer.screen);
  await comeToRest(world);
  expect([onServer(id).status, factsOf(onServer(id))]).toEqual(["draft", ["width 222", "width 333"]]);
});

test("when the server's own analysis comes to another total, the bundle stays a draft, and the phone knows why", async () => {
  const id = await measureOffline({ thicknessMm: 40 });
  await measurer.analyse({ isUsable: false, markerFit: null });
  await then(() => measurer.finish());
  await comeToRest(world);
  expect([onServer(id).status, problemOf(id)]).toEqual(["draft", "total"]);
});

test("an edit takes a waiting submission back", async () => {
  const id = await measureOffline();
  await tallyOnPhone();
  await apply(measurer, { type: "changeForm", changes: { grade: "7" } });
  await comeToRest(world);
  expect([onServer(id).status, factsOf(onServer(id))]).toEqual(["draft", ["grade 7", "width 222"]]);
});

test("a submission whose reply was lost is not made again after a redo request", async () => {
  const id = await measureOffline();
  await tallyOnPhone();
  Object.assign(measurer, { isOffline: false, mishaps: [null, null, "lostReplyAndSignal"] });
  await then(measurer.sync);
  await then(() => supervisor.open(id));
  await then(() => supervisor.move(["requestRedo"]));
  await comeToRest(world);
  expect([onServer(id).status, measurer.app.currentWork().submissions]).toEqual(["redo_requested", {}]);
});

test.each([
  ["never left", { isOffline: true }, 1],
  ["arrived unheard", { mishaps: ["lostReplyAndSignal"] }, 2],
])("a retake replaces a first photo that %s, and keeps the corrected form", async (_, signal, photoCount) => {
  const id = await Object.assign(measurer, signal).measure();
  await measurer.analyse();
  await setWidth(measurer, 2, 444);
  await apply(measurer, { type: "changeForm", changes: { grade: "7", markerSideMm: 97 } });
  await then(() => measurer.retake());
  const { localId } = measurer.screen.measurement.upload;
  await expectSubmitted(id, await tallyOnPhone());
  expect(factsOf(onServer(id))).toEqual(["grade 7", "width 222", `photo ${localId}`]);
  expect(onServer(id).markerSideMm).toBe(97);
  expect(movesOf(id).filter((status) => status === "analysing")).toHaveLength(photoCount);
});

test("a bundle whose code was taken keeps its tally, edits and submission through the correction", async () => {
  const id = await measureOffline({ bundleCode: world.bundles[0].bundleCode });
  const volumeM3 = await tallyOnPhone();
  await comeToRest(world);
  const { initial, send } = measurer.app.parkedUpload(id);
  await then(() => send({ ...initial, bundleCode: "free" }));
  await expectSubmitted(id, volumeM3);
  expect(onServer(id).bundleCode).toBe("free");
});
