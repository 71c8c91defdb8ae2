import { z } from "zod";
import { LANGUAGES } from "../../core/languages.js";
import { PAPER_SIZES } from "../../core/limits.js";
import { supportMessageSchema } from "../../core/validation.js";
import { file, object, uuid } from "../http/schema.js";
import { optional, uuidSchema } from "../http/validation.js";
import { saveMessage } from "./messages.js";
import { tutorialRoutes } from "./tutorials.js";

const tags = ["help"];

export async function helpRoutes(app) {
  const drawnSheets = new Map();

  app.get(
    "/help/markers.pdf",
    {
      config: { access: "public" },
      schema: {
        summary: "The printable marker sheets, for one paper size or both",
        tags,
        querystring: z.object({ paper: optional(z.enum(PAPER_SIZES)), language: optional(z.enum(LANGUAGES)) }),
        response: { 200: file("application/pdf") },
      },
    },
    async ({ query: { paper, language } }, reply) => {
      // Few servers are ever asked for the sheets, so the PDF library stays out of their start and memory.
      const { markerSheets } = await import("./marker-sheet/sheet.js");
      const key = `${paper} ${language}`;
      if (!drawnSheets.has(key)) drawnSheets.set(key, await markerSheets({ paper, language }));
      return reply.type("application/pdf").send(drawnSheets.get(key));
    },
  );

  app.post(
    "/help/messages",
    {
      schema: {
        summary: "Write to support; safe to repeat with one id",
        tags,
        body: z.object({ id: optional(uuidSchema), message: supportMessageSchema, language: z.enum(LANGUAGES) }),
        response: { 201: object({ id: uuid }) },
      },
    },
    async ({ user, body }, reply) => reply.code(201).send({ id: await saveMessage(app.db, user, body) }),
  );

  await app.register(tutorialRoutes);
}
