import PQueue from "p-queue";
import { nextPriority } from "./turns.js";

/** The queue of a single server. It lives in memory, since the rows say what is left to do after a restart. */
export function openLocalQueue({ log }) {
  const queue = new PQueue({ autoStart: false });
  const unfinished = new Map();
  let handle;

  function reportFailure(job, error) {
    const isShuttingDown = queue.isPaused;
    if (!isShuttingDown) log.error({ err: error }, `The analysis of ${job.id} will be run again`);
  }

  function priorityFor({ accountId }) {
    let [front, ownLast] = [null, null];
    for (const other of unfinished.values()) {
      front = Math.max(front ?? -Infinity, other.priority);
      if (other.accountId === accountId) ownLast = Math.min(ownLast ?? Infinity, other.priority);
    }
    return nextPriority({ front, ownLast });
  }

  return {
    async add(job) {
      if (unfinished.has(job.analysisId)) return;
      const priority = priorityFor(job);
      unfinished.set(job.analysisId, { accountId: job.accountId, priority });
      queue
        .add(() => handle(job), { priority })
        .catch((error) => reportFailure(job, error))
        .finally(() => unfinished.delete(job.analysisId));
    },

    async work(concurrency, handler) {
      handle = handler;
      queue.concurrency = concurrency;
      queue.start();
    },

    async close() {
      queue.pause();
      queue.clear();
      await queue.onIdle();
    },
  };
}
