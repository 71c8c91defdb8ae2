// What a restore of the server took away: bundles that this phone knew, and that are now "gone" or "setBack".
import { changeWork, currentWork } from "./workStore";

const describe = (fate, { id, bundleCode, species, status, units, boardCount, volumeM3, boardFeet, tally }) => ({
  ...{ id, fate, bundleCode, species, status, units },
  ...{ boardCount, volumeM3, boardFeet, tally },
});

/** From now until `endRestore`, across restarts, what the server's list lacks counts as lost. */
export const beginRestore = () => changeWork({ isRestoring: true });

export function endRestore() {
  if (currentWork().isRestoring) changeWork({ isRestoring: false });
}

/** Keeps the figures of these summaries, as the phone last knew them, until `forgetLosses`. */
export function noteLosses(fate, summaries) {
  const { isRestoring, losses } = currentWork();
  if (!isRestoring || summaries.length === 0) return;
  const all = [...losses, ...summaries.map((summary) => describe(fate, summary))];
  changeWork({ losses: [...new Map(all.map((loss) => [loss.id, loss])).values()] });
}

export const forgetLosses = () => changeWork({ losses: [] });
