// Every surface but end grain. Each maker returns `paint(x, y, out)`, with x and y in millimetres.
import { anyColour, blendColour, greyColour, setColour, tintColour, varied } from "./colour.js";
import { cellNoise, cloudNoise, noise, saturate } from "./noise.js";

const KNOT_TINT = [0.35, 0.22, 0.14];

/** The sawn face of a board, with its grain along y. */
export function longGrain(random, colour) {
  const seed = random.between(0, 250);
  const [streakMm, streaks, figure] = [random.scale(1.2, 7), random.scale(0.06, 0.35), random.scale(0.03, 0.35)];
  const [sawMarks, sawMm, sawSkew] = [
    random.chance(0.5) ? random.scale(0.03, 0.2) : 0,
    random.scale(2, 10),
    random.normal(0.5),
  ];
  const [speckle, knotLevel] = [random.scale(0.02, 0.2), random.between(0.85, 1.15)];
  return (x, y, out) => {
    const drift = cloudNoise(x / 45 + seed, y / 420);
    const grain =
      streaks * noise(x / streakMm + 2 * drift, y / (45 * streakMm) + seed) + figure * Math.sin(22 * drift) * 0.5;
    const relief = sawMarks * noise((y + sawSkew * x) / sawMm, x / 70) + speckle * noise(x / 1.5, y / 4);
    setColour(out, colour, Math.max(0.2, 1 + grain + relief + 0.25 * drift));
    tintColour(out, KNOT_TINT, saturate((noise(x / 24 + 90, y / 45 + seed) - knotLevel) * 14));
  };
}

/** Bark, furrowed along y. */
export function bark(random, colour) {
  const [sizeMm, seed] = [random.scale(4, 16), random.between(0, 250)];
  return (x, y, out) =>
    setColour(out, colour, Math.max(0.1, 1 + 1.4 * cloudNoise(x / sizeMm + seed, y / (3 * sizeMm))));
}

/** Concrete, gravel, cardboard or plastic: one colour with blotches and grit. */
export function mottled(random, colour, sizeMm = 1) {
  const [blotchMm, blotches] = [sizeMm * random.scale(15, 300), random.scale(0.03, 0.6)];
  const [gritMm, grit, seed] = [sizeMm * random.scale(1, 8), random.scale(0.02, 0.7), random.between(0, 250)];
  return (x, y, out) =>
    setColour(
      out,
      colour,
      Math.max(
        0.1,
        1 + blotches * cloudNoise(x / blotchMm + seed, y / blotchMm) + grit * noise(x / gritMm, y / gritMm + seed),
      ),
    );
}

/** Grass, leaves or fallen litter. */
export function foliage(random, sizeMm) {
  const colour = varied(
    random,
    random.pick([
      [0.08, 0.15, 0.03],
      [0.04, 0.08, 0.03],
      [0.25, 0.15, 0.08],
    ]),
    0.3,
  );
  const [dry, seed] = [varied(random, [0.3, 0.27, 0.14], 0.4), random.between(0, 250)];
  return (x, y, out) => {
    const clump = cloudNoise(x / (120 * sizeMm) + seed, y / (120 * sizeMm));
    const leaf = cloudNoise(x / (9 * sizeMm), y / (12 * sizeMm) + seed);
    setColour(out, colour, Math.max(0.08, 1 + clump + 1.6 * leaf));
    blendColour(out, dry, saturate(3 * (leaf - clump) - 1.2));
  };
}

const paperColour = (random) =>
  random.chance(0.7) ? varied(random, [0.85, 0.85, 0.85], 0.08, 0.05) : anyColour(random);

/** Lines of print on paper. */
export function printed(random, lineMm, paper = paperColour(random), inkedShare = random.between(-0.8, 0.6)) {
  const [ink, seed] = [[0.03, 0.03, 0.04], random.between(0, 250)];
  return (x, y, out) => {
    setColour(out, paper);
    const line = y / lineMm;
    const inLine = line - Math.floor(line) < 0.6 && cellNoise(x / (4 * lineMm) + seed, line) < inkedShare;
    if (inLine) blendColour(out, ink, saturate(1.5 - 4 * Math.abs(noise((4 * x) / lineMm, 3 * line + seed))));
  };
}

/** Siding, roofing or plastic wrap. */
export function stripes(random, colour, sizeMm) {
  const [other, pitchMm, duty] = [
    random.chance(0.5) ? anyColour(random) : varied(random, colour, 0.5),
    sizeMm * random.scale(12, 110),
    random.between(0.08, 0.6),
  ];
  const angle = random.pick([0, Math.PI / 2, Math.PI / 2]) + (random.chance(0.2) ? random.normal(0.5) : 0);
  const [cos, sin, base, spread] = [
    Math.cos(angle),
    Math.sin(angle),
    mottled(random, colour, sizeMm),
    random.between(0, 0.5),
  ];
  return (x, y, out) => {
    const phase = (x * cos + y * sin) / pitchMm;
    base(x, y, out);
    setColour(out, out, 1 + spread * cellNoise(phase, 3));
    if (phase - Math.floor(phase) < duty) blendColour(out, other, 0.85);
  };
}

function masonry(random, colour, sizeMm) {
  const [mortar, heightMm, joint] = [greyColour(random), sizeMm * random.scale(25, 160), random.between(0.06, 0.2)];
  const [aspect, bond, base] = [random.between(1, 3.5), random.pick([0, 0.5, 0.5]), mottled(random, colour, sizeMm)];
  return (x, y, out) => {
    const row = y / heightMm;
    const column = x / (heightMm * aspect) + bond * Math.floor(row);
    base(x, y, out);
    setColour(out, out, 1 + 0.3 * cellNoise(column, row));
    if (row - Math.floor(row) < joint || column - Math.floor(column) < joint / aspect) blendColour(out, mortar, 0.9);
  };
}

// Overlapping patches of several sizes, like leaves, branches, rubble or far-off machinery.
function patches(random, colour, sizeMm) {
  const base = mottled(random, colour, sizeMm);
  const layers = Array.from({ length: random.whole(2, 5) }, () => {
    const [angle, size] = [
      random.chance(0.5) ? random.pick([0, Math.PI / 2]) : random.between(0, Math.PI),
      sizeMm * random.scale(4, 160),
    ];
    return {
      colour: random.chance(0.6) ? varied(random, colour, 0.9, 0.2) : anyColour(random),
      cos: Math.cos(angle) / size,
      sin: Math.sin(angle) / size,
      stretch: random.scale(1, 14),
      level: random.between(0, 0.6),
      source: random.pick([cloudNoise, cloudNoise, cellNoise]),
    };
  });
  return (x, y, out) => {
    base(x, y, out);
    for (const { colour, cos, sin, stretch, level, source } of layers) {
      const value = source(x * cos + y * sin, (y * cos - x * sin) / stretch);
      blendColour(out, colour, saturate((value - level) * 7));
    }
  };
}

/** (random, sizeMm) -> any wall, ground or wrapping, with features in proportion to `sizeMm`. */
export const clutter = (random, sizeMm = 1) =>
  random.pick([mottled, mottled, stripes, stripes, stripes, masonry, patches, patches])(
    random,
    anyColour(random),
    sizeMm,
  );

/** (paint, paintSides) -> the two painters of a prism. */
export const coated = (paint, paintSides = paint) => ({
  paintEnd: (x, y, _mmPerPx, out) => paint(x, y, out),
  paintSide: (across, z, _edge, out) => paintSides(across, z, out),
});
