import { repeat } from "../repeat.js";
import { deliver } from "./deliver.js";
import { accountsWithDueMessages, claimMessage, postponeMessage, removeMessage } from "./outbox.js";
import { findWebhook, recordResult } from "./webhooks.js";

/**
 * Sends the outbox: one message at a time for each account, and accounts side by side, so that a receiver that hangs
 * delays only its own. Returns `stop()`, which breaks off the deliveries under way and leaves them due.
 */
export function startSender({ db, settings, log }) {
  const { allowPrivateWebhooks, webhookTimeoutSeconds, webhookRetrySeconds, webhookPollSeconds } = settings;
  const stopper = new AbortController();
  const stopping = stopper.signal;
  const options = { allowPrivate: allowPrivateWebhooks, timeoutSeconds: webhookTimeoutSeconds, stopping };
  const sendingByAccount = new Map();

  async function send(message) {
    const webhook = await findWebhook(db, message.accountId);
    if (!webhook) return;
    const result = await deliver(webhook, message, options);
    if (!result.ok && stopping.aborted) return postponeMessage(db, message, 0);

    await recordResult(db, webhook, result);
    const retrySeconds = webhookRetrySeconds[message.attempts];
    if (result.ok || retrySeconds === undefined) return removeMessage(db, message);
    return postponeMessage(db, { ...message, attempts: message.attempts + 1 }, retrySeconds);
  }

  async function sendAllDue(accountId) {
    while (!stopping.aborted) {
      const message = await claimMessage(db, accountId, 2 * webhookTimeoutSeconds);
      if (!message) return;
      await send(message);
    }
  }

  async function sendWebhooks() {
    for (const accountId of await accountsWithDueMessages(db)) {
      if (sendingByAccount.has(accountId)) continue;
      const sending = sendAllDue(accountId)
        .catch((error) => log.error({ err: error, accountId }, "sending webhooks failed"))
        .finally(() => sendingByAccount.delete(accountId));
      sendingByAccount.set(accountId, sending);
    }
  }

  const stopPolling = repeat(sendWebhooks, { seconds: webhookPollSeconds, log });
  return async function stop() {
    stopper.abort();
    await stopPolling();
    await Promise.all(sendingByAccount.values());
  };
}
