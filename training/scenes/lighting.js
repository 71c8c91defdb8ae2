import { varied } from "./colour.js";
import { cloudNoise, saturate } from "./noise.js";
import { createHit, SHADOW, trace } from "./tracer.js";

// The sides of boards show as slivers in the joints, with few neighbours to be averaged with, so they get more rays.
const SKY_RAYS = { end: 2, side: 6, draftSide: 2 };
const SKY_DIRECTIONS = 32;
const JOINT_DEPTH_MM = 25;
// The range of the light that bounces into gaps, as a share of the sky's: as a rule, and when something fills the gaps.
const BOUNCES = {
  plain: [
    [0.1, 0.9],
    [0.75, 1.25],
  ],
  usual: [
    [0.15, 0.6],
    [0.5, 0.95],
  ],
  deep: [[0.12, 0.35]],
};

function unit(vector) {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

// The shadow of something out of view: a roof's edge, a post or a tree. Gives the share of sun at a point.
function drawOutsideShadow(random, { width, height }) {
  if (random.chance(0.6)) return () => 1;
  const angle = random.chance(0.5)
    ? random.pick([0, Math.PI / 2]) + random.normal(0.1)
    : random.between(0, 2 * Math.PI);
  const [cos, sin, x0, y0] = [Math.cos(angle), Math.sin(angle), random.between(0, width), random.between(0, height)];
  const [softMm, sizeMm] = [random.scale(2, 40), random.scale(20, 200)];
  const across = (x, y, z) => (x - x0) * cos + (y - y0 + 0.7 * z) * sin;
  return random.pick([
    (x, y, z) => saturate(across(x, y, z) / softMm),
    (x, y, z) => saturate((Math.abs(across(x, y, z)) - sizeMm / 2) / softMm),
    (x, y) => saturate(0.5 + (cloudNoise(x / sizeMm, y / sizeMm) * sizeMm) / softMm),
  ]);
}

/**
 * (random, yard, {light: any | open | deep | lamp, draft}) -> {sample(point, normal, pattern, out), colourOf(light, out)}. `sample` gives the three
 * amounts of light at a point; neighbouring pixels pass other `pattern`s (0..15), so that their mean is smooth.
 */
export function createLighting(random, { subject, near }, { light: mood, draft }) {
  const toSun = [random.normal(0.7), random.between(0, 1.2), random.chance(0.88) ? -random.between(0.3, 1.2) : 0.5];
  // A lamp or flash stands near the camera, and leaves only thin shadows.
  const sun = unit(mood === "lamp" ? [toSun[0] / 3, toSun[1] / 3, -1] : toSun);
  const sunColour = varied(random, [0.9, 0.86, 0.8], 0, 0.06);
  const sunStrength = random.chance({ lamp: 1, open: 0.15 }[mood] ?? 0.48) ? random.scale(0.4, 4) : 0;
  const skyColour = varied(random, mood ? [0.93, 0.87, 0.87] : [0.85, 0.88, 0.92], 0, 0.08);
  // Light that has bounced many times takes on the colour of the wood.
  const bounceWarmth = mood ? random.between(0.6, 1.5) : 0.7;
  const brightest = Math.max(...subject.colour);
  const bounceColour = subject.colour.map((value) => (value / brightest) ** bounceWarmth);
  // Snow, a pale floor or a lamp by the camera lights the gaps nearly as well as the face.
  const fillsGaps = random.chance({ open: 0.7, any: 0.12, lamp: 0.12, deep: 0 }[mood] ?? 0.3);
  const bounces = (mood ? BOUNCES[mood === "deep" ? "deep" : "usual"] : BOUNCES.plain)[Number(fillsGaps)];
  const [bounce, reachMm] = [random.scale(...bounces), random.scale(15, 400)];
  const narrowShare = random.scale(fillsGaps ? 0.6 : 0.1, fillsGaps ? 1 : 0.8);
  const skyPull = [random.normal(0.3), random.between(0, mood === "deep" ? 1.4 : 0.7), -random.between(0, 0.7)];
  const skyDirections = Array.from({ length: SKY_DIRECTIONS }, (_, i) => {
    const y = 1 - (2 * ((i * 13) % SKY_DIRECTIONS) + 1) / SKY_DIRECTIONS;
    const [radius, angle] = [Math.sqrt(1 - y * y), 2.39996 * ((i * 13) % SKY_DIRECTIONS)];
    return [radius * Math.cos(angle), y, radius * Math.sin(angle)];
  });
  const outsideShadow = drawOutsideShadow(random, subject);
  const sideRays = draft ? SKY_RAYS.draftSide : SKY_RAYS.side;
  const sunBounce = 1 + (mood ? Math.max(0, -sun[2]) : 1) * (sunStrength / 3);
  const [ray, hit] = [new Float64Array(6), createHit()];

  function sample(point, normal, pattern, out) {
    for (let k = 0; k < 3; k++) ray[k] = point[k] + 0.02 * normal[k];
    let open = 0;
    const rays = normal[2] < -0.5 || point[2] > JOINT_DEPTH_MM ? SKY_RAYS.end : sideRays;
    for (let i = 0; i < rays; i++) {
      const direction = skyDirections[(pattern * rays + i) % SKY_DIRECTIONS];
      for (let k = 0; k < 3; k++) ray[3 + k] = 1.05 * normal[k] + direction[k] + skyPull[k];
      if (!trace(near, ray, hit, SHADOW)) open += 1 / rays;
    }
    const facing = Math.max(0.3, 1 + 0.8 * (normal[0] * skyPull[0] + normal[1] * skyPull[1]));
    out[0] = open * facing;
    const sunFacing = normal[0] * sun[0] + normal[1] * sun[1] + normal[2] * sun[2];
    for (let k = 0; k < 3; k++) ray[3 + k] = sun[k];
    const sunlit = sunStrength > 0 && sunFacing > 0 && !trace(near, ray, hit, SHADOW);
    out[1] = sunlit ? sunStrength * sunFacing * outsideShadow(point[0], point[1], point[2]) : 0;
    // Light that bounces between boards fades with the depth of the gap.
    out[2] = (1 - open) * bounce * sunBounce * (0.12 + 0.88 / (1 + Math.max(0, point[2]) / reachMm));
  }

  function colourOf(light, out) {
    // A narrow gap, which sees no sky, gets little light to bounce.
    const bounced = light[2] * Math.min(1, narrowShare + 4 * light[0]);
    for (let k = 0; k < 3; k++) out[k] = light[0] * skyColour[k] + light[1] * sunColour[k] + bounced * bounceColour[k];
  }
  return { sample, colourOf };
}
