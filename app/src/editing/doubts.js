// What "Check these" shows. Doubt = {key, reason: one of core's DOUBTS, OFF_NOMINAL or "gap", polygon, boards, gap?}
import { area, centroid } from "../../../core/geometry.js";
import { LIMITS } from "../../../core/limits.js";
import { nearestNominal, nominalWidthFor, OFF_NOMINAL } from "../../../core/nominal.js";
import { mergeOutlines } from "../../../core/outlines.js";
import { isUnchecked } from "../../../core/review.js";
import { maxBy, median, sum } from "../../../core/statistics.js";
import { additionOf, canMerge, likelyCut, mergeOf, splitOf } from "./mending";

// A bundle has a usual width when this share of its boards is within this share of it.
const USUAL = { share: 0.6, spread: 0.04 };

const outlineOf = (boards) => mergeOutlines(boards.map((board) => board.polygon));
const fillOf = (boards) => sum(boards.map((board) => area(board.polygon))) / area(outlineOf(boards));
const idsOf = (items) => items.map((item) => item.id);

/** The board that fits best as the other part of this one, among those that were doubted likewise. */
function partnerOf(tally, board, waiting) {
  const likely = waiting.filter((other) => other.doubt === "maybe_part" && canMerge(tally, [board, other]));
  return maxBy(likely, (other) => fillOf([board, other]));
}

/** The tally's open doubts, worst first. A gap may cost a whole board, and so leads. Two parts make one doubt. */
export function doubtsOf(tally) {
  const doubts = tally.gaps.map((gap) => ({
    key: `gap${gap.id}`,
    reason: "gap",
    polygon: gap.polygon,
    boards: [],
    gap,
  }));
  let waiting = tally.live.filter(isUnchecked).sort((a, b) => a.confidence - b.confidence);
  while (waiting.length > 0) {
    const [board, ...others] = waiting;
    const partner = board.doubt === "maybe_part" ? partnerOf(tally, board, others) : undefined;
    const boards = partner ? [board, partner].sort((a, b) => a.index - b.index) : [board];
    // A part with no partner left, like a doubt stored without its reason, is at least a doubt of its outline.
    const reason = (board.doubt === "maybe_part" && !partner ? null : board.doubt) ?? "maybe_none";
    doubts.push({ key: board.id, reason, polygon: outlineOf(boards), boards });
    waiting = others.filter((other) => other !== partner);
  }
  return doubts;
}

/** Of doubts that were listed earlier, those that are still open in this tally. */
export function stillOpen(tally, doubts) {
  const boardIds = new Set(idsOf(tally.live.filter(isUnchecked)));
  const gapIds = new Set(idsOf(tally.gaps));
  return doubts.filter(({ gap, boards }) => (gap ? gapIds.has(gap.id) : boards.some(({ id }) => boardIds.has(id))));
}

/** The edit that says that the outlines are right as they are. */
export const confirmationOf = (doubts) => ({
  type: "confirm",
  ids: doubts.flatMap(({ boards }) => idsOf(boards)),
  gaps: doubts.filter(({ gap }) => gap).map(({ gap }) => gap.id),
});

/** The width that most of the boards have, or null in a bundle of random widths. */
export function usualWidthOf({ live }) {
  const usualMm = Math.round(median(live.map((board) => board.widthMm)));
  const alike = live.filter((board) => Math.abs(board.widthMm / usualMm - 1) <= USUAL.spread);
  return alike.length >= USUAL.share * live.length ? usualMm : null;
}

/** What a board that is no nominal width can count as: {fixWidthMm (a new one; null if the list is full), countedMm}. */
export function nominalChoiceOf({ live, form: { nominalWidthsMm, units } }, { boards: [{ widthMm }] }) {
  const hasRoom = nominalWidthsMm.length < LIMITS.nominalWidths.max;
  const widthsMm = live.map((board) => board.widthMm);
  return {
    fixWidthMm: hasRoom ? nominalWidthFor(widthMm, widthsMm, units) : null,
    countedMm: nearestNominal(widthMm, nominalWidthsMm),
  };
}

const FIXES = {
  gap: (tally, { polygon }) => additionOf(tally, polygon),
  maybe_two(tally, { boards: [board] }, joint) {
    const { cut, direction } = likelyCut(tally, board);
    return (
      splitOf(tally, board, { cut: joint ?? cut, direction }) ??
      splitOf(tally, board, { cut: centroid(board.polygon), direction })
    );
  },
  maybe_part: (tally, { boards }) => mergeOf(tally, boards),
  maybe_none: (tally, { boards }) => ({ type: "delete", ids: idsOf(boards) }),
  width: (tally, { boards }) => ({ type: "setWidth", ids: idsOf(boards), widthMm: usualWidthOf(tally) }),
  [OFF_NOMINAL](tally, doubt) {
    const widthsMm = new Set([...tally.form.nominalWidthsMm, nominalChoiceOf(tally, doubt).fixWidthMm]);
    return { type: "changeForm", changes: { nominalWidthsMm: [...widthsMm].sort((a, b) => a - b) } };
  },
};

/** The edit that mends a doubt which proves real, or null. `joint` is where the user saw one, in photo pixels. */
export const fixOf = (tally, doubt, joint) => FIXES[doubt.reason](tally, doubt, joint);
