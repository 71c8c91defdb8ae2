/**
 * Runs `task` now and then every `seconds`, never two at once, and logs its failures.
 * Returns `stop()`, which resolves once a run under way has ended.
 */
export function repeat(task, { seconds, log }) {
  let running = null;
  const run = () => {
    running ??= task()
      .catch((error) => log.error({ err: error }, `${task.name} failed`))
      .finally(() => (running = null));
  };
  run();
  const timer = setInterval(run, seconds * 1000);
  return async function stop() {
    clearInterval(timer);
    await running;
  };
}
