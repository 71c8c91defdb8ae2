// Pages that are filled from the top down. All sizes are in points.
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { sum } from "../../../core/statistics.js";
import { Typesetter } from "./typesetter.js";

const MARGIN = 42;
const FOOTER_HEIGHT = 14;
const LINE_HEIGHT = 1.4;
const PADDING = 6;
const CELL_PADDING = 2;

export const ROW_HEIGHT = 12;

export const STYLES = {
  title: { size: 20, bold: true },
  heading: { size: 12, bold: true },
  figure: { size: 15, bold: true },
  strong: { size: 9, bold: true },
  body: { size: 9 },
  label: { size: 8, colour: "#5B5B60" },
  warning: { size: 9, bold: true, colour: "#92400E" },
};
const NOTICE = { fill: "#FEF3C7", style: STYLES.warning };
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

  turn() {
    this.pdf.addPage();
    this.y = MARGIN;
  }

  /** Turns the page unless `height` still fits on it. */
  makeRoom(height) {
    if (height > this.room) this.turn();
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

  /** Has `draw` fill a block of this `height`, and shrinks it by `zoom` towards its top left corner. */
  zoomed(zoom, height, draw) {
    this.makeRoom(height * zoom);
    const top = this.y;
    this.pdf.save().scale(zoom, { origin: [this.left, top] });
    draw();
    this.pdf.restore();
    this.y = top + height * zoom;
  }

  /**
   * A table's row, set flush right in columns of these `widths`. A cell is a text, or {text} with a style of its own.
   * One with `align: "left"` holds words, which shrink to fit their column.
   */
  row(cells, widths, { left = this.left, size = 8, bold, shaded, ruled } = {}) {
    if (shaded) this.pdf.rect(left, this.y, sum(widths), ROW_HEIGHT).fill(SHADE);
    let right = left;
    cells.forEach((cell, i) => {
      const { text = cell, ...style } = typeof cell === "string" ? {} : cell;
      right += widths[i];
      this.#drawCell(text, right, widths[i], { size, bold, align: "right", ...style });
    });
    this.y += ROW_HEIGHT;
    if (ruled) this.pdf.rect(left, this.y - 0.5, sum(widths), 0.5).fill(STYLES.label.colour);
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

  #drawCell(text, right, width, style) {
    const baseline = this.y + ROW_HEIGHT - 3.2;
    if (style.align === "right") return this.type.draw(text, right - CELL_PADDING, baseline, style);
    const size = style.size * Math.min(1, (width - 2 * CELL_PADDING) / this.type.widthOf(text, style));
    return this.type.draw(text, right - width + CELL_PADDING, baseline, { ...style, size });
  }

  /** Returns the height that the lines took. */
  #drawLines(lines, x, top, style) {
    lines.forEach((line, i) => this.type.draw(line, x, top + style.size * (1 + i * LINE_HEIGHT), style));
    return lines.length * style.size * LINE_HEIGHT;
  }
}
