import { clamp } from "../../core/statistics.js";
import { cropOf } from "../picture/regions.js";
import { CELL_PX, LEAST_BOARD, logOddsOf, MAPS, mirrorOf, probabilityOf, SIDE_MULTIPLE_PX } from "./maps.js";

// In log-odds above its core, a cell's being on a board leaves the core as it is.
const SURE_BOARD = 4;
const SUREST_SHARE = 0.93;

const fitted = (px) => SIDE_MULTIPLE_PX * Math.max(2, Math.round(px / SIDE_MULTIPLE_PX));

// Where a point goes when a picture of this size is turned clockwise.
const turned = ([x, y], turn, { width, height }) => (turn === 0 ? [x, y] : turn > 0 ? [height - y, x] : [y, width - x]);

function turnedPixels(pixels, turn, { width, height }) {
  const result = new Uint8Array(pixels.length);
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const to = 3 * (turn > 0 ? x * height + height - 1 - y : (width - 1 - x) * height + y);
      for (let k = 0; k < 3; k++) result[to + k] = pixels[from++];
    }
  }
  return result;
}

function mirrored(pixels, { width }) {
  const result = new Uint8Array(pixels.length);
  for (let row = 0; row < pixels.length; row += 3 * width)
    for (let from = row, to = row + 3 * (width - 1); to >= row; to -= 3)
      for (let k = 0; k < 3; k++) result[to + k] = pixels[from++];
  return result;
}

function averageWithMirrored(values, others, columns) {
  const cells = values.length / MAPS.length;
  MAPS.forEach((name, i) => {
    const twin = MAPS.indexOf(mirrorOf(name));
    for (let row = 0; row < cells; row += columns)
      for (let k = 0, at = i * cells + row, from = twin * cells + row + columns; k < columns; k++, at++)
        values[at] = (values[at] + others[--from]) / 2;
  });
}

// Where the network doubts that it sees lumber, its cores fade too. Their share of that doubt still shows the joints.
function takeCoresAsOnBoards({ core, board }) {
  for (let cell = 0; cell < core.length; cell++) {
    if (board[cell] <= LEAST_BOARD || board[cell] > core[cell] + SURE_BOARD) continue;
    const share = probabilityOf(core[cell]) / probabilityOf(board[cell]);
    core[cell] = Math.max(core[cell], logOddsOf(Math.min(SUREST_SHARE, share)));
  }
}

/**
 * Shows the network one part of the picture. (picture, {region, scale, turn, twice}, {resample, runNetwork}) ->
 * Promise<{maps: {columns, rows, a Float32Array for each of MAPS}, toPicture(point), toLook(point)}>. `turn` is 0, or 90
 * or -90 degrees clockwise, for boards that stand upright in the picture. `twice` shows its mirror image as well,
 * and takes the mean.
 */
export async function look(picture, { region, scale, turn, twice }, { resample, runNetwork }) {
  const crop = await cropOf(picture, region, (px) => fitted(px * scale), resample);
  const size = turn ? { width: crop.height, height: crop.width } : crop;
  const pixels = turn ? turnedPixels(crop.data, turn, crop) : crop.data;
  const [columns, rows] = [size.width / CELL_PX, size.height / CELL_PX];
  const values = await runNetwork("boards", pixels, size);
  if (twice) averageWithMirrored(values, await runNetwork("boards", mirrored(pixels, size), size), columns);

  const mapAt = (i) => values.subarray(i * columns * rows, (i + 1) * columns * rows);
  const maps = { columns, rows, ...Object.fromEntries(MAPS.map((name, i) => [name, mapAt(i)])) };
  takeCoresAsOnBoards(maps);
  return {
    maps,
    toPicture: (point) => crop.toPicture(turned(point, -turn, size)),
    toLook: (point) => turned(crop.toCrop(point), turn, crop),
  };
}

/** (maps, one's name, a point of the look) -> its value there, or at the nearest cell. */
export function valueAt(maps, name, [x, y]) {
  const column = clamp(Math.floor(x / CELL_PX), 0, maps.columns - 1);
  return maps[name][clamp(Math.floor(y / CELL_PX), 0, maps.rows - 1) * maps.columns + column];
}
