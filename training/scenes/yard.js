import { markerCells } from "../../vision/markers/pattern.js";
import { BEARER_MM, buildBundle } from "./bundle.js";
import { anyColour, setColour, vividColour } from "./colour.js";
import { buildLookalike } from "./lookalikes.js";
import { saturate } from "./noise.js";
import { createGroup, createPrism, placed, rectangle } from "./solids.js";
import { clutter, coated, mottled } from "./surfaces.js";

const MARKER_MM = 100;
const SHEET_MM = 150;
const WHITE = [1, 1, 1];

/** (random, overrides) -> a plan for `buildBundle`. */
export function drawBundlePlan(random, overrides = {}) {
  const thicknessMm = overrides.thicknessMm ?? (random.chance(0.85) ? random.between(19, 54) : random.scale(50, 150));
  const size = Math.sqrt(thicknessMm / 30);
  return {
    kind: random.weighted({ random: 44, uniform: 20, machined: 7, unedged: 21, boules: 8 }),
    thicknessMm,
    widthMm: size * random.between(600, 1150),
    layers: Math.round((size * random.between(300, 900)) / thicknessMm),
    ...overrides,
  };
}

function markerSheet(random, id, x, y) {
  const cells = markerCells(id);
  const cellMm = MARKER_MM / cells.length;
  const whiteAt = (column, row) => cells[row]?.[column] ?? 1;
  // Averaged over the pixel, since the scale of a whole scene rests on these edges.
  const paintEnd = (u, v, mmPerPx, out) => {
    const [[column, across], [row, down]] = [u, -v].map((mm) => {
      const border = Math.round(mm / cellMm);
      return [border + cells.length / 2, saturate(0.5 + (mm - border * cellMm) / mmPerPx)];
    });
    const inRow = (at) => whiteAt(column - 1, at) * (1 - across) + whiteAt(column, at) * across;
    const white = inRow(row - 1) * (1 - down) + inRow(row) * down;
    setColour(out, WHITE, (0.19 + 0.74 * white) ** 2.2);
  };
  const outline = rectangle(-SHEET_MM / 2, -SHEET_MM / 2, SHEET_MM, SHEET_MM);
  const sheet = createPrism({
    outline,
    front: 0,
    back: 3,
    ...coated((_x, _y, out) => setColour(out, WHITE, 0.8)),
    paintEnd,
  });
  return createGroup([sheet], {
    origin: [x, y, 0],
    yaw: random.normal(0.02),
    pitch: random.normal(0.02),
    roll: random.normal(0.03),
  });
}

function markerSheets(random, { width, height }, count) {
  const above = height + SHEET_MM / 2 + 4;
  const second = random.chance(0.5) ? [width - SHEET_MM / 2, above] : [width + SHEET_MM / 2 + 20, SHEET_MM / 2];
  return [[SHEET_MM / 2, above], second].slice(0, count).map(([x, y], id) => markerSheet(random, id, x, y));
}

function box(random, width, height, depth) {
  return {
    prisms: [
      createPrism({
        outline: rectangle(0, -BEARER_MM, width, height),
        front: 0,
        back: depth,
        ...coated(clutter(random, random.scale(0.5, 2))),
      }),
    ],
    width,
    height,
  };
}

function anyStack(random, plan) {
  const size = { width: random.between(700, 2500), height: random.between(500, 2000) };
  const kind = random.weighted({ bundle: 4, lookalike: 3, box: 2 });
  if (kind === "box") return box(random, size.width, size.height, 1500);
  if (kind === "lookalike") return buildLookalike(random, size, plan.thicknessMm * 1.5);
  return buildBundle(random, drawBundlePlan(random, { thicknessMm: plan.thicknessMm * random.scale(0.75, 1.4) }));
}

function neighbours(random, subject, plan) {
  const groups = [];
  for (const side of [-1, 1]) {
    if (random.chance(0.55)) continue;
    const stack = anyStack(random, plan);
    const gap = random.scale(plan.apart ? 350 : 40, 700);
    const origin = [
      side < 0 ? -gap - stack.width : subject.width + gap,
      0,
      plan.apart ? random.between(300, 1200) : random.between(-500, 1200),
    ];
    groups.push(createGroup(stack.prisms, { origin, yaw: side * Math.abs(random.normal(0.08)) }));
  }
  if (!plan.apart && random.chance(0.15)) {
    const stack = buildBundle(
      random,
      drawBundlePlan(random, { thicknessMm: plan.thicknessMm, widthMm: subject.width }),
    );
    groups.push(
      createGroup(stack.prisms, { origin: [random.normal(50), subject.height + BEARER_MM, random.normal(250)] }),
    );
  }
  for (let count = random.whole(0, 2); count > 0; count--) {
    const origin = [random.between(-3000, 3000), random.pick([0, 0, 900]), random.between(4600, 7000)];
    groups.push(createGroup(anyStack(random, plan).prisms, { origin, yaw: random.between(-1.6, 1.6) }));
  }
  return groups;
}

// Roof trusses, posts and railings.
function beams(random) {
  const paint = coated(mottled(random, anyColour(random)));
  const prisms = Array.from({ length: random.whole(4, 30) }, () => {
    const outline = placed(
      rectangle(0, 0, random.scale(600, 5000), random.scale(25, 200)),
      random.pick([0, Math.PI / 2, random.between(0, 3)]),
      random.between(-5000, 4000),
      random.between(0, 3500),
    );
    const front = random.between(0, 900);
    return createPrism({ outline, front, back: front + 80, ...paint });
  });
  return createGroup(prisms, { origin: [0, 0, 6500], yaw: random.normal(0.2) });
}

// A sign or clipboard that stands on the bundle.
function sign(random, { width, height }) {
  const size = random.between(120, 380);
  const [x, frame] = [random.between(0, width - size), random.between(0.05, 0.16) * size];
  const sheet = (inset, front, colour) =>
    createPrism({
      outline: rectangle(inset, inset, size - 2 * inset, 0.8 * size - 2 * inset),
      front,
      back: 10,
      ...coated(mottled(random, colour, 0.2)),
    });
  return createGroup([sheet(0, 1, vividColour(random)), sheet(frame, 0, [0.8, 0.8, 0.82])], {
    origin: [x, height, random.between(0, 60)],
  });
}

function groundAndWall(random, groundY, isTidy) {
  const ground = createPrism({
    outline: rectangle(-4e4, groundY - 10, 8e4, 10),
    front: -2e4,
    back: 8000,
    ...coated(isTidy ? mottled(random, [0.2, 0.19, 0.18]) : clutter(random, random.scale(0.6, 3))),
  });
  const wall = createPrism({
    outline: rectangle(-4e4, groundY, 8e4, 4e4),
    front: 8000,
    back: 8010,
    ...coated(isTidy ? mottled(random, [0.24, 0.27, 0.3], 4) : clutter(random, random.scale(1.5, 7))),
  });
  return [createGroup([ground]), createGroup([wall])];
}

/**
 * (random, bundle plan with {markers, lookalike, apart, tidy}) -> {subject, near, far}: the subject's size and colour, the
 * groups that cast shadows (the subject's is first), and those that do not. `apart` keeps neighbours clear of it,
 * and `tidy` leaves it alone in a plain yard.
 */
export function buildYard(random, plan) {
  const subject = plan.lookalike
    ? {
        ...buildLookalike(random, { width: 1.6 * plan.widthMm, height: plan.widthMm }, plan.thicknessMm),
        colour: anyColour(random),
      }
    : buildBundle(random, plan);
  const near = [createGroup(subject.prisms), ...markerSheets(random, subject, plan.markers)];
  if (!plan.markers && !plan.tidy && random.chance(0.4)) near.push(sign(random, subject));
  const far = plan.tidy ? [] : [...neighbours(random, subject, plan), ...(random.chance(0.4) ? [beams(random)] : [])];
  const isNear = (group) => group.origin[2] < 2000;
  return {
    subject,
    near: [...near, ...far.filter(isNear)],
    far: [...far.filter((group) => !isNear(group)), ...groundAndWall(random, -BEARER_MM, plan.tidy)],
  };
}
