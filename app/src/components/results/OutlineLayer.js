import { memo, useDeferredValue } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { clamp } from "../../../../core/statistics.js";
import { doubtfulBoards, mergeCandidates, splitParts } from "../../editing/commands";
import { colors, outline } from "../../theme";
import { BoardLabels } from "./BoardLabels";
import { CasedPath } from "./CasedPath";
import { boardHeightOf, outlinesPath } from "./sketch";

const ODD_LENGTH_OPACITY = 0.55;
const DIM_OPACITY = 0.28;
// A line is at most this share of a board's height, so that thin boards are not painted over.
const LINE_SHARE = 1 / 9;

// An edit replaces few outlines, so the path of each is written once.
const paths = new WeakMap();

function pathOf({ polygon }) {
  if (!paths.has(polygon)) paths.set(polygon, outlinesPath([polygon]));
  return paths.get(polygon);
}

const boardsPath = (boards) => boards.map(pathOf).join("");

/** One path for each length, since 500 separate shapes would be slow to build. */
const LengthOutlines = memo(function LengthOutlines({ boards, lengths, lineWidth }) {
  return lengths.map(({ lengthMm, color, isDefault }) => (
    <Path
      key={lengthMm}
      d={boardsPath(boards.filter((board) => board.lengthMm === lengthMm))}
      fill={color}
      fillOpacity={isDefault ? outline.fillOpacity : ODD_LENGTH_OPACITY}
      stroke={color}
      strokeWidth={lineWidth}
      strokeLinejoin="round"
    />
  ));
});

/** Dims all but the chosen boards, which are otherwise hard to spot among hundreds. */
function Spotlight({ boards, area: { left, top, right, bottom } }) {
  const everything = `M${left} ${top}H${right}V${bottom}H${left}Z`;
  return <Path d={everything + boardsPath(boards)} fillRule="evenodd" fill={colors.black} fillOpacity={DIM_OPACITY} />;
}

function Highlights({ state, lineWidth, area }) {
  const { tally, mode, selection } = state;
  const dash = [3 * lineWidth, 2 * lineWidth];
  const doubtful = boardsPath(doubtfulBoards(tally).filter((board) => !selection.includes(board)));
  const parts = mode.name === "split" && splitParts(state);
  const candidates = mode.name === "merge" ? mergeCandidates(tally, selection[0]) : [];
  return (
    <>
      <CasedPath d={doubtful} width={lineWidth} color={colors.warning} dash={dash} fill={colors.warning} />
      {selection.length > 0 && <Spotlight boards={[...selection, ...candidates]} area={area} />}
      <CasedPath d={boardsPath(candidates)} width={lineWidth} dash={dash} />
      <CasedPath d={parts ? outlinesPath(parts) : boardsPath(selection)} width={1.2 * lineWidth} />
    </>
  );
}

/**
 * The outlines inside `area` (photo pixels), drawn sharp for `scale`. The drawing has the size that it takes on screen
 * and is shrunk back to photo pixels, so the zoom moves it with the photo and its bitmap stays small at any zoom.
 */
export function OutlineLayer({ state, lengths, area, scale, labelArea, format }) {
  const { tally, mode } = state;
  // A label would hide the joint or crack that the chosen board is being checked for. The panel names it instead.
  const bareId = useDeferredValue(mode.name === "board" ? mode.ids[0] : null);
  // An edit can renumber hundreds of labels, which must not hold up the outlines and totals.
  const labelledTally = useDeferredValue(tally);
  const [width, height] = [area.right - area.left, area.bottom - area.top];
  const lineWidth = clamp(boardHeightOf(tally) * LINE_SHARE, 1 / scale, outline.width / scale);
  const size = { width: width * scale, height: height * scale };
  const place = { transform: [{ translateX: area.left }, { translateY: area.top }, { scale: 1 / scale }] };
  return (
    <View style={[styles.layer, size, place]} aria-hidden>
      <Svg {...size} viewBox={`${area.left} ${area.top} ${width} ${height}`}>
        <LengthOutlines boards={tally.live} lengths={lengths} lineWidth={lineWidth} />
        <Highlights state={state} lineWidth={lineWidth} area={area} />
        {labelArea && mode.name !== "split" && (
          <BoardLabels tally={labelledTally} bareId={bareId} area={labelArea} scale={scale} format={format} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: 0,
    top: 0,
    transformOrigin: "0px 0px",
    pointerEvents: "none",
    // A browser then moves the finished drawing, as the phones do, and does not paint it anew for each frame.
    ...Platform.select({ web: { willChange: "transform" } }),
  },
});
