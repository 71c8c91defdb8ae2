import { MARKER_SIDE_MM } from "../../../core/limits.js";
import { QUESTIONS } from "../../../core/questions.js";

/**
 * Whether the markers' side has to be confirmed: at an account's first use of markers, after printing them, and on a
 * bundle that was photographed before the account's side was known. It takes a measurement with its details.
 */
function asksMarkerSide({ survey, referenceType, markerSideMm = MARKER_SIDE_MM, answers, tape }, account) {
  const usesMarkers = Boolean(survey?.stacks && survey.markerFit) && referenceType !== "none";
  if (!usesMarkers || !account || tape || answers?.scale === markerSideMm) return false;
  return !account.markerSideConfirmed || account.markerSideMm !== markerSideMm;
}

/** What the app asks before a draft is submitted: its own questions, and the one that only the app asks. */
export function questionsBeforeSubmit(measurement, account) {
  const isOpen = (code) =>
    measurement.questions?.includes(code) || (code === "scale" && asksMarkerSide(measurement, account));
  return QUESTIONS.filter(isOpen);
}
