// The supervisor's side of the integration: the API key and the webhook.
import { z } from "zod";
import { webhookUrlSchema } from "../../core/validation.js";
import { actAsSupervisor } from "../account/lock.js";
import { ApiError } from "../errors.js";
import { boolean, integer, listOf, noContent, nullable, object, oneOf, text, timestamp } from "../http/schema.js";
import { recordTeamEvent } from "../team/log.js";
import { namesPrivateHost } from "./addresses.js";
import { DELIVERY_PROBLEMS } from "./deliver.js";
import { describeKey, generateKey, revokeKey } from "./keys.js";
import { startSender } from "./sender.js";
import { describeWebhook, removeWebhook, saveWebhook } from "./webhooks.js";

const deliveryResult = object({
  at: timestamp,
  ok: boolean,
  httpStatus: nullable(integer),
  problem: nullable(oneOf(DELIVERY_PROBLEMS)),
});
const integrationReply = object({
  hasKey: boolean,
  keyCreatedAt: nullable(timestamp),
  keyKnownTo: listOf(text),
  webhook: nullable(object({ url: text, pending: integer, lastResult: nullable(deliveryResult) })),
});

const forSupervisor = (summary, response, schema) => ({
  config: { access: "supervisor" },
  schema: { summary, tags: ["integration"], response, ...schema },
});

export async function integrationRoutes(app) {
  let stopSender;
  app.addHook("onReady", async () => {
    stopSender = startSender(app);
  });
  app.addHook("onClose", async () => stopSender?.());

  /** Resolves to the result of `apply(trx, accountId)`, which the team's log tells of as `kind` if it `counts`. */
  const change = (user, kind, apply, counts = Boolean) =>
    actAsSupervisor(app.db, user, async (trx) => {
      const result = await apply(trx, user.accountId);
      if (counts(result)) await recordTeamEvent(trx, user.accountId, kind, { byUser: user.id });
      return result;
    });
  const removal = (kind, remove) => async (request, reply) => {
    await change(request.user, kind, remove);
    return reply.code(204).send();
  };

  app.get(
    "/integration",
    forSupervisor("Whether there is an API key, and how the webhook is doing", { 200: integrationReply }),
    async ({ user }) => ({
      ...(await describeKey(app.db, user.accountId)),
      webhook: await describeWebhook(app.db, user.accountId),
    }),
  );

  app.post(
    "/integration/key",
    forSupervisor("Make an API key, in place of any earlier one. It is shown only here", {
      200: object({ key: text }),
    }),
    async ({ user }) => ({ key: await change(user, "key_generated", generateKey) }),
  );

  app.delete(
    "/integration/key",
    forSupervisor("Revoke the API key", { 204: noContent }),
    removal("key_revoked", revokeKey),
  );

  app.put(
    "/integration/webhook",
    forSupervisor(
      "Set the webhook's address, and get its signing secret",
      { 200: object({ url: text, secret: text }) },
      { body: z.object({ url: webhookUrlSchema }) },
    ),
    ({ user, body: { url } }) => {
      if (!app.settings.allowPrivateWebhooks && namesPrivateHost(url)) {
        throw new ApiError("webhook_url_private", { field: "url" });
      }
      const save = (trx, accountId) => saveWebhook(trx, accountId, url);
      return change(user, "webhook_set", save, ({ isNew }) => isNew);
    },
  );

  app.delete(
    "/integration/webhook",
    forSupervisor("Remove the webhook", { 204: noContent }),
    removal("webhook_removed", removeWebhook),
  );
}
