// A tutorial is a file <id>.mp4, with captions in <id>.<language>.vtt beside it.
import { readdir } from "node:fs/promises";
import serveStatic from "@fastify/static";
import { LANGUAGES } from "../../core/languages.js";
import { listOf, object, text } from "../http/schema.js";

const PREFIX = "/help/tutorials";
const tutorial = object({ id: text, videoUrl: text, captionUrls: { type: "object", additionalProperties: text } });

async function listTutorials(folder) {
  const names = await readdir(folder);
  const ids = names.filter((name) => name.endsWith(".mp4")).map((name) => name.replace(/\.mp4$/, ""));
  return ids.sort().map((id) => {
    const captioned = LANGUAGES.filter((language) => names.includes(`${id}.${language}.vtt`));
    const captionUrls = Object.fromEntries(captioned.map((language) => [language, `${PREFIX}/${id}.${language}.vtt`]));
    return { id, videoUrl: `${PREFIX}/${id}.mp4`, captionUrls };
  });
}

/** Video players can't send a token, so the tutorials are public. */
export async function tutorialRoutes(app) {
  app.addHook("onRoute", (route) => {
    route.config = { ...route.config, access: "public" };
  });

  app.get(
    PREFIX,
    {
      schema: {
        summary: "The video tutorials and their captions",
        tags: ["help"],
        response: { 200: object({ tutorials: listOf(tutorial) }) },
      },
    },
    async () => ({ tutorials: await listTutorials(app.settings.tutorialsDir) }),
  );

  await app.register(serveStatic, {
    root: app.settings.tutorialsDir,
    prefix: `${PREFIX}/`,
    allowedPath: (path) => /\.(mp4|vtt)$/.test(path),
  });
}
