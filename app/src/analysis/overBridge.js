import { analyseInWorker } from "./inWorker";

function bytesOf(base64) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let i = 0; i < text.length; i++) bytes[i] = text.charCodeAt(i);
  return bytes;
}

async function readBlob(path, readPiece) {
  const pieces = [];
  for (;;) {
    const piece = await readPiece(path, pieces.length);
    if (!piece) return new Blob(pieces);
    pieces.push(bytesOf(piece));
  }
}

// By role: {path, blob}. A path's content never changes, so only a new photo or release has to cross again.
const received = {};

/** The web view's half of device/analyser.js. It asks the app for each file, since on iOS a page cannot fetch one. */
export async function analyseOverBridge({ paths, readPiece, onStep, onAnalysis, onFailure }) {
  try {
    const blobs = {};
    for (const [role, path] of Object.entries(paths)) {
      if (received[role]?.path !== path) received[role] = { path, blob: await readBlob(path, readPiece) };
      blobs[role] = received[role].blob;
    }
    onAnalysis(await analyseInWorker(blobs, { onStep }));
  } catch (error) {
    onFailure(String(error));
  }
}
