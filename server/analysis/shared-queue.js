import PgBoss from "pg-boss";
import PQueue from "p-queue";
import { nextPriority } from "./turns.js";

const QUEUE = "analysis";
// A job throws only when its outcome could not be stored, and its row waits until it is.
const RETRY_FOR_EVER = 2 ** 31 - 1;
const FIND_PRIORITIES = `
  select max(priority) as front, min(priority) filter (where data->>'accountId' = $2) as "ownLast"
  from pgboss.job where name = $1 and state in ('created', 'active')`;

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

  async function send(job) {
    const { rows } = await boss.getDb().executeSql(FIND_PRIORITIES, [QUEUE, job.accountId]);
    // Sending an id that the queue already holds does nothing.
    await boss.send(QUEUE, job, {
      id: job.analysisId,
      priority: nextPriority(rows[0]),
      expireInSeconds: analysisTimeoutSeconds + 1,
      retryLimit: RETRY_FOR_EVER,
      retryDelay: 1,
    });
    skipPollingDelay();
  }
  // One at a time, or all of a burst would be given the same turn.
  const sending = new PQueue({ concurrency: 1 });

  return {
    add: (job) => sending.add(() => send(job)),

    async work(concurrency, handler) {
      while (workerIds.length < concurrency) {
        workerIds.push(await boss.work(QUEUE, ([job]) => handler(job.data).finally(skipPollingDelay)));
      }
    },

    close: () => boss.stop({ graceful: false }),
  };
}
