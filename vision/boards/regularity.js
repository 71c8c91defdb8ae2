// The boards of a bundle are alike: one thickness, and often one width. That settles joints of which the network is unsure.
import { median } from "../../core/statistics.js";

// How far, on a log scale, two boards of one size differ in the photo.
const WIDTH_SPREAD = 0.08;
const HEIGHT_SPREAD = 0.15;
// No size is ruled out: even the oddest is this usual, where an ordinary one is 1.
const LEAST_USUAL = 0.03;
const MIN_EXAMPLES = 8;

// More examples than this add time, and say nothing new.
const MAX_EXAMPLES = 120;

// The size, in cells and on a log scale, of the board that two pieces would make together.
function sizeOf(first, second) {
  const width = Math.max(first.lastColumn, second.lastColumn) - Math.min(first.firstColumn, second.firstColumn) + 1;
  const area = first.cells.length + (second === first ? 0 : second.cells.length);
  return { logWidth: Math.log(width), logHeight: Math.log(area / width) };
}

/** (pieces that are taken to be whole boards) -> (first, second) -> the log-odds, by size alone, that two pieces are one board. */
export function createSizeJudge(boards) {
  if (boards.length < MIN_EXAMPLES) return () => 0;
  const stride = Math.ceil(boards.length / MAX_EXAMPLES);
  const examples = boards.filter((_, i) => i % stride === 0).map((piece) => ({ piece, ...sizeOf(piece, piece) }));

  function likenessOf(first, second = first) {
    const { logWidth, logHeight } = sizeOf(first, second);
    let likeness = 0;
    for (const example of examples) {
      if (example.piece === first || example.piece === second) continue;
      const wider = (example.logWidth - logWidth) / WIDTH_SPREAD;
      const higher = (example.logHeight - logHeight) / HEIGHT_SPREAD;
      likeness += Math.exp(-0.5 * (wider * wider + higher * higher));
    }
    return likeness;
  }
  const ordinary = Math.max(1, median(examples.map(({ piece }) => likenessOf(piece))));
  const usualness = (first, second) => Math.log(LEAST_USUAL + likenessOf(first, second) / ordinary);
  return (first, second) => usualness(first, second) - usualness(first) - usualness(second);
}
