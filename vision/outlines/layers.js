// Where the line between two layers is faint for a stretch, one piece runs on into the next layer.
import { cross } from "../../core/geometry.js";
import { clamp, median } from "../../core/statistics.js";
import { CELL_PX } from "../looks/maps.js";
import { nearestTo } from "./nearby.js";

const NEIGHBOURS = 8;
// On a log scale.
const LEAST_MISFIT = 0.15;
// In layers. A narrower outline is a board on edge, and one whose own cells say that it is higher is a thick board.
const ONE_LAYER = 1.45;

/** Whether the network bears out an outline's height. */
export const isOneLayer = ({ misfit }) => misfit < LEAST_MISFIT;

/** (an outline in the look with its `cells` and `saidHeight`, those that are one layer, maps) -> its cells, as a list for each layer. */
export function layersOf(outline, sound, { columns }) {
  const near = isOneLayer(outline) ? [] : nearestTo(outline, sound, NEIGHBOURS);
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
