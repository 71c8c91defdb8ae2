import { utils, write } from "@e965/xlsx";
import { TEXTS } from "../../core/texts/index.js";
import { boardRows, COLUMNS, VOLUME_DECIMALS } from "./rows.js";

const COLUMN_WIDTH_CHARACTERS = 13;
const VOLUME_FORMAT = `0.${"0".repeat(VOLUME_DECIMALS)}`;

/** An Excel 97-2003 workbook. Its cells are numbers, so the reader's own settings choose the decimal mark. */
export function render({ measurement, language }) {
  const rows = boardRows(measurement).map((row) => {
    const cells = { ...row, volumeM3: { t: "n", v: row.volumeM3, z: VOLUME_FORMAT } };
    return COLUMNS.map((column) => cells[column]);
  });
  const sheet = utils.aoa_to_sheet([COLUMNS, ...rows]);
  sheet["!cols"] = COLUMNS.map(() => ({ wch: COLUMN_WIDTH_CHARACTERS }));
  const workbook = utils.book_new(sheet, TEXTS[language].terms.tally);
  return write(workbook, { type: "buffer", bookType: "biff8", bookSST: true });
}
