import { MARKER_SIDE_MM } from "../../core/limits.js";
import { project, scalePlane } from "../../core/plane.js";
import { median } from "../../core/statistics.js";
import { mapShape, sizeOf } from "../outlines/shape.js";
import { fitPoses } from "./fit.js";
import { meanSideOf } from "./marker-terms.js";
import { planeOf, tiltOf } from "./pose.js";

// Markers whose distances from the camera differ by more than this share cannot both be flush with the face.
const MAX_MARKER_DISAGREEMENT = 0.02;
const STEEP_VIEW_RADIANS = (35 * Math.PI) / 180;

/** (board, plane) -> its thickness in the plane's unit. */
export const thicknessOn = (board, plane) => sizeOf(mapShape(board.shape, (point) => project(plane, point))).thickness;

function markerWarnings({ pose, depthsMm }) {
  if (depthsMm.length === 1) return ["one_marker"];
  return Math.abs(depthsMm[0] - depthsMm[1]) > MAX_MARKER_DISAGREEMENT * pose.distance ? ["markers_disagree"] : [];
}

/**
 * Works out both ways of scaling the photo, so that the form can choose between them later.
 * (boards, markers, {width, height, focalShare}) -> {markerFit, boardFit, isSteep}; see `analysePhoto` for the fits.
 */
export function surveyFace(boards, markers, frame) {
  const { byBoards, byMarkers } = fitPoses(boards, markers, frame);
  const unscaled = planeOf(byBoards);
  const whole = boards.filter((board) => !board.isCut);
  const typical = whole.length > 0 ? whole : boards;
  return {
    markerFit: byMarkers && {
      plane: planeOf(byMarkers.pose),
      scalePxPerMm: meanSideOf(markers.map(({ corners }) => corners)) / MARKER_SIDE_MM,
      warnings: markerWarnings(byMarkers),
    },
    boardFit:
      boards.length === 0
        ? null
        : {
            plane: scalePlane(unscaled, 1 / median(typical.map((board) => thicknessOn(board, unscaled)))),
            thicknessPx: median(typical.map((board) => board.thickness)),
          },
    isSteep: tiltOf(byMarkers?.pose ?? byBoards) > STEEP_VIEW_RADIANS,
  };
}
