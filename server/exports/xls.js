import { utils, write } from "@e965/xlsx";
import { roundTo } from "../../core/statistics.js";
import { isFootageRule } from "../../core/tally-rules.js";
import { gridLabels, ruleNotes } from "../../core/tally-text.js";
import { TEXTS } from "../../core/texts/index.js";
import { boardRows, COLUMNS, VOLUME_DECIMALS } from "./rows.js";

const COLUMN_WIDTH_CHARACTERS = 13;
const LABEL_WIDTH_CHARACTERS = 24;
// The format holds 256 columns, and the grid has four of its own.
const MAX_GRID_COLUMNS = 252;

const fixed = (value, decimals) => ({ t: "n", v: value, z: decimals > 0 ? `0.${"0".repeat(decimals)}` : "0" });

function boardSheet(measurement) {
  const rows = boardRows(measurement).map((row) => {
    const cells = { ...row, volumeM3: fixed(row.volumeM3, VOLUME_DECIMALS) };
    return COLUMNS.map((column) => cells[column]);
  });
  return { ...utils.aoa_to_sheet([COLUMNS, ...rows]), "!cols": COLUMNS.map(() => ({ wch: COLUMN_WIDTH_CHARACTERS })) };
}

/** The totals and the rule, then pieces by length and width. Amounts keep their digits, and show as on the PDF. */
function gridSheet(measurement, language) {
  const { terms, tallyRules, units: symbols } = TEXTS[language];
  const { tally } = measurement;
  const { rows } = tally.grid;
  const labels = gridLabels(tally.grid, measurement, language);
  const volume = ({ volumeM3 }) => fixed(volumeM3, 3);
  const footage = ({ rule, boardFeet }) => fixed(boardFeet, isFootageRule(rule) ? 0 : 2);
  const totals = (group) => [group.pieces, volume(group), footage(group)];
  const inFeet = measurement.units === "imperial" || isFootageRule(tally.rule);
  const length = ({ lengthMm }) => (inFeet ? roundTo(lengthMm / 304.8, 2) : lengthMm);

  const band = (columns) => [
    [],
    [null, null, null, null, labels.title],
    [
      `${terms.length} (${inFeet ? symbols.ft : symbols.mm})`,
      ...[terms.pieces, symbols.m3, symbols.boardFeet],
      ...columns.map(({ column }) => labels.value(column)),
    ],
    ...rows.map((row) => [
      length(row),
      ...totals(row),
      ...columns.map(({ column }) => row.cells.find((cell) => cell.column === column)?.pieces),
    ]),
    [terms.total, ...totals(tally), ...columns.map(({ pieces }) => pieces)],
    [symbols.m3, null, null, null, ...columns.map(volume)],
    [symbols.boardFeet, null, null, null, ...columns.map(footage)],
  ];
  const { columns } = tally.grid;
  const bands = [columns.slice(0, MAX_GRID_COLUMNS), columns.slice(MAX_GRID_COLUMNS)].filter(
    ({ length }) => length > 0,
  );
  const sheet = utils.aoa_to_sheet([
    [terms.tallyRule, tallyRules[tally.rule]],
    ...ruleNotes(tally.grid, measurement, language).map((note) => [note]),
    ...bands.flatMap(band),
  ]);
  return { ...sheet, "!cols": [{ wch: LABEL_WIDTH_CHARACTERS }] };
}

/** An Excel 97-2003 workbook. Its cells are numbers, so the reader's own settings choose the decimal mark. */
export function render({ measurement, language }) {
  const { terms } = TEXTS[language];
  const workbook = utils.book_new(boardSheet(measurement), terms.tally);
  utils.book_append_sheet(workbook, gridSheet(measurement, language), terms.tallyByWidth);
  return write(workbook, { type: "buffer", bookType: "biff8", bookSST: true });
}
