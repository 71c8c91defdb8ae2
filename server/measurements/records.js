// Every write to a measurement's row goes through here, so that none can miss the version, the history or the feed.
// Callers hold the account's lock.
import { bundleCodeKey } from "../../core/validation.js";
import { ApiError } from "../errors.js";
import { discardFolder } from "../files/discard.js";
import { measurementFolder } from "../files/store.js";
import { markChanged } from "./feed.js";
import { recordEvent } from "./history.js";
import { CHANGE_LISTENERS } from "./listeners.js";
import { loadSummary, takenBundleCodes } from "./queries.js";

/** Columns that are left undefined are not written. */
function toColumns({ tally, ...fields }) {
  return {
    ...fields,
    bundleCodeKey: fields.bundleCode && bundleCodeKey(fields.bundleCode),
    extraLengthsMm: fields.extraLengthsMm && JSON.stringify(fields.extraLengthsMm),
    nominalWidthsMm: fields.nominalWidthsMm && JSON.stringify(fields.nominalWidthsMm),
    thicknessInQuarters: fields.thicknessInQuarters === undefined ? undefined : Number(fields.thicknessInQuarters),
    tallyVolumeM3: tally?.volumeM3,
    tallyBoardFeet: tally?.boardFeet,
    warnings: fields.warnings && JSON.stringify(fields.warnings),
    questions: fields.questions && JSON.stringify(fields.questions),
    updatedAt: new Date().toISOString(),
  };
}

async function requireFreeCode(trx, accountId, bundleCode) {
  const taken = await takenBundleCodes(trx, accountId, [bundleCode]);
  if (taken.length > 0) {
    const message = `Another bundle already has the bundle code ${bundleCode}.`;
    throw new ApiError("bundle_code_taken", { field: "bundleCode", message });
  }
}

async function announce(trx, before, after) {
  await markChanged(trx, after ?? before);
  for (const listener of CHANGE_LISTENERS) await listener(trx, { before, after });
}

async function concludeWrite(trx, before, { accountId, id }, event) {
  const after = await loadSummary(trx, accountId, id);
  if (event) await recordEvent(trx, before, after, event);
  await announce(trx, before, after);
  return after;
}

/** Stores a new measurement, and resolves to its summary. */
export async function saveNew(trx, fields, event) {
  await requireFreeCode(trx, fields.accountId, fields.bundleCode);
  await trx
    .insertInto("measurements")
    .values({ ...toColumns(fields), version: 1 })
    .execute();
  return concludeWrite(trx, null, fields, event);
}

/** Sets `fields`, adds `event` (`{kind, byUser, comment}`) to the history if given, and resolves to the new summary. */
export async function saveChange(trx, before, fields, event) {
  const columns = { ...toColumns(fields), version: before.version + 1 };
  if (columns.bundleCodeKey && columns.bundleCodeKey !== before.bundleCodeKey) {
    await requireFreeCode(trx, before.accountId, fields.bundleCode);
  }
  await trx.updateTable("measurements").set(columns).where("id", "=", before.id).execute();
  return concludeWrite(trx, before, before, event);
}

/** Deletes the measurement with all that refers to it, and discards its folder. */
export async function saveDeletion(trx, before) {
  await trx.deleteFrom("measurements").where("id", "=", before.id).execute();
  await discardFolder(trx, measurementFolder(before));
  await announce(trx, before, null);
}
