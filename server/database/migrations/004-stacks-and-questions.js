import { isDeepStrictEqual } from "node:util";

// [table, column, type, default]
const COLUMNS = [
  ["accounts", "markerSideMm", "double precision", 100],
  ["accounts", "markerSideConfirmed", "integer", 0],
  ["accounts", "keptThicknesses", "text", "[]"],
  ["measurements", "markerSideMm", "double precision", 100],
  ["measurements", "questions", "text", "[]"],
  ["measurements", "doubtCount", "integer", 0],
  ["measurements", "handEditCount", "integer", 0],
  ["tallies", "leftOut", "text", "[]"],
  ["tallies", "choices", "text", "{}"],
];

export async function up(db) {
  for (const [table, name, type, value] of COLUMNS) {
    await db.schema
      .alterTable(table)
      .addColumn(name, type, (column) => column.notNull().defaultTo(value))
      .execute();
  }
  await db.schema.alterTable("measurements").addColumn("modelVersion", "text").execute();

  // One at a time, since all boards together may not fit in memory.
  for (const { measurementId } of await db.selectFrom("tallies").select("measurementId").execute()) {
    await completeBoards(db, measurementId);
  }
}

/** Stored boards are in no stack, and their doubts have no reason. Their widths and totals stay as they are. */
async function completeBoards(db, id) {
  const boardsIn = async (table) => {
    const row = await db.selectFrom(table).select("boards").where("measurementId", "=", id).executeTakeFirst();
    return row ? JSON.parse(row.boards) : [];
  };
  const found = new Map((await boardsIn("detections")).map((board) => [board.id, board.polygon]));
  const boards = (await boardsIn("tallies")).map((board) => ({
    ...board,
    stack: null,
    doubt: null,
    reshaped: found.has(board.id) && !isDeepStrictEqual(board.polygon, found.get(board.id)),
  }));
  const counts = {
    doubtCount: boards.filter((board) => board.doubtful && !board.deleted).length,
    handEditCount: boards.filter(({ source, deleted, widthTyped, reshaped }) =>
      source === "manual" ? !deleted : deleted || widthTyped || reshaped,
    ).length,
  };
  await db
    .updateTable("tallies")
    .set({ boards: JSON.stringify(boards) })
    .where("measurementId", "=", id)
    .execute();
  await db.updateTable("measurements").set(counts).where("id", "=", id).execute();
}
