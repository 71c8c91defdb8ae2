// Judges what the user should check: single boards, and the photo as a whole.
import { median } from "../core/statistics.js";
import { thicknessOn } from "./survey.js";

const T = globalThis.TUNE ?? {};
const MIN_CONFIDENCE = T.conf ?? 0.75;
const MAX_RECESSED = T.rec ?? 0.5;
// A board is odd when its thickness differs from the typical one by this factor.
const ODD_THICKNESS = T.odd ?? 1.25;
const MIXED_THICKNESS_SHARE = 0.15;
// Edges that are spread over more than this share of the thickness cannot be placed well.
const MAX_EDGE_SPREAD = 0.2;

/** (boards, plane, edgeSpread) -> {verdicts: [{confidence, doubtful}] in the boards' order, warnings: [code]} */
export function judgeBoards(boards, plane, edgeSpread) {
  const thicknesses = boards.map((board) => thicknessOn(board, plane));
  const typical = median(thicknesses);
  const isOdd = (i) => !boards[i].isCut && Math.abs(Math.log(thicknesses[i] / typical)) > Math.log(ODD_THICKNESS);

  const verdicts = boards.map((board, i) => {
    const confidence = Math.min(board.presence, board.wholeness, board.separateness);
    return {
      confidence,
      doubtful: confidence < MIN_CONFIDENCE || board.recessed > MAX_RECESSED || board.isCut || isOdd(i),
    };
  });
  const warnings = Object.entries({
    cut_by_frame: boards.some((board) => board.isCut),
    blurred: edgeSpread > MAX_EDGE_SPREAD,
    mixed_thickness: boards.filter((_, i) => isOdd(i)).length > Math.max(1, MIXED_THICKNESS_SHARE * boards.length),
  });
  globalThis.SPREAD = edgeSpread;
  return { verdicts, warnings: warnings.filter(([, applies]) => applies).map(([code]) => code) };
}
