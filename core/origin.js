// Where a measurement's tally came from, as its `statusEvents` tell it.

const lastMove = ({ statusEvents = [] }) => statusEvents.findLast(({ kind }) => kind !== "edit");

/** Whether its status is still the one that its present photo's upload or analysis gave it. */
export function isUnmoved(measurement) {
  const move = lastMove(measurement);
  return [move?.fromStatus, move?.toStatus].includes("analysing");
}

/** Whether nobody has changed anything of it since then. */
export const isUntouched = (measurement) =>
  isUnmoved(measurement) && lastMove(measurement).version === measurement.version;

/** Whether it is the draft that a phone's analysis made. The server's own analysis is by no user. */
export function isPhoneDraft(measurement) {
  const move = lastMove(measurement);
  return move?.fromStatus === "analysing" && move.byUser !== null;
}
