import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { z } from "zod";
import { ApiError } from "../errors.js";
import { file } from "../http/schema.js";
import { uuidSchema } from "../http/validation.js";
import { loadSummary } from "../measurements/queries.js";
import { RENDITIONS } from "./renditions.js";

export async function photoRoutes(app) {
  app.get(
    "/measurements/:id/photos/:photoId/:size",
    {
      schema: {
        summary: "The photo as an upright JPEG without metadata",
        tags: ["measurements"],
        params: z.object({ id: uuidSchema, photoId: uuidSchema, size: z.enum(Object.keys(RENDITIONS)) }),
        response: { 200: file("image/jpeg") },
      },
    },
    async ({ user, params }, reply) => {
      const measurement = await loadSummary(app.db, user.accountId, params.id);
      if (measurement.photoId !== params.photoId) throw new ApiError("not_found");
      const path = await app.photos.rendition(measurement, params.size);
      const { size } = await stat(path);
      return reply.type("image/jpeg").header("content-length", size).send(createReadStream(path));
    },
  );
}
