// Two answers outlive their bundle: the markers' side, and a thickness that is kept though it measures otherwise.
import { isDeepStrictEqual } from "node:util";
import { coversThickness, thicknessDiffers } from "../../core/questions.js";
import { loadAccount, updateAccount } from "./queries.js";

const MAX_KEPT_THICKNESSES = 50;

/** Resolves to the answers that the account has already given to a new tally's questions. */
export async function recallAnswers(trx, accountId, { questions, subjects }) {
  if (!questions.includes("thickness")) return {};
  const { keptThicknesses } = await loadAccount(trx, accountId);
  const kept = keptThicknesses.find((answer) => coversThickness(answer, subjects.thickness));
  return kept ? { thickness: kept } : {};
}

/** Has the account follow the answers that an edit of the measurement `before` gives, or takes back. */
export async function rememberAnswers(trx, before, answers) {
  if (isDeepStrictEqual(answers, before.answers)) return;
  const account = await loadAccount(trx, before.accountId);
  await updateAccount(trx, before.accountId, {
    ...markerSideAfter(account, before, answers.scale),
    keptThicknesses: keptAfter(account.keptThicknesses, before.answers.thickness, answers.thickness),
  });
}

function markerSideAfter(account, before, sideMm) {
  if (sideMm === before.answers.scale) return {};
  if (sideMm === undefined) return before.answers.scale === account.markerSideMm ? { markerSideConfirmed: false } : {};
  // To confirm an older bundle's own side says nothing of the markers in use today.
  const isNews = !account.markerSideConfirmed || sideMm !== before.markerSideMm;
  return isNews ? { markerSideMm: sideMm, markerSideConfirmed: true } : {};
}

function keptAfter(kept, former, answer) {
  if (isDeepStrictEqual(former, answer)) return kept;
  const others = kept.filter((pair) => !isDeepStrictEqual(pair, former));
  // Layers that differ are a fault of one bundle, and no habit of the yard.
  const isHabit = answer && thicknessDiffers(answer) && !answer.layersDiffer;
  return isHabit ? [answer, ...others].slice(0, MAX_KEPT_THICKNESSES) : others;
}
