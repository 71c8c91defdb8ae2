// What is known of the camera before the photo is looked at. Its numbers come first in a fit, in this order:
// yaw, pitch, roll, the logs of its zoom and of its distance, and the shift of its axis each way, in diagonals.

// A phone's main camera: 26 mm on a full frame.
const USUAL_FOCAL_SHARE = 0.6;
const TILT_DEVIATION = 0.35;

export const CAMERA_VALUES = [0, 1, 2, 3, 4, 5, 6];
export const DISTANCE_VALUE = 4;

/**
 * What the lens may be: its `odds`, the log of its likeliest `zoom`, and one deviation each of that and of the shift.
 * A crop or a digital zoom keeps the EXIF focal length, which then says little.
 */
const LENSES = {
  tagged: [
    { odds: 0.7, zoom: 0, zoomDeviation: 0.02, shiftDeviation: 0.005 },
    { odds: 0.3, zoom: 0.35, zoomDeviation: 0.3, shiftDeviation: 0.1 },
  ],
  untagged: [
    { odds: 0.7, zoom: 0, zoomDeviation: 0.1, shiftDeviation: 0.005 },
    { odds: 0.3, zoom: 0.15, zoomDeviation: 0.45, shiftDeviation: 0.1 },
  ],
};

/** (frame) -> the lenses that may have taken it, likeliest first. */
export const lensesFor = ({ focalShare }) => (focalShare ? LENSES.tagged : LENSES.untagged);

/** (lens) -> what it adds to a fit's surprise: a lens that could explain anything is the less likely for it. */
export const surpriseOf = ({ odds, zoomDeviation, shiftDeviation }) =>
  2 * Math.log((zoomDeviation * shiftDeviation ** 2) / odds);

/** (a fit's numbers, frame) -> pose. */
export function poseOf([yaw, pitch, roll, zoom, logDistance, shiftX, shiftY], { width, height, focalShare }) {
  const diagonal = Math.sqrt(width * width + height * height);
  return {
    yaw,
    pitch,
    roll,
    focalPx: (focalShare ?? USUAL_FOCAL_SHARE) * diagonal * Math.exp(zoom),
    axisPx: [width / 2 + shiftX * diagonal, height / 2 + shiftY * diagonal],
    // A longer lens stands further back, so that zooming alone leaves the scale as it is.
    distance: Math.exp(logDistance + zoom),
  };
}

/** (lens) -> a term for `leastSquares`. */
export const cameraTerm = (lens) => ({
  uses: CAMERA_VALUES,
  residualsOf: ([yaw, pitch, , zoom, , shiftX, shiftY]) => [
    yaw / TILT_DEVIATION,
    pitch / TILT_DEVIATION,
    (zoom - lens.zoom) / lens.zoomDeviation,
    shiftX / lens.shiftDeviation,
    shiftY / lens.shiftDeviation,
  ],
});
