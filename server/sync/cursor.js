// A cursor is a position in an account's feed, after the name of the timeline that it belongs to, if that has one.
import { timelineName } from "../backup/timeline.js";
import { ApiError } from "../errors.js";

const CURSOR = /^(?:(?<timeline>\w+)-)?(?<position>\d{1,15})$/;

/** Resolves to the position of the account's latest change, or to 0. */
export async function lastPosition(db, accountId) {
  const { last } = await db
    .selectFrom("changes")
    .select((table) => table.fn.max("position").as("last"))
    .where("accountId", "=", accountId)
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

export async function cursorAt(db, position) {
  const timeline = await timelineName(db);
  return timeline ? `${timeline}-${position}` : String(position);
}

/** Resolves to a cursor's position, and to 0 for none. Throws `invalid_cursor` unless this very feed gave it out. */
export async function positionOf(db, accountId, cursor) {
  if (!cursor) return 0;
  const { timeline = "", position } = CURSOR.exec(cursor)?.groups ?? {};
  const isOurs = timeline === (await timelineName(db)) && Number(position) <= (await lastPosition(db, accountId));
  if (!isOurs) throw new ApiError("invalid_cursor", { field: "since" });
  return Number(position);
}
