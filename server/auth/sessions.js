import { selectUsers, toUser } from "../users/queries.js";
import { hashToken, newToken } from "./tokens.js";

/** Signs the user in, and resolves to the token. Sessions do not expire, since a phone may be offline for weeks. */
export async function startSession(db, userId) {
  const token = newToken();
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashToken(token), userId, createdAt: new Date().toISOString() })
    .execute();
  return token;
}

/** Resolves to the token's User as they are now, active or not, or to undefined. */
export async function findSessionUser(db, token) {
  const row = await selectUsers(db)
    .innerJoin("sessions", "sessions.userId", "users.id")
    .where("sessions.tokenHash", "=", hashToken(token))
    .executeTakeFirst();
  return row && toUser(row);
}

export async function endSession(db, token) {
  await db.deleteFrom("sessions").where("tokenHash", "=", hashToken(token)).execute();
}

/** Signs the user out everywhere, but for the session of `keptToken` if one is given. */
export async function endAllSessions(db, userId, keptToken) {
  await db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .$if(keptToken !== undefined, (query) => query.where("tokenHash", "!=", hashToken(keptToken)))
    .execute();
}
