import { currentUser } from "../state/sessionStore";
import { APP_SCHEME, readInvite } from "../utils/inviteLink";

const SCREENS_WITH_AN_ID = ["Results", "Detail", "Load"];

/**
 * Makes invite links, and the browser's Back button and reload, work. The screen is named in the query, because paths
 * such as /team belong to the API.
 */
export const linking = {
  prefixes: [APP_SCHEME],

  getPathFromState({ routes, index = routes.length - 1 }) {
    const { name, params } = routes[index];
    if (params?.invite) return `/?${new URLSearchParams({ join: params.invite.code })}`;
    if (index === 0) return "/";
    return `/?${new URLSearchParams(params?.id ? { screen: name, id: params.id } : { screen: name })}`;
  },

  getStateFromPath(path) {
    const query = new URLSearchParams(path.split("?")[1]);
    const invite = readInvite(query);
    if (invite && !currentUser()) return { routes: [{ name: "SignIn", params: { invite } }] };

    const [name, id] = [query.get("screen"), query.get("id")];
    if (!SCREENS_WITH_AN_ID.includes(name) || !/^[\da-f-]{36}$/.test(id)) return undefined;
    return { routes: [{ name: "Home" }, { name, params: { id } }] };
  },
};
