import { clamp } from "../../core/statistics.js";
import { createRandom } from "./random.js";
import { shoot } from "./shoot.js";
import { drawBundlePlan, drawStyledPlan, STYLE_SHARES } from "./styles.js";
import { aboveGround, drawTurn, phoneFocalPx, pointOn } from "./viewpoints.js";
import { buildYard, CROWDED_SETTINGS, drawMarkerPlaces } from "./yard.js";

const [WIDTH, HEIGHT] = [640, 512];
// No lens is wider than this, in pixels of focal length.
const LEAST_FOCAL_PX = 480;
// The styles that the network gets wrong most are shown more often than they are met.
const TAUGHT_SHARES = {
  ...STYLE_SHARES,
  planed: 6,
  written: 12,
  ragged: 11,
  unedged: 11,
  rough: 7,
  boules: 7,
  beams: 5,
  waxed: 4,
  stickered: 6,
  "cross-laid": 4,
  "on-edge": 3,
};

// A close look falls anywhere on the face, and more often on the edge beyond which the top or a side shows.
function drawCloseAim(random, { view, lookalike }, yaw) {
  const [across, up] = [random.between(0.08, 0.92), random.between(0.12, 0.9)];
  if (lookalike) return [0.3 + 0.4 * across, 0.3 + 0.4 * up];
  if (view === "corner" && random.chance(0.7)) return [0.5 - Math.sign(yaw) * random.between(0.25, 0.58), up];
  return [across, view === "above" && random.chance(0.6) ? random.between(0.6, 1) : up];
}

function drawTrainingView(random, plan, { subject, floor }) {
  const look = random.weighted({ close: 64, first: 20, large: 16 });
  const turn = drawTurn(random, plan.view, subject);
  const unitMm = subject.unitMm ?? plan.thicknessMm;
  const wholePx = unitMm * Math.min(WIDTH / subject.width, HEIGHT / subject.height);
  const thicknessPx = {
    close: random.between(20, 36),
    first: clamp(
      wholePx * random.between(0.4, plan.lookalike ? 1.6 : 0.95),
      random.between(7, 9),
      random.between(16, 20),
    ),
    large: random.scale(34, 62),
  }[look];
  // Seen from above, the ends are foreshortened.
  const pxPerMm = thicknessPx / unitMm / (subject.isLying ? 1 : Math.cos(turn.pitch));
  const aim =
    look === "first" ? [0.5 + random.normal(0.12), 0.5 + random.normal(0.12)] : drawCloseAim(random, plan, turn.yaw);
  const target = pointOn(subject, ...aim);
  const distanceMm = Math.max(Math.min(subject.width, 1800) * random.scale(0.8, 2.6), LEAST_FOCAL_PX / pxPerMm);
  const pitch = aboveGround(turn.pitch, target[1] - floor, distanceMm);
  return { thicknessPx, view: { width: WIDTH, height: HEIGHT, pxPerMm, target, distanceMm, ...turn, pitch } };
}

/**
 * (seed, {style, ...overrides of the bundle's plan}, shrink) -> {width, height, pixels (RGB), ends (a board's number for
 * each pixel), boards, isLookalike, isBoardShaped}: part of a yard, mostly in a close look, and sometimes as in a first look
 * at a whole photo. `shrink` gives the same scene with that many times fewer pixels each way.
 */
export function trainingScene(seed, { style, ...overrides } = {}, shrink = 1) {
  const random = createRandom(seed);
  const setting = random.chance(0.42) ? random.pick(CROWDED_SETTINGS) : "apart";
  const lookalike = !style && random.chance(0.12);
  const plan = {
    ...drawStyledPlan(random, style ?? random.weighted(TAUGHT_SHARES)),
    lookalike,
    setting,
    markers: !lookalike && random.chance(0.25) ? 2 : 0,
    markersAt: random.chance(0.3) ? "face" : drawMarkerPlaces(random, setting),
    markersTurned: true,
    lifted: random.chance(0.25),
    // A close look seldom takes in the top.
    signShare: 0.7,
    ...overrides,
  };
  const yard = buildYard(random, plan);
  const { view, thicknessPx } = drawTrainingView(random, plan, yard);
  for (const size of ["width", "height", "pxPerMm"]) view[size] /= shrink;
  const picture = shoot(random, yard, view, {
    brightness: (yard.subject.brightness ?? plan.brightness ?? 0.28) * random.scale(0.47, plan.lookalike ? 1.6 : 2.1),
    contrasts: [0.85, 1.35],
    raggedPx: (random.scale(0.04, 0.9) * thicknessPx) / 27,
    light: plan.light,
    film: plan.lookalike ? yard.subject.film : plan.film,
    draft: true,
  });
  return { ...picture, isLookalike: Boolean(plan.lookalike), isBoardShaped: Boolean(yard.subject.isBoardShaped) };
}

/**
 * (seed, {width, height, bundle: overrides of its plan, view: overrides of the camera}) -> as `trainingScene`, with the
 * `plan`: one whole bundle, framed as a yard worker would with a 26 mm lens.
 */
export function photoScene(seed, { width = 1600, height = 1200, bundle, view } = {}) {
  const random = createRandom(seed);
  const plan = drawBundlePlan(random, { markers: 2, ...bundle });
  const yard = buildYard(random, plan);
  const [wide, high] = [yard.subject.width + 200, yard.subject.height + 180];
  const pxPerMm = 0.8 * Math.min(width / wide, height / high);
  const [target, distanceMm] = [[wide / 2 - 30, high / 2 - 20, 0], phoneFocalPx(width, height) / pxPerMm];
  const pitch = aboveGround(random.normal(0.13) - 0.065, target[1], distanceMm);
  const camera = {
    width,
    height,
    pxPerMm,
    target,
    distanceMm,
    pitch,
    yaw: random.normal(0.13),
    roll: random.normal(0.03),
  };
  return { ...shoot(random, yard, { ...camera, ...view }, { brightness: 0.36, raggedPx: 0.2 }), plan };
}
