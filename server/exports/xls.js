import { TEXTS } from "../../core/texts/index.js";
import { GRID_WIDTHS, gridRows } from "./grid-rows.js";
import { boardRows, COLUMNS, VOLUME_DECIMALS } from "./rows.js";
import { fixed, workbookFile } from "./workbook.js";

const COLUMN_WIDTH_CHARACTERS = 13;

export function render({ measurement, language }) {
  const { terms } = TEXTS[language];
  const boards = boardRows(measurement).map((row) => {
    const cells = { ...row, volumeM3: fixed(row.volumeM3, VOLUME_DECIMALS) };
    return COLUMNS.map((column) => cells[column]);
  });
  return workbookFile([
    { name: terms.tally, rows: [COLUMNS, ...boards], widths: COLUMNS.map(() => COLUMN_WIDTH_CHARACTERS) },
    { name: terms.tallyByWidth, rows: gridRows(measurement, language), widths: GRID_WIDTHS },
  ]);
}
