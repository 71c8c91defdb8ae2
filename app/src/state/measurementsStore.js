import { create } from "zustand";
import { headlineOf } from "../../../core/tally.js";
import { inTurn } from "../utils/concurrency";
import { detailFiles, readList, shardOf, writeList } from "./measurementFiles";
import { forgetPhotos } from "./photoCache";

const emptyCache = (userId) => ({
  userId,
  summaries: new Map(),
  details: new Map(),
  cursor: null,
  catchingUp: false,
  hasAllDetails: false,
  syncError: null,
});

/**
 * The signed-in user's copy of the account's bundles. `summaries` holds them all by id; `details` holds the full
 * measurements of those that a screen has open. `cursor` is null until the whole list has come.
 */
export const useMeasurementsStore = create(() => emptyCache(null));

const { getState, setState } = useMeasurementsStore;
const watcherCounts = new Map();
const changedShards = new Set();
const takeTurn = inTurn();

const summaryOf = ({
  boards,
  leftOut,
  statusEvents,
  survey,
  plane,
  chosenStacks,
  answers,
  tape,
  emptyGaps,
  ...summary
}) => ({ ...summary, ...(summary.tally && { tally: headlineOf(summary) }) });

/** Switches the store to the bundles stored for a user, or empties it when `userId` is null. */
export async function openCache(userId) {
  const { summaries, cursor } = userId ? await takeTurn(() => readList(userId)) : { summaries: [], cursor: null };
  changedShards.clear();
  setState({ ...emptyCache(userId), summaries: new Map(summaries.map((summary) => [summary.id, summary])), cursor });
}

/**
 * Call this before a request, and give the function that it returns the reply's {measurements, deletedIds}. Replies can
 * overtake each other, so a bundle that changed here while the request was under way is not set back.
 */
export function expectChanges() {
  const before = getState().summaries;
  const isNews = (measurement) => {
    const current = getState().summaries.get(measurement.id);
    return current === before.get(measurement.id) || measurement.version >= current?.version;
  };
  return ({ measurements = [], deletedIds = [] }) => applyChanges(measurements.filter(isNews), deletedIds);
}

async function applyChanges(measurements, deletedIds) {
  if (measurements.length === 0 && deletedIds.length === 0) return;
  const { userId, summaries: previous } = getState();
  const summaries = new Map(previous);
  const details = new Map(getState().details);
  for (const measurement of measurements) {
    summaries.set(measurement.id, summaryOf(measurement));
    if (measurement.boards && watcherCounts.has(measurement.id)) keepDetail(details, measurement);
    changedShards.add(shardOf(measurement.id));
  }
  for (const id of deletedIds) {
    summaries.delete(id);
    details.delete(id);
    changedShards.add(shardOf(id));
  }
  setState({ summaries, details });

  const files = detailFiles(userId);
  await Promise.all([
    files.writeAll(measurements.filter(({ boards }) => boards).map((measurement) => [measurement.id, measurement])),
    ...deletedIds.map(files.remove),
    ...deletedIds.filter((id) => previous.has(id)).map((id) => forgetPhotos(userId, previous.get(id))),
  ]);
}

// An unchanged measurement keeps its object, so that a screen does not redraw its 500 outlines for nothing.
function keepDetail(details, measurement) {
  const current = details.get(measurement.id);
  const textOf = (detail) => JSON.stringify([summaryOf(detail), detail.statusEvents]);
  const unchanged = current && textOf(current) === textOf(measurement);
  if (!unchanged) details.set(measurement.id, measurement);
}

/** Writes the list and its cursor to the phone's storage. */
export function saveList() {
  return takeTurn(async () => {
    const { userId, ...list } = getState();
    const shards = [...changedShards];
    changedShards.clear();
    try {
      if (userId) await writeList(userId, list, shards);
    } catch (error) {
      shards.forEach((shard) => changedShards.add(shard));
      throw error;
    }
  });
}

/** Keeps a bundle's full measurement in `details` until the returned function is called. */
export function watchDetail(id) {
  watcherCounts.set(id, (watcherCounts.get(id) ?? 0) + 1);
  // Unwatched ones leave only now, so that the screen that replaces another finds its bundle still here.
  setState(({ details }) => ({ details: new Map([...details].filter(([key]) => watcherCounts.has(key))) }));
  return () => {
    const remaining = watcherCounts.get(id) - 1;
    if (remaining > 0) watcherCounts.set(id, remaining);
    else watcherCounts.delete(id);
  };
}

/** Brings the stored detail of a bundle into `details`, if there is one of its current version. */
export async function loadStoredDetail(id) {
  const stored = await detailFiles(getState().userId).read(id);
  const { summaries, details } = getState();
  const isCurrent = stored && stored.version === summaries.get(id)?.version;
  if (isCurrent && details.get(id)?.version !== stored.version) setState({ details: new Map(details).set(id, stored) });
}
