import http from "node:http";
import https from "node:https";
import { Webhook } from "standardwebhooks";
import { namesPrivateHost, PrivateAddressError, publicLookup } from "./addresses.js";

export const DELIVERY_PROBLEMS = ["refused", "unreachable", "timeout", "private_address"];

/**
 * Posts one message, signed as Standard Webhooks says, and follows no redirect. `stopping` is an AbortSignal.
 * Resolves to `{ok, httpStatus, problem}`, and never rejects.
 */
export async function deliver({ url, secret }, { id, payload }, { allowPrivate, timeoutSeconds, stopping }) {
  const failure = (problem, httpStatus = null) => ({ ok: false, httpStatus, problem });
  if (!allowPrivate && namesPrivateHost(url)) return failure("private_address");

  const now = new Date();
  const headers = {
    "content-type": "application/json",
    "user-agent": "lumber-measurement",
    "webhook-id": id,
    "webhook-timestamp": Math.floor(now.getTime() / 1000),
    "webhook-signature": new Webhook(secret).sign(id, now, payload),
  };
  const timeout = AbortSignal.timeout(timeoutSeconds * 1000);
  try {
    const signal = AbortSignal.any([timeout, stopping]);
    const httpStatus = await post(url, payload, { headers, signal, lookup: allowPrivate ? undefined : publicLookup });
    return httpStatus >= 200 && httpStatus < 300
      ? { ok: true, httpStatus, problem: null }
      : failure("refused", httpStatus);
  } catch (error) {
    if (error instanceof PrivateAddressError) return failure("private_address");
    return failure(timeout.aborted ? "timeout" : "unreachable");
  }
}

/** Resolves to the reply's status. Its body is never read. */
function post(url, body, options) {
  const { request } = new URL(url).protocol === "https:" ? https : http;
  return new Promise((resolve, reject) => {
    // A connection of its own, so that every delivery passes through the lookup.
    request(url, { ...options, method: "POST", agent: false })
      .on("response", (response) => {
        resolve(response.statusCode);
        response.destroy();
      })
      .on("error", reject)
      .on("close", () => reject(new Error("The connection closed without a reply")))
      .end(body);
  });
}
