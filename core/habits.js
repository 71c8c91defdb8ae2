// Two answers outlive their bundle: the markers' side, and a thickness that is kept though it measures otherwise.
// The server keeps them for the account, and a phone with no signal does the same to its copy of it.
import { coversThickness, thicknessDiffers } from "./questions.js";

const MAX_KEPT_THICKNESSES = 50;

const isSameThickness = (a, b) => ["enteredMm", "measuredMm", "layersDiffer"].every((key) => a?.[key] === b?.[key]);

/** The answers that an account has already given to a new tally's questions. */
export function habitualAnswers({ keptThicknesses = [] }, { questions, subjects }) {
  const kept = keptThicknesses.find((answer) => coversThickness(answer, subjects.thickness));
  return kept && questions.includes("thickness") ? { thickness: kept } : {};
}

/** The changes to an account, when an edit of the measurement `before` gives these answers or takes others back. */
export const habitsAfter = (account, before, answers) => ({
  ...markerSideAfter(account, before, answers.scale),
  keptThicknesses: keptAfter(account.keptThicknesses ?? [], before.answers.thickness, answers.thickness),
});

function markerSideAfter(account, before, sideMm) {
  if (sideMm === before.answers.scale) return {};
  if (sideMm === undefined) return before.answers.scale === account.markerSideMm ? { markerSideConfirmed: false } : {};
  // To confirm an older bundle's own side says nothing of the markers in use today.
  const isNews = !account.markerSideConfirmed || sideMm !== before.markerSideMm;
  return isNews ? { markerSideMm: sideMm, markerSideConfirmed: true } : {};
}

function keptAfter(kept, former, answer) {
  if (isSameThickness(former, answer)) return kept;
  const others = kept.filter((pair) => !isSameThickness(pair, former));
  // Layers that differ are a fault of one bundle, and no habit of the yard.
  const isHabit = answer && thicknessDiffers(answer) && !answer.layersDiffer;
  return isHabit ? [answer, ...others].slice(0, MAX_KEPT_THICKNESSES) : others;
}
