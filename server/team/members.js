import { updateAccount } from "../account/queries.js";
import { endAllSessions } from "../auth/sessions.js";
import { ApiError } from "../errors.js";
import { resendRedoRequests } from "../measurements/feed.js";
import { findUser, listUsers, updateUser } from "../users/queries.js";
import { listOpenInvites } from "./invites.js";

/** Resolves to `{users, invites}`. */
export async function loadTeam(db, accountId) {
  return { users: await listUsers(db, accountId), invites: await listOpenInvites(db, accountId) };
}

async function loadMember(trx, accountId, userId) {
  const member = await findUser(trx, accountId, userId);
  if (!member) throw new ApiError("not_found", { message: "The team has no such user." });
  return member;
}

async function setActive(trx, member, active) {
  await updateUser(trx, member.id, { ...member, active });
  // Who may reopen a redo request depends on whether its creator is active, so phones need those rows again.
  await resendRedoRequests(trx, member);
}

/** The user's sessions are kept, so that their phone can be told why it is refused. */
export async function deactivate(trx, accountId, userId) {
  const member = await loadMember(trx, accountId, userId);
  if (member.role === "supervisor") throw new ApiError("supervisor_must_transfer");
  if (member.active) await setActive(trx, member, false);
}

/** The user signs in afresh: a lost phone must not come back to life with its owner. */
export async function reactivate(trx, accountId, userId) {
  const member = await loadMember(trx, accountId, userId);
  if (member.active) return;
  await endAllSessions(trx, member.id);
  await setActive(trx, member, true);
}

/** Makes the user the supervisor, and thereby the present one a measurer. */
export async function transferSupervision(trx, accountId, userId) {
  const member = await loadMember(trx, accountId, userId);
  if (member.role === "supervisor") throw new ApiError("already_supervisor");
  if (!member.active) throw new ApiError("user_inactive");
  await updateAccount(trx, accountId, { supervisorId: member.id });
}
