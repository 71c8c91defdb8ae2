import { TEXTS } from "../../../core/texts/index.js";
import { formatMoment } from "../wording.js";
import { productRows, workbookFile } from "../workbook.js";

export function render({ stock, asOf, account, ...locale }) {
  const { terms, shipping } = TEXTS[locale.language];
  const rows = [
    [shipping.stock, account.name],
    [terms.date, formatMoment(asOf, locale)],
    [],
    ...productRows(stock.rows, stock.totals, locale.language),
  ];
  return workbookFile([{ name: shipping.stock, rows, widths: [28, 14, 18, 12, 12, 12, 12] }]);
}
