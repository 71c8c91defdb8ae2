import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";

const fromHere = (path) => fileURLToPath(new URL(path, import.meta.url));

export const DEFAULT_SETTINGS = {
  host: "127.0.0.1",
  port: 3000,
  dataDir: "data",
  webDir: fromHere("../app/dist"),
  /** A PostgreSQL address. Without one the database is a SQLite file in `dataDir`. */
  databaseUrl: undefined,
  /** `{cert, key}` as PEM, to serve HTTPS. */
  tls: undefined,
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy: undefined,
  /** Lets anyone create an account, though the server is beyond loopback or behind a proxy. */
  openSignup: false,
  /** How many accounts one address may then create in an hour. Ten times as many may be created from all. */
  signupsPerHour: 3,
  /** The megabytes of photos that each account which was created so may keep. */
  storageLimitMb: 250,
  /** Disk space that is held back for signing in and deleting. Storing stops when five times as much is left. */
  reserveBytes: 16 * 1024 * 1024,
  logLevel: "warn",
  /** Photos analysed at once. Each analysis is a process of its own and uses several cores. */
  workers: Math.ceil(availableParallelism() / 4),
  /** The module whose `analysePhoto` the analysis processes call. */
  analyserModule: fromHere("../vision/node/analyse.js"),
  /** An analysis that takes longer fails. On PostgreSQL a dead worker's job is handed on after this long, too. */
  analysisTimeoutSeconds: 120,
  /** How often rows that wait for analysis are put back on the queue, in case their job was lost. */
  requeueSeconds: 30,
  tutorialsDir: fromHere("./help/tutorials"),
  /** Lets webhooks reach this machine and its network. Safe only where everyone who can sign up is trusted. */
  allowPrivateWebhooks: false,
  /** The pauses between a webhook message's attempts, as Standard Webhooks suggests: about three days in all. */
  webhookRetrySeconds: [5, 300, 1800, 7200, 18_000, 36_000, 50_400, 72_000, 86_400],
  webhookTimeoutSeconds: 15,
  webhookPollSeconds: 1,
  /** log2 of scrypt's N. At 15 a hash takes 32 MB; each step up doubles both memory and time. */
  passwordCost: 15,
};

/** The defaults, overridden by every given value that is not undefined. */
export function resolveSettings(given) {
  const overrides = Object.entries(given).filter(([, value]) => value !== undefined);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(overrides) };
}
