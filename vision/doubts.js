// Judges what the user should check: single boards, and the photo as a whole.
import { median } from "../core/statistics.js";
import { confidenceOf } from "./boards/segment.js";
import { thicknessOn } from "./plane/survey.js";

// High, because two networks that agree are surer than they are right.
const MIN_CONFIDENCE = 0.97;
const MAX_RECESSED = 0.5;
// A board is odd when its thickness differs from the typical one by this factor.
const ODD_THICKNESS = 1.25;
const MIXED_THICKNESS_SHARE = 0.15;
// Edges that are spread over more than this share of the thickness cannot be placed well.
const MAX_EDGE_SPREAD = 0.12;

/** (boards, plane, edgeSpread) -> {verdicts: [{confidence, doubt}] in the boards' order, warnings: [code]} */
export function judgeBoards(boards, plane, edgeSpread) {
  const thicknesses = boards.map((board) => thicknessOn(board, plane));
  const typical = median(thicknesses);
  const isOdd = (i) => !boards[i].isCut && Math.abs(Math.log(thicknesses[i] / typical)) > Math.log(ODD_THICKNESS);

  const verdicts = boards.map((board, i) => {
    const confidence = confidenceOf(board);
    if (board.recessed > MAX_RECESSED || board.isCut) return { confidence, doubt: "width" };
    return { confidence, doubt: confidence < MIN_CONFIDENCE || isOdd(i) ? "maybe_none" : null };
  });
  const warnings = Object.entries({
    cut_by_frame: boards.some((board) => board.isCut),
    blurred: edgeSpread > MAX_EDGE_SPREAD,
    mixed_thickness: boards.filter((_, i) => isOdd(i)).length > Math.max(1, MIXED_THICKNESS_SHARE * boards.length),
  });
  return { verdicts, warnings: warnings.filter(([, applies]) => applies).map(([code]) => code) };
}
