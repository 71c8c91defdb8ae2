// How well an outline suits the company of others.
import { cross, distance, dot, vector } from "../../core/geometry.js";
import { clamp, mean, sum } from "../../core/statistics.js";
import { probabilityOf } from "../looks/maps.js";
import { tintBetween } from "./colour.js";
import { alongTo, downTo, gapAcross, gapAlong, gapBetween, searchAmong } from "./nearby.js";
import { aspectOf, longSideOf } from "./shape.js";

const NEIGHBOURS = 10;
// In log-odds: the network is seldom wrong beyond the first, and as good as sure beyond the second.
const LIKELY = 2;
const SURE = 5;
// A neighbour bears an outline out when it lies within this many thicknesses, and is as thick to this factor.
const FELLOW = { gap: 2.5, ratio: 1.25 };
// In thicknesses: two boards touch, or their faces are in line, within this.
const SNUG = 0.25;

const weightOf = ({ width, height, presence, core }) =>
  Math.sqrt(width * height) * (probabilityOf(presence) * probabilityOf(core)) ** 3;

// -> (valueOf) -> the median, with sure and large outlines counting for more. Among a few, counting is quicker than sorting.
function usualAmong(outlines) {
  const weights = outlines.map(weightOf);
  const half = sum(weights) / 2;
  return (valueOf) => {
    const values = outlines.map(valueOf);
    let usual = Infinity;
    for (const value of values) {
      if (value >= usual) continue;
      let below = 0;
      for (let i = 0; i < values.length; i++) if (values[i] <= value) below += weights[i];
      if (below >= half) usual = value;
    }
    return usual;
  };
}

const capped = (value, most = 1) => clamp(value, 0, most);

const isAsThick = (first, second) =>
  first.thickness < FELLOW.ratio * second.thickness && second.thickness < FELLOW.ratio * first.thickness;

// Toward how many of its four sides, however far off, a board of its thickness lies of which the network is sure.
function sidesBorneOut(outline, sure) {
  const sides = [0, 0, 0, 0];
  for (const other of sure.inLineWith(outline)) {
    if (!isAsThick(outline, other)) continue;
    const along = alongTo(outline, other);
    const down = downTo(outline, other);
    if (Math.abs(down) < outline.height / 2) sides[along < 0 ? 0 : 1] = 1;
    else if (Math.abs(along) < other.width / 2) sides[down < 0 ? 2 : 3] = 1;
  }
  return sum(sides);
}

// How far its two ends lean along it, in heights.
const leansOf = ({ shape, along, height }) =>
  [shape.left, shape.right].map((side) => dot(along, vector(side[0], side.at(-1))) / height);

function shapeFeatures(outline, usual) {
  const usualLean = usual((one) => mean(leansOf(one)));
  const skewOf = (one) => Math.max(...leansOf(one).map((lean) => Math.abs(lean - usualLean)));
  const [left, right] = [outline.shape.left, outline.shape.right].map((side) =>
    cross(outline.along, vector(side[0], side.at(-1))),
  );
  return {
    aspect: capped(aspectOf(outline), 3),
    skew: capped(skewOf(outline)),
    usualSkew: capped(usual(skewOf)),
    taper: capped(Math.abs(left - right) / outline.height),
    hollow: 1 - outline.fill,
    misfit: capped(outline.misfit),
  };
}

// How well it fits in among the likely boards next to it.
function fitFeatures(outline, near) {
  const likely = near.filter(({ presence }) => presence > LIKELY);
  const snugPx = SNUG * outline.thickness;
  const overlapWith = (other) =>
    capped(-gapAlong(outline, other) / outline.width) * capped(-gapAcross(outline, other) / outline.height);
  const isBed = (other) => gapAlong(outline, other) < -snugPx && Math.abs(gapAcross(outline, other)) < snugPx;
  return {
    overlap: capped(sum(likely.map(overlapWith))),
    inLine: Math.min(2, likely.filter((other) => Math.abs(downTo(outline, other)) < snugPx).length),
    beds: new Set(likely.filter(isBed).map((other) => downTo(outline, other) > 0)).size,
    twins: Math.log1p(
      likely.filter((other) => distance([outline.width, outline.height], [other.width, other.height]) < snugPx).length,
    ),
  };
}

function featuresOf(outline, { all, sure, usualPresence }) {
  const near = all.nearestTo(outline, NEIGHBOURS);
  const usual = usualAmong([outline, ...near]);
  const above = (valueOf) => valueOf(outline) - usual(valueOf);
  const thicker = above(({ thickness }) => Math.log(thickness));
  const longer = above((one) => Math.log(longSideOf(one)));
  const fellows = near.filter(
    (other) => gapBetween(outline, other) < FELLOW.gap * outline.thickness && isAsThick(outline, other),
  );
  const presence = Math.min(SURE, outline.presence);
  return {
    presence,
    fainterThanAll: capped(usualPresence - presence, SURE),
    fainterThanNear: capped(-above((one) => Math.min(SURE, one.presence)), SURE),
    core: Math.min(3, outline.core),
    recessed: clamp(outline.recessed, -4, 4),
    isCut: Number(outline.isCut),
    ...shapeFeatures(outline, usual),
    ...fitFeatures(outline, near),
    thicker: capped(thicker),
    thinner: capped(-thicker),
    longer: capped(longer - 0.4),
    shorter: capped(-longer - 0.4, 2),
    turn: capped(Math.abs(above((one) => cross(outline.along, one.along))), 0.3),
    tint: capped(usual((other) => tintBetween(outline.colour, other.colour))),
    darker: clamp(-above(({ colour }) => colour[0]), -1, 1.5),
    sides: sidesBorneOut(outline, sure),
    fellows: Math.log1p(fellows.length),
    support: Math.log1p(sum(fellows.map((other) => probabilityOf(other.presence - LIKELY)))),
  };
}

/** (some outlines) -> (an outline) -> {feature: value}: all that speaks for or against its being a board like them. */
export function featuresAmong(outlines) {
  const usualPresence = usualAmong(outlines)(({ presence }) => Math.min(SURE, presence));
  const sure = outlines.filter(({ presence }) => presence > Math.min(LIKELY, usualPresence));
  const company = { all: searchAmong(outlines), sure: searchAmong(sure), usualPresence };
  return (outline) => featuresOf(outline, company);
}
