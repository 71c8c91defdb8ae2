// The list that is signed at the truck, and after it each bundle's grid.
import { formatNumber } from "../../../core/numbers.js";
import { sum } from "../../../core/statistics.js";
import { productName } from "../../../core/stock.js";
import { isFootageRule } from "../../../core/tally-rules.js";
import { amountParts, formatAmount, gridLabels, otherUnits } from "../../../core/tally-text.js";
import { TEXTS } from "../../../core/texts/index.js";
import { gridBands } from "../pdf/grid.js";
import { startWithLetterhead } from "../pdf/letterhead.js";
import { ROW_HEIGHT, STYLES } from "../pdf/pages.js";
import { lengthRange, loadFacts, productsOf, rulesUsed, titleOf, warningLines } from "./parts.js";

// Of the page's width: number, code, lengths, rule, pieces, and the amount in both units.
const COLUMN_SHARES = [0.05, 0.22, 0.2, 0.23, 0.08, 0.11, 0.11];
const GAP = 8;
const PEN_ROOM = 20;
const SIGNATURES_HEIGHT = GAP + PEN_ROOM + 3 * ROW_HEIGHT;

const flushLeft = (text) => ({ text, align: "left" });

/** Resolves to the PDF. It is imperial if all of its bundles are. */
export function render({ load, bundles, account, ...locale }) {
  const { language } = locale;
  const { terms, shipping } = TEXTS[language];
  const title = titleOf(load, language);
  const units = bundles.length > 0 && bundles.every((bundle) => bundle.units === "imperial") ? "imperial" : "metric";
  // Board feet show as whole numbers only where every bundle's are.
  const rule = bundles.every(({ tally }) => isFootageRule(tally.rule)) ? "nhla" : "measured";
  const style = { language, rule, systems: [units, otherUnits(units)] };
  const products = productsOf(bundles);

  const pages = startWithLetterhead({ account, title, units, language });
  if (!load.shippedAt) pages.notice(shipping.openNotice);
  pages.facts(loadFacts(load, locale), 3, STYLES.strong);
  const amountFact = (system) => [
    system === "metric" ? terms.volume : terms.boardFeet,
    formatAmount({ ...load.totals, rule }, system, language),
  ];
  const totals = [
    [shipping.bundles, formatNumber(load.totals.bundles, language)],
    [terms.pieces, formatNumber(load.totals.pieces, language)],
    ...style.systems.map(amountFact),
  ];
  pages.facts(totals, 4, STYLES.figure);
  drawList(pages, products, load.totals, style);
  const pageOfTotal = pages.pdf.page;
  drawNotes(pages, bundles, language);
  // Nobody should sign a page that has no figures on it.
  if (pages.room < SIGNATURES_HEIGHT) pages.turn();
  if (pages.pdf.page !== pageOfTotal) pages.facts(totals, 4, STYLES.figure);
  drawSignatures(pages, language);

  if (bundles.length > 0) pages.turn();
  for (const product of products) for (const bundle of product.lots) drawBundle(pages, bundle, product, language);
  return pages.finish(load.shippedAt ? title : `${title} · ${shipping.open}`);
}

function drawList(pages, products, totals, { language, rule, systems }) {
  const { terms, tallyRules, shipping } = TEXTS[language];
  const widths = COLUMN_SHARES.map((share) => share * pages.width);
  const partsOf = (amount) => systems.map((system) => amountParts({ ...amount, rule }, system, language));
  const figures = (amount) => [formatNumber(amount.pieces, language), ...partsOf(amount).map(({ number }) => number)];
  const titles = [terms.number, terms.bundleCode, terms.length, terms.tallyRule].map(flushLeft);
  const symbols = partsOf(totals).map(({ symbol }) => symbol);
  const drawTitles = () => pages.row([...titles, terms.pieces, ...symbols], widths, { bold: true, ruled: true });
  const drawName = (product) =>
    pages.row([flushLeft(productName(product, language))], [pages.width], { bold: true, shaded: true });
  function drawSum(label, amount, options) {
    const text = `${label} (${shipping.bundles}: ${formatNumber(amount.bundles, language)})`;
    pages.row([flushLeft(text), ...figures(amount)], [sum(widths.slice(0, 4)), ...widths.slice(4)], options);
  }

  drawTitles();
  let number = 0;
  for (const product of products) {
    for (const bundle of product.lots) {
      // A line keeps its product's name above it, and the sums that may follow it.
      const needsPage = pages.room < 4 * ROW_HEIGHT;
      if (needsPage) {
        pages.turn();
        drawTitles();
      }
      if (needsPage || bundle === product.lots[0]) drawName(product);
      const words = [`${++number}`, bundle.bundleCode, lengthRange(bundle, language), tallyRules[bundle.tally.rule]];
      pages.row([...words.map(flushLeft), ...figures(bundle)], widths);
    }
    drawSum(shipping.subtotal, product, { bold: true, ruled: true });
  }
  drawSum(terms.total, totals, { bold: true, size: 9 });
}

function drawNotes(pages, bundles, language) {
  pages.skip(GAP);
  pages.paragraph(TEXTS[language].shipping.roundingNote, STYLES.label);
  for (const { title, notes } of rulesUsed(bundles, language)) {
    pages.skip(GAP / 2);
    pages.makeRoom(2 * ROW_HEIGHT);
    pages.paragraph(title, STYLES.strong);
    pages.paragraph(notes.join(" "), STYLES.label);
  }
  pages.skip(GAP / 2);
  for (const line of warningLines(bundles, language)) pages.paragraph(line, STYLES.warning);
}

function drawSignatures(pages, language) {
  const { shipping, signers } = TEXTS[language];
  const names = Object.values(signers);
  const step = (pages.width + 2 * GAP) / names.length;
  pages.skip(GAP);
  const top = pages.y;
  names.forEach((name, i) => {
    const line = (cell, options) => pages.row([cell], [step - 2 * GAP], { left: pages.left + i * step, ...options });
    pages.y = top;
    line(flushLeft(name), { bold: true });
    pages.skip(PEN_ROOM);
    line("", { ruled: true });
    line({ ...flushLeft(shipping.signature), ...STYLES.label });
  });
}

function drawBundle(pages, bundle, product, language) {
  const { tally } = bundle;
  const bands = gridBands(pages, bundle, language);
  const columns = gridLabels(tally.grid, bundle, language).title;
  pages.makeRoom(3 * ROW_HEIGHT + sum(bands.slice(0, 2).map(({ height }) => height)));
  pages.paragraph(`${bundle.bundleCode} · ${productName(product, language)}`, STYLES.heading);
  pages.paragraph(`${TEXTS[language].tallyRules[tally.rule]} · ${columns}`, STYLES.label);
  for (const { draw } of bands) draw();
  pages.skip(GAP);
}
