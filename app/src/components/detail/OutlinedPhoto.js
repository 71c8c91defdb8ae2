import { StyleSheet } from "react-native";
import Svg, { Image, Path } from "react-native-svg";
import { bounds, centroid } from "../../../../core/geometry.js";
import { choicesOf } from "../../../../core/measurement.js";
import { isHandEdited, isUnchecked, openGaps } from "../../../../core/review.js";
import { boardAt } from "../../../../core/selection.js";
import { liveBoards } from "../../../../core/tally.js";
import { lengthsOf } from "../../editing/lengths";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { colors, outline } from "../../theme";
import { padRect } from "../../utils/viewport";
import { CasedPath } from "../results/CasedPath";
import { outlinesPath } from "../results/sketch";
import { MARK_OUTLINES } from "./ReviewKey";

// Shares of the bundle's size. There is more room above and below, where the buttons and the sheet overlap the photo.
const MARGIN = { x: 0.08, y: 0.2 };
const LINE_WIDTH = 1 / 300;
// The middle of a board that was split can lie on the cut.
const SEAM_PX = 2;
const ODD_LENGTH_OPACITY = 0.5;
const LIT_OPACITY = 0.6;

function viewOf({ photoWidth, photoHeight }, boards) {
  if (boards.length === 0) return { left: 0, top: 0, right: photoWidth, bottom: photoHeight };
  const box = bounds(boards.flatMap((board) => board.polygon));
  return padRect(box, MARGIN.x * (box.right - box.left), MARGIN.y * (box.bottom - box.top));
}

/** A board that no longer counts is crossed out, unless others have taken its place. */
function pathOfMarked({ polygon, deleted }, boards) {
  if (!deleted) return outlinesPath([polygon]);
  if (boardAt(boards, centroid(polygon), SEAM_PX)) return "";
  const { left, top, right, bottom } = bounds(polygon);
  return `${outlinesPath([polygon])}M${left} ${top}L${right} ${bottom}M${left} ${bottom}L${right} ${top}`;
}

/** What a reviewer should look at. */
function ReviewMarks({ measurement, lineWidth }) {
  const { boards = [], survey } = measurement;
  const marked = {
    handEdits: boards.filter(isHandEdited),
    doubts: [...boards.filter(isUnchecked), ...openGaps(survey, choicesOf(measurement), boards)],
  };
  return Object.entries(marked).map(([name, places]) => (
    <CasedPath
      key={name}
      d={places.map((place) => pathOfMarked(place, boards)).join("")}
      width={lineWidth}
      color={MARK_OUTLINES[name].color}
      dash={MARK_OUTLINES[name].dash?.map((length) => length * lineWidth)}
    />
  ));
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
 * Given `lit` boards, it marks only those.
 */
export function OutlinedPhoto({ measurement, lit }) {
  const thumbnail = usePhotoUri(measurement, "thumbnail");
  const uri = usePhotoUri(measurement, "preview") ?? thumbnail;
  const { left, top, right, bottom } = viewOf(measurement, measurement.boards ?? []);
  const lineWidth = (right - left) * LINE_WIDTH;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
      style={StyleSheet.absoluteFill}
    >
      {uri && <Image href={{ uri }} width={measurement.photoWidth} height={measurement.photoHeight} />}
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
