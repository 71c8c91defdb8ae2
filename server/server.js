import { buildApp } from "./app.js";
import { startServices } from "./services.js";

/** Starts the services and listens. `settings` override those of settings.js. Resolves to `{url, app, log, close()}`. */
export async function startServer(settings) {
  const services = await startServices(settings);
  let app;

  async function close() {
    await app?.close();
    await services.close();
  }

  try {
    app = await buildApp(services);
    const url = await app.listen({ host: services.settings.host, port: services.settings.port });
    return { url, app, log: services.log, close };
  } catch (error) {
    await close();
    throw error;
  }
}
