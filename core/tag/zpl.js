// Writes a tag's layout as ZPL II.
import { drawLettering } from "./lettering.js";

// What the scalable font of every ZPL printer has: ASCII, Latin-1 and the en dash.
const PRINTER_FONT_TEXT = /^[ -~¡-ÿ–]*$/;
// A printer starts a QR code this far below its field's origin.
const QR_OFFSET_DOTS = 10;

const needsDrawing = (item) => item.type === "text" && !PRINTER_FONT_TEXT.test(item.text);

/** The characters whose glyph outlines `tagToZpl` needs; empty when the printer's own font will do. */
export const charactersToDraw = (layout) =>
  [...new Set(layout.items.filter(needsDrawing).flatMap((item) => [...item.text]))].join("");

/** The text of a .zpl file, to be saved as UTF-8. `glyphs` holds {advance, contours} for each of `charactersToDraw`. */
export function tagToZpl(layout, glyphs = {}) {
  const setup = ["^CI28", `^PW${layout.width}`, `^LL${layout.height}`, "^LH0,0"];
  const fields = layout.items.map((item) => (needsDrawing(item) ? drawnText(item, glyphs) : FIELDS[item.type](item)));
  return ["^XA", ...setup, ...fields.filter(Boolean), "^XZ"].join("\n");
}

const hex = (byte) => byte.toString(16).toUpperCase().padStart(2, "0");

/** After ^FH, "_" starts a byte in hex. So written, the characters that would start a command stay text. */
const fieldData = (text) => `^FH^FD${text.replace(/[\^~_\\]/g, (character) => `_${hex(character.charCodeAt(0))}`)}^FS`;

// Mode N keeps to subset B, as the layout does, so the bars are as wide as planned. Some ZPL interpreters drop a lone
// character in that mode; the automatic mode gives the same bars for it.
const code128Mode = (text) => (text.length === 1 ? "A" : "N");

const FIELDS = {
  box: ({ x, y, width, height }) => `^FO${x},${y}^GB${width},${height},${Math.min(width, height)}^FS`,
  text: ({ x, baseline, size, text }) => `^FT${x},${baseline}^A0N,${size},${size}${fieldData(text)}`,
  barcode: ({ symbology, x, y, height, moduleDots, text }) =>
    symbology === "qr"
      ? `^BY2,3,${QR_OFFSET_DOTS}^FO${x},${y - QR_OFFSET_DOTS}^BQN,2,${moduleDots}${fieldData(`MA,${text}`)}`
      : `^BY${moduleDots}^FO${x},${y}^BCN,${height},N,N,N,${code128Mode(text)}${fieldData(text)}`,
};

function drawnText(item, glyphs) {
  const bitmap = drawLettering(item, glyphs);
  if (!bitmap) return null;
  const { x, y, bytesPerRow, bytes } = bitmap;
  return `^FO${x},${y}^GFA,${bytes.length},${bytes.length},${bytesPerRow},${Array.from(bytes, hex).join("")}^FS`;
}
