import { defaultServerAddress } from "../device/defaultServer";
import { setOnline } from "../state/connectionStore";
import { endSession, useSessionStore } from "../state/sessionStore";

const REQUEST_TIMEOUT_MS = 20_000;
// A 50 MB photo needs this long at 0.7 Mbit/s.
const TRANSFER = { timeoutMs: 600_000, isTransfer: true };
const SESSION_ENDING_CODES = ["unauthenticated", "user_deactivated"];

/** A request that failed. `status` is 0 when our server gave no answer; `details` is the rest of its reply. */
export class ApiError extends Error {
  constructor(status, { code, message = code, field, ...details }) {
    super(message);
    Object.assign(this, { status, code, field, details });
  }
}

// These say nothing against what was sent: the same request can succeed after a sign-in, or a moment later.
const PASSING_STATUSES = [401, 408, 429];

/** Whether sending the same again would meet the same ApiError. */
export const isRefusal = ({ status }) => status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);

const STALE_CODES = ["version_conflict", "wrong_status", "locked", "shipped", "load_shipped", "forbidden", "not_found"];

/** Whether a request was refused because its bundle or load had moved on. */
export const isStale = ({ code }) => STALE_CODES.includes(code);

/** The error for silence, and for a reply that is not our server's, such as a Wi-Fi login page. */
export function unreachable({ isTransfer = false } = {}) {
  // One large photo can fail on a connection that still carries everything else.
  if (!isTransfer) setOnline(false);
  return new ApiError(0, { code: "unreachable" });
}

export const serverAddress = () => useSessionStore.getState().serverAddress ?? defaultServerAddress();

export const serverUrl = (path) => serverAddress() + path;

function authHeaders() {
  const { token } = useSessionStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function encode(body) {
  if (body === undefined || body instanceof FormData) return { body, headers: authHeaders() };
  return { body: JSON.stringify(body), headers: { ...authHeaders(), "Content-Type": "application/json" } };
}

const readJson = (response) => (response.status === 204 ? null : response.json());

async function readBytes(response) {
  if (response.headers.get("content-type")?.startsWith("text/html")) throw new Error("A page in place of a file");
  return new Uint8Array(await response.arrayBuffer());
}

async function readRefusal(response) {
  const refusal = await response.json().catch(() => null);
  if (refusal?.code) return refusal;
  // A proxy with a size limit refuses with a page of its own, and would do so for ever.
  if (response.status === 413) return { code: "photo_too_large" };
  throw new Error("Not our server's refusal");
}

async function exchange(method, path, { body, read = readJson, timeoutMs = REQUEST_TIMEOUT_MS, isTransfer }) {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  try {
    const response = await fetch(serverUrl(path), { method, ...encode(body), signal: timeout.signal });
    const content = await (response.ok ? read(response) : readRefusal(response));
    return { ok: response.ok, status: response.status, content };
  } catch {
    throw unreachable({ isTransfer });
  } finally {
    clearTimeout(timer);
  }
}

async function request(method, path, options = {}) {
  const { token } = useSessionStore.getState();
  const { ok, status, content } = await exchange(method, path, options);
  // A late reply must not reach the next user's screens or cache, nor sign them out.
  if (token !== useSessionStore.getState().token) throw new ApiError(401, { code: "unauthenticated" });
  setOnline(true);
  if (ok) return content;
  if (token && SESSION_ENDING_CODES.includes(content.code)) endSession(content.code);
  throw new ApiError(status, content);
}

/** Each call resolves to the reply's JSON (`bytes` to a Uint8Array), or throws an ApiError. */
export const api = {
  get: (path, options) => request("GET", path, options),
  post: (path, body) => request("POST", path, { body }),
  put: (path, body) => request("PUT", path, { body }),
  delete: (path) => request("DELETE", path),
  upload: (path, formData, timeoutMs) =>
    request("POST", path, { body: formData, ...TRANSFER, timeoutMs: Math.min(timeoutMs, TRANSFER.timeoutMs) }),
  bytes: (path, options) => request("GET", path, { read: readBytes, ...TRANSFER, ...options }),
};

/** Whether one of our servers answers at a base URL. */
export function isOurServer(address) {
  return (
    fetch(`${address}/health`, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
      .then(readJson)
      // On a full disk the supervisor must still get in, to clear it.
      .then((health) => health.product === "lumber-measurement" || health.code === "disk_full")
      .catch(() => false)
  );
}
