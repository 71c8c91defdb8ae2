import { ApiError } from "../errors.js";
import { findSessionUser } from "./sessions.js";

/** The secret in the request's Authorization header, or undefined. */
export function bearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}

export function requireActive(user) {
  if (!user.active) throw new ApiError("user_deactivated");
}

export function requireSupervisor(user) {
  if (user.role !== "supervisor") throw new ApiError("supervisor_only");
}

/**
 * The onRequest hook that sets `request.user`. A route needs a signed-in user unless its `config.access` says "public"
 * or "supervisor". The user is read afresh each time, so a transfer or a deactivation holds from the next request.
 */
export async function guardRoute(request, reply) {
  const { access } = request.routeOptions.config;
  if (access === "public" || request.is404) return;

  const token = bearerToken(request);
  const user = token && (await findSessionUser(request.server.db, token));
  if (!user) throw new ApiError("unauthenticated");
  requireActive(user);
  if (access === "supervisor") requireSupervisor(user);
  request.user = user;
  reply.header("cache-control", "no-store");
}
