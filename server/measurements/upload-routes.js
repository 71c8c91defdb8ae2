import { object, text } from "../http/schema.js";
import { idParams } from "../http/validation.js";
import { acceptPhotos } from "../photos/receive.js";
import { retakeForm, uploadForm } from "./requests.js";
import { measurementReply } from "./schemas.js";
import { retakePhoto, uploadMeasurement } from "./upload.js";

const analysisRefusal = {
  ...object({ code: text, field: text, message: text }),
  description: "Why the analysis that was sent is unusable. The server analyses the photo itself.",
};
const uploadReply = { ...measurementReply, properties: { ...measurementReply.properties, analysisRefusal } };
const common = { tags: ["measurements"], consumes: ["multipart/form-data"], response: { 200: uploadReply } };

export async function uploadRoutes(app) {
  await acceptPhotos(app);

  app.post(
    "/measurements",
    { schema: { ...common, summary: "Upload a photo with its form; safe to repeat with one id", body: uploadForm } },
    ({ user, incomingFolder, body }, reply) =>
      uploadMeasurement(app, user, incomingFolder, { ...body, arrivedMs: Date.now() - reply.elapsedTime }),
  );

  app.post(
    "/measurements/:id/retake",
    {
      schema: {
        ...common,
        summary: "Replace the photo and its boards; safe to repeat with one photoId",
        params: idParams,
        body: retakeForm,
      },
    },
    ({ user, params, incomingFolder, body }) => retakePhoto(app, user, params.id, incomingFolder, body),
  );
}
