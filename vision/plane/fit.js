// Finds the camera's pose by least squares. Boards say that their faces are level, their ends upright and their
// thickness even. Markers say that they are 100 mm squares, nearly in the face's plane.
import { centroid, distance } from "../../core/geometry.js";
import { MARKER_SIDE_MM } from "../../core/limits.js";
import { invertPlane, project } from "../../core/plane.js";
import { mean, median, sum } from "../../core/statistics.js";
import { mapShape, sizeOf } from "../outlines/shape.js";
import { forgiving, leastSquares } from "./least-squares.js";
import { planeOf, rotationOf } from "./pose.js";

// A phone's main camera: 26 mm on a full frame.
const USUAL_FOCAL_SHARE = 0.6;
// How far each thing is expected to stray: one standard deviation.
const EXPECTED = {
  knownFocal: 0.02,
  guessedFocal: 0.15,
  tilt: 0.35,
  faceSlope: 0.012,
  endLean: 0.3,
  thickness: 0.05,
  markerLean: 0.025,
  markerDepthMm: 3,
  cornerPx: 0.2,
};
// More boards than this add time, and nothing to the fit.
const MAX_BOARDS = 160;
const MARKER_CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];
const MARKER_VALUES = 6;

function boardResiduals(boards, plane) {
  const residuals = [];
  const thicknesses = [];
  for (const board of boards) {
    const shape = mapShape(board.shape, (point) => project(plane, point));
    const { along, thickness } = sizeOf(shape);
    thicknesses.push(Math.log(Math.abs(thickness)));
    // The slope of a short board is less well known.
    residuals.push(forgiving(along[1] / Math.hypot(EXPECTED.faceSlope, 0.7 / board.width)));
    for (const side of [shape.left, shape.right]) {
      const lean =
        ((side.at(-1)[0] - side[0][0]) * along[0] + (side.at(-1)[1] - side[0][1]) * along[1]) /
        distance(side[0], side.at(-1));
      residuals.push(board.isSquareCut ? forgiving(lean / EXPECTED.endLean) : 0);
    }
  }
  const typical = mean(thicknesses);
  return [...residuals, ...thicknesses.map((thickness) => forgiving((thickness - typical) / EXPECTED.thickness))];
}

// A marker's own values are its place on the face and its depth, in marker sides, then its three angles.
function markerResiduals({ corners }, [x, y, depth, yaw, pitch, roll], pose, toPixels) {
  const rotation = rotationOf(yaw, pitch, roll);
  const misses = MARKER_CORNERS.flatMap(([u, v], i) => {
    const [atX, atY, atZ] = [x, y, depth].map(
      (centre, k) => MARKER_SIDE_MM * (centre + (rotation[3 * k] * u + rotation[3 * k + 1] * v) / 2),
    );
    const shrink = pose.distance / (pose.distance + atZ);
    return project(toPixels, [atX * shrink, atY * shrink]).map(
      (value, k) => (value - corners[i][k]) / EXPECTED.cornerPx,
    );
  });
  return [
    ...misses,
    forgiving(yaw / EXPECTED.markerLean),
    forgiving(pitch / EXPECTED.markerLean),
    forgiving((MARKER_SIDE_MM * depth) / EXPECTED.markerDepthMm),
  ];
}

const focalGuess = ({ focalShare, width, height }) => (focalShare ?? USUAL_FOCAL_SHARE) * Math.hypot(width, height);

const poseOf = ([yaw, pitch, roll, logFocal, logDistance = 0], picture) => ({
  yaw,
  pitch,
  roll,
  focalPx: focalGuess(picture) * Math.exp(logFocal),
  distance: Math.exp(logDistance + logFocal),
});

const cameraResiduals = ([yaw, pitch, , logFocal], { focalShare }) => [
  yaw / EXPECTED.tilt,
  pitch / EXPECTED.tilt,
  logFocal / (focalShare ? EXPECTED.knownFocal : EXPECTED.guessedFocal),
];

// Boards of the usual thickness, spread over the whole face.
function witnessesAmong(boards) {
  const thickness = median(boards.map((board) => board.thickness));
  const usual = boards.filter((board) => Math.abs(Math.log(board.thickness / thickness)) < 0.5 && !board.isCut);
  const stride = Math.ceil(usual.length / MAX_BOARDS);
  const isUpright = ({ shape, along, height }) =>
    [shape.left, shape.right].every(
      (side) =>
        side.length === 2 &&
        Math.abs((side[1][0] - side[0][0]) * along[0] + (side[1][1] - side[0][1]) * along[1]) < 0.35 * height,
    );
  const areSquareCut = usual.filter(isUpright).length > usual.length / 2;
  return usual
    .filter((_, i) => i % stride === 0)
    .map((board) => ({ ...board, isSquareCut: areSquareCut && isUpright(board) }));
}

/** (boards, picture) -> the pose that the boards alone suggest. Its distance has no unit. */
export function fitToBoards(boards, picture) {
  const witnesses = witnessesAmong(boards);
  const roll = -Math.atan2(sum(boards.map(({ along }) => along[1])), sum(boards.map(({ along }) => along[0])));
  const best = leastSquares([0, 0, roll, 0], (values) => [
    ...boardResiduals(witnesses, planeOf(poseOf(values, picture), picture)),
    ...cameraResiduals(values, picture),
  ]);
  return poseOf(best, picture);
}

/** (markers, boards, the boards' own pose, picture) -> {pose in mm, depthsMm: how far each marker seems to be behind the face}. */
export function fitToMarkers(markers, boards, start, picture) {
  const witnesses = witnessesAmong(boards);
  const seen = markers.map(({ corners }) => corners.map((corner) => project(planeOf(start, picture), corner)));
  const side = mean(seen.flatMap((corners) => corners.map((corner, i) => distance(corner, corners.at(i - 1)))));
  const logFocal = Math.log(start.focalPx / focalGuess(picture));
  const camera = [
    start.yaw,
    start.pitch,
    start.roll,
    logFocal,
    Math.log((start.distance * MARKER_SIDE_MM) / side) - logFocal,
  ];
  const placements = seen.flatMap(([first, second, ...rest]) => [
    ...centroid([first, second, ...rest]).map((value) => value / side),
    0,
    0,
    0,
    Math.atan2(first[1] - second[1], second[0] - first[0]),
  ]);
  const placementOf = (values, i) =>
    values.slice(camera.length + i * MARKER_VALUES, camera.length + (i + 1) * MARKER_VALUES);

  const best = leastSquares([...camera, ...placements], (values) => {
    const pose = poseOf(values, picture);
    const plane = planeOf(pose, picture);
    const toPixels = invertPlane(plane);
    return [
      ...boardResiduals(witnesses, plane),
      ...markers.flatMap((marker, i) => markerResiduals(marker, placementOf(values, i), pose, toPixels)),
      ...cameraResiduals(values, picture),
    ];
  });
  return { pose: poseOf(best, picture), depthsMm: markers.map((_, i) => MARKER_SIDE_MM * placementOf(best, i)[2]) };
}
