import { subDays } from "date-fns/subDays";
import { userFiles } from "./userFiles";

// The bundles of the last sync live in files, because AsyncStorage on Android holds only 6 MB, and the queue needs it.
// A release that changes their shape raises the version, and the phone syncs afresh.
const FORMAT_VERSION = 1;
const INDEX = "index";
const DETAIL_DAYS_KEPT = 30;

/** The earliest `updatedAt` of the bundles whose boards and history the phone keeps. */
export const oldestDetailKept = () => subDays(new Date(), DETAIL_DAYS_KEPT).toISOString();

/** The list is split by the first character of the id, so that one change rewrites a sixteenth of it. */
export const shardOf = (id) => `shard-${id[0].toLowerCase()}`;

export const detailFiles = (userId) => userFiles(userId, `details-${FORMAT_VERSION}`);

const listFiles = (userId) => userFiles(userId, `list-${FORMAT_VERSION}`);

/** The stored {summaries, cursor}. When a part is missing or damaged the cursor is null, so that all is fetched again. */
export async function readList(userId) {
  const files = listFiles(userId);
  const read = (name) => files.read(name).catch(() => null);
  const index = (await read(INDEX)) ?? { cursor: null, shards: [] };
  const shards = await Promise.all(index.shards.map(read));
  if (shards.includes(null)) return { summaries: [], cursor: null };
  return { summaries: shards.flat(), cursor: index.cursor };
}

/** Stores the shards named in `changedShards`, and the cursor last, so that it never runs ahead of them. */
export async function writeList(userId, { summaries, cursor }, changedShards) {
  const files = listFiles(userId);
  const shards = new Map(changedShards.map((name) => [name, []]));
  const shardsInUse = new Set();
  for (const summary of summaries.values()) {
    shardsInUse.add(shardOf(summary.id));
    shards.get(shardOf(summary.id))?.push(summary);
  }
  await files.writeAll([...shards]);
  await files.write(INDEX, { cursor, shards: [...shardsInUse] });
}
