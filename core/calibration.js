import { scalePlane } from "./plane.js";

/**
 * Chooses how a photo is scaled: by its markers, or else by taking a typical board to be as thick as was entered.
 * (survey | null, {referenceType, thicknessMm}) -> {plane, scalePxPerMm, referenceType, thicknessMm, warnings}.
 * `referenceType` is the one really used. `plane` and `scalePxPerMm` are null when the photo offers no scale at all.
 */
export function calibrate(survey, { referenceType, thicknessMm }) {
  if (!survey) return { plane: null, scalePxPerMm: null, referenceType, thicknessMm, warnings: [] };

  const { markerFit, boardFit } = survey;
  if (markerFit && referenceType !== "none") {
    const { plane, scalePxPerMm, warnings } = markerFit;
    return { plane, scalePxPerMm, referenceType: "marker_pair", thicknessMm, warnings };
  }
  return {
    plane: boardFit ? scalePlane(boardFit.plane, thicknessMm) : null,
    scalePxPerMm: boardFit ? boardFit.thicknessPx / thicknessMm : null,
    referenceType: "none",
    thicknessMm,
    warnings: ["no_reference"],
  };
}
