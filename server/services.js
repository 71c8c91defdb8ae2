import pino from "pino";
import { startAnalyses } from "./analysis/service.js";
import { recoverIfRestored } from "./backup/timeline.js";
import { openDatabase } from "./database/open.js";
import { removeDiscardedFolders } from "./files/discard.js";
import { FileStore } from "./files/store.js";
import { PhotoLibrary } from "./photos/library.js";
import { repeat } from "./repeat.js";
import { resolveSettings } from "./settings.js";

const TIDY_EVERY_SECONDS = 60 * 60;

/**
 * Starts everything but HTTP, which is all that a worker needs.
 * Resolves to `{settings, log, db, files, photos, analyses, close()}`.
 */
export async function startServices(givenSettings) {
  const settings = resolveSettings(givenSettings);
  if (settings.workers === 0 && !settings.databaseUrl) {
    throw new Error(
      "With no workers nothing would be analysed: other machines can help only when DATABASE_URL is set.",
    );
  }

  const log = pino({ level: settings.logLevel }, process.stderr);
  const files = new FileStore(settings.dataDir, settings);
  await files.prepare();
  const db = await openDatabase(settings);
  if (await recoverIfRestored(db)) log.warn("This is a restored backup: everyone is signed out and will sync afresh");
  const photos = new PhotoLibrary(files);
  const analyses = await startAnalyses({ db, photos, settings, log });

  async function tidyFiles() {
    await removeDiscardedFolders({ db, files, log });
    await files.clearAbandoned();
  }
  const stopTidying = repeat(tidyFiles, { seconds: TIDY_EVERY_SECONDS, log });

  async function close() {
    await Promise.all([stopTidying(), analyses.close(), photos.close()]);
    await db.destroy();
  }

  return { settings, log, db, files, photos, analyses, close };
}
