// A question is asked where the total may be far off. Its subject is what it asks about. An answer is the subject
// that was confirmed, so it lapses by itself when that changes: keeping 47 mm says nothing about 60.
import { MARKER_SIDE_MM } from "./limits.js";

/** Every question, in the order of asking: each answer can settle those after it. */
export const QUESTIONS = ["which_boards", "scale", "thickness", "lumber_type"];

// Boards are sawn oversize more often than undersize, so the entry may fall further below the measure than above it.
const MAX_ENTRY_OVER_MEASURED = 1.06;
const MAX_MEASURED_OVER_ENTRY = 1.15;
// Two bundles of one product measure this much alike.
const SAME_THICKNESS = 0.04;
// Layers differ when thicknesses fall in two groups, each at least this share of the boards and this many, with a step
// of this factor between them. Perspective and rough sawing spread thicknesses too, but evenly, and leave no step.
const GROUP = { minShare: 0.1, minBoards: 4, step: 1.15 };
// This share of the boards may lie within the step.
const STRAY_SHARE = 0.03;
// Fewer boards than this show nothing plainly.
const MIN_BOARDS = 6;
// A board is waney when the two width rules differ by this share of its thickness.
const WANEY = 0.2;
const UNEDGED_MIN_WANEY_SHARE = 0.5;
const EDGED_MAX_WANEY_SHARE = 0.05;

/** Whether an entered thickness is too far from the measured one, if there is one. */
export const thicknessDiffers = ({ enteredMm, measuredMm }) =>
  measuredMm !== null &&
  (enteredMm > MAX_ENTRY_OVER_MEASURED * measuredMm || measuredMm > MAX_MEASURED_OVER_ENTRY * enteredMm);

/** Whether an answer to `thickness`, given on this bundle or an earlier one, covers this subject. */
export const coversThickness = (answer, { enteredMm, measuredMm, layersDiffer }) =>
  answer.enteredMm === enteredMm &&
  (answer.layersDiffer || !layersDiffer) &&
  (!thicknessDiffers({ enteredMm, measuredMm }) || Math.abs(answer.measuredMm / measuredMm - 1) <= SAME_THICKNESS);

function layersDiffer(sizes) {
  const sorted = sizes.map((size) => size.thicknessMm).sort((a, b) => a - b);
  const least = Math.max(GROUP.minBoards, Math.ceil(GROUP.minShare * sorted.length));
  const strays = Math.floor(STRAY_SHARE * sorted.length);
  const inner = sorted.slice(least - 1, sorted.length - least + 1);
  return inner.some((thin, i) => inner[i + strays + 1] > GROUP.step * thin);
}

/** The lumber type that the outlines plainly show, or null. */
function plainLumberType(sizes) {
  if (sizes.length < MIN_BOARDS) return null;
  const waneyShare = sizes.filter((size) => size.waneMm > WANEY * size.thicknessMm).length / sizes.length;
  if (waneyShare >= UNEDGED_MIN_WANEY_SHARE) return "unedged";
  return waneyShare <= EDGED_MAX_WANEY_SHARE ? "edged" : null;
}

/**
 * `sizes` are those of the boards that the model found and that count.
 * -> {questions: the open ones, subjects: for each code, the answer that would settle it as things stand}
 */
export function questionsOf({ survey, form, choices: { answers = {}, tape }, calibration, sizes, measuredMm }) {
  const hasMarkers = calibration.referenceType !== "none";
  const thickness = {
    enteredMm: form.thicknessMm,
    measuredMm: hasMarkers ? measuredMm : null,
    layersDiffer: layersDiffer(sizes),
  };
  const subjects = {
    which_boards: true,
    scale: form.markerSideMm ?? MARKER_SIDE_MM,
    thickness,
    lumber_type: form.lumberType,
  };
  // A bundle that was analysed before there were questions is asked none.
  if (!survey?.stacks) return { questions: [], subjects };

  const isRaised = {
    which_boards: survey.choiceUnsure,
    scale: calibration.warnings.includes("markers_disagree") && !tape && sizes.length > 0,
    thickness: thicknessDiffers(thickness) || thickness.layersDiffer,
    lumber_type: (plainLumberType(sizes) ?? form.lumberType) !== form.lumberType,
  };
  const isAnswered = (code) =>
    code === "thickness"
      ? answers.thickness && coversThickness(answers.thickness, thickness)
      : answers[code] === subjects[code];
  return { questions: QUESTIONS.filter((code) => isRaised[code] && !isAnswered(code)), subjects };
}
