// Finds the connected patches of a grey image that are much darker than their surroundings.

// Brightness is judged over 3 x 3 tiles of this many pixels.
// Larger tiles cope with more blur, smaller with more shadow.
const TILE = 4;
// Surroundings with less contrast than this hold no ink on paper. Wood grain mostly stays below it.
const MIN_CONTRAST = 20;
const MIN_CONTRAST_RATIO = 1.5;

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
          low = Math.min(low, data[i]);
          high = Math.max(high, data[i]);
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
      result[i] = sign * Math.max(sign * values[i - stride], sign * values[i], sign * values[i + stride]);
    }
    return result;
  }, tiles);
}

/**
 * Regions darker than `cut` (0 to 1) of the way up their local range, and at least `minSide` pixels each way.
 * Each region is a flat list x, y, x, y, ... of the two ends of its rows of pixels.
 */
export function darkRegions(grey, range, { cut, minSide }) {
  const runs = darkRuns(grey, range, cut);
  const roots = connect(runs);

  const left = Int32Array.from(runs.starts);
  const right = Int32Array.from(runs.ends);
  const bottom = Int32Array.from(runs.rows);
  roots.forEach((root, run) => {
    left[root] = Math.min(left[root], runs.starts[run]);
    right[root] = Math.max(right[root], runs.ends[run]);
    bottom[root] = runs.rows[run];
  });

  const regions = new Map();
  roots.forEach((root, run) => {
    if (right[root] - left[root] < minSide || bottom[root] + 1 - runs.rows[root] < minSide) return;
    if (run === root) regions.set(root, []);
    const y = runs.rows[run] + 0.5;
    regions.get(root).push(runs.starts[run] + 0.5, y, runs.ends[run] - 0.5, y);
  });
  return [...regions.values()];
}

/** Unbroken stretches of dark pixels, in reading order. An end is the first pixel after its run. */
function darkRuns({ data, width }, { darkest, brightest, columns, rows }, cut) {
  const runs = { rows: [], starts: [], ends: [] };
  const thresholds = new Uint8Array(columns + 1);
  for (let y = 0; y < rows * TILE; y++) {
    if (y % TILE === 0) {
      for (let column = 0, tile = (y / TILE) * columns; column < columns; column++, tile++) {
        const contrast = brightest[tile] - darkest[tile];
        const hasInk = contrast >= MIN_CONTRAST && brightest[tile] >= darkest[tile] * MIN_CONTRAST_RATIO;
        thresholds[column] = hasInk ? darkest[tile] + contrast * cut : 0;
      }
    }
    // The last threshold stays 0, which ends a run that reaches the edge of the image.
    for (let column = 0, inRun = false; column <= columns; column++) {
      const threshold = thresholds[column];
      if (threshold === 0 && !inRun) continue;
      for (let x = column * TILE; x < (column + 1) * TILE; x++) {
        if ((threshold > 0 && data[y * width + x] < threshold) === inRun) continue;
        inRun = !inRun;
        if (inRun) runs.rows.push(y);
        (inRun ? runs.starts : runs.ends).push(x);
      }
    }
  }
  return runs;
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
  return parents.map((_, run) => rootOf(run));
}
