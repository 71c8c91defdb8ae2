// What is said once for the photo, and not of each board.
import { thicknessOn } from "../plane/survey.js";
import { median } from "../../core/statistics.js";

// A board is odd when its thickness differs from the typical one by this factor.
const ODD_THICKNESS = 1.25;
const MIXED_THICKNESS_SHARE = 0.15;
const RECESSED_SHARE = 0.03;
// Edges that are spread over more than this share of the thickness cannot be placed well.
const MAX_EDGE_SPREAD = 0.12;

// Where more of the boards are doubtful than this share, the total is seldom right.
const MAX_DOUBTFUL_SHARE = 1 / 3;

/** (the bundle's boards) -> whether so many are doubtful that the user should judge the photo as a whole. */
export const isHardToRead = (boards) => boards.filter(({ doubt }) => doubt).length > MAX_DOUBTFUL_SHARE * boards.length;

/** (the bundle's boards) -> whether so many are recessed that it is said once for the photo. */
export const areManyRecessed = (boards) =>
  boards.filter((board) => board.recessed > 0).length > Math.max(1, RECESSED_SHARE * boards.length);

/** (the bundle's boards, {plane, edgeSpread, isSteep}) -> the codes of its warnings. */
export function warningsOn(boards, { plane, edgeSpread, isSteep }) {
  const thicknesses = boards.filter((board) => !board.isCut).map((board) => thicknessOn(board, plane));
  const typical = median(thicknesses);
  const odd = thicknesses.filter((thickness) => Math.abs(Math.log(thickness / typical)) > Math.log(ODD_THICKNESS));
  const warnings = {
    cut_by_frame: boards.some((board) => board.isCut),
    blurred: edgeSpread > MAX_EDGE_SPREAD,
    mixed_thickness: odd.length > Math.max(1, MIXED_THICKNESS_SHARE * boards.length),
    recessed_ends: areManyRecessed(boards),
    steep_view: isSteep,
  };
  return Object.keys(warnings).filter((code) => warnings[code]);
}
