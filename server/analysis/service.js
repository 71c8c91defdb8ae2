import { listAnalysing } from "../measurements/queries.js";
import { createProcessPool } from "../process-pool.js";
import { repeat } from "../repeat.js";
import { runAnalysis } from "./job.js";
import { openLocalQueue } from "./local-queue.js";
import { openSharedQueue } from "./shared-queue.js";

const jobFor = ({ id, accountId, analysisId }) => ({ id, accountId, analysisId });

/**
 * Starts analysing photos. A row whose status is `analysing` is the truth, and a job is only a reminder of it: one that
 * is lost is added again, and one that runs twice stores its result once. Resolves to `{request(measurement), close()}`.
 */
export async function startAnalyses({ db, photos, settings, log }) {
  const queue = settings.databaseUrl ? await openSharedQueue({ ...settings, log }) : openLocalQueue({ log });
  const analysers = createProcessPool(new URL("./process.js", import.meta.url), {
    size: Math.max(settings.workers, 1),
    timeoutSeconds: settings.analysisTimeoutSeconds,
    args: [settings.analyserModule],
  });
  await queue.work(settings.workers, (job) => runAnalysis({ db, photos, analysers, log }, job));

  async function requeueWaitingPhotos() {
    for (const measurement of await listAnalysing(db)) await queue.add(jobFor(measurement));
  }
  const stopRequeueing = repeat(requeueWaitingPhotos, { seconds: settings.requeueSeconds, log });

  return {
    /** Call it after the commit. It cannot fail the request, since the row alone ensures the analysis. */
    async request(measurement) {
      await queue.add(jobFor(measurement)).catch((error) => log.error({ err: error }, "A job could not be queued"));
    },

    async close() {
      await stopRequeueing();
      await Promise.all([analysers.close(), queue.close()]);
    },
  };
}
