import { G } from "react-native-svg";
import { bounds, centroid } from "../../../../core/geometry.js";
import { choicesOf } from "../../../../core/measurement.js";
import { isHandEdited, isUnchecked, openGaps } from "../../../../core/review.js";
import { boardAt } from "../../../../core/selection.js";
import { padRect } from "../../utils/viewport";
import { CasedPath } from "../results/CasedPath";
import { outlinesPath } from "../results/sketch";
import { MARK_OUTLINES } from "./ReviewKey";

// The middle of a board that was split can lie on the cut.
const SEAM_PX = 2;
// In line widths.
const FRAME_GAP = 4;

/** A board that no longer counts is crossed out, unless others have taken its place. */
function pathOfMarked({ polygon, deleted }, boards) {
  if (!deleted) return outlinesPath([polygon]);
  if (boardAt(boards, centroid(polygon), SEAM_PX)) return "";
  const { left, top, right, bottom } = bounds(polygon);
  return `${outlinesPath([polygon])}M${left} ${top}L${right} ${bottom}M${left} ${bottom}L${right} ${top}`;
}

/** A question is about the whole bundle, so all of it is framed. */
function framePath(boards, gap) {
  const { left, top, right, bottom } = padRect(bounds(boards.flatMap((board) => board.polygon)), gap, gap);
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

/** What a reviewer should look at, inside the photo's SVG. */
export function ReviewMarks({ measurement, lineWidth }) {
  const { boards = [], survey, questions } = measurement;
  const pathOf = (places) => places.map((place) => pathOfMarked(place, boards)).join("");
  const paths = {
    handEdits: pathOf(boards.filter(isHandEdited)),
    doubts: pathOf([...boards.filter(isUnchecked), ...openGaps(survey, choicesOf(measurement), boards)]),
    questions: questions?.length > 0 && boards.length > 0 ? framePath(boards, FRAME_GAP * lineWidth) : "",
  };
  return Object.entries(paths).map(([name, d]) => {
    const { color, dash, weight = 1 } = MARK_OUTLINES[name];
    return d ? (
      <G key={name} testID={`photo-${name}`}>
        <CasedPath d={d} width={weight * lineWidth} color={color} dash={dash?.map((length) => length * lineWidth)} />
      </G>
    ) : null;
  });
}
