import { z } from "zod";
import { UNIT_SYSTEMS } from "../../core/limits.js";
import {
  addressSchema,
  bundleSchema,
  distinctNames,
  markerSideSchema,
  nameSchema,
  ruleFields,
} from "../../core/validation.js";
import { boolean, integer, listOf, nullable, number, object, oneOf, text, timestamp, uuid } from "../http/schema.js";
import { requireCompleteRule } from "../measurements/rule.js";
import { ruleReplyFields } from "../measurements/schemas.js";
import { reserveBundleNumbers } from "./bundle-numbers.js";
import { actAs, actAsSupervisor } from "./lock.js";
import { loadAccount, updateAccount } from "./queries.js";

const MAX_LISTED_NAMES = 200;
const MAX_RESERVE = 500;

const tags = ["account"];
const account = {
  200: object({
    id: uuid,
    name: text,
    address: nullable(text),
    ...ruleReplyFields,
    defaultUnits: oneOf(UNIT_SYSTEMS),
    species: listOf(text),
    grades: listOf(text),
    markerSideMm: number,
    markerSideConfirmed: boolean,
    keptThicknesses: listOf(object({ enteredMm: number, measuredMm: number, layersDiffer: boolean })),
    createdAt: timestamp,
  }),
};

const nameList = (name) => z.array(name).max(MAX_LISTED_NAMES).transform(distinctNames);

const accountChanges = z
  .object({
    name: nameSchema,
    address: addressSchema,
    ...ruleFields,
    defaultUnits: z.enum(UNIT_SYSTEMS),
    species: nameList(bundleSchema.shape.species),
    grades: nameList(bundleSchema.shape.grade),
  })
  .partial();

export async function accountRoutes(app) {
  app.get("/account", { schema: { summary: "The account's settings", tags, response: account } }, ({ user }) =>
    loadAccount(app.db, user.accountId),
  );

  app.put(
    "/account",
    {
      config: { access: "supervisor" },
      schema: { summary: "Change the account's settings", tags, body: accountChanges, response: account },
    },
    ({ user, body }) =>
      actAsSupervisor(app.db, user, async (trx) => {
        const changed = { ...(await loadAccount(trx, user.accountId)), ...body };
        requireCompleteRule(changed);
        await updateAccount(trx, user.accountId, changed);
        return changed;
      }),
  );

  // Whoever holds the tape or prints the markers is rarely the supervisor.
  app.put(
    "/account/marker-side",
    {
      schema: {
        summary: "Set the markers' taped side, or with null have it asked again",
        tags,
        body: z.object({ markerSideMm: markerSideSchema.nullable() }),
        response: account,
      },
    },
    ({ user, body: { markerSideMm } }) =>
      actAs(app.db, user, async (trx) => {
        const changes = { markerSideMm: markerSideMm ?? undefined, markerSideConfirmed: markerSideMm !== null };
        await updateAccount(trx, user.accountId, changes);
        return loadAccount(trx, user.accountId);
      }),
  );

  app.post(
    "/account/bundle-numbers",
    {
      schema: {
        summary: "Reserve bundle numbers for one phone",
        tags,
        body: z.object({ count: z.int().min(1).max(MAX_RESERVE) }),
        response: { 200: object({ numbers: listOf(integer) }) },
      },
    },
    async ({ user, body }) => ({ numbers: await reserveBundleNumbers(app.db, user, body.count) }),
  );
}
