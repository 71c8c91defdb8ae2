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

// Addresses whose enrolment got no reply, and so may have a user already.
const unanswered = new Set();

/** Makes a user and signs them in. If a lost reply hid that they had been made, it only signs them in. */
async function enrol(path, fields) {
  const { email, password } = fields;
  try {
    await authenticate(path, fields);
  } catch (error) {
    if (error.status === 0) unanswered.add(email);
    if (!unanswered.has(email)) throw error;
    await signIn({ email, password }).catch(() => Promise.reject(error));
  }
  unanswered.delete(email);
}

export function createAccount(fields) {
  return enrol("/auth/signup", { ...fields, defaultUnits: useSettingsStore.getState().units });
}

export const joinAccount = (fields) => enrol("/auth/join", fields);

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

export const changePassword = (passwords) => api.post("/auth/password", passwords);
