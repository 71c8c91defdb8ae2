import { accepted } from "./client.js";
import { testPhoto } from "./photos.js";

const movedFrom = (start, toStatus, comment) => async (team) =>
  team.supervisor.move(await MAKERS[start](team), toStatus, comment);

const MAKERS = {
  analysing: async ({ measurer, heldPhoto }) => accepted(await measurer.upload({}, heldPhoto)),
  failed: ({ measurer }) => measurer.measure({}, testPhoto({ fault: "throw" })),
  draft: ({ measurer }) => measurer.measure(),
  submitted: movedFrom("draft", "submitted"),
  redo_requested: movedFrom("submitted", "redo_requested", "Count again"),
  locked: movedFrom("submitted", "locked"),
  archived: movedFrom("submitted", "archived"),
  archivedLocked: movedFrom("locked", "archived"),
};

/** Resolves to a new measurement by `team.measurer` in the given state. `analysing` needs a `team.heldPhoto`. */
export const measurementIn = (state, team) => MAKERS[state](team);
