// Stacks that could be taken for board ends, and are not. Each maker returns {prisms, width, height}.
import { anyColour, barkColour, blendColour, greyColour, varied, woodColour } from "./colour.js";
import { createEndGrain, drawWoodLook } from "./end-grain.js";
import { edgedProfile } from "./profiles.js";
import { createPrism, placed, rectangle } from "./solids.js";
import { bark, clutter, coated, longGrain, mottled, printed, stripes } from "./surfaces.js";

function fillRows({ width, height }, stepX, stepY, shiftShare, makePrism) {
  const prisms = [];
  for (let row = 0; row * stepY < height; row++) {
    for (let x = (row % 2) * shiftShare * stepX; x < width + shiftShare * stepX; x += stepX)
      prisms.push(makePrism(x, row * stepY));
  }
  return { prisms, width, height };
}

function logs(random, size, unitMm) {
  const diameter = unitMm * random.scale(1.5, 7);
  const look = { ...drawWoodLook(random, unitMm), bark: barkColour(random), stamp: null };
  return fillRows(size, diameter, 0.87 * diameter, 0.5, (left, bottom) => {
    const [radius, squash] = [diameter * random.between(0.36, 0.55), random.between(0.85, 1.1)];
    const shape = Array.from({ length: 14 }, (_, i) => [
      radius * Math.cos((i * Math.PI) / 7),
      squash * radius * Math.sin((i * Math.PI) / 7),
    ]);
    const place = {
      shape,
      angle: random.between(0, 3),
      x: left + diameter / 2,
      y: bottom + diameter / 2,
      width: diameter,
      height: diameter,
      barkEdges: [...shape.keys()],
      pith: [random.normal(radius / 8), 0],
    };
    const { paintEnd } = createEndGrain(random, look, place);
    return createPrism({
      outline: placed(shape, place.angle, place.x, place.y),
      front: random.normal(diameter / 3),
      back: 2500,
      ...coated(bark(random, look.bark)),
      paintEnd,
    });
  });
}

function blocks(random, size, unitMm) {
  const isCarton = random.chance(0.5);
  const height = unitMm * random.scale(0.8, 3);
  const width = height * random.between(0.8, 2.3);
  const colour = isCarton
    ? varied(random, [0.4, 0.27, 0.15], 0.3)
    : random.pick([varied(random, [0.36, 0.16, 0.12], 0.4), greyColour(random)]);
  const [label, tape, gap] = [printed(random, height / 14), anyColour(random), height * random.scale(0.015, 0.1)];
  const [labelAt, depth] = [random.between(0.05, 0.6), height * random.scale(0.005, 0.08)];
  return fillRows(size, width + gap, height + gap / 2, random.pick([0, 0, 0.5]), (left, bottom) => {
    const base = mottled(random, varied(random, colour, isCarton ? 0.06 : 0.2), height / (isCarton ? 300 : 70));
    const paint = (x, y, out) => {
      base(x, y, out);
      if (!isCarton) return;
      const [u, v] = [(x - left) / width, (y - bottom) / height];
      if (Math.abs(u - 0.5) < 0.08 && Math.abs(v - 0.5) > 0.22) blendColour(out, tape, 0.6);
      if (u > labelAt && u < labelAt + 0.35 && v > 0.7 && v < 0.9) label(x, y, out);
    };
    const { shape } = edgedProfile(random, width, height, { easedMm: height * random.between(0.01, 0.07) });
    return createPrism({
      outline: placed(shape, random.normal(0.01), left + width / 2, bottom + height / 2),
      front: random.normal(depth),
      back: 1000,
      ...coated(paint),
    });
  });
}

// Decking, panelling, or the long side of a bundle.
function planks(random, size, unitMm) {
  const upright = random.chance(0.35);
  const colour = woodColour(random);
  const plank = unitMm * (upright ? random.scale(0.8, 5) : random.scale(0.5, 2));
  const pitch = plank * (1 + random.scale(0.01, upright ? 0.12 : 0.9));
  const [spread, depth] = [random.scale(0.05, 0.3), random.scale(0.2, 8)];
  return fillRows(size, upright ? pitch : 2 * size.width, upright ? 2 * size.height : pitch, 0, (left, bottom) => {
    const grain = longGrain(random, varied(random, colour, spread));
    const outline = upright
      ? rectangle(left, 0, plank, size.height)
      : rectangle(random.normal(10), bottom, size.width, plank);
    return createPrism({
      outline,
      front: random.normal(depth),
      back: 900,
      ...coated(upright ? grain : (x, y, out) => grain(y, x, out)),
    });
  });
}

function wall(random, { width, height }, unitMm) {
  const paint = random.chance(0.4) ? stripes(random, anyColour(random), unitMm / 30) : clutter(random, unitMm / 30);
  return {
    prisms: [createPrism({ outline: rectangle(0, 0, width, height), front: 0, back: 900, ...coated(paint) })],
    width,
    height,
  };
}

/** (random, {width, height}, unitMm) -> logs, cartons, bricks, planks or a wall, in sizes near `unitMm`. */
export const buildLookalike = (random, size, unitMm) =>
  random.pick([logs, blocks, blocks, blocks, planks, planks, planks, planks, wall, wall])(random, size, unitMm);
