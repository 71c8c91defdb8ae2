/**
 * The priority that makes accounts take turns: a job joins the round that is being served, unless its account already
 * has one in that round or a later one. Each round's priority is one lower than that of the round before.
 * `front` is the highest priority of all unfinished jobs, and `ownLast` the lowest of the account's; null for none.
 */
export function nextPriority({ front, ownLast }) {
  return ownLast === null ? (front ?? 0) : ownLast - 1;
}
