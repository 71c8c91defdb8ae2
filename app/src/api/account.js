import { beginSession, currentUser, endSession, refreshSession, useSessionStore } from "../state/sessionStore";
import { changeSettings, useSettingsStore } from "../state/settingsStore";
import { currentWork } from "../state/workStore";
import { api, unreachable } from "./client";

async function authenticate(path, fields) {
  const session = await api.post(path, fields);
  if (!session?.token) throw unreachable();
  if (session.user.language !== "device") changeSettings({ language: session.user.language });
  beginSession(session);
}

export const signIn = (credentials) => authenticate("/auth/login", credentials);

export function createAccount(fields) {
  const { language, units } = useSettingsStore.getState();
  return authenticate("/auth/signup", { ...fields, language, defaultUnits: units });
}

export function joinAccount(fields) {
  return authenticate("/auth/join", { ...fields, language: useSettingsStore.getState().language });
}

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
  // Someone new to this phone starts in the company's units, and from their first bundle on keeps their own.
  const isNewcomer = useSessionStore.getState().account === null && currentWork().lastForm === null;
  if (isNewcomer) changeSettings({ units: account.defaultUnits });
  return refreshSession("account", account);
}

export const updateProfile = async (changes) => refreshSession("user", await api.put("/me", changes));

export const updateAccount = async (changes) => refreshSession("account", await api.put("/account", changes));

export const changePassword = (passwords) => api.post("/auth/password", passwords);
