import { noContent } from "../http/schema.js";
import { idParams } from "../http/validation.js";
import { editMeasurement } from "./edit.js";
import { readChanges } from "./feed.js";
import { takeLateAnalysis } from "./late-analysis.js";
import { loadMeasurement } from "./queries.js";
import { actionBody, editBody, feedQuery, lateAnalysisBody, statusBody } from "./requests.js";
import { measurementReply, syncPageReply } from "./schemas.js";
import { deleteMeasurement, moveMeasurement } from "./workflow.js";

// Phones keep the details of recent bundles for offline work, and fetch an older one's when it is opened.
const RECENT_MS = 30 * 24 * 60 * 60 * 1000;
const isRecent = ({ updatedAt }) => Date.now() - Date.parse(updatedAt) <= RECENT_MS;

const tags = ["measurements"];
const aboutOne = (summary, schema) => ({
  schema: { summary, tags, params: idParams, response: { 200: measurementReply }, ...schema },
});

export async function measurementRoutes(app) {
  app.get(
    "/measurements",
    {
      schema: {
        summary: "What has changed since a cursor, oldest change first",
        tags,
        querystring: feedQuery,
        response: { 200: syncPageReply },
      },
    },
    ({ user, query }) => readChanges(app.db, user.accountId, { ...query, detailed: isRecent }),
  );

  app.get("/measurements/:id", aboutOne("A measurement with its boards and history"), ({ user, params }) =>
    loadMeasurement(app.db, user.accountId, params.id),
  );

  app.put("/measurements/:id", aboutOne("Edit the form and the boards", { body: editBody }), ({ user, params, body }) =>
    editMeasurement(app, user, params.id, body),
  );

  app.put(
    "/measurements/:id/analysis",
    aboutOne("Give the phone's analysis of a photo that arrived without it; safe to repeat", {
      body: lateAnalysisBody,
    }),
    ({ user, params, body }) => takeLateAnalysis(app, user, params.id, body),
  );

  app.post(
    "/measurements/:id/status",
    aboutOne("Submit, request a redo, reopen, lock, unlock or archive", { body: statusBody }),
    ({ user, params, body }) => moveMeasurement(app, user, params.id, body),
  );

  app.post(
    "/measurements/:id/restore",
    aboutOne("Return an archived measurement to its former status", { body: actionBody }),
    ({ user, params, body }) => moveMeasurement(app, user, params.id, { ...body, action: "restore" }),
  );

  app.post(
    "/measurements/:id/retry",
    aboutOne("Analyse the photo of a failed measurement again", { body: actionBody }),
    ({ user, params, body }) => moveMeasurement(app, user, params.id, { ...body, action: "retry" }),
  );

  app.delete(
    "/measurements/:id",
    aboutOne("Delete a measurement with its photo and exports", { response: { 204: noContent } }),
    async ({ user, params }, reply) => {
      await deleteMeasurement(app, user, params.id);
      return reply.code(204).send();
    },
  );
}
