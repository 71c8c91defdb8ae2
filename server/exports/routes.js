// An export is made afresh for each download and never stored, so it can't go stale or outlive its measurement.
import { z } from "zod";
import { fileNameFor } from "../../core/file-name.js";
import { LANGUAGES } from "../../core/languages.js";
import { EXPORT_FORMATS } from "../../core/limits.js";
import { loadAccount } from "../account/queries.js";
import { file, integer, listOf, object, text } from "../http/schema.js";
import { idParams, optional } from "../http/validation.js";
import { loadMeasurement, loadSummary } from "../measurements/queries.js";
import { requireAllowed } from "../measurements/workflow.js";
import { createProcessPool } from "../process-pool.js";
import { FORMATS } from "./formats.js";

const RENDERERS = { size: 2, timeoutSeconds: 60 };
// More than the distinct characters that all of a tag's fields can hold.
const MAX_GLYPHS = 500;

function isTimeZone(name) {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone: name }));
  } catch {
    return false;
  }
}

const tags = ["exports"];
const format = z.enum(EXPORT_FORMATS);
const language = z.enum(LANGUAGES);
const timeZone = z.string().trim().refine(isTimeZone, "Give a time zone such as Europe/Berlin.");
const glyph = object({ advance: integer, contours: listOf(listOf(listOf(integer))) });

/** A header holds only ASCII, so the name goes in twice: plainly for old clients, and encoded as RFC 6266 says. */
const attachment = (name) =>
  `attachment; filename="${name.replace(/[^\w.-]/gu, "_")}"; filename*=UTF-8''${encodeURIComponent(name)}`;

export async function exportRoutes(app) {
  const renderers = createProcessPool(new URL("./process.js", import.meta.url), RENDERERS);
  app.addHook("onClose", () => renderers.close());

  app.post(
    "/measurements/:id/exports",
    {
      config: { worksWhenFull: true },
      schema: {
        summary: "The address of a measurement's tally as CSV, XLS or PDF",
        tags,
        params: idParams,
        body: z.object({
          format: z.string().trim().toLowerCase().pipe(format),
          language: optional(language),
          timeZone: optional(timeZone),
        }),
        response: { 200: object({ url: text, fileName: text, contentType: text }) },
      },
    },
    async ({ user, params, body }) => {
      const measurement = await loadSummary(app.db, user.accountId, params.id);
      requireAllowed("export", user, measurement);
      const { id, version, bundleCode } = measurement;
      // The version is there only for clients that cache by address.
      const query = new URLSearchParams({ version, ...(body.timeZone && { timeZone: body.timeZone }) });
      return {
        url: `/measurements/${id}/exports/${body.language ?? "en"}/${body.format}?${query}`,
        fileName: fileNameFor(bundleCode, body.format),
        contentType: FORMATS[body.format].contentType,
      };
    },
  );

  app.get(
    "/measurements/:id/exports/:language/:format",
    {
      schema: {
        summary: "The exported file, showing the measurement as it is now",
        tags,
        params: idParams.extend({ language, format }),
        querystring: z.object({ timeZone: optional(timeZone) }),
        response: { 200: file("application/octet-stream") },
      },
    },
    async ({ user, params, query }, reply) => {
      const measurement = await loadMeasurement(app.db, user.accountId, params.id);
      requireAllowed("export", user, measurement);
      const { contentType, showsPhoto } = FORMATS[params.format];
      const photoPath = showsPhoto ? await app.photos.rendition(measurement, "preview") : null;
      const account = await loadAccount(app.db, user.accountId);
      const content = { measurement, account, language: params.language, timeZone: query.timeZone, photoPath };
      const base64 = await renderers.run("render", params.format, content);
      return reply
        .type(contentType)
        .header("content-disposition", attachment(fileNameFor(measurement.bundleCode, params.format)))
        .send(Buffer.from(base64, "base64"));
    },
  );

  app.post(
    "/glyphs",
    {
      config: { worksWhenFull: true },
      schema: {
        summary: "Outlines of characters, for drawing text that a label printer's font lacks",
        tags,
        body: z.object({ characters: z.string().max(MAX_GLYPHS) }),
        response: { 200: object({ glyphs: { type: "object", additionalProperties: glyph } }) },
      },
    },
    async ({ body }) => ({ glyphs: await renderers.run("glyphOutlines", body.characters) }),
  );
}
