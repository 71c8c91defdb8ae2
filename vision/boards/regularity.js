// The boards of a bundle are alike: one thickness, and often one width. That settles joints of which the network is unsure.
import { median } from "../../core/statistics.js";

const T = globalThis.TUNE ?? {};
// How far, on a log scale, two boards of one size differ in the photo.
const WIDTH_SPREAD = T.ws ?? 0.08;
const HEIGHT_SPREAD = T.hs ?? 0.15;
// No size is ruled out: even the oddest is this usual, where an ordinary one is 1.
const LEAST_USUAL = T.floor ?? 0.03;
const MIN_EXAMPLES = 8;

/** (pieces) -> the size, in cells and on a log scale, of the board that they would make together. */
function sizeOfAll(pieces) {
  const width =
    Math.max(...pieces.map((piece) => piece.lastColumn)) - Math.min(...pieces.map((piece) => piece.firstColumn)) + 1;
  const area = pieces.reduce((sum, piece) => sum + piece.cells.length, 0);
  return { logWidth: Math.log(width), logHeight: Math.log(area / width) };
}

/** (pieces that are taken to be whole boards) -> (first, second) -> the log-odds, by size alone, that two pieces are one board. */
export function createSizeJudge(examples) {
  if (examples.length < MIN_EXAMPLES) return () => 0;
  const sizes = new Map(examples.map((piece) => [piece, sizeOfAll([piece])]));

  function likenessOf(pieces) {
    const { logWidth, logHeight } = sizeOfAll(pieces);
    let likeness = 0;
    for (const [example, size] of sizes) {
      if (pieces.includes(example)) continue;
      likeness += Math.exp(
        -0.5 * (((size.logWidth - logWidth) / WIDTH_SPREAD) ** 2 + ((size.logHeight - logHeight) / HEIGHT_SPREAD) ** 2),
      );
    }
    return likeness;
  }
  const ordinary = Math.max(1, median(examples.map((piece) => likenessOf([piece]))));
  const usualness = (...pieces) => Math.log(LEAST_USUAL + likenessOf(pieces) / ordinary);
  return (first, second) => usualness(first, second) - usualness(first) - usualness(second);
}
