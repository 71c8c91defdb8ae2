import { after, before } from "node:test";
import { fileURLToPath } from "node:url";
import { startServer } from "../../server.js";
import { Client, newSupervisor } from "./client.js";
import { createStorage } from "./storage.js";

/** What makes a server quick enough to test: the stand-in analyser and a cheap password hash. */
export const TEST_SETTINGS = {
  port: 0,
  workers: 1,
  analyserModule: fileURLToPath(new URL("./stand-in-analyser.js", import.meta.url)),
  passwordCost: 4,
  logLevel: process.env.TEST_LOG_LEVEL ?? "silent",
};

/**
 * Runs a real server on loopback, with its own database, around the tests of this file or suite. `settings` override
 * TEST_SETTINGS. The result's `url`, `app`, `db`, `dataDir` and `databaseUrl` are set once the tests begin.
 */
export function useServer(settings = {}) {
  let storage;
  let running;

  const server = {
    /** A caller with the given token or API key, or with none. */
    client: (token) => new Client(server, { token }),

    /** Resolves to `{supervisor, measurer}`, the Clients of a new account. */
    async newTeam() {
      const supervisor = await newSupervisor(server);
      return { supervisor, measurer: await supervisor.addMeasurer() };
    },

    /** Stops the server, and starts it again on the same data. */
    async restart(changedSettings = {}) {
      await running?.close();
      const { dataDir, databaseUrl } = storage;
      running = await startServer({ ...TEST_SETTINGS, dataDir, databaseUrl, ...settings, ...changedSettings });
      Object.assign(server, { url: running.url, app: running.app, db: running.app.db, dataDir, databaseUrl });
    },
  };

  before(async () => {
    storage = await createStorage();
    await server.restart();
  });
  after(async () => {
    await running?.close();
    await storage.remove();
  });
  return server;
}
