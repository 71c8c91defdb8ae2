// The cross-sections of boards. Each is {shape, width, height, widthMm, barkEdges, faceEdges}: an anticlockwise outline
// about its centre, its extent, its width by the tally's rule, and which edges carry bark or are the two sawn faces.
import { distance, vector } from "../../core/geometry.js";
import { clamp, mean } from "../../core/statistics.js";

function profileOf(leftSide, rightSide, widthMm, hasBark) {
  const shape = [leftSide[0], ...rightSide, ...leftSide.slice(1).reverse()];
  const xs = shape.map(([x]) => x);
  const middle = (Math.min(...xs) + Math.max(...xs)) / 2;
  const faceEdges = [0, rightSide.length];
  const barkEdges = [...shape.keys()].filter(
    (edge) => !faceEdges.includes(edge) && hasBark(shape[edge], shape[(edge + 1) % shape.length]),
  );
  return {
    shape: shape.map(([x, y]) => [x - middle, y]),
    width: Math.max(...xs) - Math.min(...xs),
    height: leftSide.at(-1)[1] - leftSide[0][1],
    widthMm,
    faceEdges,
    barkEdges,
  };
}

/** (random, widthMm, heightMm, {waneShare, skew, easedMm}) -> a square-edged board, perhaps with wane at a corner. */
export function edgedProfile(random, width, height, { waneShare = 0, skew = 0, easedMm = 0 } = {}) {
  const waneFace = random.chance(waneShare) ? random.sign() : 0;
  const [leftSide, rightSide] = [-1, 1].map((side) => {
    const lean = random.normal(skew) * height;
    const corners = [-1, 1].map((face) => {
      const [x, y] = [side * (width / 2 - Math.max(0, face * lean)), (face * height) / 2];
      const waney = face === waneFace && random.chance(0.65);
      const drawnX = waney ? Math.min(0.3 * width, height * random.between(0.2, 1)) : easedMm;
      const cutY = waney ? height * random.between(0.2, 0.75) : easedMm;
      // The cut must slope more than what is left of a leaning side, or the end would not be convex.
      const cutX = Math.max(drawnX, (1.2 * Math.abs(lean) * cutY) / (height - cutY));
      return cutX
        ? [
            [x - side * cutX, y],
            [x, y - face * cutY],
          ]
        : [[x, y]];
    });
    return [...corners[0], ...corners[1].reverse()];
  });
  return profileOf(leftSide, rightSide, width, (a, b) => Math.abs(a[0] - b[0]) > 0.19 * height);
}

/** (random, widthMm, heightMm) -> a beam from a log too small for it, so that most of its corners are waney. */
export function cantProfile(random, width, height) {
  const wane = random.between(0.08, 0.3);
  const [leftSide, rightSide] = [-1, 1].map((side) =>
    [-1, 1].flatMap((face) => {
      const [x, y, cut] = [(side * width) / 2, (face * height) / 2, wane * random.between(0.15, 1.3)];
      const corner = [
        [x * (1 - 2 * cut * random.between(0.7, 1.2)), y],
        [x, y * (1 - 2 * cut)],
      ];
      return face < 0 ? corner : corner.reverse();
    }),
  );
  return profileOf(leftSide, rightSide, width, (a, b) => a[0] !== b[0]);
}

/** (spanAt(share of height) -> [left, right], heightMm) -> a slab whose two sides follow the log. */
function slabProfile(spanAt, height) {
  const levels = [0, 1 / 3, 2 / 3, 1];
  const side = (end) => levels.map((level) => [spanAt(level)[end], (level - 0.5) * height]);
  const span = (level) => spanAt(level)[1] - spanAt(level)[0];
  return { ...profileOf(side(0), side(1), (span(0) + span(1)) / 2, () => true), isSlab: true };
}

/** (random, widthMm, heightMm) -> an unedged slab, either way up, sometimes with one side sawn straight. */
export function unedgedProfile(random, width, height) {
  const slope = random.sign() * random.between(0, 1.5) ** 1.5;
  const sawnSide = random.chance(0.12) ? random.whole(0, 1) : -1;
  const sides = [0, 1].map((end) => ({
    run: end === sawnSide ? 0 : Math.max(-0.3 * width, Math.min(0.3 * width, height * (slope + random.normal(0.3)))),
    bulge: end === sawnSide ? 0.01 : height * random.between(0.01, 0.16),
  }));
  return slabProfile(
    (level) =>
      sides.map(
        ({ run, bulge }, end) => (2 * end - 1) * (width / 2 + run * (level - 0.5) + 4 * bulge * level * (1 - level)),
      ),
    height,
  );
}

/** (radiusMm, bottomMm above the pith, heightMm, squash) -> the slab that a saw takes from a log at that height. */
export function bouleProfile(radius, bottom, height, squash) {
  return slabProfile((level) => {
    const half = squash * Math.sqrt(radius ** 2 - (bottom + level * height) ** 2);
    return [-half, half];
  }, height);
}

/** (profile, barkMm) -> {shape, widthMm} of the wood alone: a slab is measured under its bark. */
export function underBark({ shape, widthMm, barkEdges, faceEdges, isSlab }, barkMm) {
  if (!isSlab) return { shape, widthMm };
  const wood = shape.map(([x, y], corner) => {
    const edges = [corner, (corner + shape.length - 1) % shape.length].filter((edge) => barkEdges.includes(edge));
    const slants = edges.map((edge) => {
      const [run, rise] = vector(shape[edge], shape[(edge + 1) % shape.length]);
      return Math.hypot(run, rise) / rise;
    });
    return [x - clamp(barkMm * mean(slants), -widthMm / 10, widthMm / 10), y];
  });
  return { shape: wood, widthMm: mean(faceEdges.map((edge) => distance(wood[edge], wood[edge + 1]))) };
}
