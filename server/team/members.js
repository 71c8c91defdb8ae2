import { updateAccount } from "../account/queries.js";
import { endAllSessions } from "../auth/sessions.js";
import { ApiError } from "../errors.js";
import { resendBundlesOf } from "../measurements/feed.js";
import { findUser, listUsers, updateUser } from "../users/queries.js";
import { endInvitesKnownTo, listOpenInvites } from "./invites.js";
import { recordTeamEvent } from "./log.js";
import { createResetCode, endAllResetCodes, endResetCode } from "./reset-codes.js";

/** Resolves to `{users, invites}`. */
export async function loadTeam(db, accountId) {
  return { users: await listUsers(db, accountId), invites: await listOpenInvites(db, accountId) };
}

async function loadMember(trx, accountId, userId) {
  const member = await findUser(trx, accountId, userId);
  if (!member) throw new ApiError("not_found", { message: "The team has no such user." });
  return member;
}

const record = (trx, kind, supervisor, member) =>
  recordTeamEvent(trx, supervisor.accountId, kind, { byUser: supervisor.id, toUser: member.id });

async function setActive(trx, supervisor, member, active) {
  await updateUser(trx, member.id, { ...member, active });
  await record(trx, active ? "reactivated" : "deactivated", supervisor, member);
  // Who may reopen a redo request depends on whether its creator is active, so phones need those rows again.
  await resendBundlesOf(trx, member, "redo_requested");
}

/** The user's sessions are kept, so that their phone can be told why it is refused. */
export async function deactivate(trx, supervisor, userId) {
  const member = await loadMember(trx, supervisor.accountId, userId);
  if (member.role === "supervisor") throw new ApiError("supervisor_must_transfer");
  if (!member.active) return;
  await endInvitesKnownTo(trx, member);
  await endResetCode(trx, member.id);
  await setActive(trx, supervisor, member, false);
}

/** The user signs in afresh: a lost phone must not come back to life with its owner. */
export async function reactivate(trx, supervisor, userId) {
  const member = await loadMember(trx, supervisor.accountId, userId);
  if (member.active) return;
  await endAllSessions(trx, member.id);
  await setActive(trx, supervisor, member, true);
}

/** Makes the user the supervisor, and thereby the present one a measurer. */
export async function transferSupervision(trx, supervisor, userId) {
  const member = await loadMember(trx, supervisor.accountId, userId);
  if (member.role === "supervisor") throw new ApiError("already_supervisor");
  if (!member.active) throw new ApiError("user_inactive");
  await updateAccount(trx, supervisor.accountId, { supervisorId: member.id });
  const supervisedUntil = new Date().toISOString();
  await trx.updateTable("users").set({ supervisedUntil }).where("id", "=", supervisor.id).execute();
  // With a code that they had made, the former supervisor could take over a colleague, or their successor.
  await endAllResetCodes(trx, supervisor.accountId);
  await record(trx, "transferred", supervisor, member);
}

/** Resolves to `{code, expiresAt}`, with which an active measurer can set a new password. */
export async function allowReset(trx, supervisor, userId) {
  const member = await loadMember(trx, supervisor.accountId, userId);
  if (!member.active || member.role === "supervisor") throw new ApiError("reset_not_allowed");
  await record(trx, "reset_code_made", supervisor, member);
  return createResetCode(trx, member);
}
