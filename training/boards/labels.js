// A scene's labels as one table, so that the targets of any crop can be worked out for all its cells at once.
import { distance, edgesOf } from "../../core/geometry.js";
import { SIDES } from "../../vision/looks/maps.js";
import { edgePlanes } from "../scenes/solids.js";

export const LINES_PER_SIDE = 3;
const LINES = SIDES.length * LINES_PER_SIDE;

/** Where each fact starts among the table's rows. A line is the points for which x · normalX + y · normalY = offset. */
export const ROW = {
  normalX: 0,
  normalY: LINES,
  offset: 2 * LINES,
  isEnd: 3 * LINES,
  thicknessPx: 3 * LINES + 4,
  recessed: 3 * LINES + 5,
  judged: 3 * LINES + 6,
  isLookalike: 3 * LINES + 7,
  isBoard: 3 * LINES + 8,
};
/** A column for each board. The first is the background, and the second stands for any board past the last. */
export const TABLE_SHAPE = [ROW.isBoard + 1, 2048];

const FAR_PX = 1e4;

function describe({ polygon, faceEdges, thicknessPx, recessed, glancing }, write) {
  const edges = edgesOf(polygon);
  const turning = Math.sign(edges.reduce((sum, [from, to]) => sum + from[0] * to[1] - from[1] * to[0], 0));
  const planes = edgePlanes(polygon).map((value) => value * turning);
  const facesStandUp = Math.abs(planes[3 * faceEdges[0]]) > Math.abs(planes[3 * faceEdges[0] + 1]);
  const counts = SIDES.map(() => 0);
  for (const edge of polygon.keys()) {
    const axis = faceEdges.includes(edge) === facesStandUp ? 0 : 1;
    const side = 2 * axis + (planes[3 * edge + axis] < 0 ? 0 : 1);
    const line = side * LINES_PER_SIDE + Math.min(LINES_PER_SIDE - 1, counts[side]++);
    [ROW.normalX, ROW.normalY, ROW.offset].forEach((row, k) => write(row + line, planes[3 * edge + k] || 0));
  }
  const shortSide = Math.min(thicknessPx, Math.max(...faceEdges.map((edge) => distance(...edges[edge]))));
  for (const side of SIDES.keys()) write(ROW.isEnd + side, side < 2 !== facesStandUp);
  write(ROW.thicknessPx, shortSide);
  write(ROW.recessed, recessed);
  write(ROW.judged, !glancing && planes.every(Number.isFinite));
  write(ROW.isBoard, 1);
}

/** (a scene) -> its `pixels`, its `table`, and in `columns` each pixel's column of that; each as {values, shape}. */
export function boardExample({ ends, boards, pixels, isLookalike, isBoardShaped, ...size }) {
  const [rows, width] = TABLE_SHAPE;
  const table = new Float32Array(rows * width).fill(FAR_PX, ROW.offset * width, ROW.isEnd * width);
  table[ROW.judged * width] = !isBoardShaped;
  table[ROW.isLookalike * width] = isLookalike;
  const columnOf = new Int16Array(2 ** 16).fill(1, 1);
  boards.slice(0, width - 2).forEach((board, i) => {
    columnOf[board.number] = i + 2;
    describe(board, (row, value) => (table[row * width + i + 2] = value));
  });
  const columns = new Int16Array(ends.length);
  for (let at = 0; at < ends.length; at++) columns[at] = columnOf[ends[at]];
  return {
    pixels: { values: pixels, shape: [size.height, size.width, 3] },
    columns: { values: columns, shape: [1, size.height, size.width] },
    table: { values: table, shape: TABLE_SHAPE },
  };
}
