// A piece is {cells, borders: Map of the pieces that it touches to the core's log-odds along each border}.
import { mean } from "../../core/statistics.js";
import { joinWhileLikely, link, takeBorders } from "../joining.js";
import { floodPieces } from "./watershed.js";

// In log-odds. A piece whose core never gets this likely is a crumb of something else.
const MIN_PEAK = -0.8;

function piecesBetweenValleys(maps) {
  const { core, columns } = maps;
  const peaks = floodPieces(maps);
  const byPeak = new Map();
  let [piece, lastPeak] = [null, -1];
  for (let cell = 0; cell < peaks.length; cell++) {
    const peak = peaks[cell];
    if (peak < 0 || core[peak] < MIN_PEAK) continue;
    const column = cell % columns;
    if (peak !== lastPeak) {
      if (!byPeak.has(peak)) byPeak.set(peak, { cells: [], borders: new Map() });
      piece = byPeak.get(peak);
      lastPeak = peak;
    }
    piece.cells.push(cell);
    for (let way = column > 0 ? 0 : 1; way < (cell < columns ? 1 : 2); way++) {
      const before = way ? cell - columns : cell - 1;
      if (peaks[before] !== peak && byPeak.has(peaks[before]))
        link(piece, byPeak.get(peaks[before]), [Math.min(core[cell], core[before])]);
    }
  }
  return [...byPeak.values()];
}

// Only a border's better half counts, since both of its ends lie at the edges of the boards, where there is no core in any case.
function coreAlongBorder(piece, other) {
  const levels = new Float32Array(piece.borders.get(other)).sort();
  return mean(levels.subarray(Math.floor(levels.length / 2)));
}

function absorb(kept, absorbed) {
  kept.cells = kept.cells.concat(absorbed.cells);
  takeBorders(kept, absorbed);
}

/** (maps) -> the cells of each patch of core, as the network has drawn them. */
export const findPieces = (maps) =>
  joinWhileLikely(piecesBetweenValleys(maps), coreAlongBorder, absorb).map(({ cells }) => cells);
