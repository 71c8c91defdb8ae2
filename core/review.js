// What a reviewer should know of a tally: what nobody has checked, and what was changed by hand.
import { centroid, containsPoint } from "./geometry.js";
import { chosenStackIds, isInBundle } from "./stacks.js";

/** Whether a board's width, or its being counted, comes from a person. An odd length is no correction. */
export function isHandEdited({ source, deleted, widthTyped, reshaped = false }) {
  return source === "manual" ? !deleted : deleted || widthTyped || reshaped;
}

export const isUnchecked = (board) => board.doubtful && !board.deleted;

/** The bundle's gaps that nobody has filled or found empty: [{id: its place in the survey's list, polygon, stack}]. */
export function openGaps(survey, choices, boards) {
  const chosenIds = chosenStackIds(survey, choices);
  const isFilled = (point) => boards.some((board) => !board.deleted && containsPoint(board.polygon, point));
  return (survey?.gaps ?? [])
    .map((gap, id) => ({ ...gap, id }))
    .filter((gap) => isInBundle(gap, chosenIds) && !choices.emptyGaps?.includes(gap.id))
    .filter((gap) => !isFilled(centroid(gap.polygon)));
}
