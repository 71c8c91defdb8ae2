// Finds the camera's pose by least squares, from what the camera, the boards and the markers each say of it.
import { minBy } from "../../core/statistics.js";
import { boardsTerm, rollOf } from "./board-terms.js";
import { cameraTerm, lensesFor, poseOf, surpriseOf } from "./camera-terms.js";
import { leastSquares } from "./least-squares.js";
import { depthMmOf, markerTerms, withMarkers } from "./marker-terms.js";
import { planeOf } from "./pose.js";

// Each fit to the boards lets the next weigh them better.
const ROUNDS = 3;

/**
 * (boards, markers, frame) -> {byBoards: the pose that the boards alone suggest, whose distance has no unit,
 * byMarkers: {pose in mm, depthsMm: how far each marker seems to be behind the face}, or null without markers}.
 */
export function fitPoses(boards, markers, frame) {
  const planeFor = (values) => planeOf(poseOf(values, frame));
  const lenses = lensesFor(frame);
  // Boards alone cannot tell a longer lens from a steeper view, so they keep to the likeliest lens.
  let camera, ofBoards;
  for (let round = 0; round < ROUNDS; round++) {
    ofBoards = boardsTerm(boards, planeFor, camera);
    camera = leastSquares(camera ?? [0, 0, rollOf(boards), 0, 0, 0, 0], [cameraTerm(lenses[0]), ofBoards]).values;
  }
  const byBoards = poseOf(camera, frame);
  if (markers.length === 0) return { byBoards, byMarkers: null };

  const start = withMarkers(markers, camera, frame);
  const terms = [ofBoards, ...markerTerms(markers, boards, frame)];
  const fits = lenses.map((lens) => ({ lens, ...leastSquares(start, [cameraTerm(lens), ...terms]) }));
  const { values } = minBy(fits, ({ lens, surprise }) => surprise + surpriseOf(lens));
  return {
    byBoards,
    byMarkers: { pose: poseOf(values, frame), depthsMm: markers.map((_, i) => depthMmOf(values, i)) },
  };
}
