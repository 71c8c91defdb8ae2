// Every board, in blocks side by side as in a newspaper.
import { countBoards } from "../../../core/tally.js";
import { amountParts, gridLabels } from "../../../core/tally-text.js";
import { TEXTS } from "../../../core/texts/index.js";
import { formatNumber } from "../../../core/numbers.js";
import { formatLength, unitSymbol, widthEntry } from "../../../core/units.js";
import { ROW_HEIGHT, STYLES } from "./pages.js";

const BLOCKS = 3;
const BLOCK_GAP = 14;
const SIZE = 7;
// One board is a few thousandths of a cubic metre.
const VOLUME_DECIMALS = 4;

/** Each column is {title, unit, share (of a block's width), textOf(counted board)}. */
function columnsOf(measurement, language) {
  const { terms } = TEXTS[language];
  const { tally, units } = measurement;
  const labels = gridLabels(tally.grid, measurement, language);
  const marked = (mark, isMarked, text) => (isMarked ? `${mark} ${text}` : text);
  const columns = [
    { title: terms.number, share: 2, textOf: ({ board }) => marked("+", board.source === "manual", `${board.index}`) },
    {
      title: terms.width,
      unit: unitSymbol("width", units, language),
      share: 3.4,
      textOf: ({ board }) => marked("*", board.widthTyped, widthEntry(board.widthMm, units, language)),
    },
    { title: terms.length, share: 3.6, textOf: ({ board }) => formatLength(board.lengthMm, units, language) },
    tally.rule !== "measured" && {
      title: terms.counted,
      unit: labels.unit,
      share: 3,
      textOf: ({ column }) => labels.column(column),
    },
    {
      title: "",
      unit: amountParts(tally, units, language).symbol,
      share: 2.6,
      textOf: (counted) =>
        units === "metric"
          ? formatNumber(counted.volumeM3, language, VOLUME_DECIMALS)
          : amountParts(counted, units, language).number,
    },
  ];
  return columns.filter(Boolean);
}

/** Draws the list from where the page stands, over as many pages as it takes. */
export function drawBoardList(pages, measurement, language) {
  const { terms } = TEXTS[language];
  const columns = columnsOf(measurement, language);
  const blockWidth = (pages.width - (BLOCKS - 1) * BLOCK_GAP) / BLOCKS;
  const shares = columns.reduce((total, { share }) => total + share, 0);
  const widths = columns.map(({ share }) => (blockWidth * share) / shares);
  const waiting = countBoards(measurement.boards, measurement);

  pages.makeRoom(10 * ROW_HEIGHT);
  pages.paragraph(terms.boards, STYLES.heading);
  const key = [
    waiting.some(({ board }) => board.widthTyped) && terms.typedWidthNotice,
    waiting.some(({ board }) => board.source === "manual") && terms.addedBoardNotice,
  ].filter(Boolean);
  if (key.length > 0) pages.paragraph(key.join("    "), STYLES.label);

  while (waiting.length > 0) {
    const top = pages.y;
    const perBlock = Math.min(Math.floor(pages.room / ROW_HEIGHT) - 2, Math.ceil(waiting.length / BLOCKS));
    for (let block = 0; block < BLOCKS && waiting.length > 0; block++) {
      pages.y = top;
      const place = { left: pages.left + block * (blockWidth + BLOCK_GAP), size: SIZE };
      pages.row(
        columns.map(({ title }) => title),
        widths,
        { ...place, bold: true },
      );
      pages.row(
        columns.map(({ unit = "" }) => unit),
        widths,
        { ...place, ruled: true },
      );
      waiting.splice(0, perBlock).forEach((counted, i) => {
        pages.row(
          columns.map(({ textOf }) => textOf(counted)),
          widths,
          { ...place, shaded: i % 2 === 1 },
        );
      });
    }
    if (waiting.length > 0) pages.turn();
  }
}
