import { roundTo } from "../core/statistics.js";
import { tallyByWidth } from "../core/tally.js";
import { TEXTS } from "../core/texts/index.js";
import { formatBoardFeet, formatLength, formatThickness, formatVolume, formatWidth } from "../core/units.js";
import { warningText } from "../core/warnings.js";

const { terms, widthRules } = TEXTS.en;

/** (photo's path, a measurement from `deriveMeasurement`) -> one line of JSON. */
export function jsonReport(
  photo,
  { boards, scalePxPerMm, referenceType, warnings, boardCount, volumeM3, boardFeet, measuredThicknessMm },
) {
  return JSON.stringify({
    photo,
    boards: boards.map(({ index, polygon, widthMm, lengthMm, confidence, doubtful }) => ({
      index,
      polygon,
      widthMm,
      lengthMm,
      confidence,
      doubtful,
    })),
    scalePxPerMm,
    referenceType,
    warnings,
    boardCount,
    volumeM3: roundTo(volumeM3, 9),
    boardFeet: roundTo(boardFeet, 6),
    measuredThicknessMm,
  });
}

function aligned(rows) {
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  return rows.map((row) => row.map((cell, column) => cell.padStart(widths[column] + 2)).join(""));
}

/** (photo's path, a measurement from `deriveMeasurement`, its form) -> a tally by width, for people. */
export function textReport(photo, measurement, form) {
  const { boards, measuredThicknessMm } = measurement;
  const warnings = measurement.warnings.map((code) => `Warning: ${warningText(code)}`);
  if (boards.length === 0) return [photo, ...warnings, ""].join("\n");

  const thickness = (mm) => formatThickness(mm, "metric", "en");
  const measured = measuredThicknessMm === null ? "" : ` (measured ${thickness(measuredThicknessMm)})`;
  const row = (label, totals) => [
    label,
    String(totals.boardCount),
    formatVolume(totals.volumeM3, "en"),
    formatBoardFeet(totals.boardFeet, "en"),
  ];
  const doubtful = boards.filter((board) => board.doubtful).map((board) => board.index);
  return [
    photo,
    `${terms.thickness} ${thickness(form.thicknessMm)}${measured}, length ${formatLength(form.defaultLengthMm, "metric", "en")}`,
    "",
    ...aligned([
      [terms.width, terms.pieces, terms.volume, terms.boardFeet],
      ...tallyByWidth(boards, form.thicknessMm).map((group) => row(formatWidth(group.widthMm, "metric", "en"), group)),
      row(terms.total, measurement),
    ]),
    "",
    widthRules[form.lumberType],
    ...(doubtful.length > 0 ? [`Check these boards: ${doubtful.join(", ")} (--overlay draws their numbers)`] : []),
    ...warnings,
    "",
  ].join("\n");
}
