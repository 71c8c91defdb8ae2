// Whether two groups that face each other are of one bundle.
import { bounds, convexHull, cross, dot } from "../../core/geometry.js";
import { clamp, mean, median } from "../../core/statistics.js";
import { oddsFrom } from "../fitted.js";
import { aspectOf, thicknessOf } from "../outlines/shape.js";
import { sampleOf } from "../sampling.js";

// A group of this many outlines says all it can by its sizes, its colour and its extent.
const FULL_GROUP = 12;
// Two bundles of one lot look just like one with a batten, so across a wide and rare gap a link is never surer than this.
const PARTED = { gap: 0.55, odds: 1 };
const SAMPLED = 31;
// A boule, or a column of boards, is no more than this many times as wide as its widest board.
const COLUMN = 1.3;

const stepBetween = (first, second) => Math.min(1, Math.abs(first - second));

// A group is asked about many times between two changes, and only ever grows.
function summaryOf(group) {
  const { outlines } = group;
  if (group.summary?.count === outlines.length) return group.summary;
  const { count = 0, hull = [] } = group.summary ?? {};
  const sample =
    outlines.length > SAMPLED ? Array.from({ length: SAMPLED }, (_, i) => sampleOf(outlines, i)) : outlines;
  const usual = (valueOf) => median(sample.map(valueOf));
  group.summary = {
    count: outlines.length,
    hull: convexHull([...hull, ...outlines.slice(count).flatMap(({ shape }) => [shape.left[0], shape.right.at(-1)])]),
    widest: Math.max(...sample.map(({ width }) => width)),
    place: bounds(outlines.map(({ place }) => place)),
    aspect: usual(aspectOf),
    colour: [0, 1].map((k) => usual(({ colour }) => colour[k])),
    odds: Math.min(
      6,
      usual(({ odds }) => odds),
    ),
    cutShare: Math.min(1, 5 * mean(outlines.map(({ isCut }) => Number(isCut)))),
  };
  return group.summary;
}

// How far the two overlap on an axis, and how long each is there.
function overlapOn(axis, summaries, along) {
  const [one, other] = summaries.map(({ hull }) => hull.map((corner) => axis(along, corner)));
  return {
    shared: Math.min(Math.max(...one), Math.max(...other)) - Math.max(Math.min(...one), Math.min(...other)),
    lengths: [one, other].map((places) => Math.max(...places) - Math.min(...places) + 1),
  };
}

// Whoever takes the photo centres it on the bundle, so the parts of one are more central together than apart.
function offCentre(...summaries) {
  const { left, top, right, bottom } = bounds(
    summaries.flatMap(({ place }) => [
      [place.left, place.top],
      [place.right, place.bottom],
    ]),
  );
  return Math.hypot(left + right, top + bottom) / 2;
}

const nearnessToFrame = ({ place: { left, top, right, bottom } }) => Math.max(-left, -top, right, bottom);

/** (group, one that it faces) -> {feature: value}: all that speaks for or against their being one bundle. */
export function linkFeatures(first, second) {
  const contacts = first.borders.get(second);
  const [smaller, larger] = [first, second].map(summaryOf).sort((a, b) => a.count - b.count);
  const isBelow = mean(contacts.map((contact) => Number(contact.isBelow))) >= 0.5;
  const border = contacts.filter((contact) => contact.isBelow === isBelow);
  const [alongBorder, acrossBorder] = (isBelow ? [dot, cross] : [cross, dot]).map((axis) =>
    overlapOn(axis, [smaller, larger], border[0].first.along),
  );
  const areColumns = !isBelow && [smaller, larger].map(({ widest }, k) => acrossBorder.lengths[k] < COLUMN * widest);
  const sharedOf = ({ shared, lengths }) => clamp(shared / Math.min(...lengths), 0, 1);
  const rareGap = median(border.map((contact) => contact.rarity * clamp(contact.gap, 0, 2)));
  const bulk = Math.min(1, Math.log(smaller.count) / Math.log(FULL_GROUP));
  const gap = Math.log1p(Math.max(0, median(border.map((contact) => contact.gap))));
  const thicknesses = ["first", "second"].map((side) =>
    Math.log(thicknessOf(contacts.map((contact) => contact[side]))),
  );
  return {
    bulk,
    gap,
    bulkGapBelow: isBelow ? bulk * gap : 0,
    bulkGapBeside: isBelow ? 0 : bulk * gap,
    columns: areColumns ? bulk * mean(areColumns.map(Number)) : 0,
    layerStep: isBelow ? 0 : 1 - mean(border.map((contact) => contact.facing)),
    thicknessStep: stepBetween(...thicknesses),
    turn: Math.min(0.3, median(contacts.map((contact) => Math.abs(cross(contact.first.along, contact.second.along))))),
    aspectStep: bulk * stepBetween(smaller.aspect, larger.aspect),
    brightnessStep: bulk * stepBetween(smaller.colour[0], larger.colour[0]),
    warmthStep: bulk * stepBetween(smaller.colour[1], larger.colour[1]),
    rareGapBelow: isBelow ? rareGap : 0,
    rareGapBeside: isBelow ? 0 : rareGap,
    overhang: 1 - sharedOf(alongBorder),
    interlock: sharedOf(acrossBorder),
    share: Math.max(-4, Math.log(smaller.count / larger.count)),
    lengthStep: bulk * stepBetween(...alongBorder.lengths.map(Math.log)),
    cutStep: bulk * stepBetween(smaller.cutShare, larger.cutShare),
    decentring: offCentre(smaller, larger) - Math.min(offCentre(smaller), offCentre(larger)),
    nearFrame: Math.max(0.6, nearnessToFrame(smaller), nearnessToFrame(larger)) - 0.6,
    bothNearFrame: Math.max(0.6, Math.min(nearnessToFrame(smaller), nearnessToFrame(larger))) - 0.6,
    borderOut: Math.max(
      ...[0, 1].map((k) => Math.abs(mean(contacts.map(({ first, second }) => first.place[k] + second.place[k])) / 2)),
    ),
    seam: Math.log(contacts.length),
    sureness: Math.min(smaller.odds, larger.odds),
    surenessStep: Math.abs(smaller.odds - larger.odds),
  };
}

/** As `linkFeatures` -> the log-odds that they are one bundle. */
export function linkOdds(first, second) {
  const features = linkFeatures(first, second);
  const areParted = features.bulk === 1 && features.rareGapBelow + features.rareGapBeside > PARTED.gap;
  return Math.min(oddsFrom("link", features), areParted ? PARTED.odds : Infinity);
}
