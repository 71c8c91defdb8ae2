import { actAs, changeAccount } from "../account/lock.js";
import { ApiError } from "../errors.js";
import { recordTeamEvent } from "../team/log.js";
import { endResetCode, requireResetCode } from "../team/reset-codes.js";
import { findUser } from "../users/queries.js";
import { requireStrongPassword } from "./password-strength.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import { endAllSessions, startSession } from "./sessions.js";

function findCredentials(db, email) {
  return db
    .selectFrom("users")
    .select(["id", "accountId", "displayName", "passwordHash"])
    .where("email", "=", email)
    .executeTakeFirst();
}

/** Hashing is too slow to do under the lock, so the password may have been replaced since it was verified. */
async function isStillCurrent(trx, email, { passwordHash }) {
  return (await findCredentials(trx, email)).passwordHash === passwordHash;
}

async function replacePassword(trx, userId, passwordHash, keptToken) {
  await trx.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
  await endAllSessions(trx, userId, keptToken);
  await endResetCode(trx, userId);
}

/** Whom wrong passwords are counted against. Their hash stands for a user, so a reset also ends a lock-out. */
export async function guessTarget(db, email) {
  return (await findCredentials(db, email))?.passwordHash ?? email;
}

/** Resolves to `{token, user}`. */
export async function signIn({ db }, { email, password }) {
  const credentials = await findCredentials(db, email);
  const isRight = credentials && (await verifyPassword(password, credentials.passwordHash));
  if (!isRight) throw new ApiError("wrong_credentials");

  return actAs(db, credentials, async (trx, user) => {
    if (!(await isStillCurrent(trx, email, credentials))) throw new ApiError("wrong_credentials");
    return { token: await startSession(trx, user.id), user };
  });
}

/** Ends every session of the user but that of `token`. */
export async function changePassword({ db, settings }, user, { currentPassword, newPassword, token }) {
  const wrongPassword = new ApiError("wrong_password", { field: "currentPassword" });
  const credentials = await findCredentials(db, user.email);
  if (!(await verifyPassword(currentPassword, credentials.passwordHash))) throw wrongPassword;

  requireStrongPassword(newPassword, { field: "newPassword", email: user.email, names: [user.displayName] });
  const passwordHash = await hashPassword(newPassword, settings.passwordCost);
  await actAs(db, user, async (trx) => {
    if (!(await isStillCurrent(trx, user.email, credentials))) throw wrongPassword;
    await replacePassword(trx, user.id, passwordHash, token);
  });
}

/** Sets a password with the code that the supervisor gave, and ends the user's sessions. Resolves to `{token, user}`. */
export async function resetWithCode({ db, settings }, { email, code, password }) {
  const credentials = await findCredentials(db, email);
  await requireResetCode(db, credentials?.id ?? "", code);
  requireStrongPassword(password, { field: "password", email, names: [credentials.displayName] });

  const passwordHash = await hashPassword(password, settings.passwordCost);
  return actAs(db, credentials, async (trx, user) => {
    await requireResetCode(trx, user.id, code);
    await replacePassword(trx, user.id, passwordHash);
    await recordTeamEvent(trx, user.accountId, "password_reset", { byUser: user.id, toUser: user.id });
    return { token: await startSession(trx, user.id), user };
  });
}

/** The operator's way in for a user who forgot their password. Ends all their sessions, and resolves to the User. */
export async function resetPassword({ db, settings }, email, newPassword) {
  const credentials = await findCredentials(db, email);
  if (!credentials) throw new Error(`No user has the e-mail address ${email}.`);

  const passwordHash = await hashPassword(newPassword, settings.passwordCost);
  return changeAccount(db, credentials.accountId, async (trx) => {
    await replacePassword(trx, credentials.id, passwordHash);
    await recordTeamEvent(trx, credentials.accountId, "password_reset_by_operator", { toUser: credentials.id });
    return findUser(trx, credentials.accountId, credentials.id);
  });
}
