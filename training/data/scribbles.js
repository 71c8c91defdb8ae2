// Crayon strokes, straps and stains, drawn afresh over each example. They are what a joint is most often mistaken for,
// and cost far less here than in a rendered scene.
import { noise, saturate } from "../scenes/noise.js";

const CRAYONS = [
  [235, 130, 25],
  [225, 110, 20],
  [200, 40, 35],
  [40, 70, 180],
  [35, 130, 55],
  [235, 210, 50],
  [25, 25, 25],
  [25, 25, 25],
  [240, 240, 235],
];

const drawCrayon = (random) => random.pick(CRAYONS).map((level) => Math.max(0, level + random.normal(18)));

// Each kind gives {reach, coverAt(along, aside), paint(level, channel)}, in thicknesses from its centre.
function drawStroke(random) {
  const [reach, bend, halfWidth] = [random.scale(0.8, 5), random.normal(0.2), random.scale(0.025, 0.18)];
  const [opacity, softness, skips] = [random.between(0.45, 1), random.scale(0.02, 0.1), random.between(0, 0.5)];
  const colour = drawCrayon(random);
  return {
    reach,
    coverAt(along, aside) {
      const off = Math.abs(aside - bend * along * along) / Math.sqrt(1 + (2 * bend * along) ** 2);
      const cover = saturate(0.5 + Math.min(halfWidth - off, 0.9 * reach - Math.abs(along)) / softness);
      return cover && opacity * cover * (1 - skips * saturate(noise(14 * along, 14 * aside)));
    },
    paint: (_, channel) => colour[channel],
  };
}

function drawStrap(random) {
  const halfWidth = random.scale(0.07, 0.35);
  const colour = random.chance(0.6) ? Array(3).fill(random.between(12, 50)) : drawCrayon(random);
  return {
    reach: 20,
    coverAt: (_, aside) => saturate(0.5 + (halfWidth - Math.abs(aside)) / 0.04),
    paint: (_, channel) => colour[channel],
  };
}

function drawStain(random) {
  const [radius, squash, softness] = [random.scale(0.4, 3), random.scale(0.5, 1), random.scale(0.03, 0.5)];
  const [gain, warmth] = [
    random.chance(0.8) ? random.between(0.6, 0.92) : random.between(1.08, 1.3),
    random.normal(0.08),
  ];
  return {
    reach: radius + softness,
    coverAt: (along, aside) => saturate((radius - Math.sqrt(along * along + (aside / squash) ** 2)) / softness),
    paint: (level, channel) => level * gain * (1 - warmth * channel),
  };
}

/** (random, {data: RGB floats, width, height}, thicknessPx, count) -> draws that many marks on the picture. */
export function scribbleOn(random, { data, width, height }, thicknessPx, count) {
  for (let i = 0; i < count; i++) {
    const kind = random.weighted({ stroke: 5, strap: 1.2, stain: 3 });
    const { reach, coverAt, paint } = { stroke: drawStroke, strap: drawStrap, stain: drawStain }[kind](random);
    const angle = Math.PI / 2 + random.normal(kind === "strap" ? 0.03 : random.pick([0.15, 0.8]));
    const [cos, sin] = [Math.cos(angle) / thicknessPx, Math.sin(angle) / thicknessPx];
    const [centreX, centreY, reachPx] = [random.between(0, width), random.between(0, height), reach * thicknessPx];
    for (let y = Math.max(0, (centreY - reachPx) | 0); y < Math.min(height, centreY + reachPx); y++) {
      for (let x = Math.max(0, (centreX - reachPx) | 0); x < Math.min(width, centreX + reachPx); x++) {
        const cover = coverAt((x - centreX) * cos + (y - centreY) * sin, (y - centreY) * cos - (x - centreX) * sin);
        for (let k = 0, at = 3 * (y * width + x); cover > 0 && k < 3; k++, at++)
          data[at] += cover * (paint(data[at], k) - data[at]);
      }
    }
  }
}
