// A photo's boards are grouped into stacks, and the chosen stacks are the bundle.
// A board in no stack always counts: so do those of a survey from before stacks, which has none.
import { median } from "./statistics.js";

/** The ids of the stacks that are the bundle: the user's choice, or else the analysis's. */
export const chosenStackIds = (survey, { chosenStacks }) =>
  chosenStacks ?? (survey?.stacks ?? []).filter((stack) => stack.chosen).map((stack) => stack.id);

/** Whether a board or a gap belongs to the bundle. */
export const isInBundle = ({ stack = null }, chosenIds) => stack === null || chosenIds.includes(stack);

/** The median thickness of the chosen stacks' boards, in the unit of the survey's `boardFit`. */
export function typicalThickness({ stacks = [] }, chosenIds) {
  const chosen = stacks.filter((stack) => chosenIds.includes(stack.id));
  return median(chosen.flatMap((stack) => Array(stack.boardCount).fill(stack.thickness))) || 1;
}
