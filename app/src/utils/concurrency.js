/** Wraps `task` so that it never runs twice at once. Calls made during a run share one further run after it. */
export function singleFlight(task) {
  let running = null;
  let next = null;
  return function run() {
    if (!running) {
      running = task().finally(() => (running = null));
      return running;
    }
    const runAgain = () => {
      next = null;
      return run();
    };
    next ??= running.then(runAgain, runAgain);
    return next;
  };
}

/** Makes a function that runs the tasks given to it one after another, and resolves to each task's result. */
export function inTurn() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
