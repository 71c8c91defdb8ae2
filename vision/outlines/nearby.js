import { frameOf } from "./shape.js";

/** (outline, another) -> how far apart they are, along the first and across it; negative where they overlap. */
export function gapsBetween(first, second) {
  const [along, down] = frameOf(first).toFrame(second.centre);
  return [Math.abs(along) - (first.width + second.width) / 2, Math.abs(down) - (first.height + second.height) / 2];
}

/** (outline, outlines, count) -> that many others, the nearest first. */
export function nearestTo(outline, outlines, count) {
  const nearest = [];
  const [[x, y], [alongX, alongY]] = [outline.centre, outline.along];
  for (const other of outlines) {
    const [offX, offY] = [other.centre[0] - x, other.centre[1] - y];
    const along = Math.max(0, Math.abs(offX * alongX + offY * alongY) - (outline.width + other.width) / 2);
    const apart = along + Math.abs(offY * alongX - offX * alongY);
    if (other === outline || (nearest.length === count && apart >= nearest[count - 1].apart)) continue;
    nearest.splice(nearest.findLastIndex((near) => near.apart <= apart) + 1, 0, { other, apart });
    nearest.length = Math.min(count, nearest.length);
  }
  return nearest.map(({ other }) => other);
}
