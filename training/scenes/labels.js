// What a picture's boards are, and where they lie in it.
import { boundsOf, toWorld } from "./solids.js";

// A person cannot judge an end of which less than this shows.
const LEAST_SHOWN_SHARE = 1 / 3;
// Nor one whose mean level, of 255, is below this.
const DARKEST_LEVEL = 12;

// The pixels of the picture that lie within a convex outline.
function pixelsWithin(polygon, { width, height }) {
  const box = boundsOf(polygon);
  let count = 0;
  for (let y = Math.max(0, Math.round(box.bottom)) + 0.5; y < Math.min(height, box.top); y++) {
    let [left, right] = [Infinity, -Infinity];
    polygon.forEach(([x0, y0], corner) => {
      const [x1, y1] = polygon[(corner + 1) % polygon.length];
      if (y0 > y === y1 > y) return;
      const x = x0 + ((y - y0) * (x1 - x0)) / (y1 - y0);
      [left, right] = [Math.min(left, x), Math.max(right, x)];
    });
    count += Math.max(0, Math.min(width, right) - Math.max(0, left));
  }
  return count;
}

function labelGroup(group, bundle, camera, shownPx) {
  const prisms = group.prisms.filter((prism) => prism.board);
  if (!prisms.some((prism) => shownPx[prism.number])) return [];
  return prisms.flatMap(({ front, back, board: { outline, ...board }, number }) => {
    if (!shownPx[number]) return [];
    const toCamera = toWorld(group, [...outline[0], front]).map((value, k) => camera.position[k] - value);
    const facing = -toCamera.reduce((sum, value, k) => sum + value * group.axes[6 + k], 0) / Math.hypot(...toCamera);
    const fromBehind = facing < 0;
    const polygon = outline.map(([x, y]) =>
      camera.project(toWorld(group, [x, y, fromBehind ? back : front])).slice(0, 2),
    );
    const [bottom, top] = board.faceEdges.map((edge) => polygon[edge][1] + polygon[edge + 1][1]);
    return {
      ...board,
      number,
      polygon,
      glancing: facing < 0.42 || shownPx[number] < LEAST_SHOWN_SHARE * pixelsWithin(polygon, camera),
      thicknessPx: Math.max(1, Math.abs(bottom - top) / 2),
      bundle,
    };
  });
}

/**
 * (groups, camera, ends) -> the boards that show, with their outlines in pixels, anticlockwise as seen. A board's
 * `bundle` is the index of its group, so the subject's is 0.
 */
export function labelBoards(groups, camera, ends) {
  const shownPx = new Uint32Array(2 ** 16);
  for (let at = 0; at < ends.length; at++) shownPx[ends[at]]++;
  return groups.flatMap((group, bundle) => labelGroup(group, bundle, camera, shownPx));
}

/** (boards, RGB bytes, ends) -> the boards, with those that are too dark for anyone to judge marked `glancing`. */
export function withDarkEndsIgnored(boards, pixels, ends) {
  const excess = new Float32Array(2 ** 16);
  for (let at = 0; at < ends.length; at++)
    excess[ends[at]] += Math.max(pixels[3 * at], pixels[3 * at + 1], pixels[3 * at + 2]) - DARKEST_LEVEL;
  return boards.map((board) => (excess[board.number] < 0 ? { ...board, glancing: true } : board));
}
