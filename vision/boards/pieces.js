import { mean } from "../../core/statistics.js";
import { probabilityOf } from "../model/output.js";
import { floodPieces } from "./watershed.js";

// A piece whose core never gets this likely is a crumb of something else.
const MIN_PEAK = 0.3;

/**
 * How likely it is that no joint runs along a border. Only its better half counts, since both of its ends lie at the
 * edges of the boards, where there is no core in any case.
 */
function wholenessOf(border) {
  const sorted = [...border.levels].sort((a, b) => b - a);
  return mean(sorted.slice(0, Math.ceil(sorted.length / 2)));
}

function link(first, second, levels) {
  const border = first.borders.get(second) ?? { levels: [] };
  border.levels.push(...levels);
  first.borders.set(second, border);
  second.borders.set(first, border);
  return border;
}

/**
 * (maps) -> {core, pieces: Set of {cells, peak, firstColumn, lastColumn, wholeness, borders: Map of piece -> {wholeness}}}: the parts into which the
 * network's joints, sure or not, divide the board ends.
 */
export function findPieces(maps) {
  const { core, pieceOf } = floodPieces(maps);
  const byPeak = new Map();
  for (let cell = 0; cell < pieceOf.length; cell++) {
    const peak = pieceOf[cell];
    if (peak < 0 || core[peak] < MIN_PEAK) continue;
    if (!byPeak.has(peak))
      byPeak.set(peak, {
        cells: [],
        peak: core[peak],
        firstColumn: Infinity,
        lastColumn: 0,
        wholeness: 1,
        borders: new Map(),
      });
    const piece = byPeak.get(peak);
    piece.cells.push(cell);
    piece.firstColumn = Math.min(piece.firstColumn, cell % maps.columns);
    piece.lastColumn = Math.max(piece.lastColumn, cell % maps.columns);
    for (const before of [cell % maps.columns ? cell - 1 : -1, cell - maps.columns]) {
      if (before < 0 || pieceOf[before] === peak || !byPeak.has(pieceOf[before])) continue;
      link(piece, byPeak.get(pieceOf[before]), [Math.min(core[cell], core[before])]);
    }
  }
  const pieces = new Set(byPeak.values());
  for (const piece of pieces) for (const border of piece.borders.values()) border.wholeness ??= wholenessOf(border);
  return { core, pieces };
}

// A piece is only as likely to be one board as the least likely of the joins that made it.
function joinPieces(pieces, kept, absorbed, logOdds) {
  kept.wholeness = Math.min(kept.wholeness, absorbed.wholeness, probabilityOf(logOdds));
  kept.cells = kept.cells.concat(absorbed.cells);
  kept.peak = Math.max(kept.peak, absorbed.peak);
  kept.firstColumn = Math.min(kept.firstColumn, absorbed.firstColumn);
  kept.lastColumn = Math.max(kept.lastColumn, absorbed.lastColumn);
  pieces.delete(absorbed);
  for (const [neighbour, { levels }] of absorbed.borders) {
    neighbour.borders.delete(absorbed);
    if (neighbour === kept) continue;
    const border = link(kept, neighbour, levels);
    border.wholeness = wholenessOf(border);
  }
}

/** (pieces, scoreOf(piece, neighbour) -> log-odds, least) -> joins neighbours that score above `least`, the highest first. */
export function joinWhile(pieces, scoreOf, least) {
  for (let joined = true; joined;) {
    const candidates = [...pieces]
      .flatMap((piece) => [...piece.borders.keys()].map((other) => ({ piece, other, score: scoreOf(piece, other) })))
      .filter(({ score }) => score > least)
      .sort((a, b) => b.score - a.score);
    // A piece that has changed waits for the next round, when its scores are fresh.
    const changed = new Set();
    for (const { piece, other, score } of candidates) {
      if (changed.has(piece) || changed.has(other)) continue;
      changed.add(piece).add(other);
      joinPieces(pieces, piece, other, score);
    }
    joined = changed.size > 0;
  }
}
