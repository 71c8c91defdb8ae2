// While the page holds the compiled runtime, Chromium gives each new Worker the code that earlier ones have optimised.
// That halves the time of every photo but the first.
let held = null;

/**
 * Runs analyser/worker.js, in a page or in a phone's web view. Each photo gets a Worker of its own, since WebAssembly
 * gives its memory back only when it ends. (Blobs by their role, {onStep(name), signal}) -> Promise of the analysis.
 */
export async function analyseInWorker({ script, ...inputs }, { onStep, signal }) {
  const { size } = inputs.runtime;
  if (held?.size !== size) held = { size, module: await WebAssembly.compile(await inputs.runtime.arrayBuffer()) };
  signal?.throwIfAborted();
  const url = URL.createObjectURL(new Blob([script], { type: "text/javascript" }));
  const worker = new Worker(url);
  return new Promise((resolve, reject) => {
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
    worker.postMessage(inputs);
  }).finally(() => {
    worker.terminate();
    URL.revokeObjectURL(url);
  });
}
