import { memo } from "react";
import { G, Path, Text, TSpan } from "react-native-svg";
import { bounds, centroid } from "../../../../core/geometry.js";
import { clamp } from "../../../../core/statistics.js";
import { widthEntry } from "../../../../core/units.js";
import { colors, svgFontFamily } from "../../theme";
import { encloses, padRect } from "../../utils/viewport";
import { Drawing } from "./Drawing";
import { boardHeightOf } from "./sketch";

// Sizes are in points, and widths of text in font sizes.
const FONT_SIZE = { min: 7, max: 13, perBoardHeight: 0.6 };
const CHARACTER_WIDTH = 0.56;
// On a board lower than this a label is only its number, so that the wood still shows.
const DETAILED_BOARD_HEIGHT = 14;
// How far the longest label reaches from its middle.
const LABEL_REACH = { x: 120, y: 10 };

// An edit replaces few outlines, so each is measured once.
const places = new WeakMap();

function placeOf({ polygon }) {
  if (!places.has(polygon)) {
    const [x, y] = centroid(polygon).map(Math.round);
    const { left, right } = bounds(polygon);
    places.set(polygon, { x, y, width: right - left });
  }
  return places.get(polygon);
}

const overlapOf = (a, b) => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

/** The most that fits on the board: its number, then its width, its unit and an odd length. */
function sizeText(board, { room, format, form: { defaultLengthMm, units } }) {
  const width = format.width(board.widthMm);
  const widths = [width, widthEntry(board.widthMm, units, format.language)];
  const choices =
    board.lengthMm === defaultLengthMm ? widths : [`${width} × ${format.length(board.lengthMm)}`, ...widths];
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

/** The numbers of the boards inside `labelArea`, but for `bareId`, at a readable size for `scale`. `area` is their layer's. */
export const BoardLabels = memo(function BoardLabels({ tally, bareId, area, labelArea, scale, format }) {
  const { form, live } = tally;
  const boardHeight = boardHeightOf(tally) * scale;
  const points = clamp(boardHeight * FONT_SIZE.perBoardHeight, FONT_SIZE.min, FONT_SIZE.max);
  const fontSize = points / scale;

  const labels = live.flatMap((board) => {
    const { x, y, width } = placeOf(board);
    if (board.id === bareId || !encloses(labelArea, { left: x, right: x, top: y, bottom: y })) return [];
    const context = { room: width / fontSize, format, form };
    const size = boardHeight >= DETAILED_BOARD_HEIGHT ? sizeText(board, context) : "";
    return { id: board.id, x, y, number: String(board.index), size };
  });

  const rect = overlapOf(area, padRect(labelArea, LABEL_REACH.x / scale, LABEL_REACH.y / scale));
  return (
    <Drawing rect={rect} area={area} scale={scale}>
      <G fill={colors.onDark} fontFamily={svgFontFamily} fontSize={fontSize} fontWeight="700" textAnchor="middle">
        <Path d={labels.map((label) => platePath(label, fontSize)).join("")} fill={colors.smoke} />
        {labels.map(({ id, ...label }) => (
          <Label key={id} {...label} fontSize={fontSize} />
        ))}
      </G>
    </Drawing>
  );
});
