// The figures by which a photo, and a set of photos, are judged.
import { area } from "../../core/geometry.js";
import { mean, sum } from "../../core/statistics.js";
import { isCoveredBy, overlapOf } from "./matching.js";

// A photo is wrong with more stray wood than this, or with markers and a volume further off than this.
const MOST_STRAY_PCT = 5;
const MOST_VOLUME_PCT = 1.5;
// An error is caught when a doubtful board overlaps it by more than this.
const CAUGHT_OVERLAP = 0.05;

const areaOf = (boards) => sum(boards.map((board) => area(board.polygon)));
const widthOf = (boards) => sum(boards.map((board) => board.widthMm));

function countFigures(labels, found, { pairs, missed, extra }) {
  const flagged = [...pairs.map((pair) => pair.board), ...extra].filter((board) => board.doubtful);
  const isCaught = (error) => flagged.some((board) => overlapOf(error.polygon, board.polygon) > CAUGHT_OVERLAP);
  const stray = [
    ...extra.filter((board) => !isCoveredBy(board, labels)),
    ...missed.filter((label) => !isCoveredBy(label, found)),
  ];
  return {
    boards: labels.length,
    missed: missed.length,
    extra: extra.length,
    flagged: flagged.length,
    caught: [...missed, ...extra].filter(isCaught).length,
    ...(pairs.length > 0 && { overlapPct: 100 * mean(pairs.map((pair) => pair.overlap)) }),
    ...(labels.length > 0 && { strayPct: (100 * areaOf(stray)) / areaOf(labels) }),
  };
}

// Only generated photos have true widths, and a mistake on the form makes them meaningless.
function sizeFigures(truth, found, { pairs }) {
  if (!truth.thicknessMm || truth.mustAsk) return {};
  const offPct = 100 * (widthOf(found) / widthOf(truth.boards) - 1);
  if (!truth.markers) return { noMarkerPct: offPct };
  const errors = pairs.map(({ label, board }) => Math.abs(board.widthMm - label.widthMm));
  return { volumePct: offPct, ...(pairs.length > 0 && { widthMm: mean(errors) }) };
}

/** (truth, measurement, their `matchBoards`, measurements of the same bundle from elsewhere) -> the photo's figures. */
export function photoFigures(truth, { boards: found, questions, warnings }, match, otherViews = []) {
  const figures = { ...countFigures(truth.boards, found, match), ...sizeFigures(truth, found, match) };
  const strays = figures.strayPct > MOST_STRAY_PCT;
  const wrong = strays || Math.abs(figures.volumePct) > MOST_VOLUME_PCT;
  const needed = truth.mustAsk ?? (strays && found.length > 0 ? "which_boards" : null);
  const totals = [found, ...otherViews.map((view) => view.boards)].map(widthOf);
  return {
    ...figures,
    ...(otherViews.length > 0 && { spreadPct: (100 * (Math.max(...totals) - Math.min(...totals))) / mean(totals) }),
    wrong,
    silent: needed ? !questions.includes(needed) : wrong && found.length > 0 && questions.length === 0,
    asked: !truth.mustAsk && questions.length > 0 && questions.join("+"),
    markersLost: truth.markers > 0 && warnings.includes("no_reference"),
  };
}

function bundleTotals(rows) {
  const total = (key) => sum(rows.map((row) => row[key]));
  const count = (key) => rows.filter((row) => row[key]).length;
  const [boards, right, fixes] = [total("boards"), total("boards") - total("missed"), total("missed") + total("extra")];
  return {
    f1: (200 * right) / (2 * right + fixes),
    fixesPer100: (100 * fixes) / boards,
    flaggedPct: (100 * total("flagged")) / boards,
    caughtPct: fixes ? (100 * total("caught")) / fixes : 100,
    wrong: count("wrong"),
    silent: count("silent"),
    asked: count("asked"),
    ...(count("markersLost") > 0 && { markersLost: count("markersLost") }),
  };
}

/** (the figures of some photos) -> those of the set. Errors are averaged without their signs. */
export function setFigures(rows) {
  const sizesOf = (key) => rows.filter((row) => key in row).map((row) => Math.abs(row[key]));
  const [bundles, empty] = [rows.filter((row) => row.boards > 0), rows.filter((row) => row.boards === 0)];
  const averaged = ["widthMm", "volumePct", "strayPct", "overlapPct", "noMarkerPct", "spreadPct"];
  return {
    photos: rows.length,
    ...(bundles.length > 0 && bundleTotals(bundles)),
    ...(empty.length > 0 && { falseAlarms: empty.filter((row) => row.extra > 0).length }),
    ...Object.fromEntries(averaged.filter((key) => sizesOf(key).length > 0).map((key) => [key, mean(sizesOf(key))])),
    ...(sizesOf("volumePct").length > 0 && { worstVolumePct: Math.max(...sizesOf("volumePct")) }),
  };
}
