import { roundTo } from "../../core/statistics.js";
import { isFootageRule } from "../../core/tally-rules.js";
import { gridLabels, ruleNotes } from "../../core/tally-text.js";
import { TEXTS } from "../../core/texts/index.js";
import { amountCells, amountTitles, footageCell, volumeCell } from "./workbook.js";

/** In characters. Only the column of labels needs more than the usual. */
export const GRID_WIDTHS = [24];
// The format holds 256 columns, and the grid has four of its own.
const MAX_GRID_COLUMNS = 252;

/** A bundle's rule, then its pieces by length and width, as the rows of a workbook. */
export function gridRows(measurement, language) {
  const { terms, tallyRules, units: symbols } = TEXTS[language];
  const { tally } = measurement;
  const { rows } = tally.grid;
  const labels = gridLabels(tally.grid, measurement, language);
  const inFeet = measurement.units === "imperial" || isFootageRule(tally.rule);
  const length = ({ lengthMm }) => (inFeet ? roundTo(lengthMm / 304.8, 2) : lengthMm);

  const band = (columns) => [
    [],
    [null, null, null, null, labels.title],
    [
      `${terms.length} (${inFeet ? symbols.ft : symbols.mm})`,
      ...amountTitles(language),
      ...columns.map(({ column }) => labels.value(column)),
    ],
    ...rows.map((row) => [
      length(row),
      ...amountCells(row),
      ...columns.map(({ column }) => row.cells.find((cell) => cell.column === column)?.pieces),
    ]),
    [terms.total, ...amountCells(tally), ...columns.map(({ pieces }) => pieces)],
    [symbols.m3, null, null, null, ...columns.map(volumeCell)],
    [symbols.boardFeet, null, null, null, ...columns.map(footageCell)],
  ];
  const { columns } = tally.grid;
  const bands = [columns.slice(0, MAX_GRID_COLUMNS), columns.slice(MAX_GRID_COLUMNS)].filter(
    ({ length }) => length > 0,
  );
  return [
    [terms.tallyRule, tallyRules[tally.rule]],
    ...ruleNotes(tally.grid, measurement, language).map((note) => [note]),
    ...bands.flatMap(band),
  ];
}
