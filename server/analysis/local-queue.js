import PQueue from "p-queue";

/** The queue of a single server. It lives in memory, since the rows say what is left to do after a restart. */
export function openLocalQueue({ log }) {
  const queue = new PQueue({ autoStart: false });
  const unfinished = new Set();
  let handle;

  function reportFailure(job, error) {
    const isShuttingDown = queue.isPaused;
    if (!isShuttingDown) log.error({ err: error }, `The analysis of ${job.id} will be run again`);
  }

  return {
    async add(job) {
      if (unfinished.has(job.analysisId)) return;
      unfinished.add(job.analysisId);
      queue
        .add(() => handle(job))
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
