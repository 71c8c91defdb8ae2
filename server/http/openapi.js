import swagger from "@fastify/swagger";
import { z } from "zod";
import { object, text } from "./schema.js";

const REQUEST_PARTS = ["body", "params", "querystring"];
const errorReply = { ...object({ code: text, message: text }, { field: text }), description: "A refusal or a fault" };

function describeRoute({ schema = {}, url, route }) {
  const described = { ...schema, response: { ...schema.response, default: errorReply } };
  for (const part of REQUEST_PARTS.filter((name) => schema[name])) {
    described[part] = z.toJSONSchema(schema[part], { target: "openapi-3.0", io: "input", unrepresentable: "any" });
  }
  if (route.config?.access === "public") described.security ??= [];
  if (route.config?.access === "supervisor") described.description ??= "Supervisor only.";
  return { schema: described, url };
}

/** Serves /openapi.json, made from the schemas of the routes that are registered after this call. */
export async function serveOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      info: { title: "Lumber Measurement", version: "1" },
      components: {
        securitySchemes: {
          session: { type: "http", scheme: "bearer", description: "The token from signing in" },
          apiKey: { type: "http", scheme: "bearer", description: "The account's inventory API key" },
        },
      },
      security: [{ session: [] }],
    },
    transform: describeRoute,
  });
  app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, () => app.swagger());
}
