import { fileURLToPath } from "node:url";
import workerpool from "workerpool";

/**
 * Child processes that run the methods of the module at `scriptUrl`, one call each at a time. Work done there neither
 * blocks the server nor takes it down. They start when first needed, and end with their parent.
 */
export function createProcessPool(scriptUrl, { size, timeoutSeconds, args = [] }) {
  const pool = workerpool.pool(fileURLToPath(scriptUrl), {
    workerType: "process",
    maxWorkers: size,
    forkArgs: args,
    forkOpts: { execArgv: [], stdio: ["ignore", "ignore", "inherit", "ipc"] },
  });
  let closed = false;

  async function call(method, params, retriesLeft) {
    if (closed) throw new Error("The process pool is closed");
    try {
      return await pool.exec(method, params).timeout(timeoutSeconds * 1000);
    } catch (error) {
      if (error instanceof workerpool.TerminateError && retriesLeft > 0) return call(method, params, retriesLeft - 1);
      throw error;
    }
  }

  return {
    /** Any process may have been killed from outside, so a call fails for a crash only after a fresh one has died too. */
    run: (method, ...params) => call(method, params, size),
    get closed() {
      return closed;
    },
    async close() {
      closed = true;
      await pool.terminate(true);
    },
  };
}
