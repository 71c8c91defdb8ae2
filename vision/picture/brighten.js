import { sampleOf } from "../sampling.js";

// A photo whose highlights are darker than this is brightened, so that a darker copy is measured like the original.
const LEAST_HIGHLIGHT = 180;
const FULL_HIGHLIGHT = 250;
const MAX_GAIN = 6;
const HIGHLIGHT_SAMPLES = 20_000;

/** (RGB bytes) -> the same array, brightened in place if the picture is dark. */
export function brightened(data) {
  const samples = Uint8Array.from({ length: HIGHLIGHT_SAMPLES }, (_, i) => sampleOf(data, i));
  const highlight = samples.sort()[0.995 * HIGHLIGHT_SAMPLES];
  if (highlight >= LEAST_HIGHLIGHT) return data;
  const levels = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => level * Math.min(MAX_GAIN, FULL_HIGHLIGHT / highlight),
  );
  for (let i = 0; i < data.length; i++) data[i] = levels[data[i]];
  return data;
}
