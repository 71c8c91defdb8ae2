import Svg, { G, Path, Rect } from "react-native-svg";
import { outline, overlayColors, woodColors } from "../theme";

// Board widths in each layer of the drawn bundle; every layer adds up to the same.
const LAYERS = [
  [64, 92, 52, 80],
  [96, 58, 76, 58],
  [54, 72, 98, 64],
  [84, 60, 56, 88],
];
const ODD_BOARDS = { 2: overlayColors[2], 5: overlayColors[1], 10: overlayColors[5], 12: overlayColors[1] };
const [HEIGHT, GAP] = [26, 7];

const BOARDS = LAYERS.flatMap((widths, layer) =>
  widths.map((width, place) => ({
    x: GAP + widths.slice(0, place).reduce((sum, before) => sum + before + GAP, 0),
    y: GAP + layer * (HEIGHT + GAP),
    width,
  })),
);
const SIZE = { width: BOARDS.at(-1).x + BOARDS.at(-1).width + GAP, height: BOARDS.at(-1).y + HEIGHT + GAP };

// Growth rings, which open upward on some boards and downward on others.
function ringsOf({ x, y, width }, index) {
  const [edge, bow] = index % 3 === 0 ? [y, 1] : [y + HEIGHT, -1];
  const middle = x + width * (0.42 + (index % 4) * 0.05);
  const ring = (share) =>
    `M${middle - width * share} ${edge}Q${middle} ${edge + bow * HEIGHT * share * 4.4} ${middle + width * share} ${edge}`;
  return [0.13, 0.26, 0.39].map(ring).join("");
}

/** The product's picture: the end of a bundle with its boards outlined. */
export function BoardEnds({ width }) {
  return (
    <Svg
      width={width}
      height={(width * SIZE.height) / SIZE.width}
      viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
      aria-hidden
    >
      {BOARDS.map((board, index) => {
        const shape = { ...board, height: HEIGHT, rx: 3 };
        return (
          <G key={index}>
            <Rect {...shape} fill={woodColors.faces[(index * 3 + (index >> 2)) % woodColors.faces.length]} />
            <Path d={ringsOf(board, index)} fill="none" stroke={woodColors.grain} strokeOpacity={0.45} />
            <Rect {...shape} fill="none" stroke={ODD_BOARDS[index] ?? overlayColors[0]} strokeWidth={outline.width} />
          </G>
        );
      })}
    </Svg>
  );
}
