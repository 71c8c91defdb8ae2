import JsBarcode from "jsbarcode";
import qrcode from "qrcode-generator";

// Printable ASCII, less ">", which printers take as the start of a Code 128 command.
const CODE_128_TEXT = /^[ -=?-~]+$/;
// Modules of white that a scanner needs on each side.
const QUIET_ZONE = { code128: 10, qr: 4 };
// In dots. At 203 dpi a bar of one dot does not scan reliably; ZPL allows modules of up to 10.
const MODULE_DOTS = { min: 2, code128: 5, qr: 10 };

/**
 * The barcode for some text, centred in a box {x, y, width, height}: Code 128, or QR for text that won't fit it.
 * `scale` is the printer's resolution over 203 dpi.
 * -> {type, symbology: "code128" | "qr", text, x, y, width, height, moduleDots, path (SVG path data)}
 */
export function layoutBarcode(text, box, scale) {
  const { symbology, rows, moduleDots, rowDots } = code128(text, box, scale) ?? qr(text, box);
  const [width, height] = [rows[0].length * moduleDots, rows.length * rowDots];
  const [x, y] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2].map(Math.round);
  const bars = rows.flatMap((row, i) =>
    [...row.matchAll(/1+/g)].map((run) => {
      const barWidth = run[0].length * moduleDots;
      return `M${x + run.index * moduleDots} ${y + i * rowDots}h${barWidth}v${rowDots}h${-barWidth}z`;
    }),
  );
  return { type: "barcode", symbology, text, x, y, width, height, moduleDots, path: bars.join("") };
}

const largestModule = (symbology, modules, room, scale = 1) =>
  Math.min(Math.floor(MODULE_DOTS[symbology] * scale), Math.floor(room / (modules + 2 * QUIET_ZONE[symbology])));

function code128(text, box, scale) {
  if (!CODE_128_TEXT.test(text)) return null;
  const encoded = {};
  JsBarcode(encoded, text, { format: "CODE128B" });
  const bars = encoded.encodings[0].data;
  const moduleDots = largestModule("code128", bars.length, box.width, scale);
  if (moduleDots < MODULE_DOTS.min) return null;
  return { symbology: "code128", rows: [bars], moduleDots, rowDots: Math.round(box.height * 0.7) };
}

function qr(text, box) {
  const code = qrcode(0, "M");
  // The library takes one character for each byte.
  const utf8 = encodeURIComponent(text).replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  code.addData(utf8);
  code.make();
  const indexes = Array.from({ length: code.getModuleCount() }, (_, i) => i);
  const rows = indexes.map((row) => indexes.map((column) => Number(code.isDark(row, column))).join(""));
  const moduleDots = largestModule("qr", rows.length, box.height);
  return { symbology: "qr", rows, moduleDots, rowDots: moduleDots };
}
