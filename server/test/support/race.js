import { mock } from "node:test";
import { changeAccount } from "../../account/lock.js";
import { until } from "./until.js";

/**
 * Makes requests race for real. Each of `calls` gets past its sign-in check and as far as opening its transaction,
 * where all are held; then `winner(trx)`, if given, changes the account; then all go on at once. Resolves to their replies.
 */
export async function raceAtTheLock({ db }, { user }, calls, winner = async () => {}) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const openTransaction = db.transaction.bind(db);
  const held = mock.method(db, "transaction", () => ({
    execute: (work) => released.then(() => openTransaction().execute(work)),
  }));

  const replies = Promise.all(calls.map((call) => call()));
  await until("every request has reached its transaction", () => held.mock.callCount() >= calls.length);
  held.mock.restore();
  await changeAccount(db, user.accountId, winner);
  release();
  return replies;
}
