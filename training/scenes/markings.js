// What people put on the ends of boards. Each kind takes what a bundle's boards have in common, and returns
// (place) -> paint(x, y, mmPerPx, out) for one board.
import { blendColour, greyColour, paintColour, setColour } from "./colour.js";
import { drawNumber, drawWord, lettering } from "./lettering.js";
import { cellNoise, noise, saturate } from "./noise.js";

const BLACK = [0.015, 0.015, 0.02];
const WHITE = [0.85, 0.85, 0.85];
// Unlike crayon, it hides the wood wholly, and so is as dark as a joint.
const FELT_PEN = { ink: 1, patchy: 0.03 };
const inkColour = (random) => random.pick([BLACK, BLACK, BLACK, WHITE, paintColour(random), paintColour(random)]);
const thicknessOf = (place) => Math.min(place.width, place.height);

// A patch about x, y in which `paint(u, v, mmPerPx, out)` is given millimetres from its middle.
function patch({ x, y, angle, width, height }, paint) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return (atX, atY, mmPerPx, out) => {
    const u = (atX - x) * cos + (atY - y) * sin;
    const v = (atY - y) * cos - (atX - x) * sin;
    if (Math.abs(u) < width / 2 && Math.abs(v) < height / 2) paint(u, v, mmPerPx, out);
  };
}

const somewhereOn = (random, place, wander) => ({
  x: place.x + random.normal(wander) * place.width,
  y: place.y + random.normal(0.07) * place.height,
});

function handwriting(random) {
  const hand = { colour: inkColour(random), slant: random.normal(0.25), weight: random.scale(0.06, 0.17) };
  const [size, wander] = [random.between(0.55, 1.1), random.scale(0.04, 0.22)];
  const pen = random.chance(0.55) ? FELT_PEN : { patchy: random.between(0, 0.6) };
  return (place) =>
    lettering(random, drawNumber(random, random.pick([1, 2, 2, 2, 3])), {
      ...hand,
      ...somewhereOn(random, place, wander),
      heightMm: thicknessOf(place) * size * random.between(0.8, 1.2),
      angle: random.normal(0.15),
      shake: 0.35,
      ...pen,
    });
}

// A tally stroke across the whole end, which looks much like a joint.
function strokes(random) {
  const [colour, weight, lean] = [inkColour(random), random.scale(0.03, 0.13), random.normal(0.3)];
  const pen = random.chance(0.4) ? FELT_PEN : {};
  return (place) =>
    lettering(random, random.pick([["1"], ["1"], ["1", "1"], ["/"], ["X"]]), {
      ...somewhereOn(random, place, 0.2),
      heightMm: thicknessOf(place) * random.between(0.6, 1.2),
      angle: lean + random.normal(0.12),
      shake: 0.2,
      colour,
      weight,
      ...pen,
    });
}

function stamps(random) {
  const lines = Array.from({ length: random.whole(1, 2) }, () => drawWord(random, random.whole(3, 7)));
  const print = { colour: inkColour(random), weight: random.between(0.14, 0.26), patchy: random.between(0.1, 0.7) };
  const [size, wander] = [random.between(0.45, 0.8) / lines.length, random.scale(0.02, 0.2)];
  return (place) => {
    const [{ x, y }, heightMm] = [somewhereOn(random, place, wander), size * thicknessOf(place)];
    const angle = random.normal(0.04) + (random.chance(0.2) ? Math.PI : 0);
    const painters = lines.map((signs, line) =>
      lettering(random, signs, {
        ...print,
        x,
        y: y + 1.25 * heightMm * (line - (lines.length - 1) / 2),
        heightMm,
        angle,
      }),
    );
    return (atX, atY, mmPerPx, out) => {
      for (const paint of painters) paint(atX, atY, mmPerPx, out);
    };
  };
}

function staples(random) {
  const [colour, upright] = [random.pick([BLACK, [0.1, 0.05, 0.03], greyColour(random)]), random.chance(0.6)];
  return (place) => {
    const size = thicknessOf(place);
    const [width, height] = [size * random.scale(0.1, 0.8), size * random.between(0.05, 0.1)];
    const angle = upright ? Math.PI / 2 + random.normal(0.2) : random.between(0, Math.PI);
    return patch({ ...somewhereOn(random, place, 0.22), angle, width, height }, (_u, v, _mmPerPx, out) =>
      blendColour(out, v > height / 4 ? WHITE : colour, 0.8),
    );
  };
}

function barcodes(random) {
  const paper = random.chance(0.7) ? WHITE : paintColour(random).map((value) => 0.2 + 0.7 * value);
  const [length, size, wander] = [random.between(0.7, 2), random.between(0.35, 0.8), random.scale(0.03, 0.2)];
  return (place) => {
    const [width, height] = [length * thicknessOf(place), size * thicknessOf(place)];
    const area = { ...somewhereOn(random, place, wander), angle: random.normal(0.08), width, height };
    return patch(area, (u, v, _mmPerPx, out) => {
      setColour(out, paper);
      if (Math.abs(u) > 0.4 * width || Math.abs(v) > 0.36 * height) return;
      const bars = v < 0.1 * height ? cellNoise((25 * u) / width, area.x) : noise((20 * u) / width, (9 * v) / height);
      if (bars > 0) blendColour(out, BLACK, 0.85);
    });
  };
}

// Toothed steel plates and S-irons keep the ends from splitting.
function plates(random) {
  const steel = random.pick([[0.4, 0.42, 0.45], [0.2, 0.21, 0.23], [0.16, 0.07, 0.03], BLACK]);
  const isIron = random.chance(0.3);
  return (place) => {
    const [width, height] = [place.width * random.between(0.3, 0.75), place.height * random.between(0.5, 0.75)];
    const area = { ...somewhereOn(random, place, 0.05), angle: random.normal(0.08), width, height };
    const pitch = thicknessOf(place) / 6;
    return patch(area, (u, v, mmPerPx, out) => {
      if (isIron) {
        const off = Math.abs(v - 0.4 * height * Math.sin((6.3 * u) / width));
        blendColour(out, steel, saturate(0.5 + (pitch / 3 - off) / mmPerPx));
      } else setColour(out, steel, Math.sin((4 * u) / pitch) > 0 && Math.sin((6 * v) / pitch) > 0.2 ? 0.2 : 1);
    });
  };
}

function dabs(random) {
  const [colours, softness] = [[paintColour(random), paintColour(random)], random.scale(1.5, 12)];
  return (place) => {
    const [colour, radius] = [random.pick(colours), thicknessOf(place) * random.scale(0.2, 0.9)];
    const area = { ...somewhereOn(random, place, 0.18), angle: 0, width: 2 * radius, height: 2 * radius };
    return patch(area, (u, v, _mmPerPx, out) =>
      blendColour(out, colour, 0.9 * saturate(softness * (1 - Math.sqrt(u * u + v * v) / radius))),
    );
  };
}

const MARKINGS = { handwriting, strokes, stamps, staples, barcodes, plates, dabs };
export const MARKING_KINDS = Object.keys(MARKINGS);

/** (random, {kind of marking: share of boards that bear it}) -> (place) -> the painters of that board's markings. */
export function createMarkings(random, shares) {
  const kinds = Object.entries(shares).map(([kind, share]) => ({ share, mark: MARKINGS[kind](random) }));
  return (place) => kinds.filter(({ share }) => random.chance(share)).map(({ mark }) => mark(place));
}

/** (random, {width, height}, thicknessMm) -> a painter of large letters that run on across several boards. */
export function faceLettering(random, { width, height }, thicknessMm) {
  const byHand = random.chance(0.5);
  return lettering(random, (byHand ? drawNumber : drawWord)(random, random.whole(2, 6)), {
    x: random.between(0.2, 0.8) * width,
    y: random.between(0.15, 0.85) * height,
    heightMm: thicknessMm * random.scale(1, 6),
    colour: inkColour(random),
    ...(byHand
      ? { shake: 0.4, slant: random.normal(0.2), angle: random.normal(0.15), weight: random.scale(0.025, 0.14) }
      : { weight: 0.17 }),
  });
}
