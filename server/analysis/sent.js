// An analysis that a phone made is input like any other.
import { sentAnalysisSchema } from "../../core/analysis.js";
import { calibrate } from "../../core/calibration.js";
import { LIMITS, REFERENCE_TYPES } from "../../core/limits.js";
import { measureOutline } from "../../core/widths.js";
import { describeProblem } from "../http/validation.js";

// No stack's boards are this many times thicker or thinner than the bundle's.
const MAX_THICKNESS_RATIO = 100;

function fault(path, reason) {
  const field = ["analysis", ...path].join(".");
  return { code: "value_invalid", field, message: `${field}: ${reason}` };
}

function surveyFault(survey, { photoWidth, photoHeight }) {
  if (survey.photoWidth !== photoWidth || survey.photoHeight !== photoHeight) {
    return fault(["survey", "photoWidth"], `The upright photo is ${photoWidth} by ${photoHeight} pixels.`);
  }
  const pixelsPerUnit = [survey.markerFit?.scalePxPerMm, survey.boardFit?.thicknessPx];
  if (pixelsPerUnit.some((pixels) => pixels > photoWidth + photoHeight)) {
    return fault(["survey"], "The scale does not fit the photo.");
  }
  const odd = survey.stacks.findIndex(({ thickness }) => Math.max(thickness, 1 / thickness) > MAX_THICKNESS_RATIO);
  return odd < 0 ? null : fault(["survey", "stacks", odd, "thickness"], "The thickness is not believable.");
}

function boardsFault({ survey, boards }) {
  const isInPhoto = ([x, y]) => x >= 0 && y >= 0 && x <= survey.photoWidth && y <= survey.photoHeight;
  // The form can be changed later, so each scale that the survey offers has to hold.
  const calibrations = REFERENCE_TYPES.map((referenceType) =>
    calibrate(survey, { referenceType, thicknessMm: LIMITS.thicknessMm.min }),
  );
  function hasWidth(polygon, calibration) {
    const widthMm = calibration.plane && measureOutline(polygon, calibration, "edged").exactWidthMm;
    return widthMm > 0 && widthMm <= LIMITS.widthMm.max;
  }
  for (const [position, { polygon }] of boards.entries()) {
    const path = ["boards", position, "polygon"];
    if (!polygon.every(isInPhoto)) return fault(path, "The outline leaves the photo.");
    if (!calibrations.every((calibration) => hasWidth(polygon, calibration))) {
      return fault(path, "The survey gives this outline no believable width.");
    }
  }
  return null;
}

/**
 * (an analysis as it was sent, the photo's true {photoWidth, photoHeight}) -> {analysis}, cleaned, or
 * {analysisRefusal: {code, field, message}}.
 */
export function checkAnalysis(sent, photoSize) {
  const { data: analysis, error } = sentAnalysisSchema.safeParse(sent);
  if (error) {
    const [issue] = error.issues;
    return { analysisRefusal: describeProblem({ issues: [{ ...issue, path: ["analysis", ...issue.path] }] }) };
  }
  const analysisRefusal = surveyFault(analysis.survey, photoSize) ?? boardsFault(analysis);
  return analysisRefusal ? { analysisRefusal } : { analysis };
}

/** `checkAnalysis` for the text of an upload's part. Without one it gives neither. */
export function checkAnalysisPart(text, photoSize) {
  if (text === undefined) return {};
  let sent;
  try {
    sent = typeof text === "string" ? JSON.parse(text) : text;
  } catch {
    return { analysisRefusal: fault([], "It is not JSON, or is over the limit of its size.") };
  }
  return checkAnalysis(sent, photoSize);
}
