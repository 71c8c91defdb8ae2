import { ApiError } from "../src/api/client";
import { saveMeasurement } from "../src/api/measurements";
import { tallyAfter } from "../src/editing/edits";
import { startHistory } from "../src/editing/history";
import { beginEditing, editedIds, keepHistory } from "../src/state/editsStore";
import { syncNow } from "../src/sync/sync";
import { newId } from "../src/utils/newId";
import { freshPhone, measurementOf, MEASURER } from "./support/phone";
import { savedAs, twelveBoards } from "./support/sheets";

jest.mock("../src/api/measurements", () => ({
  ...jest.requireActual("../src/api/measurements"),
  saveMeasurement: jest.fn(),
}));

const EDITS = [{ type: "delete", ids: ["b2"] }];

let server;
beforeEach(async () => {
  server = await freshPhone();
  saveMeasurement.mockReset();
});

async function correctedOffline(fields) {
  const bundle = server.store(
    measurementOf({ ...twelveBoards(), id: newId(), createdBy: MEASURER.id, status: "draft", ...fields }),
  );
  await keepHistory(MEASURER.id, bundle.id, startHistory(bundle, EDITS));
  return bundle;
}

const savedIds = () => saveMeasurement.mock.calls.map(([id]) => id);

test("a draft's corrections are sent, but not while it is open", async () => {
  const { id } = await correctedOffline();
  const leave = beginEditing(id);
  await syncNow();
  expect(savedIds()).toEqual([]);
  leave();
  await syncNow();
  expect([savedIds(), await editedIds(MEASURER.id)]).toEqual([[id], []]);
});

test("those of a submitted tally, and those of an older version, wait for the user", async () => {
  await correctedOffline({ status: "submitted" });
  const overtaken = await correctedOffline();
  server.store({ ...overtaken, version: overtaken.version + 1 });
  await syncNow();
  expect(savedIds()).toEqual([]);
  expect(await editedIds(MEASURER.id)).toHaveLength(2);
});

test("a refusal is not repeated, a server fault is, and neither holds back another bundle", async () => {
  const [refused, failing, sound] = [await correctedOffline(), await correctedOffline(), await correctedOffline()];
  const statuses = { [refused.id]: 422, [failing.id]: 500 };
  saveMeasurement.mockImplementation(
    async (id) => statuses[id] && Promise.reject(new ApiError(statuses[id], { code: "no" })),
  );
  await syncNow();
  await syncNow();
  expect(savedIds().sort()).toEqual([refused.id, failing.id, failing.id, sound.id].sort());
  expect((await editedIds(MEASURER.id)).sort()).toEqual([refused.id, failing.id].sort());
});

test("those that have arrived, or whose bundle or photo is gone, are dropped", async () => {
  const [arrived, deleted, retaken] = [await correctedOffline(), await correctedOffline(), await correctedOffline()];
  server.store(savedAs(arrived, tallyAfter(arrived, EDITS)));
  server.delete(deleted.id);
  server.store({ ...retaken, photoId: "another", version: retaken.version + 1 });
  await syncNow();
  expect([savedIds(), await editedIds(MEASURER.id)]).toEqual([[], []]);
});
