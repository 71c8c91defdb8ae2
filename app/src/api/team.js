import { api } from "./client";

// Each of these resolves to the team, {users, invites}, but createInvite, which resolves to the new invite.
export const fetchTeam = () => api.get("/team");

export const createInvite = () => api.post("/team/invites");

export const revokeInvite = (code) => api.delete(`/team/invites/${code}`);

export const deactivateUser = (userId) => api.post(`/team/users/${userId}/deactivate`);

export const reactivateUser = (userId) => api.post(`/team/users/${userId}/reactivate`);

export const transferSupervisor = (userId) => api.post("/team/transfer", { userId });
