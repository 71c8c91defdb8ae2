// An invite's link leads to the web app on the mill's own server, so it works on any phone. Only a domain that is
// named at build time can open an installed app, so that page hands on to the app's own scheme.
import { inviteCodeSchema } from "../../../core/validation.js";
import { parseServerAddress } from "./serverAddress";

export const APP_SCHEME = "lumber-measurement://";

export const webInviteLink = ({ server, code }) => `${server}/?${new URLSearchParams({ join: code })}`;

export const appInviteLink = ({ server, code }) => `${APP_SCHEME}?${new URLSearchParams({ join: code, server })}`;

/** (either link's URLSearchParams) -> {code, server}, or null. `server` is null where the link names none. */
export function readInvite(query) {
  const { success, data: code } = inviteCodeSchema.safeParse(query.get("join"));
  return success ? { code, server: parseServerAddress(query.get("server") ?? "") } : null;
}
