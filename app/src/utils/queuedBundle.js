import { startingPointOf } from "../../../core/analysis.js";
import { habitualAnswers } from "../../../core/habits.js";
import { MARKER_SIDE_MM } from "../../../core/limits.js";
import { deriveMeasurement, NO_CHOICES } from "../../../core/measurement.js";
import { headlineOf } from "../../../core/tally.js";

/** The version of a tally that only this phone has. The server counts from 1. */
export const UNSENT_VERSION = 0;

const FIGURES = ["boardCount", "volumeM3", "boardFeet", "warnings", "questions", "doubtCount", "handEditCount"];

/** What a row of the list shows of a derived tally. */
export const figuresOf = (tally) => ({
  ...Object.fromEntries(FIGURES.map((name) => [name, tally[name]])),
  tally: headlineOf(tally),
});

/**
 * How a queue item looks among the measurements: status "queued", no boards, and the item as `upload`. Once the phone
 * has analysed it, it has figures. `stored` is the server's record of the same bundle, if the phone knows one.
 */
export function withUpload(stored, item) {
  // The server has the photo already when only the reply to its upload was lost. It may still lack the analysis.
  const hasArrived = stored && [stored.id, stored.photoId].includes(item?.localId);
  if (!item || (hasArrived && !item.analysed)) return stored ?? null;
  const { measurementId: id, payload, form, createdBy, createdByName, createdAt, analysed } = item;
  const { boards, survey, tally, ...known } = stored ?? {
    id,
    bundleCode: "",
    ...form,
    createdBy,
    createdByName,
    createdAt,
  };
  const figures = analysed ?? { boardCount: 0, volumeM3: 0, boardFeet: 0 };
  return { ...known, ...payload, ...figures, status: "queued", upload: item };
}

/** A queue item's `analysed`: what the bundle gains from the phone's analysis, as it would from the server's. */
export function analysedFields(bundle, analysis, account) {
  const { localId: photoId, markerSideMm = MARKER_SIDE_MM } = bundle.upload;
  const found = { ...startingPointOf(analysis), form: { ...bundle, markerSideMm } };
  const choices = { ...NO_CHOICES, answers: habitualAnswers(account ?? {}, deriveMeasurement(found)) };
  const { photoWidth, photoHeight } = analysis.survey;
  const figures = figuresOf(deriveMeasurement({ ...found, choices }));
  return { photoId, photoWidth, photoHeight, version: UNSENT_VERSION, markerSideMm, ...choices, ...figures };
}

/** A queued bundle with the boards of the phone's analysis. */
export function withBoards(bundle, analysis) {
  const { survey, ...found } = startingPointOf(analysis);
  const { boards, leftOut } = deriveMeasurement({ survey, ...found, form: bundle });
  return { ...bundle, survey, boards, leftOut };
}

/** The bundle as the table of rights should see it: one that this phone has analysed is the draft that it will be. */
export const asUploaded = (bundle) => (bundle.upload?.analysed ? { ...bundle, status: "draft" } : bundle);

// ISO times in UTC sort as text.
export const newestFirst = (a, b) => (a.createdAt < b.createdAt) - (a.createdAt > b.createdAt);
