export async function insertAccount(db, { id, name, defaultUnits, supervisorId }) {
  await db
    .insertInto("accounts")
    .values({
      id,
      name,
      defaultUnits,
      supervisorId,
      species: "[]",
      nextBundleNo: 1,
      createdAt: new Date().toISOString(),
    })
    .execute();
}

/** Resolves to the account's settings, with `id`, `nextBundleNo` and `createdAt`. */
export async function loadAccount(db, id) {
  const row = await db
    .selectFrom("accounts")
    .select(["id", "name", "defaultUnits", "species", "nextBundleNo", "createdAt"])
    .select(["markerSideMm", "markerSideConfirmed", "keptThicknesses"])
    .select(["address", "tallyRule", "nominalWidthsMm", "unedgedWidth"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return {
    ...row,
    species: JSON.parse(row.species),
    markerSideConfirmed: row.markerSideConfirmed === 1,
    nominalWidthsMm: JSON.parse(row.nominalWidthsMm),
    keptThicknesses: JSON.parse(row.keptThicknesses),
  };
}

/** Sets whichever of the values are given; at least one must be. */
export async function updateAccount(db, id, changes) {
  const {
    name,
    defaultUnits,
    species,
    nextBundleNo,
    supervisorId,
    markerSideMm,
    markerSideConfirmed,
    keptThicknesses,
    address,
    tallyRule,
    nominalWidthsMm,
    unedgedWidth,
  } = changes;
  await db
    .updateTable("accounts")
    .set({
      name,
      defaultUnits,
      species: species && JSON.stringify(species),
      nextBundleNo,
      supervisorId,
      markerSideMm,
      markerSideConfirmed: markerSideConfirmed === undefined ? undefined : Number(markerSideConfirmed),
      keptThicknesses: keptThicknesses && JSON.stringify(keptThicknesses),
      address,
      tallyRule,
      nominalWidthsMm: nominalWidthsMm && JSON.stringify(nominalWidthsMm),
      unedgedWidth,
    })
    .where("id", "=", id)
    .execute();
}
