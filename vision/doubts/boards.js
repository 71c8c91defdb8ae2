// Judges which boards the user should check, and why.
import { distance } from "../../core/geometry.js";
import { clamp, mean, median, minBy } from "../../core/statistics.js";
import { oddsFrom } from "../fitted.js";
import { weakestCoreOf } from "../joints/cores.js";
import { probabilityOf } from "../looks/maps.js";
import { searchAmong } from "../outlines/nearby.js";
import { aspectOf, longSideOf, middleOf, thicknessOf } from "../outlines/shape.js";
import { areManyRecessed } from "./photo.js";

// A board is doubtful when its outline is this likely to be wrong. Where that leaves little to check, so are the riskiest
// few of the bundle's boards, down to the lesser chance.
const DOUBTFUL = { from: 0.09, fewShare: 0.045, fewFrom: 0.03 };
// Sizes are compared with this many nearest boards, since perspective changes them across the photo.
const NEIGHBOURS = 8;
// In log-odds: the network is as good as sure beyond this.
const SURE = 6;
const BARELY_KEPT = 1;
// A recessed board whose thickness reads this much less than its neighbours' reads as much too narrow.
const RECESS_SHRINKAGE = 0.035;

const unsureness = (odds) => Math.max(0, SURE - Math.max(-2, odds));

function evidenceOnOne(board, near, view) {
  const usualWidth = median(near.map(longSideOf));
  const thicker = Math.log(board.thickness / thicknessOf(near));
  const wider = Math.log(longSideOf(board) / usualWidth);
  const widthSpread = median(near.map((other) => Math.abs(Math.log(longSideOf(other) / usualWidth))));
  const weakest = weakestCoreOf(board, view);
  const { before, after, within, shift } = board.joints;
  return {
    joint: within.odds > -weakest.odds ? within.point : weakest.point,
    shrinkage: -thicker,
    features: {
      faint: unsureness(board.odds),
      weakCore: unsureness(weakest.odds),
      nearJoint: unsureness(-within.odds),
      weakJoint: unsureness(Math.min(before, after)),
      oddThickness: Math.min(1, Math.abs(thicker)),
      wide: Math.min(3, Math.max(0, wider) / (widthSpread + 0.15)),
      narrow: Math.min(3, Math.max(0, -wider) / (widthSpread + 0.15)),
      misfit: Math.min(0.5, shift),
      hollow: 1 - board.fill,
      recessed: clamp(board.recessed + 4, 0, 8),
      slender: clamp(aspectOf(board), 0, 3),
      troubleNear: mean(near.map((other) => unsureness(Math.min(other.odds, other.presence)))),
    },
  };
}

/** (a bundle's boards, their look) -> for each, {features: {name: value}, joint: its likeliest place, shrinkage} */
export function evidenceOn(boards, view) {
  const { nearestTo } = searchAmong(boards);
  return boards.map((board) => evidenceOnOne(board, [board, ...nearestTo(board, NEIGHBOURS)], view));
}

// Which features speak for each reason.
const REASONS = {
  maybe_none: ["faint"],
  maybe_two: ["weakCore", "nearJoint", "wide"],
  maybe_part: ["weakJoint", "narrow"],
  width: ["oddThickness", "misfit"],
};

function reasonFor(features, { isCut, odds }) {
  // The frame makes a board look odd in every way, which is said once for the photo.
  if (isCut) return odds < BARELY_KEPT ? "maybe_none" : null;
  const hasPartner = features.weakJoint > 0;
  const oddsWithout = (names) =>
    oddsFrom("doubt", { ...features, ...Object.fromEntries(names.map((name) => [name, 0])) });
  return minBy(
    Object.keys(REASONS).filter((reason) => hasPartner || reason !== "maybe_part"),
    (reason) => oddsWithout(REASONS[reason]),
  );
}

/** (a bundle's boards, their look) -> [{confidence, doubt: a reason or null, joint}] in their order. */
export function judgeBoards(boards, view) {
  const fewAreRecessed = !areManyRecessed(boards);
  const evidence = evidenceOn(boards, view);
  const risks = evidence.map(({ features }) => probabilityOf(oddsFrom("doubt", features)));
  const afterFew = risks.toSorted((a, b) => b - a)[Math.floor(DOUBTFUL.fewShare * boards.length)];
  const leastRisk = clamp(afterFew, DOUBTFUL.fewFrom, DOUBTFUL.from);
  const verdicts = evidence.map(({ features, joint, shrinkage }, i) => {
    const [board, risk] = [boards[i], risks[i]];
    const readsNarrow = fewAreRecessed && board.recessed > 0 && shrinkage > RECESS_SHRINKAGE;
    const reason = risk > leastRisk ? reasonFor(features, board) : null;
    return { confidence: 1 - risk, doubt: reason ?? (readsNarrow ? "width" : null), joint };
  });
  // The two sides of a doubtful joint are checked together.
  for (const board of boards.filter((_, i) => verdicts[i].doubt === "maybe_part")) {
    const [own, facing] = board.joints.before < board.joints.after ? ["left", "right"] : ["right", "left"];
    const apart = (i) => distance(middleOf(board.shape[own]), middleOf(boards[i].shape[facing]));
    const partner = minBy([...boards.keys()], apart);
    if (apart(partner) < board.height) verdicts[partner].doubt ??= "maybe_part";
  }
  return verdicts;
}
