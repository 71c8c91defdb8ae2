import { productName } from "../../../core/stock.js";
import { bundleThickness } from "../../../core/tally-text.js";
import { TEXTS } from "../../../core/texts/index.js";
import { GRID_WIDTHS, gridRows } from "../grid-rows.js";
import { addressLine } from "../wording.js";
import { amountCells, amountTitles, productRows, workbookFile } from "../workbook.js";
import { lengthRange, loadFacts, productsOf, rulesUsed, titleOf, warningLines } from "./parts.js";

function bundleRows(products, language) {
  const { terms, tallyRules } = TEXTS[language];
  const described = [terms.bundleCode, terms.species, terms.thickness, terms.grade];
  const rowOf = (product) => (bundle) => [
    ...[bundle.bundleCode, product.species, bundleThickness(product, language), product.grade],
    ...amountCells(bundle.tally),
    ...[lengthRange(bundle, language), tallyRules[bundle.tally.rule]],
  ];
  return [
    [...described, ...amountTitles(language), terms.length, terms.tallyRule],
    ...products.flatMap((product) => product.lots.map(rowOf(product))),
  ];
}

/** The list on one sheet, with its subtotals apart so that its lines can be sorted, and every grid on another. */
export function render({ load, bundles, account, ...locale }) {
  const { language } = locale;
  const { terms, shipping, signers } = TEXTS[language];
  const products = productsOf(bundles);
  const asRows = (lines) => lines.filter(Boolean).map((line) => [line]);
  const list = [
    asRows([account.name, addressLine(account)]),
    [...asRows([titleOf(load, language), !load.shippedAt && shipping.openNotice]), ...loadFacts(load, locale)],
    bundleRows(products, language),
    productRows(products, load.totals, language),
    asRows(rulesUsed(bundles, language).flatMap(({ title, notes }) => [title, ...notes])),
    asRows(warningLines(bundles, language)),
    [[null, shipping.signature], ...asRows(Object.values(signers))],
  ];
  const grids = products.flatMap((product) =>
    product.lots.map((bundle) => [[bundle.bundleCode, productName(product, language)], ...gridRows(bundle, language)]),
  );
  const apart = (blocks) => blocks.flatMap((rows) => [...rows, []]);
  return workbookFile([
    { name: shipping.packingList, rows: apart(list), widths: [24, 24, 14, 16, 10, 12, 12, 22, 26] },
    { name: terms.tallyByWidth, rows: apart(grids), widths: GRID_WIDTHS },
  ]);
}
