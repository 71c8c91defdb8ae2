import PgBoss from "pg-boss";

const QUEUE = "analysis";
// A job throws only when its outcome could not be stored, and its row waits until it is.
const RETRY_FOR_EVER = 2 ** 31 - 1;

/** The queue that servers and workers share through PostgreSQL. */
export async function openSharedQueue({ databaseUrl, analysisTimeoutSeconds, requeueSeconds, log }) {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 3,
    schedule: false,
    maintenanceIntervalSeconds: requeueSeconds,
    pollingIntervalSeconds: 0.5,
  });
  boss.on("error", (error) => log.error({ err: error }, "The job queue failed"));
  await boss.start();
  await boss.createQueue(QUEUE);

  const workerIds = [];
  const skipPollingDelay = () => workerIds.forEach((id) => boss.notifyWorker(id));

  return {
    async add(job) {
      // Sending an id that the queue already holds does nothing.
      await boss.send(QUEUE, job, {
        id: job.analysisId,
        expireInSeconds: analysisTimeoutSeconds + 1,
        retryLimit: RETRY_FOR_EVER,
        retryDelay: 1,
      });
      skipPollingDelay();
    },

    async work(concurrency, handler) {
      while (workerIds.length < concurrency) {
        workerIds.push(await boss.work(QUEUE, ([job]) => handler(job.data).finally(skipPollingDelay)));
      }
    },

    close: () => boss.stop({ graceful: false }),
  };
}
