// The boards of a bundle are alike: one thickness, and often one width. That settles joints of which the networks are unsure.
// A size is {width, height, sources}, where `sources` are the things that it was taken from.
import { median } from "../../core/statistics.js";

// How far, on a log scale, two boards of one size differ in the photo.
const WIDTH_SPREAD = 0.08;
const HEIGHT_SPREAD = 0.15;
// No size is ruled out: even the oddest is this usual, where an ordinary one is 1.
const LEAST_USUAL = 0.03;
const MIN_EXAMPLES = 8;

// More examples than this add time, and say nothing new.
const MAX_EXAMPLES = 100;

/**
 * (sizes of what are taken to be whole boards) -> (first, second, both together) -> the log-odds, by size alone, that
 * the two are one board.
 */
export function createSizeJudge(sizes) {
  if (sizes.length < MIN_EXAMPLES) return () => 0;
  const stride = Math.ceil(sizes.length / MAX_EXAMPLES);
  const chosen = sizes.filter((_, i) => i % stride === 0);
  const placeOf = ({ width, height }) => ({
    wide: Math.log(width) / WIDTH_SPREAD,
    high: Math.log(height) / HEIGHT_SPREAD,
  });
  const examples = chosen.map((size) => ({ ...placeOf(size), source: size.sources[0] }));

  function likenessOf(size) {
    const { wide, high } = placeOf(size);
    let likeness = 0;
    for (const example of examples) {
      const apart = (example.wide - wide) ** 2 + (example.high - high) ** 2;
      if (apart < 16 && !size.sources.includes(example.source)) likeness += Math.exp(-0.5 * apart);
    }
    return likeness;
  }
  const ordinary = Math.max(1, median(chosen.map(likenessOf)));
  const usualness = (size) => Math.log(LEAST_USUAL + likenessOf(size) / ordinary);
  return (first, second, together) => usualness(together) - usualness(first) - usualness(second);
}
