import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startServer } from "../../server/server.js";
import { TEST_SETTINGS } from "../../server/test/support/settings.js";

/**
 * Starts the real server, with the real model and the web build, on a folder of its own. `standIn` swaps the model for
 * the analyser of the server's tests, which can be told to fail or to wait. Resolves to `{url, app, dataDir, close()}`.
 */
export async function startStack({ standIn = Boolean(process.env.LUMBER_STAND_IN), ...settings } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "lumber-e2e-"));
  const { analyserModule, ...quickSettings } = TEST_SETTINGS;
  const server = await startServer({
    ...quickSettings,
    ...(standIn && { analyserModule }),
    ...(process.env.LUMBER_WEB_DIR && { webDir: process.env.LUMBER_WEB_DIR }),
    dataDir,
    ...settings,
  });

  async function close() {
    await server.close();
    await rm(dataDir, { recursive: true, force: true });
  }

  return { ...server, dataDir, close };
}
