// What an inventory system reads with its API key. Outside code relies on this shape, so it lists its own fields.
import { isPublished } from "../../core/rights.js";
import { liveBoards } from "../../core/tally.js";
import { bearerToken } from "../auth/guard.js";
import { ApiError } from "../errors.js";
import { boolean, listOf, object, text, uuid } from "../http/schema.js";
import { readChanges } from "../measurements/feed.js";
import { feedQuery } from "../measurements/requests.js";
import { boardReply, summaryFields } from "../measurements/schemas.js";
import { findKeyAccount } from "./keys.js";

const MEASUREMENT_FIELDS = [
  ...["id", "version", "status", "bundleCode", "lumberType", "species", "grade", "notes", "units", "referenceType"],
  ...["thicknessMm", "measuredThicknessMm", "defaultLengthMm", "boardCount", "volumeM3", "boardFeet", "warnings"],
  ...["questions", "doubtCount", "handEditCount", "markerSideMm", "modelVersion"],
  ...["tallyRule", "nominalWidthsMm", "unedgedWidth", "tally"],
  ...["createdAt", "submittedAt", "updatedAt", "shippedAt", "loadNumber"],
];
const BOARD_FIELDS = ["id", "index", "widthMm", "lengthMm", "source"];

const pick = (fields, names) => Object.fromEntries(names.map((name) => [name, fields[name]]));
const inventoryItem = object({
  ...pick(summaryFields, MEASUREMENT_FIELDS),
  boards: listOf(object(pick(boardReply.properties, BOARD_FIELDS))),
});

export async function inventoryRoutes(app) {
  app.decorateRequest("keyAccountId", null);
  app.addHook("onRequest", async (request, reply) => {
    const key = bearerToken(request);
    request.keyAccountId = key && (await findKeyAccount(app.db, key));
    if (!request.keyAccountId) throw new ApiError("api_key_invalid");
    reply.header("cache-control", "no-store");
  });

  app.get(
    "/api/v1/measurements",
    {
      // No session opens this route; the hook above asks for a key instead.
      config: { access: "public" },
      schema: {
        summary: "Submitted and locked measurements that changed since a cursor, and those that were withdrawn",
        tags: ["inventory"],
        security: [{ apiKey: [] }],
        querystring: feedQuery,
        response: {
          200: object({
            measurements: listOf(inventoryItem),
            withdrawnIds: listOf(uuid),
            cursor: text,
            hasMore: boolean,
          }),
        },
      },
    },
    async ({ keyAccountId, query }) => {
      const changes = await readChanges(app.db, keyAccountId, { ...query, detailed: isPublished });
      const published = changes.measurements.filter(isPublished);
      const withdrawn = changes.measurements.filter(
        (measurement) => measurement.submittedAt && !isPublished(measurement),
      );
      return {
        measurements: published.map((measurement) => ({ ...measurement, boards: liveBoards(measurement.boards) })),
        withdrawnIds: [...withdrawn.map(({ id }) => id), ...changes.deletedIds],
        cursor: changes.cursor,
        hasMore: changes.hasMore,
      };
    },
  );
}
