// What becomes of unsent work. The same promises are tried against the real server in test/phones.
import { tallyAfter } from "../src/editing/edits";
import { fateOf } from "../src/editing/fate";
import { record, startHistory, undo } from "../src/editing/history";
import { currentBundle } from "../src/state/currentBundle";
import { changeHistory, currentHistory, keepHistory, useEditsStore } from "../src/state/editsStore";
import { userFiles } from "../src/state/userFiles";
import { keepCapture, queueBundle } from "../src/sync/outbox";
import { pushEdits } from "../src/sync/pushEdits";
import { syncNow } from "../src/sync/sync";
import { flushQueue } from "../src/sync/uploader";
import { newId } from "../src/utils/newId";
import { cameraPhoto, FORM, freshPhone, measurementOf, MEASURER } from "./support/phone";
import { savedAs, twelveBoards } from "./support/sheets";
import { refusal } from "./support/standInServer";

const DELETE_2 = { type: "delete", ids: ["b2"] };
const DELETE_3 = { type: "delete", ids: ["b3"] };

let server;
let saves;
let mishaps;

beforeEach(async () => {
  server = await freshPhone();
  useEditsStore.setState({}, true);
  [saves, mishaps] = [[], new Map()];
  const otherRoutes = global.fetch;
  global.fetch = async (address, request) => {
    if (request.method !== "PUT") return otherRoutes(address, request);
    const stored = server.measurements.get(address.split("/").at(-1));
    const sent = JSON.parse(request.body);
    saves.push(stored.id);
    const save = () => new Response(JSON.stringify(server.store({ ...stored, ...sent, version: stored.version + 1 })));
    if (sent.version !== stored.version) return refusal(409, "version_conflict");
    return mishaps.has(stored.id) ? mishaps.get(stored.id)(save) : save();
  };
});

const loseReply = (save) => save() && Promise.reject(new TypeError("Network request failed"));
const draftOf = (fields) => measurementOf({ ...twelveBoards(), id: newId(), createdBy: MEASURER.id, ...fields });
const storedIds = () => userFiles(MEASURER.id, "edits").keys();
const fateOfBundle = ({ id }) => fateOf(currentHistory(MEASURER.id, id), currentBundle(id), MEASURER);
const deletedOnServer = ({ id }) => server.measurements.get(id).boards.flatMap((one) => (one.deleted ? one.id : []));
const colleagueSaves = (bundle, edit) => server.store(savedAs(bundle, tallyAfter(bundle, [edit])));

async function correctedOffline(fields) {
  const bundle = server.store(draftOf(fields));
  await keepHistory(MEASURER.id, bundle.id, startHistory(bundle, [DELETE_2]));
  return bundle;
}

test.each(["draft", "redo_requested"])("corrections are sent in %s, and leave the phone's disk", async (status) => {
  const bundle = await correctedOffline({ status });
  await syncNow();
  expect([deletedOnServer(bundle), await storedIds()]).toEqual([["b2"], []]);
});

test("undo reaches past a save, and is sent in its turn", async () => {
  const bundle = await correctedOffline();
  await syncNow();
  await changeHistory(MEASURER.id, bundle.id, undo);
  expect(await storedIds()).toEqual([bundle.id]);
  await syncNow();
  expect([deletedOnServer(bundle), await storedIds()]).toEqual([[], []]);
});

test("a change of status alone is no conflict", async () => {
  const bundle = await correctedOffline({ status: "redo_requested" });
  server.store({ ...bundle, status: "draft", version: bundle.version + 1 });
  await syncNow();
  expect(deletedOnServer(bundle)).toEqual(["b2"]);
});

test.each([
  ["a further edit", (history) => record(history, DELETE_3), ["b2", "b3"]],
  ["an undo", undo, []],
])("%s after a save whose reply was lost is sent", async (_, step, deleted) => {
  const bundle = await correctedOffline();
  mishaps.set(bundle.id, loseReply);
  await syncNow();
  mishaps.clear();
  await changeHistory(MEASURER.id, bundle.id, step);
  await syncNow();
  expect([deletedOnServer(bundle), await storedIds()]).toEqual([deleted, []]);
});

test("a save whose reply was lost is known for what it is, also under a colleague's later change", async () => {
  const bundle = await correctedOffline();
  mishaps.set(bundle.id, loseReply);
  await syncNow();
  colleagueSaves(server.measurements.get(bundle.id), { type: "changeForm", changes: { grade: "B" } });
  await syncNow();
  expect([saves, await storedIds()]).toEqual([[bundle.id], []]);
});

const splitOf2 = ({ boards }) => ({
  type: "replace",
  ids: ["b2"],
  parts: [{ id: "part", polygon: boards[1].polygon }],
});
const moved = (fields) => (bundle) => server.store({ ...bundle, ...fields, version: bundle.version + 1 });

test.each([
  ["corrects another board", "overtaken", (bundle) => colleagueSaves(bundle, DELETE_3)],
  ["splits that board", "overtaken", (bundle) => colleagueSaves(bundle, splitOf2(bundle))],
  ["retakes", "retaken", moved({ photoId: "another" })],
  ["submits", "closed", moved({ status: "submitted" })],
  ["deletes", "deleted", ({ id }) => server.delete(id)],
])("when a colleague %s, the corrections are kept as %s", async (_, fate, act) => {
  const bundle = await correctedOffline();
  act(bundle);
  await syncNow();
  await syncNow();
  expect([fateOfBundle(bundle), saves, await storedIds()]).toEqual([fate, [], [bundle.id]]);
});

test("a refusal is not repeated, a server fault is, and neither holds back another bundle", async () => {
  const [refused, failing, sound] = [await correctedOffline(), await correctedOffline(), await correctedOffline()];
  mishaps.set(refused.id, () => refusal(409, "bundle_code_taken")).set(failing.id, () => refusal(500, "internal"));
  await syncNow();
  await syncNow();
  expect(saves.sort()).toEqual([refused.id, failing.id, failing.id, sound.id].sort());
  expect([refused, failing, sound].map(fateOfBundle)).toEqual(["refused", "due", null]);
});

test("corrections of a bundle that is still queued wait behind its upload, and follow it", async () => {
  const capture = await keepCapture(cameraPhoto("photo"));
  await queueBundle(capture, FORM);
  const bundle = draftOf({ id: capture.id, photoId: capture.id, version: null });
  await keepHistory(MEASURER.id, bundle.id, startHistory(bundle, [DELETE_2]));
  await pushEdits();
  expect(fateOfBundle(bundle)).toBe("waiting");

  server.store({ ...bundle, version: 1 });
  await flushQueue();
  await syncNow();
  expect([deletedOnServer(bundle), await storedIds()]).toEqual([["b2"], []]);
});
