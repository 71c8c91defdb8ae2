// The boards of a bundle are alike: one thickness, and often one width. That settles joints of which the networks are unsure.
import { distance } from "../../core/geometry.js";
import { clamp, mean, median } from "../../core/statistics.js";
import { searchAmong } from "../outlines/nearby.js";
import { frameOf, middleOf } from "../outlines/shape.js";

// How far, on a log scale, two boards of one size differ in the photo.
const WIDTH_SPREAD = 0.08;
const HEIGHT_SPREAD = 0.15;
// No size is ruled out: even the oddest is this usual, where an ordinary one is 1.
const LEAST_USUAL = 0.03;
// More examples than this add time, and say nothing new.
const MAX_EXAMPLES = 100;
const NEIGHBOURS = 10;
// In thicknesses: two ends are one above the other within about this.
const IN_COLUMN = 0.4;

// {width, height, ends, sources: the outlines that it was taken from}
function sizeOfParts(parts) {
  const ends = [parts[0].left.points[1], parts.at(-1).right.points[1]];
  return { width: distance(...ends), height: parts[0].board.height, ends, sources: parts.map((part) => part.board) };
}

// -> (a size) -> how usual it is among the other outlines, on a log scale.
function usualnessAmong(outlines) {
  const stride = Math.ceil(outlines.length / MAX_EXAMPLES);
  const chosen = outlines.filter((_, i) => i % stride === 0);
  const placeOf = ({ width, height }) => ({
    wide: Math.log(width) / WIDTH_SPREAD,
    high: Math.log(height) / HEIGHT_SPREAD,
  });
  const examples = chosen.map((source) => ({ ...placeOf(source), source }));

  function likenessOf(size, sources) {
    const { wide, high } = placeOf(size);
    let likeness = 0;
    for (const example of examples) {
      const apart = (example.wide - wide) ** 2 + (example.high - high) ** 2;
      if (apart < 16 && !sources.includes(example.source)) likeness += Math.exp(-0.5 * apart);
    }
    return likeness;
  }
  const ordinary = Math.max(1, median(chosen.map((outline) => likenessOf(outline, [outline]))));
  return (size) => Math.log(LEAST_USUAL + likenessOf(size, size.sources) / ordinary);
}

// From 0 to 1: how nearly the outlines above and below a board begin and end where it does.
function columnFitOf({ ends, height, sources }, near) {
  const { toFrame } = frameOf(sources[0]);
  const fitOf = ({ shape }) => {
    const offsets = [shape.left, shape.right].map((side, k) => toFrame(middleOf(side))[0] - toFrame(ends[k])[0]);
    return Math.exp(-0.5 * (Math.hypot(...offsets) / height / IN_COLUMN) ** 2);
  };
  return mean([0, 0, ...near.map(fitOf)].sort((a, b) => b - a).slice(0, 2));
}

/** (a bundle's outlines) -> (the parts before a joint, those after it) -> {feature: value}: what sizes say of that joint. */
export function createSizeJudge(outlines) {
  const usualness = usualnessAmong(outlines);
  const { nearestTo } = searchAmong(outlines);
  return (before, after) => {
    const [first, second, together] = [before, after, [...before, ...after]].map(sizeOfParts);
    const { board } = after[0];
    const near = nearestTo(board, NEIGHBOURS).filter((other) => !together.sources.includes(other));
    const widths = (near.length > 0 ? near : together.sources).map(({ width }) => Math.log(width));
    const usual = median(widths);
    const narrower = Math.min(first.width, second.width);
    return {
      size: usualness(first) + usualness(second) - usualness(together),
      column: Math.max(columnFitOf(first, near), columnFitOf(second, near)) - columnFitOf(together, near),
      narrow: clamp(usual - Math.log(narrower), 0, 2),
      wide: clamp(Math.log(together.width) - usual, -1, 1),
      spread: Math.min(0.4, median(widths.map((width) => Math.abs(width - usual)))),
      slender: clamp(Math.log(together.width / board.height), 1, 3.2),
      stub: clamp(Math.log(narrower / board.height), -1, 1),
    };
  };
}
