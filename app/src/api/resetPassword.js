import { beginSession } from "../state/sessionStore";
import { api, unreachable } from "./client";

/** Sets a new password with the supervisor's code, and signs the user in. */
export async function resetPassword(fields) {
  const session = await api.post("/auth/reset", fields);
  if (!session?.token) throw unreachable();
  beginSession(session);
}
