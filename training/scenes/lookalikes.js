// Things that could be taken for board ends, and are not. Each maker returns {prisms, width, height}.
import { buildBundle } from "./bundle.js";
import {
  anyColour,
  barkColour,
  blendColour,
  greyColour,
  paintColour,
  setColour,
  varied,
  woodColour,
} from "./colour.js";
import { createEndGrain, drawWoodLook } from "./end-grain.js";
import { drawWord, lettering } from "./lettering.js";
import { clayColour, firedFace, PATTERNS } from "./patterns.js";
import { edgedProfile } from "./profiles.js";
import { createPrism, placed, rectangle } from "./solids.js";
import { drawStyledPlan } from "./styles.js";
import { bark, coated, foliage, longGrain, mottled, printed } from "./surfaces.js";

function fillRows({ width, height }, stepX, stepY, shiftShare, makePrism) {
  const prisms = [];
  for (let row = 0; row * stepY < height; row++) {
    for (let x = (row % 2) * shiftShare * stepX; x < width + shiftShare * stepX; x += stepX)
      prisms.push(makePrism(x, row * stepY));
  }
  return { prisms, width, height };
}

function logs(random, size, unitMm) {
  const diameter = unitMm * random.scale(1.2, 7);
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

function blocks(random, size, unitMm, isCarton) {
  const height = unitMm * random.scale(0.8, 3);
  const width = height * random.between(0.8, isCarton ? 2.3 : 3.4);
  const colour = isCarton
    ? varied(random, [0.4, 0.27, 0.15], 0.3)
    : random.pick([clayColour, clayColour, greyColour])(random);
  const [label, tape, gap] = [printed(random, height / 14), anyColour(random), height * random.scale(0.025, 0.12)];
  const holes = isCarton ? 0 : random.pick([0, 0, 0, 2, 3]);
  const [labelAt, depth] = [random.between(0.05, 0.6), height * random.scale(0.005, 0.08)];
  return fillRows(size, width + gap, height + gap / 2, random.pick([0, 0, 0.5]), (left, bottom) => {
    const base = isCarton
      ? mottled(random, varied(random, colour, 0.06), height / 300)
      : firedFace(random, varied(random, colour, 0.2), height);
    const paint = (x, y, out) => {
      base(x, y, out);
      const [u, v] = [(x - left) / width, (y - bottom) / height];
      if (holes && Math.abs(v - 0.5) < 0.2 && Math.abs(((u * holes) % 1) - 0.5) < 0.25) setColour(out, out, 0.12);
      if (!isCarton) return;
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

function slab(left, bottom, width, height, front, back, paint) {
  return createPrism({ outline: rectangle(left, bottom, width, height), front, back, ...coated(paint) });
}

function lying(random, colour) {
  const grain = longGrain(random, varied(random, colour, 0.15));
  return (x, y, out) => grain(y, x, out);
}

// Pressed sawdust: the colour of wood, with round corners and a maker's name, but no grain.
function briquettes(random, size, unitMm) {
  const short = unitMm * random.scale(1, 2.5);
  const [width, height] = random.chance(0.5) ? [short, 2.3 * short] : [short * random.between(1.4, 2.4), short];
  const [colour, name] = [varied(random, [0.5, 0.36, 0.2], 0.25), drawWord(random, 3)];
  const stack = fillRows(size, 1.03 * width, 1.02 * height, 0, (left, bottom) => {
    const [x, y, base] = [
      left + width / 2,
      bottom + height / 2,
      mottled(random, varied(random, colour, 0.07), short / 60),
    ];
    const dent = { x, y, heightMm: 0.5 * short, angle: width < height ? Math.PI / 2 : 0, ink: 0.5 };
    const brand = lettering(random, name, { ...dent, colour: colour.map((value) => value / 2) });
    return createPrism({
      outline: placed(edgedProfile(random, width, height, { easedMm: 0.12 * short }).shape, random.normal(0.015), x, y),
      front: random.normal(short / 25),
      back: 900,
      ...coated(base),
      paintEnd(atX, atY, mmPerPx, out) {
        base(atX, atY, out);
        brand(atX, atY, mmPerPx, out);
      },
    });
  });
  return { ...stack, film: random.chance(0.75) };
}

function shelving(random, { width, height }, unitMm) {
  const [pitch, board, wood] = [unitMm * random.between(4, 9), unitMm * random.between(0.3, 0.9), woodColour(random)];
  const prisms = [slab(0, 0, width, height, 250, 260, mottled(random, greyColour(random)))];
  for (let x = 0; x < width; x += pitch * random.between(2, 3))
    prisms.push(slab(x, 0, board, height, -2, 250, longGrain(random, wood)));
  for (let y = 0; y < height; y += pitch) {
    prisms.push(slab(0, y, width, board, 0, 250, lying(random, wood)));
    const drawers = random.chance(0.2);
    for (let x = 0; x < width;) {
      const [wide, high] = drawers
        ? [1.5 * pitch, pitch - 1.2 * board]
        : [unitMm * random.scale(0.3, 1.5), pitch * random.between(0.5, 0.8)];
      const paint = drawers ? lying(random, wood) : printed(random, unitMm / 2, anyColour(random));
      prisms.push(slab(x, y + board, wide, high, random.between(5, drawers ? 6 : 40), 240, paint));
      x += wide + (random.chance(0.1) ? pitch * random.between(0.3, 2) : 2);
    }
  }
  return { prisms, width, height };
}

// One pallet from above: slats on runners, all of it long grain.
function pallet(random, _size, unitMm) {
  const [slat, count, wood] = [unitMm * random.between(1.5, 3), random.whole(5, 8), woodColour(random)];
  const pitch = slat * random.between(1.15, 2);
  const [width, height] = [pitch * (count - 1) + slat, pitch * count * random.between(0.7, 1.2)];
  const slats = Array.from({ length: count }, (_, i) =>
    slab(i * pitch, 0, slat, height, -slat, -0.8 * slat, longGrain(random, varied(random, wood, 0.12))),
  );
  const runners = [0, 0.5, 1].map((at) =>
    slab(0, at * (height - slat / 2), width, slat / 2, -0.8 * slat, 70, lying(random, wood)),
  );
  return { prisms: [...slats, ...runners], width, height };
}

function forest(random, { width, height }, unitMm) {
  const colour = random.chance(0.3) ? [0.5, 0.48, 0.42] : barkColour(random);
  const trunks = Array.from({ length: random.whole(25, 70) }, () => {
    const [thick, front, isBranch] = [unitMm * random.scale(0.2, 3), random.between(0, 3000), random.chance(0.3)];
    const shape = rectangle(0, 0, isBranch ? thick / 4 : thick, (isBranch ? 0.5 : 2) * height);
    const outline = placed(
      shape,
      random.normal(isBranch ? 0.8 : 0.05),
      random.between(-0.5, 1.5) * width,
      isBranch ? random.between(0, height) : -100,
    );
    return createPrism({ outline, front, back: front + thick, ...coated(bark(random, varied(random, colour, 0.4))) });
  });
  const leaves = slab(-width, -100, 3 * width, 2 * height, 3200, 3210, foliage(random, unitMm / 15));
  const litter = slab(-width, -100, 3 * width, 50, -2000, 3200, foliage(random, unitMm / 25));
  return { prisms: [...trunks, leaves, litter], width, height, squareOn: true };
}

// A real bundle, turned so that only its long side shows.
function longSide(random, { height }, unitMm) {
  const plan = drawStyledPlan(
    random,
    random.pick(["softwood", "stickered", "stickered", "battens", "weathered", "unedged"]),
  );
  const layers = Math.ceil((0.7 * height) / unitMm);
  const bundle = buildBundle(random, { ...plan, widthMm: 2.5 * (plan.habits.widthMm ?? 150), layers });
  const placement = { yaw: Math.PI / 2, origin: [0, 0, bundle.width] };
  return { ...bundle, width: bundle.lengthMm, placement, unitMm: plan.thicknessMm, squareOn: true };
}

// A load under a printed plastic cover.
function covered(random, { width, height }) {
  const sheet = mottled(random, random.chance(0.6) ? [0.75, 0.77, 0.8] : paintColour(random), 3);
  const style = { x: width / 2, y: 0.6 * height, heightMm: width / 7, colour: paintColour(random), patchy: 0 };
  const brand = lettering(random, drawWord(random, 6), style);
  const paint = (x, y, out) => {
    sheet(x, y, out);
    brand(x, y, 3, out);
  };
  return { prisms: [slab(0, -70, width, height, 0, 3000, paint)], width, height };
}

const flat =
  (pattern) =>
  (random, { width, height }, unitMm) => ({
    prisms: [slab(0, 0, width, height, 0, 900, pattern(random, unitMm * random.scale(0.8, 1.8)))],
    width,
    height,
  });

// How often each is met, the share of them that lie on the ground, and whether only a close look tells it from lumber.
const LOOKALIKES = {
  brickwork: { build: flat(PATTERNS.brickwork), weight: 5, lies: 0.15 },
  tiles: { build: flat(PATTERNS.tiles), weight: 1.5, lies: 0.4 },
  shingles: { build: flat(PATTERNS.shingles), weight: 2, lies: 0.5 },
  panes: { build: flat(PATTERNS.panes), weight: 2 },
  table: { build: flat(PATTERNS.table), weight: 2, brightness: 0.85 },
  parquet: { build: flat(PATTERNS.parquet), weight: 1, lies: 0.8 },
  wall: { build: flat(PATTERNS.wall), weight: 1 },
  blocks: { build: blocks, weight: 3, isBoardShaped: true },
  paving: { build: blocks, weight: 2, lies: 1, isBoardShaped: true },
  cartons: { build: (...given) => blocks(...given, true), weight: 2 },
  briquettes: { build: briquettes, weight: 1.5, isBoardShaped: true },
  shelving: { build: shelving, weight: 1.5 },
  pallet: { build: pallet, weight: 1, lies: 1 },
  planks: { build: planks, weight: 2.5, lies: 0.4 },
  logs: { build: logs, weight: 1.5, isBoardShaped: true },
  forest: { build: forest, weight: 1 },
  "long-side": { build: longSide, weight: 3.5 },
};

export const LOOKALIKE_KINDS = Object.keys(LOOKALIKES);
const WEIGHTS = Object.fromEntries(LOOKALIKE_KINDS.map((kind) => [kind, LOOKALIKES[kind].weight]));

/**
 * (random, {lookalike: true or a kind, thicknessMm}) -> {prisms, width, height, unitMm, placement, isLying, squareOn, film, brightness,
 * isBoardShaped}: a subject whose parts are about `unitMm` in size.
 */
export function buildLookalike(random, { lookalike, thicknessMm }) {
  const {
    build,
    lies = 0,
    brightness,
    isBoardShaped,
  } = LOOKALIKES[lookalike === true ? random.weighted(WEIGHTS) : lookalike];
  const size = { width: thicknessMm * random.between(35, 65), height: thicknessMm * random.between(25, 45) };
  const built = { unitMm: thicknessMm, brightness, isBoardShaped, ...build(random, size, thicknessMm) };
  return random.chance(lies) ? { ...built, isLying: true, placement: { pitch: -Math.PI / 2 } } : built;
}

/** (random, {width, height}, unitMm) -> {prisms, width, height} of something other than lumber that stands in a yard. */
export function buildObstacle(random, size, unitMm) {
  const kind = random.pick([
    "covered",
    "covered",
    "wall",
    "wall",
    "brickwork",
    "panes",
    "cartons",
    "cartons",
    "planks",
    "logs",
  ]);
  return (kind === "covered" ? covered : LOOKALIKES[kind].build)(random, size, unitMm);
}
