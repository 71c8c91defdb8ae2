const RULE_COLUMNS = [
  ["tallyRule", "text", "measured"],
  ["nominalWidthsMm", "text", "[]"],
  ["unedgedWidth", "text", "mean"],
];

// By table: [column, type, default]
const COLUMNS = {
  accounts: RULE_COLUMNS,
  measurements: [
    ...RULE_COLUMNS,
    ["thicknessInQuarters", "integer", 0],
    ["tallyVolumeM3", "double precision", 0],
    ["tallyBoardFeet", "double precision", 0],
  ],
};

export async function up(db) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [name, type, value] of columns) {
      await db.schema
        .alterTable(table)
        .addColumn(name, type, (column) => column.notNull().defaultTo(value))
        .execute();
    }
  }
  await db.schema.alterTable("accounts").addColumn("address", "text").execute();

  // Stored bundles were counted as measured.
  await db
    .updateTable("measurements")
    .set(({ ref }) => ({ tallyVolumeM3: ref("volumeM3"), tallyBoardFeet: ref("boardFeet") }))
    .execute();
}
