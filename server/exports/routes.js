// An export is made afresh for each download and never stored, so it can't go stale or outlive what it shows.
import { z } from "zod";
import { fileNameFor } from "../../core/file-name.js";
import { LANGUAGES } from "../../core/languages.js";
import { loadAccount } from "../account/queries.js";
import { file, integer, listOf, object, text } from "../http/schema.js";
import { optional } from "../http/validation.js";
import { createProcessPool } from "../process-pool.js";
import { DOCUMENTS } from "./documents.js";
import { CONTENT_TYPES, FORMATS } from "./formats.js";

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
const language = z.enum(LANGUAGES);
const timeZone = z.string().trim().refine(isTimeZone, "Give a time zone such as Europe/Berlin.");
const glyph = object({ advance: integer, contours: listOf(listOf(listOf(integer))) });

/** A header holds only ASCII, so the name goes in twice: plainly for old clients, and encoded as RFC 6266 says. */
const attachment = (name) =>
  `attachment; filename="${name.replace(/[^\w.-]/gu, "_")}"; filename*=UTF-8''${encodeURIComponent(name)}`;

function serveDocument(app, renderers, document) {
  const { title, path, params, access, identify, read } = DOCUMENTS[document];
  const format = z.enum(Object.keys(FORMATS[document]));
  const options = z.object({ timeZone: optional(timeZone), ...DOCUMENTS[document].options });

  app.post(
    `${path}/exports`,
    {
      config: { access, worksWhenFull: true },
      schema: {
        summary: `The address of ${title} as a file`,
        tags,
        params,
        body: options.extend({ format: z.string().trim().toLowerCase().pipe(format), language: optional(language) }),
        response: { 200: object({ url: text, fileName: text, contentType: text }) },
      },
    },
    async ({ user, params, body: { format, language = "en", ...options } }) => {
      const { kind, name, version } = await identify(app, user, { ...params, ...options });
      // The version is there only for clients that cache by address.
      const query = new URLSearchParams(Object.entries({ version, ...options }).filter(([, value]) => value));
      return {
        url: `${path.replace(":id", params.id)}/exports/${language}/${format}?${query}`,
        fileName: fileNameFor(name, format, kind),
        contentType: CONTENT_TYPES[format],
      };
    },
  );

  app.get(
    `${path}/exports/:language/:format`,
    {
      config: { access },
      schema: {
        summary: `The file of ${title}, made now`,
        tags,
        params: params.extend({ language, format }),
        querystring: options,
        response: { 200: file("application/octet-stream") },
      },
    },
    async ({ user, params, query }, reply) => {
      const request = { ...params, ...query };
      const { format, language, timeZone } = request;
      const { kind, name } = await identify(app, user, request);
      const account = await loadAccount(app.db, user.accountId);
      const content = { ...(await read(app, user, request, account)), account, language, timeZone };
      const base64 = await renderers.run("render", document, format, content);
      return reply
        .type(CONTENT_TYPES[format])
        .header("content-disposition", attachment(fileNameFor(name, format, kind)))
        .send(Buffer.from(base64, "base64"));
    },
  );
}

export async function exportRoutes(app) {
  const renderers = createProcessPool(new URL("./process.js", import.meta.url), RENDERERS);
  app.addHook("onClose", () => renderers.close());

  for (const document of Object.keys(DOCUMENTS)) serveDocument(app, renderers, document);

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
