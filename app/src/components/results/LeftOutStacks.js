import { memo } from "react";
import { Circle, G, Path } from "react-native-svg";
import { centroid, distance } from "../../../../core/geometry.js";
import { mean, minBy } from "../../../../core/statistics.js";
import { liveBoards } from "../../../../core/tally.js";
import { colors } from "../../theme";
import { boardsPath } from "./sketch";

// In points.
const BADGE = { radius: 14, arm: 7 };

/** The middle of the board that lies nearest to the stack's own, so that a tap there is sure to meet the stack. */
function middleOf(boards) {
  const middles = boards.map((board) => centroid(board.polygon));
  const centre = [0, 1].map((k) => mean(middles.map((point) => point[k])));
  return minBy(middles, (point) => distance(point, centre));
}

function Plus({ at: [x, y], scale }) {
  const { radius, arm } = BADGE;
  return (
    <G transform={`translate(${x} ${y}) scale(${1 / scale})`} stroke={colors.onDark} strokeWidth={2} testID="left-out">
      <Circle r={radius} fill={colors.smoke} />
      <Path d={`M${-arm} 0H${arm}M0 ${-arm}V${arm}`} strokeLinecap="round" />
    </G>
  );
}

const haveSameBoards = (before, after) =>
  before.scale === after.scale &&
  before.isOffered === after.isOffered &&
  before.boards.length === after.boards.length &&
  before.boards.every((board, i) => board === after.boards[i]);

/** The boards that are not counted, veiled, inside a Drawing. Each stack has a plus while a tap would take it in. */
export const LeftOutStacks = memo(function LeftOutStacks({ boards, scale, isOffered }) {
  const live = liveBoards(boards);
  const stacks = isOffered ? [...new Set(live.map((board) => board.stack))] : [];
  return (
    <>
      <Path
        d={boardsPath(live)}
        fill={colors.black}
        fillOpacity={0.4}
        stroke={colors.onDark}
        strokeOpacity={0.55}
        strokeWidth={1 / scale}
      />
      {stacks.map((stack) => (
        <Plus key={stack} at={middleOf(live.filter((board) => board.stack === stack))} scale={scale} />
      ))}
    </>
  );
}, haveSameBoards);
