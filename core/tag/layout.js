// A bundle tag, 4 x 6 in, as data. The preview and the ZPL file are both drawn from it.
// It is laid out in the dots of a 203 dpi printer, and then enlarged for a finer one.
import { formatNumber } from "../numbers.js";
import { isUnsubmitted } from "../rights.js";
import { minBy, sum } from "../statistics.js";
import { liveBoards, tallyOf } from "../tally.js";
import { bundleThickness, formatAmount, gridLabels, otherUnits } from "../tally-text.js";
import { TEXTS } from "../texts/index.js";
import { formatWidth } from "../units.js";
import { layoutBarcode } from "./barcode.js";

/** The printers' resolutions, in dots to the inch. */
export const TAG_DPIS = [203, 300];

const WIDTH = 812;
const HEIGHT = 1218;
const MARGIN = 40;
const GUTTER = 24;
const FULL = { x: MARGIN, width: WIDTH - 2 * MARGIN };
const LEFT = { x: MARGIN, width: (FULL.width - GUTTER) / 2 };
const RIGHT = { x: MARGIN + LEFT.width + GUTTER, width: LEFT.width };
const WIDE = { x: MARGIN, width: 480 };
const NARROW = { x: MARGIN + WIDE.width + GUTTER, width: FULL.width - WIDE.width - GUTTER };
const LABEL_SIZE = 24;
const LABEL_GAP = 28;
// Where the baseline lies in a line's height.
const ASCENT = 0.82;
// The space for pieces by length, and the largest type in it.
const LENGTHS = { y: 726, height: 132, size: 40 };

/**
 * (measurement with boards, language, {millName, dpi}) -> {width, height, items}, in dots. An item is a filled "box",
 * a "barcode" (see `layoutBarcode`) or a "text" {x, y, baseline, size, width, text}, sized to fit its width.
 */
export function layoutTag(measurement, language, { millName = "", dpi = TAG_DPIS[0] } = {}) {
  const { bundleCode, species, grade, lumberType, boards, units, createdAt, warnings = [] } = measurement;
  const { terms, lumberTypes, statuses, tallyRules } = TEXTS[language];
  const tally = tallyOf(boards, measurement);
  const measuredWidths = [...new Set(liveBoards(boards).map((board) => board.widthMm))].sort((a, b) => a - b);
  const widths = tally.rule === "nominal" ? tally.grid.columns.map(({ column }) => column) : measuredWidths;
  const date = createdAt ? new Intl.DateTimeFormat(language, DATE_STYLE).format(new Date(createdAt)) : "";
  const marks = [isUnsubmitted(measurement) && statuses.draft, warnings.includes("no_reference") && terms.noReference];

  const items = [
    ...textBlock(WIDE, 30, 36, millName),
    ...textBlock(NARROW, 34, 30, date),
    rule(74),
    ...field(FULL, 88, 96, terms.bundleCode, bundleCode),
    ...field(FULL, 218, 60, terms.species, species),
    ...field(LEFT, 316, 40, terms.lumberType, lumberTypes[lumberType]),
    ...(grade ? field(RIGHT, 316, 40, terms.grade, grade) : []),
    ...field(LEFT, 396, 44, terms.thickness, bundleThickness(measurement, language)),
    ...field(
      RIGHT,
      396,
      44,
      terms.width,
      range(widths, (mm) => formatWidth(mm, units, language)),
    ),
    rule(482),
    ...field(WIDE, 498, 92, units === "metric" ? terms.volume : terms.boardFeet, formatAmount(tally, units, language)),
    ...field(NARROW, 498, 92, terms.pieces, formatNumber(tally.pieces, language)),
    ...textBlock(FULL, 630, 32, `${formatAmount(tally, otherUnits(units), language)} · ${tallyRules[tally.rule]}`),
    rule(678),
    ...textBlock(FULL, LENGTHS.y - 32, LABEL_SIZE, terms.piecesByLength),
    ...piecesByLength(tally.grid, measurement, language),
    rule(866),
    ...textBlock(FULL, 878, 44, marks.filter(Boolean).join(" · ").toLocaleUpperCase(language)),
  ];

  const scale = dpi / TAG_DPIS[0];
  const barcode = layoutBarcode(bundleCode, enlarged({ x: 0, y: 926, width: WIDTH, height: 280 }, scale), scale);
  return {
    ...enlarged({ width: WIDTH, height: HEIGHT }, scale),
    items: [...items.map((item) => enlarged(item, scale)), barcode],
  };
}

const DATE_STYLE = { year: "numeric", month: "short", day: "numeric" };

const enlarged = (item, scale) =>
  Object.fromEntries(
    Object.entries(item).map(([key, value]) => [key, typeof value === "number" ? Math.round(value * scale) : value]),
  );

const rule = (y) => ({ type: "box", ...FULL, y, height: 4 });

const field = (column, y, size, label, value) => [
  ...textBlock(column, y, LABEL_SIZE, label),
  ...textBlock(column, y + LABEL_GAP, size, value),
];

/** Such as "12 × 8 ft" for each length, in as many columns as leave the type largest. */
function piecesByLength(grid, measurement, language) {
  const { length } = gridLabels(grid, measurement, language);
  const texts = grid.rows.map((row) => `${formatNumber(row.pieces, language)} × ${length(row.lengthMm)}`);
  const ems = Math.max(...texts.map(emsOf));
  const layouts = texts.map((_, i) => {
    const [columns, lines] = [i + 1, Math.ceil(texts.length / (i + 1))];
    const [step, lineHeight] = [(FULL.width + GUTTER) / columns, Math.min(LENGTHS.height / lines, 1.1 * LENGTHS.size)];
    return { lines, step, lineHeight, size: Math.floor(Math.min(lineHeight / 1.1, (step - GUTTER) / ems)) };
  });
  const { lines, step, lineHeight, size } = minBy(layouts, (layout) => -layout.size) ?? {};
  return texts.flatMap((text, i) => {
    const column = { x: MARGIN + Math.floor(i / lines) * step, width: step - GUTTER };
    return textBlock(column, LENGTHS.y + (i % lines) * lineHeight, size, text);
  });
}

/** "90–257 mm" for ascending sizes, naming a shared unit once. */
function range(sizes, format) {
  if (sizes.length < 2) return sizes.map(format).join("");
  const [low, high] = [sizes[0], sizes.at(-1)].map(format);
  const unit = high.slice(high.lastIndexOf(" "));
  return /\p{L}/u.test(unit) && low.endsWith(unit) ? `${low.slice(0, -unit.length)}–${high}` : `${low} – ${high}`;
}

// Upper bounds on character widths, in ems, that hold for the printer's font, ours and a phone's.
const CHARACTER_WIDTHS = [
  [/[ .,:;'!|ijlI]/, 0.32],
  [/[MWmw@%ЖМФШЩЫЮжмфшщыю\u2e80-\u{10ffff}]/u, 1],
  [/\p{Lu}/u, 0.76],
  [/./u, 0.62],
];

const emsOf = (text) => sum([...text].map((character) => CHARACTER_WIDTHS.find(([kind]) => kind.test(character))[1]));

/** Text in a space `height` high: on one line, shrunk to fit, or on two where that lets it be larger. */
function textBlock({ x, width }, y, height, rawText) {
  const text = rawText.replace(/\s+/g, " ").trim();
  if (!text) return [];
  const sizeFor = (lines) => Math.floor(Math.min(height / lines.length, ...lines.map((line) => width / emsOf(line))));
  const lines = minBy([[text], halves(text)], (candidate) => -sizeFor(candidate));
  const size = sizeFor(lines);
  return lines.map((line, i) => {
    const top = y + i * size;
    return { type: "text", x, y: top, baseline: Math.round(top + size * ASCENT), size, width, text: line };
  });
}

/** Breaks text at the space nearest its middle, or at the middle itself when no space is near. */
function halves(text) {
  const characters = [...text];
  const middle = Math.ceil(characters.length / 2);
  const nearSpaces = [...characters.keys()].filter((i) => characters[i] === " " && Math.abs(i - middle) < middle / 3);
  const cut = minBy(nearSpaces, (i) => Math.abs(i - middle)) ?? middle;
  return [characters.slice(0, cut), characters.slice(cut)].map((part) => part.join("").trim());
}
