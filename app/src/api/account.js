import { beginSession, currentUser, endSession, refreshSession } from "../state/sessionStore";
import { changeSettings, useSettingsStore } from "../state/settingsStore";
import { currentWork } from "../state/workStore";
import { api, unreachable } from "./client";

async function authenticate(path, fields) {
  const session = await api.post(path, fields);
  if (!session?.token) throw unreachable();
  beginSession(session);
  changeSettings({ language: currentWork().unsentLanguage ?? session.user.language });
}

export const signIn = (credentials) => authenticate("/auth/login", credentials);

// The requests that set a password and got no reply. They are refused when sent again, if they worked.
const unanswered = new Set();

/** Sends such a request. If it fails, but may have worked unheard, `tryPassword` settles the matter. */
async function setPassword(key, send, tryPassword) {
  try {
    await send();
  } catch (error) {
    if (error.status === 0) unanswered.add(key);
    if (!unanswered.has(key)) throw error;
    await tryPassword().catch(() => Promise.reject(error));
  }
  unanswered.delete(key);
}

function enrol(path, fields) {
  const { email, password } = fields;
  return setPassword(
    `${path} ${email}`,
    () => authenticate(path, fields),
    () => signIn({ email, password }),
  );
}

export function createAccount(fields) {
  return enrol("/auth/signup", { ...fields, defaultUnits: useSettingsStore.getState().units });
}

export const joinAccount = (fields) => enrol("/auth/join", fields);

/** Sets a new password with the supervisor's code, and signs the user in. */
export const resetPassword = (fields) => enrol("/auth/reset", fields);

/** Signs out at once, also offline; the server revokes the token if it can be reached. */
export function signOut() {
  api.post("/auth/logout").catch(() => {});
  endSession();
}

export async function fetchProfile() {
  const user = await api.get("/me");
  if (user?.id !== currentUser().id) throw unreachable();
  return refreshSession("user", user);
}

export async function fetchAccount() {
  const account = await api.get("/account");
  // A phone starts in the company's units. From then on only Settings changes them.
  const isNewPhone = !useSettingsStore.getState().hasUnits && currentWork().lastForm === null;
  if (isNewPhone) changeSettings({ units: account.defaultUnits });
  return refreshSession("account", account);
}

export const updateProfile = async (changes) => refreshSession("user", await api.put("/me", changes));

export const updateAccount = async (changes) => refreshSession("account", await api.put("/account", changes));

/** Null has the side asked again on the next bundle. */
export const setMarkerSide = async (markerSideMm) =>
  refreshSession("account", await api.put("/account/marker-side", { markerSideMm }));

export function changePassword({ currentPassword, newPassword }) {
  const changeFrom = (password) => () => api.post("/auth/password", { currentPassword: password, newPassword });
  return setPassword(currentUser().id, changeFrom(currentPassword), changeFrom(newPassword));
}
