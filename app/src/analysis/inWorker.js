// A Worker is much quicker from its second photo on, but WebAssembly gives its memory back only when it ends.
const IDLE_MS = 600_000;

let running = null;

function endWorker() {
  if (!running) return;
  running.worker.terminate();
  URL.revokeObjectURL(running.url);
  running = null;
}

/**
 * Runs analyser/worker.js, in a page or in a phone's web view, on one photo at a time. A Worker keeps the release that
 * it started with. (Blobs by their role, {onStep(name), signal}) -> Promise of the analysis.
 */
export async function analyseInWorker({ script, ...inputs }, { onStep, signal }) {
  signal?.throwIfAborted();
  if (!running) {
    const url = URL.createObjectURL(new Blob([script], { type: "text/javascript" }));
    running = { url, worker: new Worker(url), inputs };
  }
  const { worker } = running;
  clearTimeout(running.idleTimer);
  try {
    const found = await new Promise((resolve, reject) => {
      signal?.addEventListener("abort", () => reject(signal.reason));
      worker.onerror = (event) => {
        event.preventDefault();
        reject(new Error(event.message));
      };
      worker.onmessage = ({ data: { step, analysis, failure } }) => {
        if (step) onStep(step);
        else if (analysis) resolve(analysis);
        else reject(new Error(failure));
      };
      worker.postMessage({ ...running.inputs, photo: inputs.photo });
    });
    running.idleTimer = setTimeout(endWorker, IDLE_MS);
    return found;
  } catch (error) {
    endWorker();
    throw error;
  }
}
