import { api } from "./client";

// Unless it says otherwise, each resolves to the team, {users, invites}; createInvite resolves to the new invite.
export const fetchTeam = () => api.get("/team");

export const createInvite = () => api.post("/team/invites");

export const revokeInvite = (code) => api.delete(`/team/invites/${code}`);

export const deactivateUser = (userId) => api.post(`/team/users/${userId}/deactivate`);

export const reactivateUser = (userId) => api.post(`/team/users/${userId}/reactivate`);

export const transferSupervisor = (userId) => api.post("/team/transfer", { userId });

/** -> {code, expiresAt} */
export const createResetCode = (userId) => api.post(`/team/users/${userId}/reset-code`);

/** Resolves to the latest events of the team's log, or with `before` to those before that number. */
export async function fetchTeamLog(query) {
  return (await api.get(`/team/log?${new URLSearchParams(query)}`)).events;
}
