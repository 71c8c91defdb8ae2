import { requireActive, requireSupervisor } from "../auth/guard.js";
import { findUser } from "../users/queries.js";

/**
 * Runs `change(trx)` in a transaction that holds the account's write lock. An account's changes thus happen one after
 * another: whatever one checks still holds when it commits, and they commit in the order of the sync feed.
 */
export function changeAccount(db, accountId, change) {
  return db.transaction().execute(async (trx) => {
    // A write that changes nothing takes the row's lock on PostgreSQL, and the database's on SQLite.
    await trx
      .updateTable("accounts")
      .set((row) => ({ name: row.ref("name") }))
      .where("id", "=", accountId)
      .execute();
    return change(trx);
  });
}

/** `changeAccount` for a user, who may have lost a right while waiting for the lock: `change(trx, userAsOfNow)`. */
export function actAs(db, { id, accountId }, change) {
  return changeAccount(db, accountId, async (trx) => {
    const user = await findUser(trx, accountId, id);
    requireActive(user);
    return change(trx, user);
  });
}

/** `actAs`, refused unless the user is still the supervisor. */
export function actAsSupervisor(db, user, change) {
  return actAs(db, user, (trx, current) => {
    requireSupervisor(current);
    return change(trx, current);
  });
}
