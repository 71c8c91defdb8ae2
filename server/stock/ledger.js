// The ledger gets an entry whenever a bundle enters the stock, changes there or leaves it. No entry is ever changed.
import { isDeepStrictEqual } from "node:util";
import { byProduct, inCodeOrder, isInStock, productKey, totalOf, withAmount } from "../../core/stock.js";

const PRODUCT_COLUMNS = ["species", "grade", "thicknessMm", "thicknessInQuarters", "units"];
const AMOUNT_COLUMNS = ["pieces", "volumeM3", "boardFeet"];
const BUNDLE_COLUMNS = ["bundleCode", ...PRODUCT_COLUMNS, ...AMOUNT_COLUMNS];
const END_OF_TIME = "9999-12-31T23:59:59.999Z";

/** What the ledger keeps of a bundle that is in stock; null for any other. */
function stockColumnsOf(summary) {
  if (!summary || !isInStock(summary)) return null;
  const bundle = { ...withAmount(summary), thicknessInQuarters: Number(summary.thicknessInQuarters) };
  return Object.fromEntries(BUNDLE_COLUMNS.map((name) => [name, bundle[name]]));
}

/** The very time that the API reports for a change, so that a whole load leaves at one moment. */
function timeOf(before, after) {
  if (!after) return new Date().toISOString();
  return after.shippedAt ?? (before?.submittedAt ? after.updatedAt : after.submittedAt);
}

/** The change listener that keeps the ledger. */
export async function recordStockChange(trx, { before, after }) {
  const [was, is] = [before, after].map(stockColumnsOf);
  if (isDeepStrictEqual(was, is)) return;
  const { id: measurementId, accountId, version } = after ?? { ...before, version: before.version + 1 };
  await trx
    .insertInto("stockEntries")
    .values({ measurementId, accountId, version, at: timeOf(before, after), inStock: is ? 1 : 0, ...(is ?? was) })
    .execute();
}

/** Each bundle's last entry up to that time, if it has the bundle in stock. */
function entriesInStock(db, accountId, asOf = END_OF_TIME) {
  const replacements = (entry) =>
    entry
      .selectFrom("stockEntries as later")
      .select("later.version")
      .whereRef("later.measurementId", "=", "entry.measurementId")
      .whereRef("later.version", ">", "entry.version")
      .where("later.at", "<=", asOf);
  return db
    .selectFrom("stockEntries as entry")
    .where("accountId", "=", accountId)
    .where("at", "<=", asOf)
    .where("inStock", "=", 1)
    .where((entry) => entry.not(entry.exists(replacements(entry))));
}

/** Resolves to `{rows, totals}`: the account's stock by product at the ISO time `asOf`, or now. */
export async function readStock(db, account, asOf) {
  const lots = await entriesInStock(db, account.id, asOf)
    .select(PRODUCT_COLUMNS)
    .select(({ fn }) => [fn.countAll().as("bundles"), ...AMOUNT_COLUMNS.map((name) => fn.sum(name).as(name))])
    .groupBy(PRODUCT_COLUMNS)
    .execute();
  const rows = byProduct(lots, account);
  return { rows, totals: totalOf(rows) };
}

/** Resolves to the bundles behind one row of that stock, as they were then. */
export async function readStockBundles(db, accountId, { asOf, ...product }) {
  const wanted = productKey(product);
  const isWanted = (entry) => productKey(entry) === wanted;
  // The database cannot fold names, so it is told how this product's species has been spelt.
  const spellings = await db
    .selectFrom("stockEntries")
    .select(["species", "grade", "thicknessMm"])
    .distinct()
    .where("accountId", "=", accountId)
    .execute();
  const bundles = await entriesInStock(db, accountId, asOf)
    .select(["measurementId as id", ...BUNDLE_COLUMNS])
    .where("thicknessMm", "=", product.thicknessMm)
    .where(
      "species",
      "in",
      [product, ...spellings.filter(isWanted)].map(({ species }) => species),
    )
    .execute();
  return inCodeOrder(bundles.filter(isWanted));
}
