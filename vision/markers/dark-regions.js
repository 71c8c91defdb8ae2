// Finds the connected patches of a grey image that are much darker than their surroundings.
import { MAX_SIDE_RATIO } from "./quads.js";

// Brightness is judged over 3 x 3 tiles of this many pixels.
// Larger tiles cope with more blur, smaller with more shadow.
const TILE = 4;
// Surroundings with less contrast than this hold no ink on paper. Wood grain mostly stays below it.
const MIN_CONTRAST = 20;
const MIN_CONTRAST_RATIO = 1.5;

// Wood grain makes every comparison a toss-up, so arithmetic is several times quicker than a branch.
const lesser = (a, b) => b + ((a - b) & ((a - b) >> 31));
const greater = (a, b) => a - ((a - b) & ((a - b) >> 31));
const isBelow = (a, b) => (a - b) >>> 31;

/** The darkest and brightest value around each tile: {darkest, brightest, columns, rows}. */
export function localRange({ data, width, height }) {
  const columns = Math.floor(width / TILE);
  const rows = Math.floor(height / TILE);
  const darkest = new Uint8Array(columns * rows);
  const brightest = new Uint8Array(columns * rows);
  for (let row = 0, tile = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++, tile++) {
      let low = 255;
      let high = 0;
      for (let y = 0, start = (row * width + column) * TILE; y < TILE; y++, start += width) {
        for (let i = start; i < start + TILE; i++) {
          low = lesser(low, data[i]);
          high = greater(high, data[i]);
        }
      }
      darkest[tile] = low;
      brightest[tile] = high;
    }
  }
  return { darkest: spread(darkest, columns, -1), brightest: spread(brightest, columns, 1), columns, rows };
}

/** Gives each tile the lowest (sign -1) or highest (sign 1) value among itself and its eight neighbours. */
function spread(tiles, columns, sign) {
  return [1, columns].reduce((values, stride) => {
    const result = values.slice();
    for (let i = stride; i < values.length - stride; i++) {
      result[i] = sign * greater(greater(sign * values[i - stride], sign * values[i]), sign * values[i + stride]);
    }
    return result;
  }, tiles);
}

/**
 * Regions darker than `cut` (0 to 1) of the way up their local range, at least `minSide` pixels each way,
 * and not too long to be a square.
 * Each region is a flat list x, y, x, y, ... of the two ends of its rows of pixels.
 */
export function darkRegions(grey, range, { cut, minSide }) {
  const runs = darkRuns(grey, range, cut);
  const { rows, starts, ends } = runs;
  const roots = connect(runs);

  const [left, right, bottom] = [starts.slice(), ends.slice(), rows.slice()];
  for (let run = 0; run < roots.length; run++) {
    const root = roots[run];
    left[root] = lesser(left[root], starts[run]);
    right[root] = greater(right[root], ends[run]);
    bottom[root] = rows[run];
  }

  const regions = new Map();
  for (let run = 0; run < roots.length; run++) {
    const root = roots[run];
    const [width, height] = [right[root] - left[root], bottom[root] + 1 - rows[root]];
    if (lesser(width, height) < minSide || greater(width, height) > MAX_SIDE_RATIO * lesser(width, height)) continue;
    if (run === root) regions.set(root, []);
    regions.get(root).push(starts[run] + 0.5, rows[run] + 0.5, ends[run] - 0.5, rows[run] + 0.5);
  }
  return [...regions.values()];
}

function fillThresholds(thresholds, { darkest, brightest, columns }, tileRow, cut) {
  for (let column = 0, tile = tileRow * columns; column < columns; column++, tile++) {
    const contrast = brightest[tile] - darkest[tile];
    const hasInk = contrast >= MIN_CONTRAST && brightest[tile] >= darkest[tile] * MIN_CONTRAST_RATIO;
    thresholds[column] = hasInk ? darkest[tile] + contrast * cut : 0;
  }
}

/** Writes into `turns` where the row of pixels at `offset` turns dark and light again. -> how many it wrote. */
function findTurns(data, offset, thresholds, turns) {
  let count = 0;
  let wasDark = 0;
  for (let column = 0; column < thresholds.length; column++) {
    const threshold = thresholds[column];
    if ((threshold | wasDark) === 0) continue;
    for (let x = column * TILE; x < (column + 1) * TILE; x++) {
      const isDark = isBelow(data[offset + x], threshold);
      turns[count] = x;
      count += isDark ^ wasDark;
      wasDark = isDark;
    }
  }
  turns[count] = thresholds.length * TILE;
  return count + wasDark;
}

/** Unbroken stretches of dark pixels, in reading order: {rows, starts, ends}. An end is the first pixel after its run. */
function darkRuns({ data, width }, range, cut) {
  // Room for a run on every other pixel. Pages that are never written to cost nothing.
  const [rows, starts, ends] = [0, 1, 2].map(() => new Int32Array(data.length >> 1));
  const thresholds = new Uint8Array(range.columns);
  const turns = new Int32Array(width + 1);
  let count = 0;
  for (let y = 0; y < range.rows * TILE; y++) {
    if (y % TILE === 0) fillThresholds(thresholds, range, y / TILE, cut);
    const turnCount = findTurns(data, y * width, thresholds, turns);
    for (let turn = 0; turn < turnCount; turn += 2, count++) {
      rows[count] = y;
      starts[count] = turns[turn];
      ends[count] = turns[turn + 1];
    }
  }
  return { rows: rows.subarray(0, count), starts: starts.subarray(0, count), ends: ends.subarray(0, count) };
}

/** For each run, the first run of the region that it belongs to (union-find). */
function connect({ rows, starts, ends }) {
  const parents = new Int32Array(rows.length);
  const rootOf = (run) => {
    while (parents[run] !== run) {
      parents[run] = parents[parents[run]];
      run = parents[run];
    }
    return run;
  };
  for (let run = 0, above = 0; run < rows.length; run++) {
    parents[run] = run;
    while (rows[above] < rows[run] - 1 || (rows[above] < rows[run] && ends[above] <= starts[run])) above++;
    for (let other = above; rows[other] < rows[run] && starts[other] < ends[run]; other++) {
      const first = rootOf(other);
      const second = rootOf(run);
      parents[Math.max(first, second)] = Math.min(first, second);
    }
  }
  // A parent comes before its children, so one pass leaves each with its root.
  for (let run = 0; run < rows.length; run++) parents[run] = parents[parents[run]];
  return parents;
}
