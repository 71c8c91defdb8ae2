// Chooses which stacks are the bundle. The markers say so first; without them it is the largest central one.
import { maxBy, sum } from "../../core/statistics.js";
import { joinWhileLikely } from "../joining.js";
import { probabilityOf } from "../looks/maps.js";
import { areaOf } from "../outlines/shape.js";
import { areBoulesInRow } from "./boules.js";
import { groupsOf, merge } from "./grouping.js";
import { linkOdds } from "./links.js";
import { markedRegion, markersBy } from "./marked.js";
import { prominenceOf } from "./subject.js";

// In log-odds: what it says of a stack to lie between markers at opposite corners, under two on top, in line with one,
// in line with one and against a neighbour, or outside them. Two on top say little, since another bundle may lie below.
const MARKED = { between: 8, under: 0.6, inLine: 0.5, contested: -2.5, outside: -8 };
// A stack that faces none of the bundle.
const UNLINKED = -6;
const BOULE_IN_ROW = 1.5;
// Parts are one stack when their link is surer than this, or than half of it if one has only a few boards.
const ONE_STACK = { odds: 3, fewBoards: 6 };
// The user is asked when the wood that is likely to be wrongly in or out is this share of the bundle's, or when another
// bundle has this share of its prominence.
const UNSURE_WOOD = 0.04;
const RIVAL = 0.6;

// Takes stacks in, the likeliest first. -> Map of each stack to the log-odds that it is of the bundle.
function growFrom(seed, stacks, contacts, markedOdds) {
  const groups = groupsOf(stacks, contacts);
  const bundle = groups[stacks.indexOf(seed)];
  const waiting = new Map(groups.map((group, i) => [group, { stack: stacks[i], marked: markedOdds(stacks[i]) }]));
  waiting.delete(bundle);
  const taken = [seed];
  const odds = new Map([[seed, Infinity]]);
  // A card beside the bundle may lie on its neighbour, so what is in line with it may be of either.
  const touchesOutside = (group) =>
    [...group.borders].some(
      ([other, border]) => waiting.get(other)?.marked < MARKED.contested && border.some(({ gap }) => gap < 1),
    );
  for (const [group, entry] of waiting)
    if (entry.marked <= MARKED.inLine && touchesOutside(group)) entry.marked = Math.min(entry.marked, MARKED.contested);
  for (;;) {
    for (const [group, { stack, marked }] of waiting) {
      const faced = bundle.borders.has(group) ? linkOdds(bundle, group) : UNLINKED;
      const link = taken.some((other) => areBoulesInRow(stack, other)) ? Math.max(faced, BOULE_IN_ROW) : faced;
      // Markers may stand short of the corners, so they alone never settle that a close fit is left out.
      odds.set(stack, Math.max(marked + link, link > ONE_STACK.odds ? -1 : -Infinity));
    }
    const best = maxBy([...waiting.keys()], (group) => odds.get(waiting.get(group).stack));
    if (!best || odds.get(waiting.get(best).stack) <= 0) return odds;
    merge(bundle, best);
    taken.push(waiting.get(best).stack);
    waiting.delete(best);
  }
}

function markedOddsFor(bundle, markers) {
  const pair = markersBy(markers, bundle);
  if (pair.length < 2) return () => 0;
  const { boundsBoth, sharesOf } = markedRegion(pair, bundle);
  return (stack) => {
    const { inside, outside } = sharesOf(stack);
    if (inside > Math.max(0.2, outside)) return boundsBoth ? MARKED.between : MARKED.under;
    // A few boards may stick out past a marker.
    return MARKED.inLine + MARKED.outside * outside * Math.min(1, stack.length / 20);
  };
}

// Joins those that are surely one, if `mayJoin(outlines, outlines)` lets it.
function stacksOf(parts, contacts, mayJoin) {
  function oddsOfOne(first, second) {
    const isFew = Math.min(first.outlines.length, second.outlines.length) < ONE_STACK.fewBoards;
    const odds = linkOdds(first, second) - ONE_STACK.odds / (isFew ? 2 : 1);
    return odds > 0 && mayJoin(first.outlines, second.outlines) ? odds : -1;
  }
  return joinWhileLikely(groupsOf(parts, contacts), oddsOfOne, merge).map((group) => group.outlines);
}

/**
 * (parts, their contacts, markers) -> {stacks, chosen: those of the bundle, stackOdds: Map of each outline to the
 * log-odds that its stack is, isUnsure: whether another choice is plausible}
 */
export function chooseStacks(parts, contacts, markers) {
  if (parts.length === 0) return { stacks: [], chosen: [], stackOdds: new Map(), isUnsure: false };
  const bundles = joinWhileLikely(groupsOf(parts, contacts), linkOdds, merge)
    .map(({ outlines }) => ({ outlines, prominence: prominenceOf(outlines, markers) }))
    .sort((a, b) => b.prominence - a.prominence);
  const [{ outlines: likeliest, prominence }] = bundles;
  const markedOdds = markedOddsFor(likeliest, markers);
  const isInside = (outlines) => markedOdds(outlines) > MARKED.inLine;
  const stacks = stacksOf(parts, contacts, (first, second) => isInside(first) === isInside(second));
  const likely = new Set(likeliest);
  const seed = maxBy(
    stacks.filter((stack) => stack.some((outline) => likely.has(outline))),
    (stack) => prominenceOf(stack, markers) * Math.exp(markedOdds(stack)),
  );
  const odds = growFrom(seed, stacks, contacts, markedOdds);

  const taken = new Set(stacks.filter((stack) => odds.get(stack) > 0).flat());
  const unsureWood = sum(stacks.map((stack) => areaOf(stack) * probabilityOf(-Math.abs(odds.get(stack)))));
  const hasRival = bundles.some(
    (rival) =>
      !taken.has(rival.outlines[0]) && rival.prominence > RIVAL * prominence && markedOdds(rival.outlines) >= 0,
  );
  const settled = stacksOf(stacks, contacts, ([first], [second]) => taken.has(first) === taken.has(second));
  return {
    stacks: settled,
    chosen: settled.filter(([first]) => taken.has(first)),
    stackOdds: new Map(stacks.flatMap((stack) => stack.map((outline) => [outline, odds.get(stack)]))),
    isUnsure: hasRival || unsureWood > UNSURE_WOOD * areaOf([...taken]),
  };
}
