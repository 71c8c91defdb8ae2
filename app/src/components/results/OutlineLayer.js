import { memo, useDeferredValue } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";
import { isUnchecked } from "../../../../core/review.js";
import { clamp } from "../../../../core/statistics.js";
import { liveBoards } from "../../../../core/tally.js";
import { choosesStacks, splitParts } from "../../editing/commands";
import { mergeCandidates } from "../../editing/mending";
import { colors, outline } from "../../theme";
import { inGroupsOf } from "./inGroupsOf";
import { BoardLabels } from "./BoardLabels";
import { CasedPath } from "./CasedPath";
import { Drawing, sizeOnScreen } from "./Drawing";
import { LeftOutStacks } from "./LeftOutStacks";
import { boardHeightOf, boardsPath, outlinesPath } from "./sketch";

const ODD_LENGTH_OPACITY = 0.55;
const DIM_OPACITY = 0.28;
// A line is at most this share of a board's height, so that thin boards are not painted over.
const LINE_SHARE = 1 / 9;
// A shape for each board is slow to build, and one for all of them is slow to change.
const BOARDS_PER_PATH = 50;

const Outlines = memo(function Outlines({ d, color, isDefault, lineWidth }) {
  return (
    <Path
      d={d}
      fill={color}
      fillOpacity={isDefault ? outline.fillOpacity : ODD_LENGTH_OPACITY}
      stroke={color}
      strokeWidth={lineWidth}
      strokeLinejoin="round"
    />
  );
});

/** `boards` includes the deleted ones, so that a deletion moves no other board into another batch. */
const LengthOutlines = memo(function LengthOutlines({ boards, lengths, lineWidth }) {
  const batches = inGroupsOf(BOARDS_PER_PATH, boards).map(liveBoards);
  return lengths.flatMap(({ lengthMm, color, isDefault }) =>
    batches.map((batch, position) => {
      const d = boardsPath(batch.filter((board) => board.lengthMm === lengthMm));
      return d ? <Outlines key={`${lengthMm}/${position}`} {...{ d, color, isDefault, lineWidth }} /> : null;
    }),
  );
});

/** Dims all but the chosen boards, which are otherwise hard to spot among hundreds. */
function Spotlight({ boards, area: { left, top, right, bottom } }) {
  const everything = `M${left} ${top}H${right}V${bottom}H${left}Z`;
  return (
    <Path
      testID="spotlight"
      d={everything + boardsPath(boards)}
      fillRule="evenodd"
      fill={colors.black}
      fillOpacity={DIM_OPACITY}
    />
  );
}

function Highlights({ state, lineWidth, area }) {
  const { tally, mode, selection } = state;
  const dash = `${3 * lineWidth} ${2 * lineWidth}`;
  // Doubts of single boards would only distract from a question about the whole bundle.
  const doubtful =
    state.question || choosesStacks(state)
      ? ""
      : boardsPath([...tally.live.filter((board) => isUnchecked(board) && !selection.includes(board)), ...tally.gaps]);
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
  const lineWidth = clamp(boardHeightOf(tally) * LINE_SHARE, 1 / scale, outline.width / scale);
  const place = { transform: [{ translateX: area.left }, { translateY: area.top }, { scale: 1 / scale }] };
  return (
    <View style={[styles.layer, sizeOnScreen(area, scale), place]} aria-hidden>
      <Drawing rect={area} area={area} scale={scale}>
        {tally.leftOut.length > 0 && (
          <LeftOutStacks
            boards={tally.leftOut}
            scale={scale}
            isOffered={state.isEditable && ["browse", "stacks"].includes(mode.name)}
          />
        )}
        <LengthOutlines boards={tally.boards} lengths={lengths} lineWidth={lineWidth} />
        <Highlights state={state} lineWidth={lineWidth} area={area} />
      </Drawing>
      {labelArea && mode.name !== "split" && !choosesStacks(state) && (
        <BoardLabels tally={labelledTally} {...{ bareId, area, labelArea, scale, format }} />
      )}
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
