// The network sees best when boards are about 26 px thick. A first look at the whole picture finds the bundle and its
// thickness, and a close look at that scale finds the boards.
import { clamp, maxBy, sum } from "../core/statistics.js";
import { look } from "./looks/look.js";
import { findOutlines } from "./outlines/find.js";
import { areaOf, extentOf, thicknessOf } from "./outlines/shape.js";
import { isKept, withBoardOdds } from "./outlines/sift.js";
import { grown, holds, sidesOf, wholeOf } from "./picture/regions.js";
import { chooseStacks } from "./stacks/choose.js";
import { contactsAmong } from "./stacks/contacts.js";
import { findParts } from "./stacks/find.js";
import { settleMembers } from "./stacks/members.js";
import { isConvincing, isPassedOver } from "./stacks/subject.js";
import { isMuchUnread } from "./stacks/unread.js";

/** Long sides to try, in pixels: the usual one, then those for a distant bundle and for a close-up of a few boards. */
export const FIRST_LOOK_SIDES = [768, 1536, 320];
const IDEAL_THICKNESS_PX = 26;
// Boards that need more than this are under 6 px thick in the photo, and cannot be measured.
const MAX_ENLARGEMENT = 4.5;
// A large bundle is looked at less closely, to keep it quick.
const QUICK_LOOK_PIXELS = 1.3e6;
const LEAST_THICKNESS_PX = 20;
const MAX_LOOK_PIXELS = 2.8e6;
// A look is repeated in a mirror when both together stay within this.
const TWICE_PIXELS = 2e6;
// Around the bundle, in thicknesses, for each close look in turn. Most photos need only the first.
const MARGINS = [2.5, 12, 60];
const LEAST_MARGIN = 0.5;
// On a log scale.
const SCALE_TOLERANCE = 0.25;
// A stack is near the bundle within this many thicknesses, unless its boards look this many times thinner or thicker.
const NEAR = { thicknesses: 10, ratio: 2.2, boards: 3 };

// Most boards lie flat, though a bundle may have a few layers on edge.
const standUpright = (outlines) =>
  outlines.filter(({ width, height }) => height > 1.2 * width).length > 0.7 * outlines.length;

// Only the markers' printed tops tell on which of its sides a photo lies.
const quarterTurnFor = (markers) => (sum(markers.map(({ corners }) => corners[1][1] - corners[0][1])) > 0 ? -90 : 90);

function stacksNear({ chosen, stacks }, picture) {
  const thickness = thicknessOf(chosen.flat());
  const around = grown(extentOf(chosen.flat()), NEAR.thicknesses * thickness, picture);
  const isAround = ({ centre: [x, y] }) => x > around.left && x < around.right && y > around.top && y < around.bottom;
  const isNear = (stack) =>
    stack.length >= NEAR.boards &&
    Math.abs(Math.log(thicknessOf(stack) / thickness)) < Math.log(NEAR.ratio) &&
    stack.some(isAround);
  return stacks.filter((stack) => !chosen.includes(stack) && isNear(stack));
}

/** (a look's outlines) -> {candidates: them all with their odds, and the `parts` and `contacts` of those that are kept} */
export function siftIntoParts(outlines) {
  const candidates = withBoardOdds(outlines);
  const kept = candidates.filter(isKept);
  const contacts = contactsAmong(kept);
  return { candidates, parts: findParts(kept, contacts), contacts };
}

/** (a look's outlines, markers) -> what `chooseStacks` makes of them, and their `candidates`. */
export function readOutlines(outlines, markers) {
  const { candidates, parts, contacts } = siftIntoParts(outlines);
  return { candidates, ...chooseStacks(parts, contacts, markers) };
}

async function see(framing, markers, picture, tools) {
  const view = await look(picture, framing, tools);
  return { view, framing, ...readOutlines(findOutlines(view, picture), markers) };
}

function settled(seen, markers, picture) {
  const { stacks, chosen, weighed } = settleMembers(seen, markers);
  const isUnsure = seen.isUnsure || isMuchUnread(chosen.flat(), weighed, markers);
  return { view: seen.view, framing: seen.framing, chosen, others: stacksNear({ stacks, chosen }, picture), isUnsure };
}

/** (the bundle's outlines, all that should show, turn, margin in thicknesses, picture) -> a close look's framing. */
export function framingFor(bundle, shown, turn, margin, picture) {
  const thickness = thicknessOf(bundle);
  const region = grown(extentOf(shown), margin * thickness, picture);
  const [own, all] = [grown(extentOf(bundle), MARGINS[0] * thickness, picture), region]
    .map(sidesOf)
    .map(({ width, height }) => width * height);
  const wanted = clamp(
    Math.sqrt(QUICK_LOOK_PIXELS / own),
    LEAST_THICKNESS_PX / thickness,
    IDEAL_THICKNESS_PX / thickness,
  );
  const scale = Math.min(Math.sqrt(MAX_LOOK_PIXELS / all), wanted);
  return { region, scale, turn, twice: 2 * all * scale ** 2 < TWICE_PIXELS };
}

async function lookCloser(first, markers, picture, tools) {
  let seen = first;
  for (const [count, margin] of MARGINS.entries()) {
    const bundle = seen.chosen.flat();
    if (bundle.length === 0) break;
    const { region, scale, turn } = seen.framing;
    const nextTurn = standUpright(bundle) ? (turn ? 0 : quarterTurnFor(markers)) : turn;
    const showedAll = holds(region, grown(extentOf(bundle), LEAST_MARGIN * thicknessOf(bundle), picture));
    const framing = framingFor(
      bundle,
      [...bundle, ...stacksNear(seen, picture).flat()],
      nextTurn,
      showedAll ? MARGINS[0] : margin,
      picture,
    );
    if (count > 0 && nextTurn === turn && showedAll && Math.abs(Math.log(framing.scale / scale)) < SCALE_TOLERANCE)
      break;
    seen = await see(framing, markers, picture, tools);
  }
  return seen;
}

/**
 * (picture, markers, {resample, runNetwork}) -> Promise<{view, framing, chosen: the bundle's stacks, others: the
 * stacks near it, isUnsure}> from the last look. What may be no lumber at all is among the others.
 */
export async function findBundle(picture, markers, tools) {
  const [passedOver, unconvincing] = [[], []];
  for (const [tries, side] of FIRST_LOOK_SIDES.entries()) {
    const framing = { region: wholeOf(picture), scale: side / Math.max(picture.width, picture.height), turn: 0 };
    const first = await see(framing, markers, picture, tools);
    const last = await lookCloser(first, markers, picture, tools);
    const seen = settled(last, markers, picture);
    const isMeasurable = seen.chosen.length > 0 && seen.framing.scale <= MAX_ENLARGEMENT;
    if (!isMeasurable || !isConvincing(first.chosen.flat(), last.chosen.flat(), markers, tries > 0))
      unconvincing.push(seen);
    // The marked bundle's boards may have been too thin for this first look.
    else if (isPassedOver(seen.chosen.flat(), markers)) passedOver.push(seen);
    else return seen;
  }
  if (passedOver.length > 0) return { ...passedOver[0], isUnsure: true };
  const best = maxBy(unconvincing, ({ chosen }) => areaOf(chosen.flat()));
  const offered = [best.chosen.flat(), ...best.others].filter((stack) => stack.length >= NEAR.boards);
  return { ...best, chosen: [], others: offered, isUnsure: false };
}
