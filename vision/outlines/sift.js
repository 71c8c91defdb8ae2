// Tells boards from the slivers, stripes and long sides that the network also outlines, mostly by their neighbours.
import { cross } from "../../core/geometry.js";
import { clamp, sum } from "../../core/statistics.js";
import { oddsFrom } from "../fitted.js";
import { probabilityOf } from "../looks/maps.js";
import { alongTo, downTo, gapBetween, nearestTo } from "./nearby.js";
import { longSideOf } from "./shape.js";

const NEIGHBOURS = 10;
// In log-odds: the network is seldom wrong beyond the first, and as good as sure beyond the second.
const LIKELY = 2;
const SURE = 5;
// A neighbour bears an outline out when it lies within this many thicknesses, and is as thick to this factor.
const FELLOW = { gap: 2.5, ratio: 1.25 };
// An unsure stub is at best a scrap of a board, and seldom a whole one, so it needs better odds.
const STUB = { aspect: 2.5, odds: 1 };

const weightOf = ({ width, height, presence, core }) =>
  Math.sqrt(width * height) * (probabilityOf(presence) * probabilityOf(core)) ** 3;

// The median, with sure and large outlines counting for more.
function usualAmong(outlines, valueOf) {
  const sorted = outlines.map((outline) => [valueOf(outline), weightOf(outline)]).sort((a, b) => a[0] - b[0]);
  let left = sum(sorted.map(([, weight]) => weight)) / 2;
  return sorted.find(([, weight]) => (left -= weight) <= 0)[0];
}

const capped = (value, most = 1) => clamp(value, 0, most);

const isAsThick = (first, second) =>
  first.thickness < FELLOW.ratio * second.thickness && second.thickness < FELLOW.ratio * first.thickness;

// Toward how many of its four sides, however far off, a board of its thickness lies of which the network is sure.
function sidesBorneOut(outline, sure) {
  const sides = [0, 0, 0, 0];
  for (const other of sure) {
    if (other === outline || !isAsThick(outline, other)) continue;
    const along = alongTo(outline, other);
    const down = downTo(outline, other);
    if (Math.abs(down) < outline.height / 2) sides[along < 0 ? 0 : 1] = 1;
    else if (Math.abs(along) < other.width / 2) sides[down < 0 ? 2 : 3] = 1;
  }
  return sum(sides);
}

function featuresOf(outline, { outlines, sure, usualPresence }) {
  const near = nearestTo(outline, outlines, NEIGHBOURS);
  const above = (valueOf) => valueOf(outline) - usualAmong([outline, ...near], valueOf);
  const thicker = above(({ thickness }) => Math.log(thickness));
  const longer = above((one) => Math.log(longSideOf(one)));
  const fellows = near.filter(
    (other) => gapBetween(outline, other) < FELLOW.gap * outline.thickness && isAsThick(outline, other),
  );
  const presence = Math.min(SURE, outline.presence);
  const sides = sidesBorneOut(outline, sure);
  const tintTo = (other) => Math.hypot(...[1, 2].map((k) => outline.colour[k] - other.colour[k]));
  return {
    presence,
    faint: Math.max(0, -presence),
    fainterThanAll: capped(usualPresence - presence, SURE),
    fainterThanNear: capped(-above((one) => Math.min(SURE, one.presence)), SURE),
    core: Math.min(3, outline.core),
    hollow: 1 - outline.fill,
    misfit: capped(outline.misfit),
    thicker: capped(thicker),
    thinner: capped(-thicker),
    longer: capped(longer - 0.4),
    shorter: capped(-longer - 0.4, 2),
    turn: capped(Math.abs(above((one) => cross(outline.along, one.along))), 0.3),
    tint: capped(usualAmong([outline, ...near], tintTo)),
    sides,
    enclosed: Number(sides === 4),
    fellows: Math.log1p(fellows.length),
    support: Math.log1p(sum(fellows.map((other) => probabilityOf(other.presence - LIKELY)))),
  };
}

/** (all the outlines of a look) -> for each, {feature: value}: all that speaks for or against its being on a board's end. */
export function boardFeatures(outlines) {
  if (outlines.length === 0) return [];
  const usualPresence = usualAmong(outlines, ({ presence }) => Math.min(SURE, presence));
  const sure = outlines.filter(({ presence }) => presence > Math.min(LIKELY, usualPresence));
  return outlines.map((outline) => featuresOf(outline, { outlines, sure, usualPresence }));
}

/** (all the outlines of a look) -> them with `odds`, the log-odds of being on a board's end. */
export const withBoardOdds = (outlines) =>
  boardFeatures(outlines).map((features, i) => ({ ...outlines[i], odds: oddsFrom("board", features) }));

/** (an outline with its odds) -> whether it is kept. */
export const isKept = (outline) =>
  outline.odds > (longSideOf(outline) < STUB.aspect * outline.thickness ? STUB.odds : 0);
