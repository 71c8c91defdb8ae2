import { LIMITS } from "./limits.js";
import { fillIn, TEXTS } from "./texts/index.js";

/** Every warning that a measurement can carry, most serious first. */
export const WARNINGS = [
  "no_boards",
  "too_many_boards",
  "no_reference",
  "markers_disagree",
  "thickness_mismatch",
  "cut_by_frame",
  "recessed_ends",
  "steep_view",
  "blurred",
  "mixed_thickness",
  "one_marker",
];

/** What a warning means and what to do about it. A code from a newer server is shown as it is. */
export const warningText = (code, language = "en") => fillIn(TEXTS[language].warnings[code] ?? code, LIMITS.boards);
