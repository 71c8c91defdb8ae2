// Excel 97-2003 workbooks. Numbers are numeric cells, so the reader's own settings choose the decimal mark. Texts are
// text cells, which are never run as formulas.
import { utils, write } from "@e965/xlsx";
import { isFootageRule } from "../../core/tally-rules.js";
import { bundleThickness } from "../../core/tally-text.js";
import { TEXTS } from "../../core/texts/index.js";

/** A cell that keeps all of a number's digits, and shows so many. */
export const fixed = (value, decimals) => ({ t: "n", v: value, z: decimals > 0 ? `0.${"0".repeat(decimals)}` : "0" });

export const volumeCell = ({ volumeM3 }) => fixed(volumeM3, 3);
export const footageCell = ({ rule, boardFeet }) => fixed(boardFeet, isFootageRule(rule) ? 0 : 2);
export const amountCells = (amount) => [amount.pieces, volumeCell(amount), footageCell(amount)];

/** The titles of `amountCells`. */
export function amountTitles(language) {
  const { terms, units: symbols } = TEXTS[language];
  return [terms.pieces, symbols.m3, symbols.boardFeet];
}

/** A table of what core's `byProduct` gives, with its total. */
export function productRows(products, totals, language) {
  const { terms, shipping } = TEXTS[language];
  const figures = (amount) => [amount.bundles, ...amountCells(amount)];
  return [
    [terms.species, terms.thickness, terms.grade, shipping.bundles, ...amountTitles(language)],
    ...products.map((row) => [row.species, bundleThickness(row, language), row.grade, ...figures(row)]),
    [terms.total, null, null, ...figures(totals)],
  ];
}

/** The file of these sheets, each {name, rows (of cells), widths (of its columns, in characters)}. */
export function workbookFile(sheets) {
  const workbook = utils.book_new();
  for (const { name, rows, widths } of sheets) {
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), "!cols": widths.map((wch) => ({ wch })) }, name);
  }
  return write(workbook, { type: "buffer", bookType: "biff8", bookSST: true });
}
