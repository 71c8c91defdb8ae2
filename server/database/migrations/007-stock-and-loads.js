const BUNDLES_PER_BATCH = 200;
const ENTRIES_PER_INSERT = 500;

const required = (column) => column.notNull();
const ofAccount = (column) => column.notNull().references("accounts.id");
const partOf = (owner) => (column) => column.notNull().references(owner).onDelete("cascade");

export async function up(db) {
  await db.schema
    .alterTable("accounts")
    .addColumn("grades", "text", (column) => column.notNull().defaultTo("[]"))
    .execute();
  await db.schema
    .alterTable("accounts")
    .addColumn("nextLoadNo", "bigint", (column) => column.notNull().defaultTo(1))
    .execute();

  await db.schema
    .createTable("loads")
    .addColumn("id", "text", (column) => column.notNull().primaryKey())
    .addColumn("accountId", "text", ofAccount)
    .addColumn("number", "bigint", required)
    .addColumn("version", "integer", required)
    .addColumn("customer", "text", required)
    .addColumn("order", "text")
    .addColumn("vehicle", "text")
    .addColumn("reference", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("shippedAt", "text")
    .addUniqueConstraint("loadsNumber", ["accountId", "number"])
    .execute();

  // The key lets a bundle be on one load at most.
  await db.schema
    .createTable("loadItems")
    .addColumn("measurementId", "text", (column) => partOf("measurements.id")(column).primaryKey())
    .addColumn("loadId", "text", partOf("loads.id"))
    .addColumn("position", "integer", required)
    .addUniqueConstraint("loadItemsInOrder", ["loadId", "position"])
    .execute();

  // The ledger. An entry does not refer to its measurement, since it must outlive it.
  await db.schema
    .createTable("stockEntries")
    .addColumn("measurementId", "text", required)
    .addColumn("version", "integer", required)
    .addColumn("accountId", "text", ofAccount)
    .addColumn("at", "text", required)
    .addColumn("inStock", "integer", required)
    .addColumn("bundleCode", "text", required)
    .addColumn("species", "text", required)
    .addColumn("grade", "text")
    .addColumn("thicknessMm", "double precision", required)
    .addColumn("thicknessInQuarters", "integer", required)
    .addColumn("units", "text", required)
    .addColumn("pieces", "integer", required)
    .addColumn("volumeM3", "double precision", required)
    .addColumn("boardFeet", "double precision", required)
    .execute();
  await fillLedger(db);
  await db.schema.createIndex("stockEntriesByTime").on("stockEntries").columns(["accountId", "at"]).execute();
  await db.schema
    .createIndex("stockEntriesByBundle")
    .on("stockEntries")
    .columns(["measurementId", "version", "at"])
    .unique()
    .execute();
}

async function fillLedger(db) {
  for (let lastId = ""; ;) {
    const bundles = await db
      .selectFrom("measurements")
      .selectAll()
      .where("id", ">", lastId)
      .orderBy("id")
      .limit(BUNDLES_PER_BATCH)
      .execute();
    if (bundles.length === 0) return;
    lastId = bundles.at(-1).id;

    const histories = new Map(bundles.map(({ id }) => [id, []]));
    const events = db
      .selectFrom("events")
      .selectAll()
      .where("measurementId", "in", [...histories.keys()]);
    for (const event of await events.orderBy("version").execute()) histories.get(event.measurementId).push(event);
    const entries = bundles.flatMap((bundle) => entriesOf(bundle, histories.get(bundle.id)));
    while (entries.length > 0)
      await db.insertInto("stockEntries").values(entries.splice(0, ENTRIES_PER_INSERT)).execute();
  }
}

const isStock = (status) => status === "submitted" || status === "locked";

/** A history tells when a bundle was in stock, and what it came to. It does not tell of its product, so today's stands in. */
function entriesOf(bundle, history) {
  const { id: measurementId, accountId, bundleCode, species, grade, thicknessMm, thicknessInQuarters, units } = bundle;
  const product = { species, grade, thicknessMm, thicknessInQuarters, units };
  const changesStock = ({ kind, fromStatus, toStatus }) =>
    kind === "edit" ? isStock(toStatus) : isStock(fromStatus) !== isStock(toStatus);

  return history.filter(changesStock).map(({ version, at, toStatus }) => ({
    ...{ measurementId, version, accountId, at, inStock: Number(isStock(toStatus)), bundleCode },
    ...product,
    ...amountAt(version, bundle, history),
  }));
}

/** Only edits record totals. Those of a photo that was replaced unedited are lost, and the next known ones stand in. */
function amountAt(version, bundle, history) {
  const last = history.findLast((event) => event.version <= version && event.kind !== "status");
  const next = history.find((event) => event.version > version && event.kind === "edit");
  const totals = JSON.parse(last?.totalsAfter ?? next?.totalsBefore ?? "null");
  if (!totals) return { pieces: bundle.boardCount, volumeM3: bundle.tallyVolumeM3, boardFeet: bundle.tallyBoardFeet };
  const { volumeM3, boardFeet } = totals.tally ?? totals;
  return { pieces: totals.boardCount, volumeM3, boardFeet };
}
