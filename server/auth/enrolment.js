import { randomUUID } from "node:crypto";
import { changeAccount } from "../account/lock.js";
import { insertAccount } from "../account/queries.js";
import { loadOpenInvite, markInviteUsed } from "../team/invites.js";
import { recordTeamEvent } from "../team/log.js";
import { findUser, insertUser } from "../users/queries.js";
import { requireStrongPassword } from "./password-strength.js";
import { hashPassword } from "./passwords.js";
import { startSession } from "./sessions.js";
import { admit, lockSignups, markAsGuest } from "./signup-policy.js";

async function firstSession(trx, accountId, userId) {
  return { token: await startSession(trx, userId), user: await findUser(trx, accountId, userId) };
}

/**
 * Creates an account with the person in the request's body as its supervisor. `countGuest` is the sign-up limiter.
 * Resolves to `{token, user}`.
 */
export async function signUp({ db, settings }, request, countGuest) {
  const { name, defaultUnits, password, ...person } = request.body;
  await admit(db, request);
  requireStrongPassword(password, { field: "password", email: person.email, names: [name, person.displayName] });
  const passwordHash = await hashPassword(password, settings.passwordCost);
  const accountId = randomUUID();
  return db.transaction().execute(async (trx) => {
    await lockSignups(trx);
    const isGuest = await admit(trx, request);
    const supervisorId = await insertUser(trx, { ...person, accountId, passwordHash });
    await insertAccount(trx, { id: accountId, name, defaultUnits, supervisorId });
    if (isGuest) {
      await countGuest(request.ip);
      await markAsGuest(trx, accountId);
    }
    await recordTeamEvent(trx, accountId, "founded", { toUser: supervisorId });
    return firstSession(trx, accountId, supervisorId);
  });
}

/** Adds the person to the invite's account as a measurer, and uses the invite up. Resolves to `{token, user}`. */
export async function join({ db, settings }, { code, password, ...person }) {
  const { accountId, createdBy } = await loadOpenInvite(db, code);
  requireStrongPassword(password, { field: "password", email: person.email, names: [person.displayName] });
  const passwordHash = await hashPassword(password, settings.passwordCost);
  return changeAccount(db, accountId, async (trx) => {
    // Someone else may have used or revoked the code while the password was being hashed.
    await loadOpenInvite(trx, code);
    const userId = await insertUser(trx, { ...person, accountId, passwordHash });
    await markInviteUsed(trx, code, userId);
    await recordTeamEvent(trx, accountId, "joined", { byUser: createdBy, toUser: userId });
    return firstSession(trx, accountId, userId);
  });
}
