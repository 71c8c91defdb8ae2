import { isOffered } from "../../../../core/rights.js";

const DETAIL_ACTIONS = ["edit", "submit", "retake", "requestRedo", "lock", "unlock", "restore", "archive", "delete"];

// The actions that move a bundle on from each status, the main one last.
const NEXT_STEPS = {
  draft: ["edit", "submit"],
  redo_requested: ["retake", "edit"],
  submitted: ["requestRedo", "lock"],
  locked: ["unlock"],
  archived: ["restore"],
  failed: ["retake"],
};

// These would settle figures that lack the corrections which this phone still holds.
const SETTLING_ACTIONS = ["submit", "lock"];

/** Editing and retaking wait on the phone; every other action is the server's to decide at once. */
export const worksOffline = (action) => action === "edit" || action === "retake";

/**
 * The actions that role and status allow on Detail: `main` get buttons, and `more` go in a sheet. With `nextBundle` the
 * user's own work on this bundle is done, and the main button is the camera.
 */
export function detailActions(user, measurement, { hasUnsentEdits, isReviewing = false }) {
  const isAvailable = (action) =>
    isOffered(action, user, measurement) &&
    !(hasUnsentEdits && SETTLING_ACTIONS.includes(action)) &&
    !(action === "edit" && !measurement.survey && measurement.status !== "failed");
  const offered = DETAIL_ACTIONS.filter(isAvailable);
  const isMidEdit = hasUnsentEdits && offered.includes("edit");
  const nextBundle =
    !isMidEdit && !isReviewing && measurement.status === "submitted" && measurement.createdBy === user.id;
  const steps = isMidEdit ? ["edit"] : (NEXT_STEPS[measurement.status] ?? []);
  const main = nextBundle ? [] : steps.filter((action) => offered.includes(action));
  return { main, more: offered.filter((action) => !main.includes(action)), nextBundle };
}
