// Where the line between two layers is faint for a stretch, one piece runs on into the next layer.
import { cross } from "../../core/geometry.js";
import { clamp, groupBy, median } from "../../core/statistics.js";
import { CELL_PX } from "../looks/maps.js";
import { downTo } from "./nearby.js";

const NEIGHBOURS = 8;
// On a log scale.
const LEAST_MISFIT = 0.15;
// In layers. A narrower outline is a board on edge, and one whose own cells say that it is higher is a thick board.
const ONE_LAYER = 1.45;

// A piece whose cells would fill its outline this many times holds another board too.
const OVERFULL = 1.3;

// The cells between an outline's faces, those above, and those below.
function partedAtFaces(outline, columns) {
  const sideOf = (cell) => {
    const down = downTo(outline, {
      centre: [cell % columns, Math.floor(cell / columns)].map((k) => CELL_PX * (k + 0.5)),
    });
    return 2 * Math.abs(down) < outline.height ? 0 : Math.sign(down);
  };
  return [...groupBy(outline.cells, sideOf).values()];
}

/** (an outline in the look with its `cells`) -> how many times they would fill it. */
export const fillOf = ({ cells, width, height }) => (cells.length * CELL_PX ** 2) / (width * height);

/** Whether the network bears out an outline's height. */
export const isOneLayer = ({ misfit }) => misfit < LEAST_MISFIT;

/** (an outline in the look with its `cells` and `saidHeight`, a search among those that are one layer, maps) -> its cells, as a list for each layer. */
export function layersOf(outline, sound, { columns }) {
  if (isOneLayer(outline)) return fillOf(outline) > OVERFULL ? partedAtFaces(outline, columns) : [outline.cells];
  const near = sound.nearestTo(outline, NEIGHBOURS);
  const layer = median(near.map((other) => other.height));
  if (!(outline.width > ONE_LAYER * layer && outline.saidHeight < ONE_LAYER * layer)) return [outline.cells];
  const along = [0, 1].map((k) => median(near.map((other) => other.along[k])));
  const levels = outline.cells.map((cell) => CELL_PX * cross(along, [cell % columns, Math.floor(cell / columns)]));
  const sorted = Float32Array.from(levels).sort();
  const [top, bottom] = [0.01, 0.99].map((share) => sorted[Math.floor(share * sorted.length)]);
  const count = Math.max(1, Math.round((bottom - top) / layer));
  const layerAt = (level) => clamp(Math.floor((count * (level - top)) / (bottom - top)), 0, count - 1);
  return Array.from({ length: count }, (_, k) => outline.cells.filter((_, i) => layerAt(levels[i]) === k));
}
