import { loadAccount } from "../account/queries.js";

// A smaller difference between the clocks may be only the time that the request took to arrive.
const CLOCK_TOLERANCE_MS = 60_000;

/**
 * Resolves to when a photo was taken, by the server's clock. By its own clock, a phone took it at `createdAt` and began
 * to send it at `sentAt`, which by ours was `arrivedMs`. A time that cannot be true gives way to the present.
 */
export async function creationTime(db, accountId, { createdAt, sentAt, arrivedMs }) {
  const offsetMs = sentAt ? arrivedMs - Date.parse(sentAt) : 0;
  const takenMs = Date.parse(createdAt) + (Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0);
  const account = await loadAccount(db, accountId);
  const isPossible = takenMs >= Date.parse(account.createdAt) && takenMs <= Date.now();
  return new Date(isPossible ? takenMs : Date.now()).toISOString();
}
