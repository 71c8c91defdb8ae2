import { analyseInWorker } from "../analysis/inWorker";
import { documents } from "./files";

/** A page runs only the code of the server that it came from, whichever one it is signed in to. */
export const analyserSource = () => location.origin;

export async function runAnalyser(paths, options) {
  const blobs = {};
  for (const [role, path] of Object.entries(paths)) blobs[role] = await documents.formPart(path);
  return analyseInWorker(blobs, options);
}

export const AnalyserHost = () => null;
