// What Home and HeldEdits show of unsent work and do with it, without their drawing.
import { useBundles } from "../../src/components/home/useBundles";
import { appliedAgain, editsThatFit } from "../../src/editing/fate";
import { NO_HISTORY, unsentEdits } from "../../src/editing/history";
import { currentHistory, keepHistory } from "../../src/state/editsStore";
import { currentUser } from "../../src/state/sessionStore";

const historyOf = (id) => currentHistory(currentUser().id, id);

/** The ids of the bundles whose corrections wait for the user. */
export function useListedWork() {
  return useBundles(true).unsent.flatMap(({ id, fate }) => (["due", "waiting"].includes(fate) ? [] : id));
}

export const readableEdits = (id) => Object.values(unsentEdits(historyOf(id))).flat();

export const lastEdit = (id) => historyOf(id).done.at(-1);

export const asksToApplyAgain = (editor) => editor.isHeld && editor.mayEdit;

/** Resolves to [[an edit that was applied, as it now reads]]. */
export async function applyAgain({ measurement }) {
  const fitting = editsThatFit(historyOf(measurement.id), measurement);
  await keepHistory(currentUser().id, measurement.id, appliedAgain(historyOf(measurement.id), measurement));
  return fitting.map((edit, position) => [edit, historyOf(measurement.id).done[position]]);
}

export const discardEdits = ({ id }) => keepHistory(currentUser().id, id, NO_HISTORY);
