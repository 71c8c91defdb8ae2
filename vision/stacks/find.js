// A part is a list of outlines that lie on each other. A bearer, a batten, a step in thickness or direction, or an upright
// seam that no board crosses sets it apart. Parts are kept small, since they can be joined afterwards but never divided.
import { cross } from "../../core/geometry.js";
import { sum } from "../../core/statistics.js";
import { joinWhileLikely } from "../joining.js";
import { groupsOf, merge } from "./grouping.js";

// In thicknesses: a gap is a batten when it is this much higher than those above and below it.
const BATTEN_EXCESS = 0.7;
const THICKNESS_STEP = 1.5;
// The sine of an angle between two layers. Outlines on a long side or a top face run another way than the face's.
const TURN = 0.2;
// What a contact counts for: one across a break, and one along a layer, for each thickness of its gap and at least.
const CLOSENESS = { break: -1, besidePerGap: -0.5, beside: -0.1 };

// For each outline, the gaps to the nearest ones above and below.
function layerGaps(contacts) {
  const [above, below] = [new Map(), new Map()];
  for (const { first, second, gap } of contacts.filter((contact) => contact.isBelow)) {
    below.set(first, Math.min(gap, below.get(first) ?? Infinity));
    above.set(second, Math.min(gap, above.get(second) ?? Infinity));
  }
  return { above, below };
}

/** (outlines, their contacts) -> their parts. */
export function findParts(outlines, contacts) {
  const { above, below } = layerGaps(contacts);
  function closenessOf({ first, second, isBelow, gap, facing }) {
    if (!isBelow) return Math.max(CLOSENESS.break, CLOSENESS.beside + CLOSENESS.besidePerGap * Math.max(0, gap));
    const isBreak =
      gap > Math.max(above.get(first) ?? 0, below.get(second) ?? 0) + BATTEN_EXCESS ||
      Math.abs(Math.log(first.thickness / second.thickness)) > Math.log(THICKNESS_STEP) ||
      Math.abs(cross(first.along, second.along)) > TURN;
    return facing * (isBreak ? CLOSENESS.break : 1);
  }
  const groups = groupsOf(
    outlines.map((outline) => [outline]),
    contacts.map((contact) => ({ ...contact, closeness: closenessOf(contact) })),
  );
  // By the whole border, so that one stray outline between two bundles cannot tie them together.
  const oddsOfOne = (first, second) => sum(first.borders.get(second).map((contact) => contact.closeness));
  return joinWhileLikely(groups, oddsOfOne, merge).map((group) => group.outlines);
}
