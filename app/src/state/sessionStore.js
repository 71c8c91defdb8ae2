import { persistedStore } from "./persistedStore";

/** `serverAddress` is null until the user changes it. `endedBy` is the error code that forced the last sign-out. */
export const useSessionStore = persistedStore("session", {
  serverAddress: null,
  token: null,
  user: null,
  account: null,
  endedBy: null,
});

export const useUser = () => useSessionStore((session) => session.user);

export const useAccount = () => useSessionStore((session) => session.account);

export const currentUser = () => useSessionStore.getState().user;

export function beginSession({ token, user }) {
  useSessionStore.setState({ token, user, account: null, endedBy: null });
}

/** Forgets who is signed in. Their queue, edits and cached bundles stay on the phone. */
export function endSession(endedBy = null) {
  useSessionStore.setState({ token: null, user: null, account: null, endedBy });
}

/** Stores a fresh `user` or `account`. An unchanged one is skipped, so that each sync does not redraw every screen. */
export function refreshSession(key, value) {
  const unchanged = JSON.stringify(useSessionStore.getState()[key]) === JSON.stringify(value);
  if (!unchanged) useSessionStore.setState({ [key]: value });
  return value;
}

export function setServerAddress(serverAddress) {
  useSessionStore.setState({ serverAddress });
}
