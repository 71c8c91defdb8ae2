import { bounds } from "../core/geometry.js";
import { orderByLayer } from "../core/numbering.js";
import { clamp, roundTo } from "../core/statistics.js";
import { markersBy } from "./boards/bundle.js";
import { fitEdges } from "./boards/edges.js";
import { findBoards, firstLookAt } from "./boards/find.js";
import { mapShape, polygonOf, sizeOf } from "./outlines/shape.js";
import { squareEnds } from "./boards/square.js";
import { judgeBoards } from "./doubts.js";
import { findMarkers } from "./markers/find.js";
import { decodePicture } from "./node/decode.js";
import { surveyFace } from "./plane/survey.js";

export { PhotoError } from "./node/photo.js";

const MODEL_VERSION = "1";

// A board that comes this close to the frame, in thicknesses, probably goes on beyond it.
const FRAME_MARGIN = 0.12;

function inPhoto(board, toPhoto, { width, height }) {
  const shape = mapShape(board.shape, toPhoto);
  const size = sizeOf(shape);
  const { left, top, right, bottom } = bounds(polygonOf(shape));
  return {
    ...board,
    ...size,
    shape,
    isCut: Math.min(left, top, width - right, height - bottom) < FRAME_MARGIN * size.thickness,
  };
}

/**
 * Finds the boards of one bundle and the plane of its end face. It needs nothing from the bundle form: core's
 * `deriveMeasurement` turns the result into widths. Throws a PhotoError for a file that cannot be read.
 *
 * (bytes) -> Promise of an analysis, as core/analysis.js defines it.
 */
export async function analysePhoto(bytes) {
  const picture = await decodePicture(bytes);
  const [firstLook, allMarkers] = await Promise.all([firstLookAt(picture), findMarkers(picture)]);
  const found = await findBoards(picture, allMarkers, firstLook);
  const { boards: fitted, edgeSpread } = fitEdges(picture, found.boards, found.lookScale);

  const frame = { ...picture.photo, focalShare: picture.focalShare };
  const toPhoto = ([x, y]) => [(x * frame.width) / picture.width, (y * frame.height) / picture.height];
  const boards = fitted.map((board) => inPhoto(board, toPhoto, frame));
  const markers = markersBy(allMarkers, fitted).map(({ id, corners }) => ({ id, corners: corners.map(toPhoto) }));
  const { markerFit, boardFit, isSteep } = surveyFace(boards, markers, frame);

  const plane = (markerFit ?? boardFit)?.plane;
  const { verdicts, warnings } = judgeBoards(boards, plane, edgeSpread);
  const outlines = boards.map(({ shape }, i) => ({
    polygon: polygonOf(squareEnds(shape, plane)).map(([x, y]) => [
      clamp(Math.round(x), 0, frame.width),
      clamp(Math.round(y), 0, frame.height),
    ]),
    confidence: roundTo(verdicts[i].confidence, 2),
    doubtful: verdicts[i].doubt !== null,
    doubt: verdicts[i].doubt,
    stack: 0,
  }));
  return {
    modelVersion: MODEL_VERSION,
    boards: orderByLayer(outlines, plane),
    survey: {
      photoWidth: frame.width,
      photoHeight: frame.height,
      markerFit,
      boardFit,
      warnings: isSteep ? [...warnings, "steep_view"] : warnings,
      stacks: boards.length > 0 ? [{ id: 0, chosen: true, thickness: 1 }] : [],
      choiceUnsure: false,
      gaps: [],
    },
  };
}
