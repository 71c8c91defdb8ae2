import { CELL_PX, CHANNEL, encodeReach, MAX_REACH_PX, OUTPUT_CHANNELS } from "../../vision/model/output.js";
import { saturate } from "../scenes/noise.js";
import { edgePlanes } from "../scenes/solids.js";
import { CROP_HEIGHT, CROP_WIDTH } from "./window.js";

const [COLUMNS, ROWS] = [CROP_WIDTH / CELL_PX, CROP_HEIGHT / CELL_PX];
const TARGET_SIZE = COLUMNS * ROWS * OUTPUT_CHANNELS;

const MIN_THICKNESS_PX = 5.5;
const NEAR_EDGE_PX = 9;
// A board's outline is that of its wood, so its pixels that lie this far outside it are bark.
const BARK_FROM_PX = 1.2;
const SIDES = [CHANNEL.left, CHANNEL.right, CHANNEL.top, CHANNEL.bottom];

// A board's edges in the crop, each given to the side that it bounds.
function describeBoard(board, window) {
  const outline = board.polygon.map(window.toCrop);
  const doubleArea = outline.reduce((sum, [x, y], i) => sum + outline.at(i - 1)[0] * y - outline.at(i - 1)[1] * x, 0);
  const planes = edgePlanes(outline).map((value) => value * Math.sign(doubleArea));
  const facesAcross = (edge) => board.faceEdges.includes(edge) === window.onSide;
  const sides = outline.map((_, edge) => {
    if (facesAcross(edge)) return planes[3 * edge] < 0 ? CHANNEL.left : CHANNEL.right;
    return planes[3 * edge + 1] < 0 ? CHANNEL.top : CHANNEL.bottom;
  });
  const length = (edge) => Math.hypot(outline[edge + 1][0] - outline[edge][0], outline[edge + 1][1] - outline[edge][1]);
  const thickness = Math.min(board.thicknessPx * window.scale, Math.max(...board.faceEdges.map(length)));
  return {
    planes,
    sides,
    thickness,
    isEnd: outline.map((_, edge) => !board.faceEdges.includes(edge)),
    marginPx: Math.min(5, Math.max(1.5, 0.13 * thickness)),
    recessed: board.recessed,
    ignored: board.glancing || thickness < MIN_THICKNESS_PX,
  };
}

const reach = new Float64Array(OUTPUT_CHANNELS);

function labelBackground(weights, at) {
  weights[at + CHANNEL.core] = 3;
  weights[at + CHANNEL.board] = 0.6;
}

function labelBoardCell({ planes, sides, isEnd, marginPx, recessed }, x, y, values, weights, at) {
  reach.fill(MAX_REACH_PX);
  let [faceInset, endInset] = [Infinity, Infinity];
  for (let edge = 0; edge < sides.length; edge++) {
    const distance = planes[3 * edge + 2] - planes[3 * edge] * x - planes[3 * edge + 1] * y;
    const facing = Math.abs(planes[3 * edge + (sides[edge] <= CHANNEL.right ? 0 : 1)]);
    reach[sides[edge]] = Math.min(reach[sides[edge]], distance / Math.max(0.15, facing));
    if (isEnd[edge]) endInset = Math.min(endInset, distance);
    else faceInset = Math.min(faceInset, distance);
  }
  if (endInset < -BARK_FROM_PX) return labelBackground(weights, at);
  const inset = Math.min(faceInset, endInset);
  values[at + CHANNEL.core] = saturate(0.5 + (inset - marginPx) / 1.5);
  values[at + CHANNEL.board] = 1;
  values[at + CHANNEL.recessed] = recessed ? 1 : 0;
  // The count is won or lost at the ends of boards, which are few pixels. Where exactly a core stops matters little.
  const onBorder = Math.abs(inset - marginPx) < 1;
  weights[at + CHANNEL.core] = onBorder ? 0.5 : faceInset < marginPx ? 1.5 : endInset < marginPx ? 9 : 4;
  weights[at + CHANNEL.board] = 0.6;
  weights[at + CHANNEL.recessed] = recessed ? 1 : 0.3;
  for (const side of SIDES) {
    const across = side <= CHANNEL.right;
    const edgeAt = (across ? x : y) + (side === CHANNEL.left || side === CHANNEL.top ? -1 : 1) * reach[side];
    const inView = edgeAt > 0 && edgeAt < (across ? CROP_WIDTH : CROP_HEIGHT);
    values[at + side] = encodeReach(reach[side]);
    // Widths come from the cells near a board's ends.
    weights[at + side] = !inView ? 0.01 : reach[side] > NEAR_EDGE_PX ? 0.08 : across ? 2.2 : 0.45;
  }
}

/** (scene, window) -> {values, weights}: what the network should say of each cell, and how much each answer counts. */
export function cropTargets(scene, window) {
  const labels = new Map(scene.boards.map((board) => [board.number, board]));
  const boards = new Map();
  const [values, weights, place] = [new Float32Array(TARGET_SIZE), new Float32Array(TARGET_SIZE), new Float64Array(4)];
  for (let row = 0, at = 0; row < ROWS; row++) {
    for (let column = 0; column < COLUMNS; column++, at += OUTPUT_CHANNELS) {
      window.locate((column + 0.5) * CELL_PX, (row + 0.5) * CELL_PX, place);
      const number = scene.ends[(place[3] | 0) * scene.width + (place[2] | 0)];
      if (number === 0) {
        labelBackground(weights, at);
        continue;
      }
      if (!boards.has(number)) boards.set(number, describeBoard(labels.get(number), window));
      const board = boards.get(number);
      if (!board.ignored) labelBoardCell(board, place[0], place[1], values, weights, at);
    }
  }
  return { values, weights };
}
