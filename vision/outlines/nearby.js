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

/** (outline, outlines, count) -> that many others, the nearest first. */
export function nearestTo(outline, outlines, count) {
  const nearest = [];
  for (const other of outlines) {
    const apart = Math.max(0, gapAlong(outline, other)) + Math.abs(downTo(outline, other));
    if (other === outline || (nearest.length === count && apart >= nearest[count - 1].apart)) continue;
    let place = Math.min(nearest.length, count - 1);
    for (; place > 0 && nearest[place - 1].apart > apart; place--) nearest[place] = nearest[place - 1];
    nearest[place] = { other, apart };
  }
  return nearest.map(({ other }) => other);
}
