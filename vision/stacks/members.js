// Once the bundle is known, each outline in and around it is judged again, by how it suits the bundle's own boards and
// their face. That takes in boards that were dropped or set apart, and leaves out long sides and top faces.
import { containsPoint, cross, dot } from "../../core/geometry.js";
import { clamp, median } from "../../core/statistics.js";
import { oddsFrom } from "../fitted.js";
import { featuresAmong } from "../outlines/company.js";
import { gapBetween, searchAmong } from "../outlines/nearby.js";
import { robustFit } from "../outlines/robust-fit.js";
import { faceOf, longSideOf } from "../outlines/shape.js";
import { isKept } from "../outlines/sift.js";
import { markedRegion, markersBy } from "./marked.js";

// In thicknesses: an outline that is further from the bundle is not weighed.
const REACH = 3;
const NEIGHBOURS = 3;

// Perspective changes a board's traits evenly over a flat face. -> (outline) -> how far it strays from that, in the
// bundle's own scatters, on a log scale.
function strayingFrom(bundle, traitOf, leastScatter) {
  const samples = bundle.map((outline) => ({ value: traitOf(outline), terms: outline.place, weight: 1 }));
  const [level, ...slopes] = robustFit(samples, 2 * leastScatter, 0.02);
  const missOf = (outline) => traitOf(outline) - level - dot(slopes, outline.place);
  const scatter = leastScatter + median(bundle.map((outline) => Math.abs(missOf(outline))));
  return (outline) => Math.asinh(missOf(outline) / (2 * scatter));
}

// -> (outline) -> {feature: value}
function faceFeaturesOf(bundle, markers) {
  const along = [0, 1].map((k) => median(bundle.map((outline) => outline.along[k])));
  const [thickness, length, direction, warmth] = [
    strayingFrom(bundle, (outline) => Math.log(outline.thickness), 0.03),
    strayingFrom(bundle, (outline) => Math.log(longSideOf(outline)), 0.05),
    strayingFrom(bundle, (outline) => cross(along, outline.along), 0.01),
    strayingFrom(bundle, (outline) => outline.colour[1], 0.04),
  ];
  const face = faceOf(bundle);
  const pair = markersBy(markers, bundle);
  const depthOf = pair.length < 2 ? () => 0 : markedRegion(pair, bundle).depthOf;
  return (outline) => ({
    overThick: Math.max(0, thickness(outline)),
    overThin: Math.max(0, -thickness(outline)),
    overLong: Math.max(0, length(outline)),
    overShort: Math.max(0, -length(outline)),
    askew: Math.abs(direction(outline)) * clamp(Math.log(outline.width / outline.height), 0, 1),
    offColour: Math.abs(warmth(outline)),
    onFace: Number(containsPoint(face, outline.centre)),
    withinMarkers: clamp(depthOf(outline), -2, 1),
  });
}

/** ({candidates: a look's outlines with their odds, stacks, chosen, stackOdds}, markers) -> [{outline, nearest: of the bundle's, features}] for those within reach. */
export function weighedOf({ candidates, stacks, chosen, stackOdds }, markers) {
  const bundle = chosen.flat();
  if (bundle.length === 0) return [];
  const [own, { nearestTo }] = [new Set(bundle), searchAmong(bundle)];
  const stackSizes = new Map(stacks.flatMap((stack) => stack.map((outline) => [outline, stack.length])));
  const [companyOf, faceFeatures] = [featuresAmong(bundle), faceFeaturesOf(bundle, markers)];
  return candidates.flatMap((outline) => {
    const near = nearestTo(outline, NEIGHBOURS);
    const apart = Math.min(...near.map((other) => gapBetween(other, outline) / other.thickness));
    const isOwn = own.has(outline);
    if (apart > REACH && !isOwn) return [];
    const features = {
      odds: clamp(outline.odds, -6, 6),
      isOwn: Number(isOwn),
      otherStack: isOwn ? 0 : Math.min(3, Math.log1p(stackSizes.get(outline) ?? 0)),
      rejection: clamp(-(stackOdds.get(outline) ?? 0), 0, 4),
      apart: clamp(apart, 0, REACH),
      ...faceFeatures(outline),
      ...companyOf(outline),
    };
    return { outline, nearest: isOwn ? outline : near[0], features };
  });
}

/** As `weighedOf` -> {stacks, chosen} as they then are, and `weighed`: those outlines, whose `odds` are now of being in the bundle. */
export function settleMembers(reading, markers) {
  const chosen = reading.chosen.map(() => []);
  const homes = new Map(reading.chosen.flatMap((stack, i) => stack.map((outline) => [outline, chosen[i]])));
  const taken = new Set();
  const weighed = weighedOf(reading, markers).map(({ outline, nearest, features }) => {
    const judged = { ...outline, odds: oddsFrom("member", features) };
    if (isKept(judged)) {
      homes.get(nearest).push(judged);
      taken.add(outline);
    }
    return judged;
  });
  // What a chosen stack has lost is a stack too, so that a tap can take it back.
  const others = reading.stacks.map((stack) => stack.filter((outline) => !taken.has(outline)));
  const filled = (stacks) => stacks.filter((stack) => stack.length > 0);
  return { stacks: filled([...chosen, ...others]), chosen: filled(chosen), weighed };
}
