import { z } from "zod";
import { LIMITS } from "../../core/limits.js";
import { loadSchema } from "../../core/validation.js";
import { boolean, integer, listOf, noContent, nullable, object, text, timestamp, uuid } from "../http/schema.js";
import { idParams, optional, uuidSchema } from "../http/validation.js";
import { actionBody, editBody } from "../measurements/requests.js";
import { totalsReply } from "../stock/routes.js";
import { listLoads, readLoad } from "./queries.js";
import { createLoad, deleteLoad, editLoad, shipLoad, unshipLoad } from "./workflow.js";

// A tag that was scanned twice is one bundle.
const measurementIds = z
  .array(uuidSchema)
  .overwrite((ids) => [...new Set(ids)])
  .max(LIMITS.loadBundles.max, "load_bundles_count");

const listQuery = z.object({
  search: optional(z.string()),
  shipped: optional(z.stringbool()),
  before: optional(z.coerce.number().pipe(z.int().min(1))),
  limit: z.coerce.number().pipe(z.int().min(1).max(200)).default(50),
});

const loadReply = object({
  id: uuid,
  number: integer,
  version: integer,
  customer: text,
  order: nullable(text),
  vehicle: nullable(text),
  reference: nullable(text),
  createdAt: timestamp,
  shippedAt: nullable(timestamp),
  measurementIds: listOf(uuid),
  totals: totalsReply,
});

const about = (summary, schema) => ({
  config: { access: "supervisor" },
  schema: { summary, tags: ["loads"], response: { 200: loadReply }, ...schema },
});
const aboutOne = (summary, schema) => about(summary, { params: idParams, ...schema });

export async function loadRoutes(app) {
  app.get(
    "/loads",
    about("The loads, newest first", {
      querystring: listQuery,
      response: { 200: object({ loads: listOf(loadReply), hasMore: boolean }) },
    }),
    ({ user, query }) => listLoads(app.db, user.accountId, query),
  );

  app.post(
    "/loads",
    about("Put bundles on a new load", { body: loadSchema.extend({ id: optional(uuidSchema), measurementIds }) }),
    ({ user, body }) => createLoad(app.db, user, body),
  );

  app.get("/loads/:id", aboutOne("A load"), ({ user, params }) => readLoad(app.db, user.accountId, params.id));

  app.put(
    "/loads/:id",
    aboutOne("Change a load that has not been shipped", {
      body: loadSchema.extend({ measurementIds }).partial().extend({ version: editBody.shape.version }),
    }),
    ({ user, params, body }) => editLoad(app.db, user, params.id, body),
  );

  app.post(
    "/loads/:id/ship",
    aboutOne("Lock the load's bundles and take them out of stock", { body: actionBody }),
    ({ user, params, body }) => shipLoad(app.db, user, params.id, body),
  );

  app.post(
    "/loads/:id/unship",
    aboutOne("Return the load's bundles to stock, still locked", { body: actionBody }),
    ({ user, params, body }) => unshipLoad(app.db, user, params.id, body),
  );

  app.delete(
    "/loads/:id",
    aboutOne("Delete a load that has not been shipped, and free its bundles", { response: { 204: noContent } }),
    async ({ user, params }, reply) => {
      await deleteLoad(app.db, user, params.id);
      return reply.code(204).send();
    },
  );
}
