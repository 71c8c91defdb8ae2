// Chooses which stacks are the bundle. The markers say so first; without them it is the largest central one.
import { maxBy, median, sum } from "../../core/statistics.js";
import { joinWhileLikely } from "../joining.js";
import { probabilityOf } from "../looks/maps.js";
import { areaOf } from "../outlines/shape.js";
import { groupsOf, merge } from "./grouping.js";
import { linkOdds } from "./links.js";
import { markedRegion, markersBy, reachOf } from "./marked.js";

// In log-odds: what it says of a stack to lie between markers at opposite corners, under two on top, or outside them.
const MARKED = { between: 8, under: 2, outside: -5 };
// A stack that faces none of the bundle.
const UNLINKED = -6;
// Parts are one stack when their link is surer than this, or than half of it if one has only a few boards.
const ONE_STACK = { odds: 3, fewBoards: 6 };
// The user is asked when the wood that is likely to be wrongly in or out is this share of the bundle's, or when another
// bundle has this share of its prominence.
const UNSURE_WOOD = 0.04;
const RIVAL = 0.6;

function markerPull(outlines, markers) {
  const near = markersBy(markers, outlines);
  const nearness = 8 ** sum(near.map((marker) => 1 / Math.max(1, reachOf(marker, outlines))));
  if (near.length < 2) return nearness;
  const { shareWithin, isAbove } = markedRegion(near, outlines);
  return nearness * (isAbove ? 0.2 : 1) * (0.02 + shareWithin(outlines));
}

// Near boards are large in the picture, and whoever took it aimed at the bundle and kept it in the frame.
function prominenceOf(outlines, markers, picture) {
  const weights = outlines.map((outline) => {
    const offCentre = Math.hypot(outline.centre[0] / picture.width - 0.5, outline.centre[1] / picture.height - 0.5);
    const size = outline.thickness * Math.sqrt(outline.width * outline.height);
    return size * probabilityOf(outline.presence) ** 8 * Math.exp(-10 * offCentre ** 2) * (outline.isCut ? 0.2 : 1);
  });
  return sum(weights) * markerPull(outlines, markers);
}

// Takes stacks in, the likeliest first. -> Map of each stack to the log-odds that it is of the bundle.
function growFrom(seed, stacks, contacts, markedOdds) {
  const groups = groupsOf(stacks, contacts);
  const bundle = groups[stacks.indexOf(seed)];
  const waiting = new Map(groups.map((group, i) => [group, { stack: stacks[i], marked: markedOdds(stacks[i]) }]));
  waiting.delete(bundle);
  const odds = new Map([[seed, Infinity]]);
  for (;;) {
    for (const [group, { stack, marked }] of waiting)
      odds.set(stack, marked + (bundle.borders.has(group) ? linkOdds(bundle, group) : UNLINKED));
    const best = maxBy([...waiting.keys()], (group) => odds.get(waiting.get(group).stack));
    if (!best || odds.get(waiting.get(best).stack) <= 0) return odds;
    merge(bundle, best);
    waiting.delete(best);
  }
}

function markedOddsFor(bundle, markers) {
  const pair = markersBy(markers, bundle);
  if (pair.length < 2) return () => 0;
  const { boundsBoth, shareWithin } = markedRegion(pair, bundle);
  return (stack) => {
    const share = shareWithin(stack);
    if (share > 0.5) return boundsBoth ? MARKED.between : MARKED.under;
    // A few boards may stick out past a marker.
    return MARKED.outside * (1 - 2 * share) * Math.min(1, stack.length / 8);
  };
}

// No stack reaches across the bounds that the markers set, but for a few boards that stick out.
function stacksOf(parts, contacts, markedOdds) {
  function oddsOfOne(first, second) {
    const isFew = Math.min(first.outlines.length, second.outlines.length) < ONE_STACK.fewBoards;
    const odds = linkOdds(first, second) - ONE_STACK.odds / (isFew ? 2 : 1);
    return odds <= 0 || isFew || markedOdds(first.outlines) < 0 === markedOdds(second.outlines) < 0 ? odds : -1;
  }
  return joinWhileLikely(groupsOf(parts, contacts), oddsOfOne, merge).map((group) => group.outlines);
}

/**
 * (parts, their contacts, markers, picture) -> {stacks, chosen: those of the bundle, isUnsure: whether another choice is
 * plausible}
 */
export function chooseStacks(parts, contacts, markers, picture) {
  if (parts.length === 0) return { stacks: [], chosen: [], isUnsure: false };
  const bundles = joinWhileLikely(groupsOf(parts, contacts), linkOdds, merge)
    .map(({ outlines }) => ({ outlines, prominence: prominenceOf(outlines, markers, picture) }))
    .sort((a, b) => b.prominence - a.prominence);
  const [{ outlines: likeliest, prominence }] = bundles;
  const markedOdds = markedOddsFor(likeliest, markers);
  const stacks = stacksOf(parts, contacts, markedOdds);
  const likely = new Set(likeliest);
  const seed = maxBy(
    stacks.filter((stack) => stack.some((outline) => likely.has(outline))),
    (stack) => prominenceOf(stack, markers, picture) * Math.exp(markedOdds(stack)),
  );
  const odds = growFrom(seed, stacks, contacts, markedOdds);

  const chosen = stacks.filter((stack) => odds.get(stack) > 0);
  const taken = new Set(chosen.flat());
  const unsureWood = sum(stacks.map((stack) => areaOf(stack) * probabilityOf(-Math.abs(odds.get(stack)))));
  const hasRival = bundles.some((rival) => !taken.has(rival.outlines[0]) && rival.prominence > RIVAL * prominence);
  return { stacks, chosen, isUnsure: hasRival || unsureWood > UNSURE_WOOD * areaOf([...taken]) };
}

// In log-odds. Bricks, cartons and planks seen from the side each give some outlines, but few of which the network is sure.
const CONVINCING_PRESENCE = 3;
const MIN_CONVINCING_BOARDS = 3;

/** (the bundle's outlines, markers) -> whether they are lumber. Where markers stand, someone has vouched for that. */
export const isConvincing = (outlines, markers) =>
  markersBy(markers, outlines).length > 0 ||
  (outlines.length >= MIN_CONVINCING_BOARDS &&
    median(outlines.map((outline) => outline.presence)) > CONVINCING_PRESENCE);
