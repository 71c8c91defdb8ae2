import { randomUUID } from "node:crypto";
import { ApiError } from "../errors.js";

/** A query for the rows that `toUser` takes. */
export function selectUsers(db) {
  return db
    .selectFrom("users")
    .innerJoin("accounts", "accounts.id", "users.accountId")
    .select(["users.id", "users.accountId", "email", "displayName", "language", "active", "users.createdAt"])
    .select("supervisorId");
}

/** A User is `{id, accountId, email, displayName, role, language, active, createdAt}`. */
export function toUser({ supervisorId, active, ...user }) {
  return { ...user, active: active === 1, role: user.id === supervisorId ? "supervisor" : "measurer" };
}

/** Resolves to the User, or to undefined if the account has no such user. */
export async function findUser(db, accountId, id) {
  const row = await selectUsers(db)
    .where("users.accountId", "=", accountId)
    .where("users.id", "=", id)
    .executeTakeFirst();
  return row && toUser(row);
}

/** Resolves to the account's Users: the supervisor, then the active, then the deactivated, each by name. */
export async function listUsers(db, accountId) {
  const rows = await selectUsers(db).where("users.accountId", "=", accountId).execute();
  const rank = (user) => (user.role === "supervisor" ? 0 : user.active ? 1 : 2);
  return rows.map(toUser).sort((a, b) => rank(a) - rank(b) || a.displayName.localeCompare(b.displayName));
}

/** Resolves to the new user's id. Without a display name, the user goes by the first part of their e-mail address. */
export async function insertUser(db, { accountId, email, passwordHash, displayName, language }) {
  const inserted = await db
    .insertInto("users")
    .values({
      id: randomUUID(),
      accountId,
      email,
      passwordHash,
      displayName: displayName || email.split("@")[0],
      language,
      active: 1,
      createdAt: new Date().toISOString(),
    })
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!inserted) throw new ApiError("email_taken", { field: "email" });
  return inserted.id;
}

export async function updateUser(db, id, { displayName, language, active }) {
  await db
    .updateTable("users")
    .set({ displayName, language, active: Number(active) })
    .where("id", "=", id)
    .execute();
}
