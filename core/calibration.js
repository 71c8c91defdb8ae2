import { MARKER_SIDE_MM } from "./limits.js";
import { scalePlane } from "./plane.js";
import { chosenStackIds, typicalThickness } from "./stacks.js";
import { measureOutline } from "./widths.js";

const MAX_TAPE_FACTOR = 3;

/**
 * Chooses how a photo is scaled: by its markers, or else by taking a typical board of the chosen stacks to be as thick
 * as was entered. A taped board overrules either.
 * (survey | null, form, choices) -> {plane, scalePxPerMm, referenceType, thicknessMm, unedgedWidth, tapeFactor, warnings}.
 * `referenceType` is the one really used. `plane` and `scalePxPerMm` are null when the photo offers no scale at all.
 * `tapeFactor` is by how much a taped board changed all sizes, or null.
 */
export function calibrate(survey, form, choices = {}) {
  const { thicknessMm, unedgedWidth } = form;
  const untaped = { ...scaleOfPhoto(survey, form, choices), thicknessMm, unedgedWidth, tapeFactor: null };
  if (!choices.tape || !untaped.plane) return untaped;
  const tapeFactor = choices.tape.widthMm / measureOutline(choices.tape.polygon, untaped, form.lumberType).exactWidthMm;
  return { ...untaped, ...enlarged(untaped, tapeFactor), tapeFactor };
}

/** Whether a taped board, if there is one, changes the scale by no more than a wrong marker or thickness could. */
export const isBelievableTape = ({ tapeFactor }) =>
  tapeFactor === null || (tapeFactor >= 1 / MAX_TAPE_FACTOR && tapeFactor <= MAX_TAPE_FACTOR);

const enlarged = ({ plane, scalePxPerMm }, factor) => ({
  plane: scalePlane(plane, factor),
  scalePxPerMm: scalePxPerMm / factor,
});

function scaleOfPhoto(survey, { referenceType, thicknessMm, markerSideMm = MARKER_SIDE_MM }, choices) {
  const noScale = { plane: null, scalePxPerMm: null };
  if (!survey) return { ...noScale, referenceType, warnings: [] };

  const { markerFit, boardFit } = survey;
  if (markerFit && referenceType !== "none") {
    const scale = enlarged(markerFit, markerSideMm / MARKER_SIDE_MM);
    return { ...scale, referenceType: "marker_pair", warnings: markerFit.warnings };
  }
  const unitMm = thicknessMm / typicalThickness(survey, chosenStackIds(survey, choices));
  const scale = boardFit ? enlarged({ plane: boardFit.plane, scalePxPerMm: boardFit.thicknessPx }, unitMm) : noScale;
  return { ...scale, referenceType: "none", warnings: ["no_reference"] };
}
