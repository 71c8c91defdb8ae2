// What markers say of the plane: they are 100 mm squares, nearly in it. A marker's own numbers in a fit are how far its
// middle lies from where it is seen (which, unlike its place on the face, the pose does not change) and its depth, all in
// marker sides, and then its yaw, pitch and roll.
import { centroid, containsPoint, convexHull, distance, edgesOf, vector } from "../../core/geometry.js";
import { MARKER_SIDE_MM } from "../../core/limits.js";
import { invertPlane, project, projectAll } from "../../core/plane.js";
import { mean } from "../../core/statistics.js";
import { CAMERA_VALUES, DISTANCE_VALUE, poseOf } from "./camera-terms.js";
import { forgiving } from "./least-squares.js";
import { planeOf, rotationOf } from "./pose.js";

// How far each thing is expected to stray: one standard deviation. A corner is found a little off, and also printed so.
const DEVIATION = { lean: 0.025, depthMm: 3, cornerPx: 0.08, printMm: 0.08 };
// A card that is fixed on the face stands proud of it, by its own thickness and by the longest board behind it.
const ON_FACE_DEPTH_MM = -5;
const OWN_VALUES = 6;
const CORNERS = [
  [-0.5, -0.5],
  [0.5, -0.5],
  [0.5, 0.5],
  [-0.5, 0.5],
];

const firstValueOf = (index) => CAMERA_VALUES.length + index * OWN_VALUES;

/** (lists of four corners) -> the mean length of their sides. */
export const meanSideOf = (quads) => mean(quads.flatMap((quad) => edgesOf(quad).map((edge) => distance(...edge))));

/** (markers, a fit's numbers without them, frame) -> those numbers with the distance in mm, and then each marker's. */
export function withMarkers(markers, camera, frame) {
  const plane = planeOf(poseOf(camera, frame));
  const seen = markers.map(({ corners }) => projectAll(plane, corners));
  const placements = seen.flatMap((corners) => {
    const [x, y] = vector(corners[0], corners[1]);
    return [0, 0, 0, 0, 0, Math.atan2(y, x)];
  });
  return [
    ...camera.with(DISTANCE_VALUE, camera[DISTANCE_VALUE] + Math.log(MARKER_SIDE_MM / meanSideOf(seen))),
    ...placements,
  ];
}

/** (a fit's numbers, a marker's index) -> how far behind the face it seems to be. */
export const depthMmOf = (values, index) => MARKER_SIDE_MM * values[firstValueOf(index) + 2];

/** (markers, boards, frame) -> a term for `leastSquares` for each marker. */
export function markerTerms(markers, boards, frame) {
  const face = boards.length > 2 ? convexHull(boards.map((board) => board.centre)) : [];
  return markers.map(({ corners }, index) => {
    const first = firstValueOf(index);
    const cornerPx = Math.hypot(DEVIATION.cornerPx, (DEVIATION.printMm * meanSideOf([corners])) / MARKER_SIDE_MM);
    const middle = centroid(corners);
    const usualDepthMm = containsPoint(face, middle) ? ON_FACE_DEPTH_MM : 0;
    return {
      uses: [...CAMERA_VALUES, ...Array.from({ length: OWN_VALUES }, (_, k) => first + k)],
      residualsOf(values) {
        const [offX, offY, depth, yaw, pitch, roll] = values.slice(first, first + OWN_VALUES);
        const pose = poseOf(values, frame);
        const plane = planeOf(pose);
        const toPixels = invertPlane(plane);
        const [x, y] = project(plane, middle).map((mm) => mm / MARKER_SIDE_MM + (mm * depth) / pose.distance);
        const turn = rotationOf(yaw, pitch, roll);
        const residuals = [
          forgiving(yaw / DEVIATION.lean),
          forgiving(pitch / DEVIATION.lean),
          forgiving((MARKER_SIDE_MM * depth - usualDepthMm) / DEVIATION.depthMm),
        ];
        CORNERS.forEach(([u, v], i) => {
          const toMm = 1 / (1 / MARKER_SIDE_MM + (depth + turn[6] * u + turn[7] * v) / pose.distance);
          const onFace = [(x + offX + turn[0] * u + turn[1] * v) * toMm, (y + offY + turn[3] * u + turn[4] * v) * toMm];
          const miss = vector(corners[i], project(toPixels, onFace));
          residuals.push(miss[0] / cornerPx, miss[1] / cornerPx);
        });
        return residuals;
      },
    };
  });
}
