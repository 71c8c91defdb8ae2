import { decimalSeparator } from "../../core/numbers.js";
import { boardRows, COLUMNS, VOLUME_DECIMALS } from "./rows.js";

const BYTE_ORDER_MARK = "\ufeff";

/** A CSV file in the form that a spreadsheet set to this language opens with numbers as numbers. */
export function render({ measurement, language }) {
  const decimalMark = decimalSeparator(language);
  const separator = decimalMark === "," ? ";" : ",";
  const rows = boardRows(measurement).map((row) => {
    const cells = { ...row, volumeM3: row.volumeM3.toFixed(VOLUME_DECIMALS) };
    return COLUMNS.map((column) => String(cells[column]).replace(".", decimalMark));
  });
  const lines = [COLUMNS, ...rows].map((cells) => `${cells.join(separator)}\r\n`);
  return Buffer.from(BYTE_ORDER_MARK + lines.join(""));
}
