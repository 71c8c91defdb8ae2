// Who changed the team or its keys, and when. It is only added to, in the transaction of the change itself.

export const TEAM_EVENT_KINDS = [
  ...["founded", "joined", "deactivated", "reactivated", "transferred"],
  ...["reset_code_made", "password_reset", "password_reset_by_operator"],
  ...["key_generated", "key_revoked", "webhook_set", "webhook_removed", "restored"],
];

/** `byUser` acted, on `toUser`; either may be missing. The caller holds the account's lock. */
export async function recordTeamEvent(trx, accountId, kind, { byUser, toUser } = {}) {
  const { last } = await trx
    .selectFrom("teamEvents")
    .select((table) => table.fn.max("number").as("last"))
    .where("accountId", "=", accountId)
    .executeTakeFirstOrThrow();
  await trx
    .insertInto("teamEvents")
    .values({ accountId, number: (last ?? 0) + 1, kind, byUser, toUser, at: new Date().toISOString() })
    .execute();
}

/** Resolves to `{events, hasMore}`: the latest `limit` events whose number is below `before`, newest first. */
export async function readTeamLog(db, accountId, { before, limit }) {
  const rows = await db
    .selectFrom("teamEvents")
    .leftJoin("users as actor", "actor.id", "teamEvents.byUser")
    .leftJoin("users as subject", "subject.id", "teamEvents.toUser")
    .selectAll("teamEvents")
    .select(["actor.displayName as byUserName", "subject.displayName as toUserName"])
    .where("teamEvents.accountId", "=", accountId)
    .$if(before !== undefined, (query) => query.where("number", "<", before))
    .orderBy("number", "desc")
    .limit(limit + 1)
    .execute();
  return { events: rows.slice(0, limit), hasMore: rows.length > limit };
}
