// Which bundles are on a load. Being on one is no change to a bundle, whose version stays, so an edit under way goes on.
import { loadingRefusal } from "../../core/stock.js";
import { ApiError, ERRORS } from "../errors.js";
import { markChanged } from "../measurements/feed.js";
import { findOwnSummaries } from "../measurements/queries.js";

/** Throws if there are any `bundles`, and names them. One that is not the account's is known only by its id. */
function refuse(code, bundles) {
  if (bundles.length === 0) return;
  const names = bundles.map(({ id, bundleCode }) => bundleCode ?? id);
  throw new ApiError(code, {
    field: "measurementIds",
    message: `${ERRORS[code][1]}: ${names.join(", ")}`,
    bundles: bundles.map(({ id, bundleCode, load }) => ({ id, bundleCode, loadNumber: load?.number })),
  });
}

/** Resolves to the summaries of `ids`, or throws unless every one of them can leave on this load. */
export async function requireLoadable(trx, load, ids) {
  const bundles = await findOwnSummaries(trx, load.accountId, ids);
  const known = new Set(bundles.map(({ id }) => id));
  const unknown = ids.filter((id) => !known.has(id)).map((id) => ({ id }));
  refuse("unknown_bundle", unknown);
  for (const code of ["already_on_load", "not_in_stock"]) {
    const refused = bundles.filter((bundle) => loadingRefusal(bundle, load.id) === code);
    refuse(code, refused);
  }
  return bundles;
}

const without = (ids, unwanted) => ids.filter((id) => !unwanted.includes(id));

/** Has phones fetch these bundles again, since they name their load. */
export async function resendBundles(trx, { accountId }, ids) {
  for (const id of ids) await markChanged(trx, { accountId, id });
}

/** Makes `ids` the load's bundles. One that is on it already may stay while it is redone. */
export async function replaceBundles(trx, load, ids) {
  const added = without(ids, load.measurementIds);
  await requireLoadable(trx, load, added);
  await trx.deleteFrom("loadItems").where("loadId", "=", load.id).execute();
  const items = ids.map((measurementId, position) => ({ loadId: load.id, measurementId, position }));
  if (items.length > 0) await trx.insertInto("loadItems").values(items).execute();
  await resendBundles(trx, load, [...added, ...without(load.measurementIds, ids)]);
}
