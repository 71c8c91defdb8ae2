import { StyleSheet } from "react-native";
import Svg, { Image, Path } from "react-native-svg";
import { bounds } from "../../../../core/geometry.js";
import { liveBoards } from "../../../../core/tally.js";
import { lengthsOf } from "../../editing/lengths";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { colors, outline } from "../../theme";
import { padRect } from "../../utils/viewport";
import { LeftOutStacks } from "../results/LeftOutStacks";
import { outlinesPath } from "../results/sketch";
import { ReviewMarks } from "./ReviewMarks";

// A share of the bundle's width.
const MARGIN = 0.04;
const LINE_WIDTH = 1 / 300;
const ODD_LENGTH_OPACITY = 0.5;
const LIT_OPACITY = 0.6;

/** The bundle, and while nobody has said which boards it is, the other stacks too. */
function subjectOf({ photoWidth, photoHeight, boards = [], leftOut = [], questions }) {
  const shown = questions?.includes("which_boards") ? [...boards, ...leftOut] : boards;
  if (shown.length === 0) return { left: 0, top: 0, right: photoWidth, bottom: photoHeight };
  const box = bounds(shown.flatMap((board) => board.polygon));
  const margin = MARGIN * (box.right - box.left);
  return padRect(box, margin, margin);
}

function LengthOutlines({ measurement, lineWidth }) {
  const live = liveBoards(measurement.boards ?? []);
  return lengthsOf({ form: measurement, live }).map(({ lengthMm, color, isDefault }) => (
    <Outlines
      key={lengthMm}
      boards={live.filter((board) => board.lengthMm === lengthMm)}
      fill={color}
      fillOpacity={isDefault ? outline.fillOpacity : ODD_LENGTH_OPACITY}
      stroke={color}
      strokeWidth={lineWidth}
    />
  ));
}

function Outlines({ boards, ...paint }) {
  return <Path d={outlinesPath(boards.map((board) => board.polygon))} strokeLinejoin="round" {...paint} />;
}

/**
 * Fills its parent with the bundle's photo, framed on the boards and outlined in the colours of their lengths.
 * Given `lit` boards, it marks only those. `viewAround` widens the boards' rectangle to the one to show.
 */
export function OutlinedPhoto({ measurement, lit, viewAround = (rect) => rect }) {
  const thumbnail = usePhotoUri(measurement, "thumbnail");
  const uri = usePhotoUri(measurement, "preview") ?? thumbnail;
  const { left, top, right, bottom } = viewAround(subjectOf(measurement));
  const lineWidth = (right - left) * LINE_WIDTH;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
      style={StyleSheet.absoluteFill}
    >
      {uri && <Image href={{ uri }} width={measurement.photoWidth} height={measurement.photoHeight} />}
      {measurement.leftOut?.length > 0 && <LeftOutStacks boards={measurement.leftOut} scale={1 / lineWidth} />}
      {lit ? (
        <Outlines
          testID="lit-boards"
          boards={lit}
          fill={colors.action}
          fillOpacity={LIT_OPACITY}
          stroke={colors.onDark}
          strokeWidth={2 * lineWidth}
        />
      ) : (
        <>
          <LengthOutlines measurement={measurement} lineWidth={lineWidth} />
          <ReviewMarks measurement={measurement} lineWidth={1.5 * lineWidth} />
        </>
      )}
    </Svg>
  );
}
