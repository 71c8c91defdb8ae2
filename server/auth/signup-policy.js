// On a server that only its own machine can reach, anyone may create an account. On any other, the first account
// closes sign-up, unless the operator has opened it. Accounts that are let in so are guests, and have limits.
import ipaddr from "ipaddr.js";
import { sql } from "kysely";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { ApiError } from "../errors.js";
import { networkOf } from "./network.js";

const PROXY_HEADERS = ["x-forwarded-for", "forwarded", "x-real-ip"];
const ALL_ADDRESSES_FACTOR = 10;
// A bundle's rows and smaller pictures take room however small its photo is.
const LEAST_BUNDLE_BYTES = 1e6;

/** Whether a request may come from beyond this machine. */
function isExposed({ headers, server }) {
  const isLoopback = ({ address }) => ipaddr.process(address).range() === "loopback";
  const isProxied = server.settings.trustProxy || PROXY_HEADERS.some((name) => name in headers);
  return Boolean(isProxied) || !server.addresses().every(isLoopback);
}

const hasAccounts = async (db) => Boolean(await db.selectFrom("accounts").select("id").limit(1).executeTakeFirst());

/** Resolves to whether an account that is created by this request would be a guest. Throws if none may be. */
export async function admit(db, request) {
  const isGuest = isExposed(request) && (await hasAccounts(db));
  if (isGuest && !request.server.settings.openSignup) throw new ApiError("signup_closed");
  return isGuest;
}

/** Has sign-ups wait for each other, so that only one can be the first. The server's one timeline row is the lock. */
export const lockSignups = (trx) => trx.updateTable("timeline").set({ onlyRow: 1 }).execute();

/** Returns `countGuest(address)`, which throws once too many guest accounts have been created within the hour. */
export function createSignupLimiter({ signupsPerHour }) {
  const hourly = (points) => new RateLimiterMemory({ points, duration: 60 * 60 });
  const [byAddress, overall] = [hourly(signupsPerHour), hourly(signupsPerHour * ALL_ADDRESSES_FACTOR)];
  return async function countGuest(address) {
    try {
      await byAddress.consume(networkOf(address));
      await overall.consume("all");
    } catch ({ msBeforeNext }) {
      throw new ApiError("too_many_signups", { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
    }
  };
}

export const markAsGuest = (trx, accountId) =>
  trx.updateTable("accounts").set({ isGuest: 1 }).where("id", "=", accountId).execute();

/** Throws if a guest account holds more than it may. Call it under the account's lock, after saving a photo's row. */
export async function requireWithinStorageLimit(trx, accountId, { storageLimitMb }) {
  const account = await trx.selectFrom("accounts").select("isGuest").where("id", "=", accountId).executeTakeFirst();
  if (!account.isGuest) return;
  const least = sql.lit(LEAST_BUNDLE_BYTES);
  const { bytes } = await trx
    .selectFrom("measurements")
    .select(sql`sum(case when photo_bytes > ${least} then photo_bytes else ${least} end)`.as("bytes"))
    .where("accountId", "=", accountId)
    .executeTakeFirst();
  if (bytes <= storageLimitMb * 1e6) return;
  const message = `This account may keep ${storageLimitMb} MB of photos. Delete bundles, or ask whoever runs the server.`;
  throw new ApiError("storage_limit", { message });
}
