// Pages that are filled from the top down. All sizes are in points.
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { Typesetter } from "./typesetter.js";

const MARGIN = 42;
const FOOTER_HEIGHT = 14;
const LINE_HEIGHT = 1.4;
const PADDING = 6;
const ROW_HEIGHT = 15;

export const STYLES = {
  title: { size: 20, bold: true },
  heading: { size: 12, bold: true },
  figure: { size: 15, bold: true },
  body: { size: 9.5 },
  label: { size: 8, colour: "#5B5B60" },
  cell: { size: 9, align: "right" },
};
const NOTICE = { fill: "#FEF3C7", style: { ...STYLES.body, bold: true, colour: "#92400E" } };
const SHADE = "#F2F2F7";

export class Pages {
  left = MARGIN;
  y = MARGIN;

  /** `options` are pdfkit's. */
  constructor(options) {
    this.pdf = new PDFDocument({ ...options, margin: 0, bufferPages: true, font: null });
    this.type = new Typesetter(this.pdf);
    this.width = this.pdf.page.width - 2 * MARGIN;
  }

  /** The height that is left on this page. */
  get room() {
    return this.pdf.page.height - MARGIN - FOOTER_HEIGHT - this.y;
  }

  /** Turns the page unless `height` still fits on it, and says whether it did. */
  makeRoom(height) {
    if (height <= this.room) return false;
    this.pdf.addPage();
    this.y = MARGIN;
    return true;
  }

  skip(height) {
    this.y += height;
  }

  paragraph(text, style) {
    for (const line of this.type.wrap(text, this.width, style)) {
      this.makeRoom(style.size * LINE_HEIGHT);
      this.y += this.#drawLines([line], this.left, this.y, style);
    }
  }

  /** A warning, in a coloured box. */
  notice(text) {
    const lines = this.type.wrap(text, this.width - 2 * PADDING, NOTICE.style);
    const height = lines.length * NOTICE.style.size * LINE_HEIGHT + 2 * PADDING;
    this.makeRoom(height);
    this.pdf.roundedRect(this.left, this.y, this.width, height, 4).fill(NOTICE.fill);
    this.#drawLines(lines, this.left + PADDING, this.y + PADDING, NOTICE.style);
    this.y += height + PADDING;
  }

  /** Labelled values [[label, value]], `columns` to a row. */
  facts(facts, columns, valueStyle) {
    const columnWidth = this.width / columns;
    for (let first = 0; first < facts.length; first += columns) {
      const heights = facts.slice(first, first + columns).map(([label, value], column) => {
        const x = this.left + column * columnWidth;
        const labelHeight = this.#drawLines([label], x, this.y, STYLES.label);
        const lines = this.type.wrap(value, columnWidth - PADDING, valueStyle);
        return labelHeight + this.#drawLines(lines, x, this.y + labelHeight, valueStyle);
      });
      this.y += Math.max(...heights) + PADDING;
    }
  }

  /** A titled table of short texts. The columns' `titles` are repeated on each page. */
  table({ title, titles, rows, totals }) {
    this.skip(2 * PADDING);
    this.makeRoom(STYLES.heading.size * LINE_HEIGHT + 4 * ROW_HEIGHT);
    this.paragraph(title, STYLES.heading);
    const emphasis = { bold: true, ruled: true };
    this.#drawRow(titles, emphasis);
    rows.forEach((cells, i) => {
      // The totals stay with the last row.
      if (this.makeRoom(ROW_HEIGHT * (i === rows.length - 1 ? 2 : 1))) this.#drawRow(titles, emphasis);
      this.#drawRow(cells, { shaded: i % 2 === 1, ruled: i === rows.length - 1 });
    });
    this.#drawRow(totals, { bold: true });
  }

  /** Puts a footer and the page number on every page, and resolves to the file. */
  finish(footer) {
    const { count } = this.pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      this.pdf.switchToPage(page);
      const baseline = this.pdf.page.height - MARGIN + PADDING;
      this.type.draw(footer, this.left, baseline, STYLES.label);
      this.type.draw(`${page + 1} / ${count}`, this.left + this.width, baseline, { ...STYLES.label, align: "right" });
    }
    this.pdf.end();
    return buffer(this.pdf);
  }

  /** Returns the height that the lines took. */
  #drawLines(lines, x, top, style) {
    lines.forEach((line, i) => this.type.draw(line, x, top + style.size * (1 + i * LINE_HEIGHT), style));
    return lines.length * style.size * LINE_HEIGHT;
  }

  #drawRow(cells, { bold, shaded, ruled }) {
    if (shaded) this.pdf.rect(this.left, this.y, this.width, ROW_HEIGHT).fill(SHADE);
    cells.forEach((cell, i) => {
      const right = this.left + ((i + 1) * this.width) / cells.length;
      this.type.draw(cell, right - PADDING, this.y + ROW_HEIGHT - 4, { ...STYLES.cell, bold });
    });
    this.y += ROW_HEIGHT;
    if (ruled) this.pdf.rect(this.left, this.y - 0.5, this.width, 0.5).fill(STYLES.label.colour);
  }
}
