// Whole photos of every kind of scene, framed as a yard worker would, for scoring and for fitting weights.
import { createCamera } from "./camera.js";
import { LOOKALIKE_KINDS } from "./lookalikes.js";
import { FIRST_HELD_OUT_SEED } from "./presets.js";
import { createRandom } from "./random.js";
import { shoot } from "./shoot.js";
import { toWorld } from "./solids.js";
import { drawStyledPlan, STYLE_SHARES } from "./styles.js";
import { aboveGround, drawTurn, phoneFocalPx, pointOn } from "./viewpoints.js";
import { buildYard, CROWDED_SETTINGS, drawMarkerPlaces, ROOFED_SETTINGS } from "./yard.js";

const LOOKALIKE_EVERY = 10;
// Even a rare style is given this share, in parts of a hundred, so that it has figures of its own.
const LEAST_SHARE = 2.5;
// On a lower face, markers would hide whole layers.
const LEAST_FACE_MM = 400;

// Always the style that is furthest behind its share, so that a short set has every one too.
function nextStyle(counts) {
  const progress = (style) => (counts[style] ?? 0) / Math.max(LEAST_SHARE, STYLE_SHARES[style]);
  const [style] = Object.keys(STYLE_SHARES).sort((a, b) => progress(a) - progress(b));
  counts[style] = (counts[style] ?? 0) + 1;
  return style;
}

/** (first seed, count) -> [{name, seed, kind, setting, markers}]. `kind` is a style, or a lookalike with the setting "no-boards". */
export function photoSet(firstSeed, count) {
  const counts = {};
  return Array.from({ length: count }, (_, i) => {
    const seed = firstSeed + i;
    if ((i + 1) % LOOKALIKE_EVERY === 0) {
      const kind = LOOKALIKE_KINDS[Math.floor(i / LOOKALIKE_EVERY) % LOOKALIKE_KINDS.length];
      return { name: `${seed}-no-boards-${kind}`, seed, kind, setting: "no-boards", markers: 0 };
    }
    const [random, kind] = [createRandom(-seed), nextStyle(counts)];
    const setting = random.chance(0.55) ? random.pick(CROWDED_SETTINGS) : "apart";
    return { name: `${seed}-${kind}-${setting}`, seed, kind, setting, markers: random.chance(0.57) ? 2 : 0 };
  });
}

/** The scenes on which checkpoints are compared. Nothing is trained or fitted on them. */
export const HELD_OUT = photoSet(FIRST_HELD_OUT_SEED, 180);

function drawPlan(random, { kind, setting, markers }) {
  if (setting === "no-boards") return { ...drawStyledPlan(random, "any"), lookalike: kind, markers };
  const plan = drawStyledPlan(random, kind);
  const view = plan.view === "above" && ROOFED_SETTINGS.includes(setting) ? "square" : plan.view;
  const drawn = drawMarkerPlaces(random, setting);
  const markersAt = drawn === "face" && plan.layers * plan.thicknessMm < LEAST_FACE_MM ? "sides" : drawn;
  return { ...plan, view, setting, markers, markersAt, markersTurned: random.chance(0.3) };
}

// The corners of the subject's ends and of its markers, or of a lookalike's face.
function pointsToFrame({ subject, near }, plan) {
  if (plan.lookalike) return [0, 1].flatMap((across) => [0, 1].map((up) => pointOn(subject, across, up)));
  return near
    .slice(0, 1 + plan.markers)
    .flatMap((group, i) =>
      group.prisms
        .filter((prism) => i > 0 || prism.board)
        .flatMap(({ outline, front }) => outline.map(([x, y]) => toWorld(group, [x, y, front]))),
    );
}

// Steps back from the subject until it reaches `fill` of the way from the middle to the frame.
function frame(random, yard, plan, longSidePx) {
  const points = pointsToFrame(yard, plan);
  const [low, high] = [Math.min, Math.max].map((end) => [0, 1, 2].map((k) => end(...points.map((point) => point[k]))));
  const [wide, tall] = [0, 1].map((k) => high[k] - low[k]);
  const sides = [longSidePx, 0.75 * longSidePx];
  const [width, height] = tall > wide || random.chance(0.1) ? sides.reverse() : sides;
  const target = low.map((value, k) => (value + high[k]) / 2 + random.normal(0.025) * (high[k] - value));
  // Without markers, only the frame tells which bundle is meant.
  const fill = plan.lookalike ? random.between(0.9, 2.2) : random.between(plan.markers ? 0.62 : 0.74, 0.93);
  const [turn, focalPx] = [drawTurn(random, plan.view, yard.subject), phoneFocalPx(width, height)];
  const viewFrom = (distanceMm) => {
    const pitch = aboveGround(turn.pitch, target[1] - yard.floor, distanceMm);
    return { width, height, target, distanceMm, pxPerMm: focalPx / distanceMm, ...turn, pitch };
  };
  const holds = ([x, y, depth]) =>
    depth > 0 && Math.max(Math.abs((2 * x) / width - 1), Math.abs((2 * y) / height - 1)) < fill;
  let distanceMm = 500;
  while (!points.map(createCamera(viewFrom(distanceMm)).project).every(holds)) distanceMm *= 1.03;
  return viewFrom(distanceMm);
}

/** (one of a `photoSet`, pixels on the long side) -> as `photoScene` gives. */
export function setScene(entry, longSidePx = 1600) {
  const random = createRandom(entry.seed);
  const plan = drawPlan(random, entry);
  const yard = buildYard(random, plan);
  const picture = shoot(random, yard, frame(random, yard, plan, longSidePx), {
    brightness: (yard.subject.brightness ?? plan.brightness ?? 0.28) * random.scale(0.75, 1.5),
    raggedPx: random.scale(0.1, 0.7),
    light: plan.light,
    film: plan.lookalike ? yard.subject.film : plan.film,
    draft: true,
  });
  return { ...picture, plan };
}
