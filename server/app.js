import compress from "@fastify/compress";
import Fastify from "fastify";
import { accountRoutes } from "./account/routes.js";
import { guardRoute } from "./auth/guard.js";
import { authRoutes } from "./auth/routes.js";
import { ApiError } from "./errors.js";
import { exportRoutes } from "./exports/routes.js";
import { refuseWritesWhenFull } from "./files/reserve.js";
import { helpRoutes } from "./help/routes.js";
import { applyBrowserPolicy } from "./http/browser-policy.js";
import { replyWithError } from "./http/error-handler.js";
import { serveOpenApi } from "./http/openapi.js";
import { siteRoutes } from "./http/site-routes.js";
import { validateRequests } from "./http/validation.js";
import { inventoryRoutes } from "./integration/inventory-routes.js";
import { integrationRoutes } from "./integration/routes.js";
import { loadRoutes } from "./loads/routes.js";
import { measurementRoutes } from "./measurements/routes.js";
import { uploadRoutes } from "./measurements/upload-routes.js";
import { photoRoutes } from "./photos/routes.js";
import { stockRoutes } from "./stock/routes.js";
import { firstSyncRoutes } from "./sync/routes.js";
import { teamRoutes } from "./team/routes.js";
import { userRoutes } from "./users/routes.js";

const ROUTES = [
  authRoutes,
  userRoutes,
  accountRoutes,
  teamRoutes,
  measurementRoutes,
  firstSyncRoutes,
  uploadRoutes,
  photoRoutes,
  stockRoutes,
  loadRoutes,
  exportRoutes,
  integrationRoutes,
  inventoryRoutes,
  helpRoutes,
  siteRoutes,
];

// Several times what the largest bundle's outlines take.
const MAX_JSON_BYTES = 4 * 1024 * 1024;
// Long enough for the largest photo over a weak mobile signal.
const REQUEST_TIMEOUT_MS = 15 * 60 * 1000;

/** Resolves to the Fastify app, not yet listening. Routes find the services as `app.db`, `app.files` and so on. */
export async function buildApp({ settings, log, db, files, photos, analyses }) {
  const app = Fastify({
    loggerInstance: log,
    https: settings.tls,
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A stalled upload must not hold up a restart, and phones repeat whatever got no answer.
    forceCloseConnections: true,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  for (const [name, service] of Object.entries({ settings, db, files, photos, analyses })) app.decorate(name, service);
  app.decorateRequest("user", null);

  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found");
  });
  validateRequests(app);
  await applyBrowserPolicy(app);
  // Level 1 makes a page of tallies a tenth larger than the default level does, in a third of the time.
  await app.register(compress, { encodings: ["gzip"], zlibOptions: { level: 1 }, globalDecompression: false });
  app.addHook("onRequest", guardRoute);
  app.addHook("onRequest", refuseWritesWhenFull);
  await serveOpenApi(app);

  for (const routes of ROUTES) await app.register(routes);
  return app;
}
