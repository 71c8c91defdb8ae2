import { totalOf } from "../../core/stock.js";
import { LOAD_TEXTS, nameKey } from "../../core/validation.js";
import { inSnapshot } from "../database/snapshot.js";
import { ApiError } from "../errors.js";

/** Resolves to the loads' rows with their `measurementIds` and `totals`. */
async function withBundles(db, loads) {
  if (loads.length === 0) return [];
  const itemsByLoad = new Map(loads.map(({ id }) => [id, []]));
  const items = await db
    .selectFrom("loadItems")
    .innerJoin("measurements", "measurements.id", "loadItems.measurementId")
    .select(["id", "loadId", "boardCount as pieces", "tallyVolumeM3 as volumeM3", "tallyBoardFeet as boardFeet"])
    .where("loadId", "in", [...itemsByLoad.keys()])
    .orderBy("position")
    .execute();
  for (const item of items) itemsByLoad.get(item.loadId).push({ ...item, bundles: 1 });
  return loads.map((load) => {
    const own = itemsByLoad.get(load.id);
    return { ...load, measurementIds: own.map(({ id }) => id), totals: totalOf(own) };
  });
}

/** Resolves to the load with this id in any account, or to undefined. */
export async function findLoad(trx, id) {
  const [load] = await withBundles(trx, await trx.selectFrom("loads").selectAll().where("id", "=", id).execute());
  return load;
}

/** Resolves to the account's load, or throws `not_found`. */
export async function readLoad(db, accountId, id) {
  if (!db.isTransaction) return inSnapshot(db, (trx) => readLoad(trx, accountId, id));
  const load = await findLoad(db, id);
  if (load?.accountId !== accountId) throw new ApiError("not_found", { message: "There is no such load." });
  return load;
}

// Here and not in SQL, where SQLite knows the case of no letter beyond ASCII.
function matching(loads, search) {
  const wanted = nameKey(search);
  return loads.filter(
    (load) => String(load.number) === wanted || LOAD_TEXTS.some((name) => nameKey(load[name] ?? "").includes(wanted)),
  );
}

/** Resolves to `{loads, hasMore}`, newest first, from below the number `before`. */
export function listLoads(db, accountId, { search, shipped, before, limit }) {
  return inSnapshot(db, async (trx) => {
    const loads = trx
      .selectFrom("loads")
      .selectAll()
      .where("accountId", "=", accountId)
      .$if(shipped !== undefined, (query) => query.where("shippedAt", shipped ? "is not" : "is", null))
      .$if(before !== undefined, (query) => query.where("number", "<", before))
      .orderBy("number", "desc");
    const found = search ? matching(await loads.execute(), search) : await loads.limit(limit + 1).execute();
    return { loads: await withBundles(trx, found.slice(0, limit)), hasMore: found.length > limit };
  });
}

/** Sets `fields` and raises the version. */
export function updateLoad(trx, id, fields) {
  return trx
    .updateTable("loads")
    .set((row) => ({ ...fields, version: row("version", "+", 1) }))
    .where("id", "=", id)
    .execute();
}

/** The change listener by which whoever still sees a deleted bundle on a load must look again before shipping it. */
export async function noteDeletionOnLoad(trx, { before, after }) {
  if (!after && before.load) await updateLoad(trx, before.load.id);
}
