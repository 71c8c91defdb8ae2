import { memo } from "react";
import { G, Path, Text, TSpan } from "react-native-svg";
import { bounds, centroid } from "../../../../core/geometry.js";
import { clamp } from "../../../../core/statistics.js";
import { colors, svgFontFamily } from "../../theme";
import { encloses } from "../../utils/viewport";
import { boardHeightOf } from "./sketch";

// Sizes are in points, and widths of text in font sizes.
const FONT_SIZE = { min: 7, max: 13, perBoardHeight: 0.6 };
const CHARACTER_WIDTH = 0.56;
// On a board lower than this a label is only its number, so that the wood still shows.
const DETAILED_BOARD_HEIGHT = 26;

/** The most that fits on the board: its number, then its width, then an odd length. */
function sizeText(board, { room, format, defaultLengthMm }) {
  const width = format.width(board.widthMm);
  const choices = board.lengthMm === defaultLengthMm ? [width] : [`${width} × ${format.length(board.lengthMm)}`, width];
  return choices.find((text) => (`${board.index}${text}`.length + 3) * CHARACTER_WIDTH < room) ?? "";
}

function platePath({ x, y, number, size }, fontSize) {
  const length = (number.length + (size ? size.length + 1.5 : -0.5)) * CHARACTER_WIDTH * fontSize;
  const radius = 0.6 * fontSize;
  const cap = (rise) => `a${radius} ${radius} 0 0 1 0 ${rise}`;
  return `M${x - length / 2} ${y - radius}h${length}${cap(2 * radius)}h${-length}${cap(-2 * radius)}Z`;
}

const Label = memo(function Label({ x, y, number, size, fontSize }) {
  return (
    <Text x={x} y={y + 0.35 * fontSize} testID="board-label">
      {number}
      {size ? <TSpan fontWeight="400">{` · ${size}`}</TSpan> : null}
    </Text>
  );
});

/** The numbers of the boards inside `area`, but for `bareId`, drawn in photo pixels at a readable size for `scale`. */
export const BoardLabels = memo(function BoardLabels({ tally, bareId, area, scale, format }) {
  const { form, live } = tally;
  const boardHeight = boardHeightOf(tally) * scale;
  const points = clamp(boardHeight * FONT_SIZE.perBoardHeight, FONT_SIZE.min, FONT_SIZE.max);
  const fontSize = points / scale;

  const labels = live.flatMap((board) => {
    const [x, y] = centroid(board.polygon).map(Math.round);
    if (board.id === bareId || !encloses(area, { left: x, right: x, top: y, bottom: y })) return [];
    const { left, right } = bounds(board.polygon);
    const context = { room: (right - left) / fontSize, format, defaultLengthMm: form.defaultLengthMm };
    const size = boardHeight >= DETAILED_BOARD_HEIGHT ? sizeText(board, context) : "";
    return { id: board.id, x, y, number: String(board.index), size };
  });

  return (
    <G fill={colors.onDark} fontFamily={svgFontFamily} fontSize={fontSize} fontWeight="700" textAnchor="middle">
      <Path d={labels.map((label) => platePath(label, fontSize)).join("")} fill={colors.smoke} />
      {labels.map(({ id, ...label }) => (
        <Label key={id} {...label} fontSize={fontSize} />
      ))}
    </G>
  );
});
