import { resolve } from "node:path";
import serveStatic from "@fastify/static";
import { sql } from "kysely";
import { ApiError } from "../errors.js";
import { object, text } from "./schema.js";

/** The health check, and the web build of the app. */
export async function siteRoutes(app) {
  app.addHook("onRoute", (route) => {
    route.config = { ...route.config, access: "public" };
  });

  app.get(
    "/health",
    {
      schema: {
        summary: "Whether the server and its database are ready, and the disk has room",
        tags: ["server"],
        response: { 200: object({ status: text, product: text }) },
      },
    },
    async () => {
      await sql`select 1`.execute(app.db).catch(() => {
        throw new ApiError("unavailable");
      });
      await app.files.reserve.requireRoom();
      return { status: "ok", product: "lumber-measurement" };
    },
  );

  await app.register(serveStatic, { root: resolve(app.settings.webDir), dotfiles: "ignore" });
}
