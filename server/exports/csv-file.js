import { decimalSeparator } from "../../core/numbers.js";
import { VOLUME_DECIMALS } from "./rows.js";

const BYTE_ORDER_MARK = "\ufeff";
const DECIMALS = { volumeM3: VOLUME_DECIMALS, boardFeet: 4 };

// A spreadsheet runs a cell that starts like a formula, even in quotes. After an apostrophe it is text.
function textCell(text) {
  const inert = text.replace(/^[=+\-@＝＋－＠]/, "'$&");
  return /[",;]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/**
 * A CSV file in the form that a spreadsheet set to this language opens with numbers as numbers. Each row has the keys
 * of `columns`, with a number, a line of text or null.
 */
export function csvFile(columns, rows, language) {
  const decimalMark = decimalSeparator(language);
  const separator = decimalMark === "," ? ";" : ",";
  function cellOf(value, decimals) {
    if (typeof value !== "number") return textCell(value ?? "");
    return (decimals ? value.toFixed(decimals) : String(value)).replace(".", decimalMark);
  }
  const lines = [columns, ...rows.map((row) => columns.map((column) => cellOf(row[column], DECIMALS[column])))];
  return Buffer.from(BYTE_ORDER_MARK + lines.map((cells) => `${cells.join(separator)}\r\n`).join(""));
}
