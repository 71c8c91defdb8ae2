// Who may do what to a measurement, and where it leads.
// The app hides buttons by this table and the server decides by it.
// user = {id, role}; measurement = {status, createdBy, archivedFrom, creatorActive, attempts, boardCount, shippedAt}
import { LIMITS } from "./limits.js";

export const ROLES = ["measurer", "supervisor"];
export const STATUSES = ["queued", "analysing", "draft", "submitted", "redo_requested", "locked", "archived", "failed"];

/** Whether an inventory system sees the measurement. */
export const isPublished = ({ status }) => status === "submitted" || status === "locked";

/** The status, or for an archived measurement the one that it had before. */
export const statusUnderArchive = ({ status, archivedFrom }) => (status === "archived" ? archivedFrom : status);

/** Whether a tally is still a draft, which may change before anyone invoices from it. */
export const isUnsubmitted = (measurement) => ["draft", "redo_requested"].includes(statusUnderArchive(measurement));

const SETTLED = STATUSES.filter((status) => status !== "queued" && status !== "analysing");
const except = (statuses, ...left) => statuses.filter((status) => !left.includes(status));

const isCreator = (user, measurement) => user.id === measurement.createdBy;
const isSupervisor = (user) => user.role === "supervisor";

const WHO = {
  anyone: () => true,
  creator: isCreator,
  supervisor: isSupervisor,
  creatorOrSupervisor: (user, measurement) => isCreator(user, measurement) || isSupervisor(user),
  supervisorForAbsentCreator: (user, measurement) => isSupervisor(user) && measurement.creatorActive === false,
};

function boardCountRefusal({ boardCount }) {
  if (boardCount > LIMITS.boards.max) return "too_many_boards";
  return boardCount > 0 ? null : "no_boards";
}

const attemptsRefusal = ({ attempts }) => (attempts >= LIMITS.analysisAttempts.max ? "attempts_exhausted" : null);

// `from` lists, for each kind of person, the statuses in which they may act. `to` is the status that follows.
const RULES = {
  edit: {
    from: { creator: ["draft", "redo_requested"], supervisor: except(SETTLED, "locked") },
    changesContent: true,
  },
  retake: {
    from: { creatorOrSupervisor: ["draft", "redo_requested", "failed"] },
    to: "analysing",
    changesContent: true,
  },
  retry: { from: { creatorOrSupervisor: ["failed"] }, to: "analysing", check: attemptsRefusal },
  submit: { from: { creatorOrSupervisor: ["draft"] }, to: "submitted", check: boardCountRefusal },
  requestRedo: { from: { supervisor: ["submitted"] }, to: "redo_requested", needsComment: true },
  reopen: { from: { creator: ["redo_requested"], supervisorForAbsentCreator: ["redo_requested"] }, to: "draft" },
  lock: { from: { supervisor: ["submitted"] }, to: "locked" },
  unlock: { from: { supervisor: ["locked"] }, to: "submitted" },
  archive: { from: { supervisor: except(SETTLED, "archived") }, to: "archived" },
  restore: { from: { supervisor: ["archived"] } },
  delete: { from: { supervisor: STATUSES } },
  export: {
    from: { anyone: except(SETTLED, "failed") },
    onlyReads: true,
    check: ({ boardCount }) => (boardCount > 0 ? null : "no_boards"),
  },
};

export const ACTIONS = Object.keys(RULES);

// The actions that consist of nothing but a change of status.
const MOVES = ["retry", "submit", "requestRedo", "reopen", "lock", "unlock", "archive", "restore"];

const isLocked = (measurement) => statusUnderArchive(measurement) === "locked";
const startingStatuses = (rule) => Object.values(rule.from).flat();

function rightsRefusal(rule, user, measurement) {
  if (rule.changesContent && isLocked(measurement)) return "locked";
  const grants = Object.entries(rule.from).filter(([who]) => WHO[who](user, measurement));
  const isGranted = grants.some(([, statuses]) => statuses.includes(measurement.status));
  if (isGranted) return measurement.shippedAt && !rule.onlyReads ? "shipped" : null;
  // It is a matter of rights when this person never may, or when somebody else may right now.
  return grants.length === 0 || startingStatuses(rule).includes(measurement.status) ? "forbidden" : "wrong_status";
}

/** Null, or why not: forbidden, locked, shipped, wrong_status, attempts_exhausted, no_boards or too_many_boards. */
export function refusalOf(action, user, measurement) {
  const rule = RULES[action];
  return rightsRefusal(rule, user, measurement) ?? rule.check?.(measurement) ?? null;
}

/** Whether the action would be accepted now. */
export const can = (action, user, measurement) => refusalOf(action, user, measurement) === null;

/** Whether role and status allow the action, so that its button is shown, if perhaps disabled. */
export const isOffered = (action, user, measurement) => rightsRefusal(RULES[action], user, measurement) === null;

/** Whether the action must come with a comment. */
export const needsComment = (action) => RULES[action].needsComment === true;

/** The status that the measurement has after the action. */
export const statusAfter = (action, measurement) =>
  action === "restore" ? measurement.archivedFrom : (RULES[action].to ?? measurement.status);

/** The action that takes a measurement to a status, or null when there is no such move. */
export function actionForMove(measurement, toStatus) {
  const leadsThere = (action) =>
    startingStatuses(RULES[action]).includes(measurement.status) && statusAfter(action, measurement) === toStatus;
  return MOVES.find(leadsThere) ?? null;
}
