import { randomUUID } from "node:crypto";
import { changeAccount } from "../account/lock.js";
import { insertAccount } from "../account/queries.js";
import { loadOpenInvite, markInviteUsed } from "../team/invites.js";
import { findUser, insertUser } from "../users/queries.js";
import { hashPassword } from "./passwords.js";
import { startSession } from "./sessions.js";

async function firstSession(trx, accountId, userId) {
  return { token: await startSession(trx, userId), user: await findUser(trx, accountId, userId) };
}

/** Creates an account with the person as its supervisor. Resolves to `{token, user}`. */
export async function signUp({ db, settings }, { name, defaultUnits, password, ...person }) {
  const passwordHash = await hashPassword(password, settings.passwordCost);
  const accountId = randomUUID();
  return db.transaction().execute(async (trx) => {
    const supervisorId = await insertUser(trx, { ...person, accountId, passwordHash });
    await insertAccount(trx, { id: accountId, name, defaultUnits, supervisorId });
    return firstSession(trx, accountId, supervisorId);
  });
}

/** Adds the person to the invite's account as a measurer, and uses the invite up. Resolves to `{token, user}`. */
export async function join({ db, settings }, { code, password, ...person }) {
  const { accountId } = await loadOpenInvite(db, code);
  const passwordHash = await hashPassword(password, settings.passwordCost);
  return changeAccount(db, accountId, async (trx) => {
    // Someone else may have used or revoked the code while the password was being hashed.
    await loadOpenInvite(trx, code);
    const userId = await insertUser(trx, { ...person, accountId, passwordHash });
    await markInviteUsed(trx, code, userId);
    return firstSession(trx, accountId, userId);
  });
}
