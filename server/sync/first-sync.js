// A new phone reads the list, newest first, and then the details that it wants. The feed takes over from there.
import { inSnapshot } from "../database/snapshot.js";
import { ApiError } from "../errors.js";
import { findOwnSummaries, withDetails } from "../measurements/queries.js";
import { cursorAt, lastPosition, positionOf } from "./cursor.js";
import { fitToPage } from "./page-size.js";

// Where a list goes on: the feed's cursor when it began, then the time and id of the last row that was sent.
const PAGE_MARK = /^(?<cursor>[\w-]+)_(?<createdAt>[\d:.TZ+-]+)_(?<id>[\da-f-]{36})$/;

async function readPageMark(trx, accountId, page) {
  const mark = PAGE_MARK.exec(page)?.groups;
  if (!mark) throw new ApiError("invalid_cursor", { field: "page", message: "The value of page is not a nextPage." });
  await positionOf(trx, accountId, mark.cursor);
  return mark;
}

/**
 * Resolves to `{measurements, nextPage, cursor}`: summaries, newest first. Every page has the cursor of the moment when
 * the first was read, so the feed then gives whatever changed during the reading.
 */
export function readList(db, accountId, { page, limit }) {
  return inSnapshot(db, async (trx) => {
    const mark = page && (await readPageMark(trx, accountId, page));
    const cursor = mark ? mark.cursor : await cursorAt(trx, await lastPosition(trx, accountId));
    const rows = await trx
      .selectFrom("measurements")
      .select("id")
      .where("accountId", "=", accountId)
      .$if(Boolean(mark), (query) =>
        query.where(({ eb, refTuple, tuple }) => eb(refTuple("createdAt", "id"), "<", tuple(mark.createdAt, mark.id))),
      )
      .orderBy("createdAt", "desc")
      .orderBy("id", "desc")
      .limit(limit + 1)
      .execute();

    const ids = rows.slice(0, limit).map(({ id }) => id);
    const measurements = await findOwnSummaries(trx, accountId, ids);
    const last = measurements.at(-1);
    return { measurements, nextPage: rows.length > limit ? `${cursor}_${last.createdAt}_${last.id}` : null, cursor };
  });
}

/** Resolves to `{measurements, remainingIds}`. The latter did not fit the page; ids that name nothing are in neither. */
export function readDetails(db, accountId, ids) {
  return inSnapshot(db, async (trx) => {
    const summaries = await findOwnSummaries(trx, accountId, [...new Set(ids)]);
    const found = summaries.map(({ id }) => id);
    const { length } = await fitToPage(trx, found, summaries);
    return { measurements: await withDetails(trx, summaries.slice(0, length)), remainingIds: found.slice(length) };
  });
}
