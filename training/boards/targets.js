import { MAX_REACH_PX, REACH_PX, SIDES } from "../../vision/looks/maps.js";
import { sample } from "../torch/pictures.js";
import { concat, tensorOf, TYPE } from "../torch/tensor.js";
import { LINES_PER_SIDE, ROW, TABLE_SHAPE } from "./labels.js";

const MIN_THICKNESS_PX = 5.5;
const NEAR_EDGE_PX = 9;
// A board's outline is that of its wood, so its pixels that lie this far outside it are bark.
const BARK_FROM_PX = 1.2;
const FAR_PX = 1e4;

// How far each cell is from the four sides of its board, in the crop's pixels: `insets` square to them, and `reaches` along the axes.
function distancesOf(factsAt, { cellsPx, steps }) {
  const [batch, , rows, columns] = cellsPx.shape;
  const lines = SIDES.length * LINES_PER_SIDE;
  const [normalX, normalY, offset] = [ROW.normalX, ROW.normalY, ROW.offset].map((row) => factsAt(row, lines));
  const apart = offset.sub(normalX.mul(cellsPx.narrow(1, 0))).sub(normalY.mul(cellsPx.narrow(1, 1)));
  const facing = concat([normalX.narrow(1, 0, lines / 2), normalY.narrow(1, lines / 2, lines / 2)], 1)
    .map("abs")
    .atLeast(0.15);
  const nearest = (distances) =>
    distances.reshape([batch, SIDES.length, LINES_PER_SIDE, rows, columns]).least(2).div(steps);
  return { insets: nearest(apart), reaches: nearest(apart.div(facing)) };
}

// How far each cell is from the crop's four borders.
function roomIn(cells, cellPx) {
  const along = (k) =>
    Float32Array.from(
      { length: cells * cells },
      (_, i) => cellPx * (0.5 + (k < 2 ? i % cells : Math.floor(i / cells))),
    );
  const room = new Float32Array(4 * cells * cells);
  for (const k of SIDES.keys())
    room.set(
      along(k).map((px) => (k % 2 ? cells * cellPx - px : px)),
      k * cells * cells,
    );
  return tensorOf(room, [1, 4, cells, cells]).kept();
}
let room;

/** ({columns, table} of some scenes, their windows) -> {values, weights}: what each map should say, and how much that counts. */
export function targetsOf({ columns, table }, windows) {
  const [batch, , side] = windows.cells.shape;
  const boardOfCell = sample(columns.as(TYPE.float32), windows.cells, true).reshape([batch, 1, -1]);
  const facts = table.gather(2, boardOfCell, [batch, TABLE_SHAPE[0], side * side]).reshape([batch, -1, side, side]);
  const factsAt = (row, count) => facts.narrow(1, row, count);
  const inCropOrder = (bySide) => bySide.gather(1, windows.sides, bySide.shape);
  const lowest = (bySide) => bySide.least(1).reshape([batch, 1, side, side]);
  room ??= roomIn(side, windows.pixels.shape[2] / side);

  const { insets, reaches } = distancesOf(factsAt, windows);
  const isEnd = factsAt(ROW.isEnd, 4);
  const endInset = lowest(isEnd.isBelow(0.5).choose(FAR_PX, insets));
  const faceInset = lowest(isEnd.isBelow(0.5).choose(insets, FAR_PX));
  const thickness = factsAt(ROW.thicknessPx).div(windows.steps.narrow(1, 2));
  const margin = thickness.mul(0.13).clamp(1.5, 5);
  const depth = endInset.atMost(faceInset).sub(margin);

  const board = endInset.isBelow(-BARK_FROM_PX).choose(0, factsAt(ROW.isBoard));
  const judged = thickness.isBelow(board.mul(MIN_THICKNESS_PX)).choose(0, factsAt(ROW.judged));
  const judgedBoard = judged.mul(board);
  const reach = inCropOrder(reaches).clamp(-2, MAX_REACH_PX);
  const recessed = factsAt(ROW.recessed);

  // The count is won or lost at the ends of boards, which are few pixels. Where exactly a core stops matters little.
  const coreWeight = depth
    .map("abs")
    .isBelow(1)
    .choose(0.5, faceInset.isBelow(margin).choose(1.5, endInset.isBelow(margin).choose(9, 4)));
  // Widths come from the cells near a board's ends.
  const reachWeight = reach.isBelow(NEAR_EDGE_PX).choose(inCropOrder(isEnd).mul(1.6).add(0.6), 0.1);
  return {
    values: concat(
      [
        reach.add(REACH_PX.offset).div(REACH_PX.unit).map("log"),
        depth.div(1.5).add(0.5).clamp(0, 1).mul(board),
        board,
        recessed,
        board,
      ],
      1,
    ),
    weights: concat(
      [
        reach.isBelow(room).choose(reachWeight, 0.01).mul(judgedBoard),
        board.isBelow(0.5).choose(2, coreWeight).mul(judged),
        judged,
        judgedBoard.mul(0.25),
        judgedBoard.mul(0.3).add(factsAt(ROW.isLookalike)),
      ],
      1,
    ),
  };
}
