// Each step holds the account's lock, as every change to a bundle does, and resolves to the load.
import { randomUUID } from "node:crypto";
import { actAsSupervisor } from "../account/lock.js";
import { takeLoadNumber } from "../account/queries.js";
import { ApiError } from "../errors.js";
import { findOwnSummaries } from "../measurements/queries.js";
import { saveChange } from "../measurements/records.js";
import { replaceBundles, requireLoadable, resendBundles } from "./bundles.js";
import { findLoad, readLoad, updateLoad } from "./queries.js";

/** Sending the same `id` again changes nothing. */
export function createLoad(db, caller, { id = randomUUID(), measurementIds, ...fields }) {
  return actAsSupervisor(db, caller, async (trx, { accountId }) => {
    const existing = await findLoad(trx, id);
    if (existing?.accountId === accountId) return existing;
    if (existing) throw new ApiError("id_taken", { field: "id" });

    const number = await takeLoadNumber(trx, accountId);
    await trx
      .insertInto("loads")
      .values({ ...fields, id, accountId, number, version: 1, createdAt: new Date().toISOString() })
      .execute();
    await replaceBundles(trx, { id, accountId, measurementIds: [] }, measurementIds);
    return findLoad(trx, id);
  });
}

function changeLoad(db, caller, id, change) {
  return actAsSupervisor(db, caller, async (trx, { accountId }) => {
    await change(trx, await readLoad(trx, accountId, id));
    return findLoad(trx, id);
  });
}

function requireVersion(load, version = load.version) {
  if (version !== load.version) throw new ApiError("version_conflict");
}

function requireOpen(load) {
  if (load.shippedAt) throw new ApiError("load_shipped");
}

/** What is left out stays as it was. */
export function editLoad(db, caller, id, { version, measurementIds, ...fields }) {
  return changeLoad(db, caller, id, async (trx, load) => {
    requireOpen(load);
    requireVersion(load, version);
    await updateLoad(trx, id, fields);
    if (measurementIds) await replaceBundles(trx, load, measurementIds);
    if (fields.customer && fields.customer !== load.customer) await resendBundles(trx, load, load.measurementIds);
  });
}

/** Frees the load's bundles. Its number is not used again. */
export function deleteLoad(db, caller, id) {
  return changeLoad(db, caller, id, async (trx, load) => {
    requireOpen(load);
    await replaceBundles(trx, load, []);
    await trx.deleteFrom("loads").where("id", "=", id).execute();
  });
}

/** A bundle's `shippedAt` is its load's, so this is a change to each of the `bundles`. */
async function setShippedAt(trx, load, bundles, shippedAt, byUser) {
  await updateLoad(trx, load.id, { shippedAt });
  const event = { kind: shippedAt ? "ship" : "unship", byUser, comment: `#${load.number} ${load.customer}` };
  for (const bundle of bundles) await saveChange(trx, bundle, {}, event);
}

/** Locks the bundles and takes them out of stock. Sending it again changes nothing. */
export function shipLoad(db, caller, id, { version }) {
  return changeLoad(db, caller, id, async (trx, load) => {
    if (load.shippedAt) return;
    requireVersion(load, version);
    if (load.measurementIds.length === 0) throw new ApiError("load_empty");

    const lock = (bundle) => saveChange(trx, bundle, { status: "locked" }, { kind: "status", byUser: caller.id });
    const locked = [];
    for (const bundle of await requireLoadable(trx, load, load.measurementIds)) {
      locked.push(bundle.status === "locked" ? bundle : await lock(bundle));
    }
    await setShippedAt(trx, load, locked, new Date().toISOString(), caller.id);
  });
}

/** Returns the bundles to stock, still locked. Sending it again changes nothing. */
export function unshipLoad(db, caller, id, { version }) {
  return changeLoad(db, caller, id, async (trx, load) => {
    if (!load.shippedAt) return;
    requireVersion(load, version);
    await setShippedAt(trx, load, await findOwnSummaries(trx, load.accountId, load.measurementIds), null, caller.id);
  });
}
