import { sql } from "kysely";

// Of stored details. About 500 ordinary bundles or 50 of the largest; parsed, they take ten times as much memory.
const PAGE_BYTES = 8 * 1024 * 1024;
const EVENT_BYTES = 400;

const tallyBytes = sql`(
  select octet_length(boards) + octet_length(left_out) + octet_length(survey) from tallies
  where measurement_id = measurements.id)`;
const historyBytes = sql`(
  select sum(${sql.lit(EVENT_BYTES)} + coalesce(octet_length(comment), 0)) from events
  where measurement_id = measurements.id)`;

/** Both databases know a value's length without reading it. */
async function findDetailBytes(db, ids) {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom("measurements")
    .select(["id", tallyBytes.as("tally"), historyBytes.as("history")])
    .where("id", "in", ids)
    .execute();
  return new Map(rows.map(({ id, tally, history }) => [id, tally + history]));
}

/** Resolves to the first of `ids`, and as many more as fit a page when the summaries `detailed` get their details. */
export async function fitToPage(db, ids, detailed) {
  const bytesById = await findDetailBytes(
    db,
    detailed.map(({ id }) => id),
  );
  let bytes = 0;
  return ids.filter((id, index) => (bytes += bytesById.get(id) ?? 0) <= PAGE_BYTES || index === 0);
}
