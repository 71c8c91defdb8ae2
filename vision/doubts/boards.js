// Judges which boards the user should check, and why.
import { distance } from "../../core/geometry.js";
import { maxBy, median, minBy } from "../../core/statistics.js";
import { oddsFrom } from "../fitted.js";
import { weakestCoreOf } from "../joints/cores.js";
import { probabilityOf } from "../looks/maps.js";
import { nearestTo } from "../outlines/nearby.js";
import { longSideOf, middleOf, thicknessOf } from "../outlines/shape.js";
import { areManyRecessed } from "./photo.js";

// A board is doubtful when its outline is at least this likely to be wrong.
const DOUBTFUL_FROM = 0.09;
// Sizes are compared with this many nearest boards, since perspective changes them across the photo.
const NEIGHBOURS = 8;
// In log-odds: the network is as good as sure beyond this.
const SURE = 6;
// A recessed board whose thickness reads this much less than its neighbours' reads as much too narrow.
const RECESS_SHRINKAGE = 0.035;

const unsureness = (odds) => Math.max(0, SURE - Math.max(-2, odds));

/** (one of a bundle's boards, them all, their look) -> {features: {name: value}, joint: its likeliest place, shrinkage} */
export function evidenceOn(board, boards, view) {
  const near = [board, ...nearestTo(board, boards, NEIGHBOURS)];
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
    },
  };
}

// Which features speak for each reason.
const REASONS = {
  maybe_none: ["faint"],
  maybe_two: ["weakCore", "nearJoint", "wide"],
  maybe_part: ["weakJoint", "narrow"],
  width: ["oddThickness", "misfit"],
};

function reasonFor(features, hasPartner) {
  const zeros = Object.fromEntries(Object.keys(features).map((name) => [name, 0]));
  const oddsBy = (names) =>
    oddsFrom("doubt", { ...zeros, ...Object.fromEntries(names.map((name) => [name, features[name]])) });
  return maxBy(
    Object.keys(REASONS).filter((reason) => hasPartner || reason !== "maybe_part"),
    (reason) => oddsBy(REASONS[reason]),
  );
}

/** (a bundle's boards, their look) -> [{confidence, doubt: a reason or null, joint}] in their order. */
export function judgeBoards(boards, view) {
  const fewAreRecessed = !areManyRecessed(boards);
  const verdicts = boards.map((board) => {
    const { features, joint, shrinkage } = evidenceOn(board, boards, view);
    const risk = probabilityOf(oddsFrom("doubt", features));
    const readsNarrow = fewAreRecessed && board.recessed > 0 && shrinkage > RECESS_SHRINKAGE;
    const doubt =
      risk > DOUBTFUL_FROM && !board.isCut ? reasonFor(features, features.weakJoint > 0) : readsNarrow ? "width" : null;
    return { confidence: 1 - risk, doubt, joint };
  });
  // The two sides of a doubtful joint are checked together.
  for (const board of boards.filter((_, i) => verdicts[i].doubt === "maybe_part")) {
    const [own, facing] = board.joints.before < board.joints.after ? ["left", "right"] : ["right", "left"];
    const partner = minBy([...boards.keys()], (i) =>
      distance(middleOf(board.shape[own]), middleOf(boards[i].shape[facing])),
    );
    verdicts[partner].doubt ??= "maybe_part";
  }
  return verdicts;
}
