import { setTimeout as sleep } from "node:timers/promises";
import PgBoss from "pg-boss";
import PQueue from "p-queue";
import { nextPriority } from "./turns.js";

const QUEUE = "analysis";
const POLLING_DELAY_MS = 500;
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
  });
  const logFault = (error) => log.error({ err: error }, "The job queue failed");
  boss.on("error", logFault);
  await boss.start();
  await boss.createQueue(QUEUE);

  let workers = [];
  let isOpen = true;
  let delay = new AbortController();

  function skipPollingDelay() {
    delay.abort();
    delay = new AbortController();
  }

  // Not `boss.work`: stopping does not wait for it, and a job that it had just fetched would lie there until it expired.
  async function workUntilClosed(handler) {
    while (isOpen) {
      const { signal } = delay;
      const [job] = await boss.fetch(QUEUE);
      if (job) {
        const settle = (outcome) => () => boss[outcome](QUEUE, job.id);
        await handler(job.data).then(settle("complete"), settle("fail")).catch(logFault);
      } else {
        await sleep(POLLING_DELAY_MS, null, { signal }).catch(() => {});
      }
    }
  }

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

    work(concurrency, handler) {
      workers = Array.from({ length: concurrency }, () => workUntilClosed(handler));
    },

    async close() {
      isOpen = false;
      skipPollingDelay();
      await Promise.all(workers);
      await boss.stop({ graceful: false });
    },
  };
}
