// Tells boards from the slivers, stripes and long sides that the network also outlines, mostly by their neighbours.
import { cross } from "../../core/geometry.js";
import { clamp, sum } from "../../core/statistics.js";
import { oddsFrom } from "../fitted.js";
import { probabilityOf } from "../looks/maps.js";
import { gapsBetween, nearestTo } from "./nearby.js";
import { frameOf } from "./shape.js";

const NEIGHBOURS = 10;
// In log-odds: the network is as good as sure beyond this.
const SURE = 5;
// A neighbour bears an outline out when it lies within this many thicknesses, and is as thick to this factor.
const FELLOW = { gap: 2.5, ratio: 1.25 };

const weightOf = ({ width, height, presence, core }) =>
  Math.sqrt(width * height) * (probabilityOf(presence) * probabilityOf(core)) ** 3;

// The median, with sure and large outlines counting for more.
function usualAmong(outlines, valueOf) {
  const sorted = outlines.map((outline) => [valueOf(outline), weightOf(outline)]).sort((a, b) => a[0] - b[0]);
  let left = sum(sorted.map(([, weight]) => weight)) / 2;
  return sorted.find(([, weight]) => (left -= weight) <= 0)[0];
}

const capped = (value, most = 1) => clamp(value, 0, most);
const lengthOf = ({ width, height }) => Math.max(width, height);

function featuresOf(outline, outlines, usualPresence) {
  const near = nearestTo(outline, outlines, NEIGHBOURS);
  const above = (valueOf) => valueOf(outline) - usualAmong([outline, ...near], valueOf);
  const thicker = above(({ thickness }) => Math.log(thickness));
  const longer = above((one) => Math.log(lengthOf(one)));
  const fellows = near.filter(
    (other) =>
      Math.max(...gapsBetween(outline, other)) < FELLOW.gap * outline.thickness &&
      Math.abs(Math.log(other.thickness / outline.thickness)) < Math.log(FELLOW.ratio),
  );
  const presence = Math.min(SURE, outline.presence);
  const levels = fellows.map((other) => frameOf(outline).toFrame(other.centre)[1] / outline.height);
  const isOuter = !(Math.min(...levels) < -0.5 && Math.max(...levels) > 0.5);
  const tintTo = (other) => Math.hypot(...[1, 2].map((k) => outline.colour[k] - other.colour[k]));
  const tint = capped(usualAmong([outline, ...near], tintTo));
  return {
    presence,
    faint: capped(1.5 - presence, 2),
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
    tint,
    outer: Number(isOuter),
    outerTint: isOuter * tint,
    support: Math.log1p(sum(fellows.map((other) => probabilityOf(other.presence - 2)))),
  };
}

/** (all the outlines of a look) -> for each, {feature: value}: all that speaks for or against its being on a board's end. */
export function boardFeatures(outlines) {
  if (outlines.length === 0) return [];
  const usualPresence = usualAmong(outlines, ({ presence }) => Math.min(SURE, presence));
  return outlines.map((outline) => featuresOf(outline, outlines, usualPresence));
}

/** (all the outlines of a look) -> them with `odds`, the log-odds of being on a board's end. */
export const withBoardOdds = (outlines) =>
  boardFeatures(outlines).map((features, i) => ({ ...outlines[i], odds: oddsFrom("board", features) }));
