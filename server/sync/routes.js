import { z } from "zod";
import { listOf, nullable, object, text, uuid } from "../http/schema.js";
import { uuidSchema } from "../http/validation.js";
import { measurementReply, summaryFields } from "../measurements/schemas.js";
import { readDetails, readList } from "./first-sync.js";

const tags = ["measurements"];
// So many keep an address under the 8 kB that proxies allow.
const MAX_IDS = 100;

const listQuery = z.object({
  page: z.string().optional(),
  limit: z.coerce.number().pipe(z.int().min(1).max(2000)).default(200),
});
const detailsQuery = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(","))
    .pipe(z.array(uuidSchema).max(MAX_IDS)),
});

export async function firstSyncRoutes(app) {
  app.get(
    "/measurements/list",
    {
      schema: {
        summary: "All measurements without their details, newest first",
        tags,
        querystring: listQuery,
        response: {
          200: object({ measurements: listOf(object(summaryFields)), nextPage: nullable(text), cursor: text }),
        },
      },
    },
    ({ user, query }) => readList(app.db, user.accountId, query),
  );

  app.get(
    "/measurements/details",
    {
      schema: {
        summary: "Several measurements with their boards and history",
        tags,
        querystring: detailsQuery,
        response: { 200: object({ measurements: listOf(measurementReply), remainingIds: listOf(uuid) }) },
      },
    },
    ({ user, query }) => readDetails(app.db, user.accountId, query.ids),
  );
}
