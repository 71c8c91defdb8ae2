// A bundle tag, 4 x 6 in at 203 dpi, as data. The preview and the ZPL file are both drawn from it. Sizes are in dots.
import { formatNumber } from "../numbers.js";
import { minBy, sum } from "../statistics.js";
import { tallyByLength, tallyByWidth } from "../tally.js";
import { TEXTS } from "../texts/index.js";
import { formatBoardFeet, formatLength, formatThickness, formatVolume, formatWidth } from "../units.js";
import { layoutBarcode } from "./barcode.js";

const WIDTH = 812;
const HEIGHT = 1218;
const MARGIN = 40;
const GUTTER = 24;
const FULL = { x: MARGIN, width: WIDTH - 2 * MARGIN };
const LEFT = { x: MARGIN, width: (FULL.width - GUTTER) / 2 };
const RIGHT = { x: MARGIN + LEFT.width + GUTTER, width: LEFT.width };
const LABEL_SIZE = 26;
const LABEL_GAP = 34;
// Where the baseline lies in a line's height.
const ASCENT = 0.82;

/**
 * (measurement with boards and totals, language) -> {width, height, items}. An item is a filled "box",
 * a "barcode" (see `layoutBarcode`) or a "text" {x, y, baseline, size, width, text}, sized to fit its width.
 */
export function layoutTag(measurement, language) {
  const { bundleCode, species, grade, lumberType, boards, thicknessMm, units } = measurement;
  const { terms, lumberTypes } = TEXTS[language];
  const sized = (format) => (mm) => format(mm, units, language);
  const widths = tallyByWidth(boards, thicknessMm).map((row) => row.widthMm);
  const lengths = tallyByLength(boards, thicknessMm).map((row) => row.lengthMm);

  const items = [
    ...field(FULL, 40, 110, terms.bundleCode, bundleCode),
    rule(196),
    ...field(FULL, 216, 76, terms.species, species),
    ...field(LEFT, 344, 48, terms.lumberType, lumberTypes[lumberType]),
    ...(grade ? field(RIGHT, 344, 48, terms.grade, grade) : []),
    rule(444),
    ...field(LEFT, 464, 48, terms.thickness, sized(formatThickness)(thicknessMm)),
    ...field(RIGHT, 464, 48, terms.width, range(widths, sized(formatWidth))),
    ...field(FULL, 564, 48, terms.length, range(lengths, sized(formatLength))),
    rule(664),
    ...field(LEFT, 684, 72, terms.pieces, formatNumber(measurement.boardCount, language)),
    ...field(RIGHT, 684, 72, terms.volume, formatVolume(measurement.volumeM3, language)),
    ...textBlock(RIGHT, 794, 36, formatBoardFeet(measurement.boardFeet, language)),
    rule(846),
    layoutBarcode(bundleCode, { x: 0, y: 856, width: WIDTH, height: 340 }),
  ];
  return { width: WIDTH, height: HEIGHT, items };
}

const rule = (y) => ({ type: "box", ...FULL, y, height: 4 });

const field = (column, y, size, label, value) => [
  ...textBlock(column, y, LABEL_SIZE, label),
  ...textBlock(column, y + LABEL_GAP, size, value),
];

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
