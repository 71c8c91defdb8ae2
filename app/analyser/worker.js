// The analysis in a browser's Worker. It is given Blobs: `photo`, `runtime` and each network by name. It posts {step} as
// it goes, and then {analysis} or {failure}.
import { env, InferenceSession, Tensor } from "onnxruntime-web/wasm";
import { analysePicture } from "../../vision/index.js";
import { decodePicture } from "./decode.js";
import { resample } from "./resample.js";

// More threads would need cross-origin isolation, which plain HTTP and a web view lack.
env.wasm.numThreads = 1;

const sessions = {};

async function analyse({ photo, runtime, ...networks }, report) {
  report("photo");
  const picture = await decodePicture(photo);
  env.wasm.wasmBinary ??= await runtime.arrayBuffer();

  let looks = 0;
  async function runNetwork(name, pixels, { width, height }) {
    if (name === "boards") report(looks++ > 0 ? "boards" : "bundle");
    else report("joints");
    sessions[name] ??= networks[name].arrayBuffer().then((bytes) => InferenceSession.create(bytes));
    const { maps } = await (await sessions[name]).run({ photo: new Tensor("uint8", pixels, [1, height, width, 3]) });
    return maps.data;
  }

  report("markers");
  return analysePicture(picture, { resample, runNetwork });
}

self.onmessage = ({ data }) =>
  analyse(data, (step) => self.postMessage({ step })).then(
    (analysis) => self.postMessage({ analysis }),
    (error) => self.postMessage({ failure: String(error) }),
  );
