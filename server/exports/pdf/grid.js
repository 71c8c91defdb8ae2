// The grid of pieces by length and width. Widths that do not fit across the page go on in a band below.
import { formatNumber } from "../../../core/numbers.js";
import { sum } from "../../../core/statistics.js";
import { amountParts, gridLabels } from "../../../core/tally-text.js";
import { TEXTS } from "../../../core/texts/index.js";
import { ROW_HEIGHT, STYLES } from "./pages.js";

const LABEL_WIDTH = 54;
const TOTAL_WIDTHS = [42, 48];
const COLUMN_WIDTH = { min: 20, max: 44 };
const COLUMN_GAP = 4;
const AMOUNT_SIZE = 6.5;
const BAND_GAP = 6;
// Very many widths and lengths are set smaller, to stay on the first page.
const ZOOMS = [1, 0.9, 0.8, 0.7];

/** Draws the grid under its title, leaving `spare` points of the page if it can. */
export function drawGrid(pages, measurement, language, spare) {
  const { grid } = measurement.tally;
  const { title, unit } = gridLabels(grid, measurement, language);
  pages.paragraph(
    grid.unit === "surface_ft" ? title : `${TEXTS[language].terms.tallyByWidth} (${unit})`,
    STYLES.strong,
  );
  const layouts = ZOOMS.map((zoom) => gridBands(pages, measurement, language, zoom));
  const fits = (bands) => sum(bands.map(({ height }) => height)) + spare <= pages.room;
  for (const { draw } of layouts.find(fits) ?? layouts[0]) draw();
}

/** The grid as bands, each {height, draw()}. Only the last has the totals by length, and so every length. */
export function gridBands(pages, measurement, language, zoom = 1) {
  const { terms } = TEXTS[language];
  const { tally, units } = measurement;
  const { columns, rows } = tally.grid;
  const labels = gridLabels(tally.grid, measurement, language);
  const pieces = (group) => (group ? formatNumber(group.pieces, language) : "");
  const amount = (group) => amountParts(group, units, language).number;
  const { symbol } = amountParts(tally, units, language);

  const room = pages.width / zoom - LABEL_WIDTH - TOTAL_WIDTHS[0] - TOTAL_WIDTHS[1];
  const needed = (column) =>
    Math.max(
      pages.type.widthOf(amount(column), { size: AMOUNT_SIZE }),
      pages.type.widthOf(labels.column(column.column), { size: 8, bold: true }),
    );
  const narrowest = Math.max(COLUMN_WIDTH.min, ...columns.map((column) => needed(column) + COLUMN_GAP));
  const bandCount = Math.ceil(columns.length / Math.floor(room / narrowest));
  const perBand = Math.ceil(columns.length / bandCount);
  const columnWidth = Math.min(COLUMN_WIDTH.max, room / perBand);

  return Array.from({ length: bandCount }, (_, band) => {
    const own = columns.slice(band * perBand, (band + 1) * perBand);
    const isLast = band === bandCount - 1;
    const cellsOf = (row) => own.map(({ column }) => row.cells.find((cell) => cell.column === column));
    const listed = rows.filter((row) => isLast || cellsOf(row).some(Boolean));
    const widths = [LABEL_WIDTH, ...own.map(() => columnWidth), room - own.length * columnWidth, ...TOTAL_WIDTHS];
    const line = (label, cells, totals) => [label, ...cells, "", ...totals.map((text) => (isLast ? text : ""))];
    const bold = (text) => ({ text, bold: true });

    function draw() {
      const titles = line(
        terms.length,
        own.map(({ column }) => labels.column(column)),
        [terms.pieces, symbol],
      );
      pages.row(titles, widths, { bold: true, ruled: true });
      listed.forEach((row, i) => {
        const cells = line(labels.length(row.lengthMm), cellsOf(row).map(pieces), [pieces(row), amount(row)]);
        pages.row(cells, widths, { shaded: i % 2 === 1, ruled: i === listed.length - 1 });
      });
      pages.row(line(terms.pieces, own.map(pieces), [pieces(tally), ""]), widths, { bold: true });
      const amounts = own.map((column) => ({ text: amount(column), size: AMOUNT_SIZE }));
      pages.row(line(bold(symbol), amounts, ["", bold(amount(tally))]), widths);
    }
    const height = (listed.length + 3) * ROW_HEIGHT + BAND_GAP;
    return { height: height * zoom, draw: () => pages.zoomed(zoom, height, draw) };
  });
}
