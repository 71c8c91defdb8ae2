import { beams, closeWall, groundAndWall, sign } from "./backdrop.js";
import { buildBundle } from "./bundle.js";
import { anyColour, greyColour, paintColour } from "./colour.js";
import { BEARER_MM } from "./fittings.js";
import { buildLookalike, buildObstacle } from "./lookalikes.js";
import { markerCards } from "./marker-cards.js";
import { boundsOf, createGroup, createPrism, rectangle } from "./solids.js";
import { drawStyledPlan } from "./styles.js";
import { coated, stripes } from "./surfaces.js";

// Groups that stand further back than this cast no shadows.
const NEAR_MM = 2000;

// A bundle that stands with the subject is as often as not of the same lot.
function companion(random, plan, sameWidth) {
  const lot = random.chance(0.5) ? plan : drawStyledPlan(random);
  const widthMm = sameWidth ? plan.widthMm * random.between(0.92, 1.08) : lot.widthMm;
  const layers = Math.max(2, Math.round(lot.layers * random.between(0.6, 1.3)));
  return buildBundle(random, { ...lot, widthMm, layers, bearerShare: 1 });
}

function anyStack(random, plan) {
  if (random.chance(0.55) && !plan.lookalike) return companion(random, plan);
  const size = { width: random.between(700, 2500), height: random.between(500, 2000) };
  return buildObstacle(random, size, plan.thicknessMm * 1.5);
}

const extentOf = ({ prisms }) => boundsOf(prisms.flatMap((prism) => (prism.board ? prism.outline : [])));

// Markers stand in the plane of the subject's face, so with them no neighbour is far in front of it.
const drawSetBack = (random, plan, spreadMm) =>
  plan.markers ? Math.abs(random.normal(spreadMm)) : random.normal(spreadMm);

function stacked(random, subject, plan, { below, above }) {
  const groups = [];
  const place = (stack, y) =>
    groups.push(createGroup(stack.prisms, { origin: [random.normal(35), y, drawSetBack(random, plan, 90)] }));
  if (above) place(companion(random, plan, true), subject.height + BEARER_MM);
  if (below) {
    const stack = companion(random, plan, true);
    place(stack, -stack.height - BEARER_MM);
  }
  return groups;
}

function beside(random, subject, plan, { sides, gapMm, floor = 0 }) {
  const own = extentOf(subject);
  return sides.map((side) => {
    const stack = companion(random, plan);
    const [other, gap] = [extentOf(stack), random.scale(...gapMm)];
    const x = side < 0 ? own.left - gap - other.right : own.right + gap - other.left;
    return createGroup(stack.prisms, { origin: [x, floor + random.between(0, 25), drawSetBack(random, plan, 130)] });
  });
}

function behind(random, subject, plan) {
  return Array.from({ length: random.whole(1, 2) }, (_, i) => {
    const stack = companion(random, { ...plan, layers: plan.layers * 1.7 });
    // It stands beside the subject's length, or beyond it and higher up.
    const origin = i
      ? [random.normal(500), random.between(0.6, 1.5) * subject.height, subject.lengthMm + 200]
      : [random.chance(0.5) ? subject.width + 40 : -stack.width - 40, 0, random.between(350, 1500)];
    return createGroup(stack.prisms, { origin });
  });
}

function container(random, groups, subject) {
  const edges = groups.flatMap(({ box, origin }) => [0, 1].map((k) => [box[k] + origin[0], box[2 + k] + origin[1]]));
  const { left, right, bottom, top } = boundsOf([...edges, [0, -BEARER_MM], [subject.width, subject.height]]);
  const [gap, front] = [random.between(190, 300), -random.between(0, 250)];
  const ribs = stripes(random, random.chance(0.6) ? greyColour(random) : paintColour(random), 2.5);
  const walls = [
    rectangle(left - gap - 90, bottom, 90, top - bottom + gap),
    rectangle(right + gap, bottom, 90, top - bottom + gap),
    rectangle(left - gap - 90, top + gap, right - left + 2 * gap + 180, 90),
  ];
  return createGroup(walls.map((outline) => createPrism({ outline, front, back: 6000, ...coated(ribs) })));
}

// Things that stand clear of the subject, to its sides.
function apart(random, subject, plan) {
  return [-1, 1]
    .filter(() => random.chance(0.4))
    .map((side) => {
      const [stack, gap] = [anyStack(random, plan), random.scale(350, 900)];
      const origin = [side < 0 ? -gap - stack.width : subject.width + gap, 0, random.between(300, 1200)];
      return createGroup(stack.prisms, { origin, yaw: side * Math.abs(random.normal(0.08)) });
    });
}

// Each is (random, subject, plan) -> the groups next to the subject.
const SETTINGS = {
  apart,
  "on-another": (...scene) => stacked(...scene, { below: true }),
  "under-another": (...scene) => stacked(...scene, { above: true }),
  "between-two": (...scene) => stacked(...scene, { below: true, above: true }),
  touching: (random, ...scene) => beside(random, ...scene, { sides: [random.sign()], gapMm: [4, 50] }),
  "in-a-row": (...scene) => beside(...scene, { sides: [-1, 1], gapMm: [15, 250] }),
  "before-another": behind,
  "in-a-container"(random, subject, plan) {
    const groups = [
      ...stacked(random, subject, plan, { below: random.chance(0.6) }),
      ...beside(random, subject, plan, { sides: random.pick([[], [-1], [1]]), gapMm: [20, 120] }),
    ];
    return [...groups, container(random, groups, subject)];
  },
};

/** The ways in which other bundles stand next to the subject. */
export const CROWDED_SETTINGS = Object.keys(SETTINGS).filter((setting) => setting !== "apart");
/** Those in which another lies on top of it. */
export const ROOFED_SETTINGS = ["under-another", "between-two"];

/** (random, setting) -> where a worker would put the markers there. */
export function drawMarkerPlaces(random, setting) {
  if (ROOFED_SETTINGS.includes(setting)) return random.weighted({ sides: 3, face: 1 });
  if (["touching", "in-a-row"].includes(setting)) return random.weighted({ top: 3, corners: 1, face: 1 });
  return random.weighted({ top: 2, corners: 3, face: 1 });
}

function distantThings(random, plan, floor) {
  const stacks = Array.from({ length: random.whole(0, 2) }, () => {
    const origin = [random.between(-3000, 3000), floor + random.pick([0, 0, 900]), random.between(4600, 7000)];
    return createGroup(anyStack(random, plan).prisms, { origin, yaw: random.between(-1.6, 1.6) });
  });
  return random.chance(0.4) ? [...stacks, beams(random)] : stacks;
}

/**
 * (random, bundle plan with {markers, lookalike, setting, tidy, lifted, signShare}) -> {subject, near, far, floor}: the subject's size and
 * colour, the groups that cast shadows (the subject's is first), those that do not, and the height of the lowest stack's
 * foot. `lookalike` is true or the name of one, `tidy` leaves the subject alone in a plain yard, and `lifted` holds it
 * up before a wall.
 */
export function buildYard(random, plan) {
  const subject = plan.lookalike
    ? { colour: anyColour(random), ...buildLookalike(random, plan) }
    : buildBundle(random, plan);
  const own = createGroup(subject.prisms, subject.placement);
  const neighbours = plan.tidy || plan.lookalike ? [] : SETTINGS[plan.setting ?? "apart"](random, subject, plan);
  const floor = Math.min(0, ...neighbours.map((group) => group.origin[1]));
  const near = [own, ...markerCards(random, subject, plan, [own, ...neighbours])];
  const isClearAbove = !ROOFED_SETTINGS.includes(plan.setting);
  if (!plan.markers && !plan.tidy && isClearAbove && random.chance(plan.signShare ?? 0.2))
    near.push(sign(random, subject));
  const others = plan.tidy || plan.lookalike ? [] : [...neighbours, ...distantThings(random, plan, floor)];
  return {
    subject,
    floor,
    near: [...near, ...others.filter((group) => group.origin[2] < NEAR_MM)],
    far: [
      ...others.filter((group) => group.origin[2] >= NEAR_MM),
      ...(plan.lifted ? [closeWall(random)] : groundAndWall(random, floor - BEARER_MM, plan.tidy)),
    ],
  };
}
