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
    .select(["id", "name", "defaultUnits", "species", "grades", "nextBundleNo", "createdAt"])
    .select(["markerSideMm", "markerSideConfirmed", "keptThicknesses"])
    .select(["address", "tallyRule", "nominalWidthsMm", "unedgedWidth"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return {
    ...row,
    species: JSON.parse(row.species),
    grades: JSON.parse(row.grades),
    markerSideConfirmed: row.markerSideConfirmed === 1,
    nominalWidthsMm: JSON.parse(row.nominalWidthsMm),
    keptThicknesses: JSON.parse(row.keptThicknesses),
  };
}

/** Resolves to a number that no other load of the account has had. */
export async function takeLoadNumber(trx, id) {
  const { nextLoadNo } = await trx
    .updateTable("accounts")
    .set((row) => ({ nextLoadNo: row("nextLoadNo", "+", 1) }))
    .where("id", "=", id)
    .returning("nextLoadNo")
    .executeTakeFirstOrThrow();
  return nextLoadNo - 1;
}

/** Sets whichever of the values are given; at least one must be. */
export async function updateAccount(db, id, changes) {
  const {
    name,
    defaultUnits,
    species,
    grades,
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
      grades: grades && JSON.stringify(grades),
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
