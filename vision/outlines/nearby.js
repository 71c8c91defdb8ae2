// These run for every pair of outlines, so they make no vectors.

/** (outline, another) -> how far the other's centre lies along the first. */
export const alongTo = ({ centre, along }, other) =>
  (other.centre[0] - centre[0]) * along[0] + (other.centre[1] - centre[1]) * along[1];

/** (outline, another) -> how far the other's centre lies below the first. */
export const downTo = ({ centre, along }, other) =>
  (other.centre[1] - centre[1]) * along[0] - (other.centre[0] - centre[0]) * along[1];

/** (outline, another) -> the gap between them along the first; negative where they overlap. */
export const gapAlong = (first, second) => Math.abs(alongTo(first, second)) - (first.width + second.width) / 2;

/** As `gapAlong`, across the first. */
export const gapAcross = (first, second) => Math.abs(downTo(first, second)) - (first.height + second.height) / 2;

/** The larger of those two gaps. */
export const gapBetween = (first, second) => Math.max(gapAlong(first, second), gapAcross(first, second));

/**
 * (outlines) -> {nearestTo(outline, count): that many others, the nearest first, inLineWith(outline): the others that lie
 * beside, above or below it, however far off}. Their sizes are packed, since going through them all is then many times quicker.
 */
export function searchAmong(outlines) {
  const packed = Float64Array.from(outlines.flatMap(({ centre, width, height }) => [...centre, width, height]));
  const [gapsAlong, levels] = [0, 1].map(() => new Float64Array(outlines.length));

  function measureFrom({ centre: [x, y], along: [alongX, alongY], width }) {
    for (let i = 0; i < levels.length; i++) {
      const dx = packed[4 * i] - x;
      const dy = packed[4 * i + 1] - y;
      gapsAlong[i] = Math.abs(dx * alongX + dy * alongY) - (width + packed[4 * i + 2]) / 2;
      levels[i] = Math.abs(dy * alongX - dx * alongY);
    }
  }

  function nearestTo(outline, count) {
    measureFrom(outline);
    const apart = (i) => (gapsAlong[i] > 0 ? gapsAlong[i] : 0) + levels[i];
    const nearest = [];
    for (let i = 0, furthest = Infinity; i < levels.length; i++) {
      if (apart(i) >= furthest || outlines[i] === outline) continue;
      let place = Math.min(nearest.length, count - 1);
      for (; place > 0 && apart(nearest[place - 1]) > apart(i); place--) nearest[place] = nearest[place - 1];
      nearest[place] = i;
      if (nearest.length === count) furthest = apart(nearest[count - 1]);
    }
    return nearest.map((i) => outlines[i]);
  }

  function inLineWith(outline) {
    measureFrom(outline);
    const { height } = outline;
    return outlines.filter(
      (other, i) => (gapsAlong[i] <= 0 || 2 * levels[i] <= height + packed[4 * i + 3]) && other !== outline,
    );
  }
  return { nearestTo, inLineWith };
}
