import { createCamera } from "./camera.js";
import { addTornFibres } from "./fibres.js";
import { labelBoards } from "./labels.js";
import { createLighting } from "./lighting.js";
import { createRandom } from "./random.js";
import { render } from "./render.js";
import { buildYard, drawBundlePlan } from "./yard.js";

// Exposes for the boards, as a phone would, and rolls off the highlights.
function develop(random, radiance, ends, brightness) {
  let [sum, count] = [0, 0];
  ends.forEach((end, at) => {
    const weight = end ? 1 : 0.1;
    sum += (weight * (radiance[3 * at] + radiance[3 * at + 1])) / 2;
    count += weight;
  });
  const [shoulder, contrast] = [random.between(0, 1), random.between(1, 1.45)];
  // Indexed by the square root of the light, as a share of the mean, so that the shadows keep their steps.
  const curve = Uint8ClampedArray.from({ length: 4096 }, (_, step) => {
    const exposed = brightness * (step / 800) ** (2 * contrast);
    return 255 * ((exposed * (1 + shoulder / 2)) / (1 + shoulder * exposed)) ** (1 / 2.2);
  });
  const pixels = new Uint8ClampedArray(radiance.length);
  for (let i = 0; i < pixels.length; i++)
    pixels[i] = curve[Math.min(4095, 800 * Math.sqrt((radiance[i] * count) / sum)) | 0];
  return pixels;
}

function shoot(random, yard, view, { brightness, raggedPx }) {
  const groups = [...yard.near, ...yard.far];
  const camera = createCamera(view);
  const { width, height } = view;
  const { radiance, ends } = render(groups, camera, createLighting(random, yard), raggedPx);
  const boards = labelBoards(groups, camera, ends);
  addTornFibres(random, { radiance, ends, width, height }, boards);
  return { width, height, pixels: develop(random, radiance, ends, brightness), ends, boards };
}

// From above more often than from below, and never from under the ground.
function drawViewpoint(random, target, distanceMm, spread) {
  const pitch = Math.min(
    random.normal(spread) - spread / 2,
    Math.asin(Math.min(1, Math.max(0, target[1]) / distanceMm)),
  );
  return { target, distanceMm, yaw: random.normal(spread), pitch, roll: random.normal(0.03) };
}

/**
 * (seed, overrides of the bundle's plan) -> {width, height, pixels (RGB), ends (a board's number for each pixel), boards}: part of a yard, mostly at
 * the scale of a board's strip, and sometimes far off or close up, as in a first look.
 */
export function trainingScene(seed, overrides = {}) {
  const random = createRandom(seed);
  const plan = drawBundlePlan(random, {
    markers: random.chance(0.25) ? 2 : 0,
    lookalike: random.chance(0.12),
    ...overrides,
  });
  const yard = buildYard(random, plan);
  const thicknessPx = { close: random.between(20, 36), small: random.scale(7, 20), large: random.scale(36, 70) }[
    random.weighted({ close: 72, small: 23, large: 5 })
  ];
  const target = [random.between(0.15, 0.85) * yard.subject.width, random.between(0.2, 0.85) * yard.subject.height, 0];
  const distanceMm = yard.subject.width * random.scale(0.9, 2.6);
  const view = {
    width: 640,
    height: 512,
    pxPerMm: thicknessPx / plan.thicknessMm,
    ...drawViewpoint(random, target, distanceMm, plan.lookalike ? 0.35 : 0.22),
  };
  return shoot(random, yard, view, {
    brightness: random.scale(0.1, 0.9),
    raggedPx: (random.scale(0.04, 0.9) * thicknessPx) / 27,
  });
}

/**
 * (seed, {width, height, bundle: overrides of its plan, view: overrides of the camera}) -> as `trainingScene`, with the
 * `plan`: one whole bundle, framed as a yard worker would with a 26 mm lens.
 */
export function photoScene(seed, { width = 1600, height = 1200, bundle, view } = {}) {
  const random = createRandom(seed);
  const plan = drawBundlePlan(random, { markers: 2, apart: true, ...bundle });
  const yard = buildYard(random, plan);
  const [wide, high] = [yard.subject.width + 200, yard.subject.height + 180];
  const pxPerMm = 0.8 * Math.min(width / wide, height / high);
  const focalPx = (26 / 43.27) * Math.hypot(width, height);
  const viewpoint = drawViewpoint(random, [wide / 2 - 30, high / 2 - 20, 0], focalPx / pxPerMm, 0.13);
  return {
    ...shoot(random, yard, { width, height, pxPerMm, ...viewpoint, ...view }, { brightness: 0.36, raggedPx: 0.2 }),
    plan,
  };
}
