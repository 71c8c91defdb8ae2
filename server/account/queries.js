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

/** Resolves to `{id, name, defaultUnits, species, nextBundleNo, createdAt}`. */
export async function loadAccount(db, id) {
  const row = await db
    .selectFrom("accounts")
    .select(["id", "name", "defaultUnits", "species", "nextBundleNo", "createdAt"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return { ...row, species: JSON.parse(row.species) };
}

/** Sets whichever of the values are given; at least one must be. */
export async function updateAccount(db, id, { name, defaultUnits, species, nextBundleNo, supervisorId }) {
  await db
    .updateTable("accounts")
    .set({ name, defaultUnits, species: species && JSON.stringify(species), nextBundleNo, supervisorId })
    .where("id", "=", id)
    .execute();
}
