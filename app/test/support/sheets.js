import { boardsFromAnalysis, deriveMeasurement } from "../../../core/measurement.js";
import { savedFieldsOf } from "../../src/editing/edits";

const FORM = {
  bundleCode: "1042",
  lumberType: "edged",
  species: "Oak",
  grade: null,
  thicknessMm: 25,
  defaultLengthMm: 3000,
  extraLengthsMm: [2400],
  units: "metric",
  referenceType: "marker_pair",
  notes: null,
};

// One pixel is one millimetre.
const SURVEY = {
  photoWidth: 1000,
  photoHeight: 800,
  markerFit: { plane: [1, 0, 0, 0, 1, 0, 0, 0, 1], scalePxPerMm: 1, warnings: [] },
  boardFit: { plane: [1 / 25, 0, 0, 0, 1 / 25, 0, 0, 0, 1], thicknessPx: 25 },
  warnings: [],
};

export const rectangle = (left, top, width, height = 25) => [
  [left, top],
  [left + width, top],
  [left + width, top + height],
  [left, top + height],
];

/**
 * A draft of three layers, 30 mm apart from y = 100, each of four 150 mm boards that touch from x = 100.
 * The boards' ids are "b1" to "b12"; those in `doubtful` are marked.
 */
export function twelveBoards({ doubtful = [] } = {}) {
  const found = Array.from({ length: 12 }, (_, position) => {
    const id = `b${position + 1}`;
    const polygon = rectangle(100 + (position % 4) * 150, 100 + Math.floor(position / 4) * 30, 150);
    return { id, polygon, confidence: 0.9, doubtful: doubtful.includes(id) };
  });
  const { boards } = deriveMeasurement({ survey: SURVEY, form: FORM, boards: boardsFromAnalysis(found) });
  return { ...FORM, id: "m1", photoId: "p1", version: 2, status: "draft", createdBy: "u1", survey: SURVEY, boards };
}

/** The measurement as the server holds it after a tally was saved. */
export const savedAs = (measurement, tally) => ({
  ...measurement,
  ...savedFieldsOf(tally),
  version: measurement.version + 1,
});
