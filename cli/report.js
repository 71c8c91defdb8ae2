import { roundTo } from "../core/statistics.js";
import { formatAmount, gridLabels, ruleNotes } from "../core/tally-text.js";
import { TEXTS } from "../core/texts/index.js";
import { formatLength, formatThickness } from "../core/units.js";
import { warningText } from "../core/warnings.js";

const { questions: questionTexts, tallyRules, terms } = TEXTS.en;

const HOW_TO_ANSWER = {
  which_boards: "See --overlay, and choose others with --stacks.",
  thickness: "It is not the measured one, or the layers differ.",
  lumber_type: "The outlines look like the other type: see --unedged.",
  scale: "The markers disagree.",
};

function reportedBoard({ index, polygon, widthMm, lengthMm, confidence, doubtful, doubt, stack }) {
  return { index, polygon, widthMm, lengthMm, confidence, doubtful, doubt, stack };
}

/** (photo's path, a measurement from `deriveMeasurement` with its `modelVersion`) -> one line of JSON. */
export function jsonReport(photo, measurement) {
  const { boards, leftOut, scalePxPerMm, referenceType, warnings, questions, modelVersion } = measurement;
  const { boardCount, volumeM3, boardFeet, tally, measuredThicknessMm } = measurement;
  return JSON.stringify({
    photo,
    modelVersion,
    boards: boards.map(reportedBoard),
    leftOut: leftOut.map(reportedBoard),
    scalePxPerMm,
    referenceType,
    warnings,
    questions,
    boardCount,
    volumeM3: roundTo(volumeM3, 9),
    boardFeet: roundTo(boardFeet, 6),
    tally,
    measuredThicknessMm,
  });
}

function aligned(rows) {
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  return rows.map((row) => row.map((cell, column) => cell.padStart(widths[column] + 2)).join(""));
}

const leftOutLines = (leftOut) =>
  [...new Set(leftOut.map((board) => board.stack))].map((stack) => {
    const { length } = leftOut.filter((board) => board.stack === stack);
    return `Left out: stack ${stack}, of ${length} ${length === 1 ? "board" : "boards"}`;
  });

/** (photo's path, a measurement from `deriveMeasurement`, its form) -> a tally by width, for people. */
export function textReport(photo, measurement, form) {
  const { boards, tally, measuredThicknessMm } = measurement;
  const remarks = [
    ...leftOutLines(measurement.leftOut),
    ...measurement.warnings.map((code) => `Warning: ${warningText(code)}`),
    ...measurement.questions.map((code) => `Question: ${questionTexts[code]} ${HOW_TO_ANSWER[code]}`),
  ];
  if (boards.length === 0) return [photo, ...remarks, ""].join("\n");

  const thickness = (mm) => formatThickness(mm, form.units, "en");
  const measured = measuredThicknessMm === null ? "" : ` (measured ${thickness(measuredThicknessMm)})`;
  const row = (label, totals) => [
    label,
    String(totals.pieces),
    formatAmount(totals, "metric", "en"),
    formatAmount(totals, "imperial", "en"),
  ];
  const labels = gridLabels(tally.grid, form, "en");
  const doubtful = boards.filter((board) => board.doubtful).map((board) => board.index);
  return [
    photo,
    `${terms.thickness} ${thickness(form.thicknessMm)}${measured}, length ${formatLength(form.defaultLengthMm, form.units, "en")}`,
    "",
    ...aligned([
      [labels.title, terms.pieces, terms.volume, terms.boardFeet],
      ...tally.grid.columns.map((group) => row(labels.column(group.column), group)),
      row(terms.total, tally),
    ]),
    "",
    `${terms.tallyRule}: ${tallyRules[tally.rule]}`,
    ...ruleNotes(tally.grid, form, "en"),
    ...(doubtful.length > 0 ? [`Check these boards: ${doubtful.join(", ")} (--overlay draws their numbers)`] : []),
    ...remarks,
    "",
  ].join("\n");
}
