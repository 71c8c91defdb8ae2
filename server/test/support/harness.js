import { after, before } from "node:test";
import { startServer } from "../../server.js";
import { Client, newSupervisor } from "./client.js";
import { TEST_SETTINGS } from "./settings.js";
import { createStorage } from "./storage.js";

/**
 * Runs a real server on loopback, with its own database, around the tests of this file or suite. `settings` override
 * TEST_SETTINGS. The result's `url`, `app`, `log`, `db`, `dataDir` and `databaseUrl` are set once the tests begin.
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
      const { url, app, log } = running;
      Object.assign(server, { url, app, log, db: app.db, dataDir, databaseUrl });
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
