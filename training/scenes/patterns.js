// Flat things ruled into rectangles, as a bundle's face is. Each maker takes (random, unitMm), about the height of
// one rectangle, and returns paint(x, y, out).
import { anyColour, blendColour, greyColour, paintColour, setColour, varied, woodColour } from "./colour.js";
import { cellNoise, cloudNoise, noise, saturate } from "./noise.js";
import { clutter, longGrain, mottled, printed } from "./surfaces.js";

const CLAYS = [
  [0.42, 0.11, 0.06],
  [0.3, 0.1, 0.07],
  [0.55, 0.25, 0.12],
  [0.6, 0.45, 0.22],
  [0.33, 0.2, 0.17],
  [0.14, 0.08, 0.06],
];

/** (random) -> the colour of a brick. */
export const clayColour = (random) => varied(random, random.pick(CLAYS), 0.2, 0.1);

// `paintCell(x, y, cell, out)` is told the cell's column and row, the place in it (u and v, 0..1), and how many
// millimetres that is from its nearest side.
function cells({ width, height, bond = 0, stagger = 0, wobbleMm = 0 }, paintCell) {
  const cell = { column: 0, row: 0, u: 0.5, v: 0.5, inset: 0.5 };
  return (x, y, out) => {
    const wobble = wobbleMm && wobbleMm * noise((4 * x) / height, (4 * y) / height);
    const up = (y + wobble) / height;
    cell.row = Math.floor(up);
    const along = (x + wobble) / width + bond * cell.row + stagger * cellNoise(cell.row, 11);
    cell.column = Math.floor(along);
    cell.u = along - cell.column;
    cell.v = up - cell.row;
    cell.inset = Math.min((0.5 - Math.abs(cell.u - 0.5)) * width, (0.5 - Math.abs(cell.v - 0.5)) * height);
    paintCell(x, y, cell, out);
  };
}

/** (random, colour, heightMm) -> the face of a brick or block, with the kiln's bands and the wire's scars. */
export function firedFace(random, colour, height) {
  const base = mottled(random, colour, height / random.between(50, 160));
  const [bands, flash] = [random.between(0, 0.7), varied(random, colour, 0.4, 0.35)];
  const [scarLevel, scarMm, stretch] = [
    random.between(0.45, 1.1),
    height * random.scale(0.03, 0.1),
    random.scale(0.4, 3),
  ];
  return (x, y, out) => {
    base(x, y, out);
    blendColour(out, flash, bands * saturate(2 * noise((1.5 * x) / height, (0.3 * y) / height)));
    const scar = cloudNoise(x / (scarMm * stretch), y / scarMm) + 0.3 * noise((2 * x) / height, (2 * y) / height + 50);
    setColour(out, out, 1 - 0.75 * saturate(6 * (scar - scarLevel)) + 0.6 * saturate(4 * (-scar - scarLevel)));
  };
}

function mortared(random, height, { colour, aspect, joint, mortar, spread, ...laying }) {
  const [face, grout] = [firedFace(random, colour, height), mottled(random, mortar, height / 60)];
  const [other, otherShare, shadow] = [
    varied(random, colour, 0.7, 0.2),
    random.between(0, 0.5),
    random.between(0, 0.7),
  ];
  const [halfJoint, mixed] = [(joint * height) / 2, new Float64Array(3)];
  return cells({ width: aspect * height, height, ...laying }, (x, y, { column, row, v, inset }, out) => {
    face(x + 97 * row, y + 61 * column, out);
    if (cellNoise(row, column + 40) > 1 - 2 * otherShare) blendColour(out, other, 0.6);
    setColour(out, out, 1 + spread * cellNoise(column, row));
    const inJoint = saturate(0.5 + (25 * (halfJoint - inset)) / height);
    if (!inJoint) return;
    grout(x, y, mixed);
    setColour(mixed, mixed, v > 0.8 ? 1 - shadow : 1);
    blendColour(out, mixed, inJoint);
  });
}

const brickwork = (random, unitMm) =>
  mortared(random, unitMm, {
    colour: random.chance(0.8) ? clayColour(random) : greyColour(random),
    aspect: random.pick([1.5, 2, 3, 3, 3.3, 4.5]),
    joint: random.between(0.08, 0.22),
    mortar: random.chance(0.7) ? varied(random, [0.62, 0.54, 0.42], 0.3) : greyColour(random),
    spread: random.between(0.08, 0.45),
    bond: random.pick([0.5, 0.5, 0.5, 0.25, 0]),
    stagger: random.between(0, 0.12),
    wobbleMm: unitMm * random.between(0, 0.04),
  });

const tiles = (random, unitMm) =>
  mortared(random, unitMm * random.scale(1, 2.5), {
    colour: random.pick([greyColour, greyColour, clayColour, paintColour])(random),
    aspect: random.pick([1, 1, 2, 3]),
    joint: random.scale(0.03, 0.1),
    mortar: greyColour(random),
    spread: random.scale(0.02, 0.3),
    bond: random.pick([0, 0.5]),
  });

function shingles(random, unitMm) {
  const colour = random.chance(0.6) ? greyColour(random) : clayColour(random);
  const [grit, spread, shade] = [random.between(0.1, 0.6), random.between(0.1, 0.4), random.between(0.05, 0.25)];
  const [width, turned] = [unitMm * random.between(0.7, 4), random.chance(0.3)];
  const paint = cells({ width, height: unitMm, bond: 0.5, stagger: random.pick([0, 0.4]) }, (x, y, cell, out) => {
    const speck = grit * noise((22 * x) / unitMm, (22 * y) / unitMm) + 0.2 * noise(x / unitMm, y / unitMm);
    const lap = 0.25 + 0.75 * saturate((1 - cell.v) / shade) * saturate((16 * cell.u * width) / unitMm);
    setColour(out, colour, (1 + speck + spread * cellNoise(cell.column, cell.row)) * lap);
  });
  return turned ? (x, y, out) => paint(y, x, out) : paint;
}

function panes(random, unitMm) {
  const [frame, view] = [
    random.pick([[0.8, 0.8, 0.78], woodColour(random), greyColour(random)]),
    clutter(random, unitMm / 12),
  ];
  const [height, glass, clear] = [unitMm * random.scale(1, 4), greyColour(random), random.between(0.1, 1)];
  const [bar, every] = [height * random.scale(0.03, 0.12), random.whole(2, 5)];
  return cells({ width: height * random.scale(0.5, 3), height }, (x, y, { column, row, u, inset }, out) => {
    const isPost = column % every === 0 && u < 0.25;
    if (inset < bar || isPost) return setColour(out, frame, inset > 0.7 * bar && !isPost ? 0.6 : 1);
    view(x, y, out);
    blendColour(out, glass, 1 - clear);
    setColour(out, out, 0.7 + 0.15 * cellNoise(column, row) + 0.4 * cloudNoise(x / (5 * height), y / (5 * height)));
  });
}

function table(random, unitMm) {
  const paper = varied(random, [0.88, 0.88, 0.86], 0.04, 0.04);
  const [rule, band] = [random.pick([[0.03, 0.03, 0.03], [0.4, 0.4, 0.4], paintColour(random)]), paintColour(random)];
  const [text, lineMm] = [
    printed(random, unitMm / random.between(1.5, 3), paper, 0.7),
    unitMm * random.scale(0.02, 0.06),
  ];
  const [rows, banding, filled] = [random.whole(6, 30), random.pick([0, 0, 0.15]), random.between(0, 0.9)];
  const width = unitMm * random.pick([1, 3, 4, 6, 9, 200]);
  return cells({ width, height: unitMm }, (x, y, { column, row, u, v, inset }, out) => {
    setColour(out, paper);
    if (row % (rows + 4) > rows) return;
    if (u > 0.06 && u < filled + 0.25 * cellNoise(column, row) && Math.abs(v - 0.5) < 0.28) text(x, y, out);
    blendColour(out, band, row % (rows + 4) === rows ? 0.8 : banding * (row & 1));
    blendColour(out, rule, saturate(2 - (1.5 * inset) / lineMm));
  });
}

// Parquet and strip flooring: wood in rectangles, but all of it long grain.
function parquet(random, unitMm) {
  const [grain, spread] = [longGrain(random, woodColour(random)), random.between(0.1, 0.4)];
  const [laying, scale] = [{ width: unitMm * random.between(4, 14), height: unitMm, stagger: 0.5 }, 80 / unitMm];
  return cells(laying, (x, y, { column, row, inset }, out) => {
    grain(scale * y + 173 * column, scale * x + 911 * row, out);
    setColour(out, out, (1 + spread * cellNoise(column, row)) * saturate(0.35 + (20 * inset) / unitMm));
  });
}

const anything = (random, unitMm) =>
  random.chance(0.8) ? clutter(random, unitMm / 30) : mottled(random, anyColour(random));

export const PATTERNS = { brickwork, tiles, shingles, panes, table, parquet, wall: anything };
