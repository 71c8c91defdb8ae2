// A contact is {first, second, isBelow, gap, facing, rarity}: two outlines that face each other, the second below the first or to
// its right. The gap is in thicknesses, and `facing` is the share of the shorter side that faces the other. `rarity` runs
// from 0, where every such gap in the picture is about as wide, to 1.
import { alongTo, downTo, gapAcross, gapAlong, searchAmong } from "../outlines/nearby.js";

// In thicknesses. Thin boards may stand this far apart across a bearer.
const MAX_GAP = 8;
// Outlines that start within this of the nearest one below are in the same layer.
const LAYER_DEPTH = 0.6;
const MIN_FACING = 0.2;
// A gap of this share of another is about as wide, and one in this many is wholly rare.
const ALIKE_GAP = 0.65;
const RARE = 20;

function contactsOf(first, inLine, maxGap) {
  const [below, beside] = [[], []];
  for (const second of inLine) {
    const apartAlong = gapAlong(first, second);
    const apartAcross = gapAcross(first, second);
    const shareAlong = -apartAlong / Math.min(first.width, second.width);
    const shareAcross = -apartAcross / Math.min(first.height, second.height);
    const isBelow = shareAlong > shareAcross;
    const facing = Math.min(1, Math.max(shareAlong, shareAcross));
    const gap = (2 * (isBelow ? apartAcross : apartAlong)) / (first.thickness + second.thickness);
    if ((isBelow ? downTo : alongTo)(first, second) > 0 && facing > MIN_FACING && gap < maxGap)
      (isBelow ? below : beside).push({ first, second, isBelow, gap, facing });
  }
  return [below, beside].flatMap((contacts) => {
    const nearest = Math.min(...contacts.map(({ gap }) => gap));
    return contacts.filter(({ gap }) => gap < nearest + LAYER_DEPTH);
  });
}

/** (outlines, the widest gap to look across) -> all their contacts. */
export function contactsAmong(outlines, maxGap = MAX_GAP) {
  const { inLineWith } = searchAmong(outlines);
  const contacts = outlines.flatMap((first) => contactsOf(first, inLineWith(first), maxGap));
  for (const isBelow of [true, false]) {
    const widestFirst = contacts.filter((contact) => contact.isBelow === isBelow).sort((a, b) => b.gap - a.gap);
    let alike = 0;
    for (const contact of widestFirst) {
      while (widestFirst[alike]?.gap >= Math.min(contact.gap, ALIKE_GAP * contact.gap)) alike++;
      contact.rarity = Math.min(1, Math.log(widestFirst.length / alike) / Math.log(RARE));
    }
  }
  return contacts;
}
