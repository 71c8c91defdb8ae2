// Where the boards of a bundle lie. A layout is {places, spacers, width, height}: `places` are profiles with an `x`,
// `y`, `angle` and `front`; `spacers` are the stickers between layers, as {bottom, height}.
import { cellNoise } from "./noise.js";
import { bouleProfile, cantProfile, edgedProfile, unedgedProfile } from "./profiles.js";
import { createRandom } from "./random.js";

const SKYLINE_STEP_MM = 4;

function drawHabits(random, kind, thicknessMm) {
  const unitMm = thicknessMm / 28;
  const aspect = Math.min(random.chance(0.1) ? random.between(1, 2.2) : random.scale(2.2, 7.5), 330 / thicknessMm);
  return {
    unitMm,
    widthMm: kind === "unedged" ? thicknessMm * random.between(3.2, 9) : thicknessMm * aspect,
    widthSpread: kind === "uniform" ? 0.004 : random.between(0.15, 0.45),
    // A careful stacker picks the last board of each layer to fit.
    fillsLayers: kind !== "uniform" && random.chance(0.7),
    thicknessSpread: random.scale(0.006, kind === "uniform" ? 0.03 : 0.07),
    jointMm: unitMm * random.scale(0.4, 3.5),
    unevenness: 1,
    tightShare: random.between(0.08, 0.5),
    voidShare: kind !== "uniform" && random.chance(0.6) ? random.between(0.03, 0.16) : 0,
    looseShare: random.chance(0.12) ? random.between(0.5, 1) : random.between(0, kind === "uniform" ? 0.05 : 0.2),
    looseMost: 1.4,
    bedMm: unitMm * random.scale(0.08, 1.3),
    tilt: random.scale(0.001, 0.014),
    depthMm: unitMm * random.scale(0.6, 14),
    recessedShare: random.chance(0.5) ? random.scale(0.01, 0.15) : 0,
    raggedMm: unitMm * random.scale(1, kind === "uniform" ? 10 : 25),
    stickerEvery: Number(random.weighted({ 1: kind === "unedged" ? 5 : 2, 3: 0.5, 6: 1, 9: 1, 1000: 5 })),
    stickerMm: thicknessMm * (random.chance(0.25) ? random.between(0.9, 1.15) : random.between(0.25, 0.9)),
    onEdgeShare: kind !== "unedged" && random.chance(0.09) ? random.between(0.1, 0.3) : 0,
    unedgedShare: kind === "unedged" ? random.pick([1, 1, 0.6]) : 0,
    // How the ends stand in depth: each layer at its own, each further back than the last, or each column at its own.
    layerDepthMm: 0,
    stepMm: 0,
    columnDepthMm: 0,
    edgeFromLayer: Infinity,
    edging: {
      waneShare: random.chance(0.45) ? random.scale(0.03, 0.35) : 0,
      skew: random.scale(0.003, 0.06),
      easedMm: random.chance(0.12) ? unitMm * random.between(1, 2.5) : 0,
    },
  };
}

// Planed stock from a stacking machine lies in a grid as even as brickwork, and must not be taken for it.
const machineHabits = (random, { unitMm }) => ({
  widthSpread: 0.001,
  thicknessSpread: 0.003,
  tightShare: 0,
  looseShare: 0,
  unevenness: random.between(0, 0.3),
  tilt: 0.0005,
  jointMm: unitMm * random.scale(0.8, 4),
  bedMm: unitMm * random.scale(0.6, 2.5),
  depthMm: unitMm * random.scale(0.05, 2),
  raggedMm: unitMm * random.scale(0.1, 2),
  recessedShare: 0,
  onEdgeShare: 0,
  stickerEvery: random.pick([7, 1000, 1000]),
  edging: { easedMm: random.chance(0.3) ? 2 : 0 },
});

function drawLayer(random, habits, thicknessMm, widthMm, mustStand) {
  const onEdge = (random.chance(habits.onEdgeShare) && habits.widthMm < 4.5 * thicknessMm) || mustStand;
  const layer = [];
  let x = random.normal(habits.raggedMm);
  for (;;) {
    let width = Math.max(thicknessMm, habits.widthMm * Math.exp(random.normal(habits.widthSpread)));
    const room = widthMm - x;
    const leastRoom = Math.max(1.3 * thicknessMm, 0.5 * habits.widthMm);
    if (habits.fillsLayers && room > leastRoom && room - width < leastRoom)
      width = Math.max(thicknessMm, room + random.normal(habits.raggedMm));
    const height = thicknessMm * (1 + random.normal(habits.thicknessSpread));
    let profile;
    if (onEdge) profile = { ...edgedProfile(random, height, habits.widthMm), widthMm: habits.widthMm, onEdge };
    else if (habits.cantShare && random.chance(habits.cantShare)) profile = cantProfile(random, width, height);
    else if (random.chance(habits.unedgedShare))
      profile = unedgedProfile(random, Math.max(width, 2.5 * height), height);
    else profile = edgedProfile(random, width, height, habits.edging);
    const isFull = habits.perLayer && !onEdge ? layer.length === habits.perLayer : x + 0.7 * profile.width > widthMm;
    if (layer.length && isFull) return layer;
    layer.push({ ...profile, x: x + profile.width / 2 });
    let joint = habits.jointMm * random.scale(0.3, 2.5) ** habits.unevenness;
    if (random.chance(habits.tightShare)) joint = habits.unitMm * random.between(0.05, 0.6);
    else if (random.chance(habits.looseShare)) joint = thicknessMm * random.scale(0.12, habits.looseMost);
    if (random.chance(habits.voidShare)) joint = thicknessMm * random.between(0.6, 3);
    x += profile.width + joint;
  }
}

function drawFront(random, habits) {
  if (!random.chance(habits.recessedShare)) return random.normal(habits.depthMm);
  return habits.unitMm * (random.chance(0.25) ? -random.between(10, 60) : random.scale(15, 160));
}

// Lets a board down onto what lies beneath it, tilting a little toward its lower support.
function settle(random, habits, place, skyline, floor) {
  const steps = [];
  for (let x = place.x - place.width / 2 + 2; x < place.x + place.width / 2 - 2; x += SKYLINE_STEP_MM) steps.push(x);
  const heightAt = (x) => Math.max(floor, skyline.get(Math.round(x / SKYLINE_STEP_MM)) ?? floor);
  const support = (side) => Math.max(...steps.filter((x) => side * (x - place.x) >= -SKYLINE_STEP_MM).map(heightAt));
  const angle = Math.max(-0.06, Math.min(0.06, (support(1) - support(-1)) / place.width)) + random.normal(habits.tilt);
  const bottom =
    Math.max(...steps.map((x) => heightAt(x) - angle * (x - place.x))) +
    habits.bedMm * (1 + habits.unevenness * random.between(-1.4, 0.6));
  for (const x of steps) skyline.set(Math.round(x / SKYLINE_STEP_MM), bottom + place.height + angle * (x - place.x));
  return { ...place, angle, y: bottom + place.height / 2, front: place.front + drawFront(random, habits) };
}

function stackLayers(random, habits, { thicknessMm, widthMm, layers }) {
  const places = [];
  const spacers = [];
  const skyline = new Map();
  let floor = 0;
  for (let level = 1; level <= layers; level++) {
    const partial = level === layers && level > 1 && random.chance(0.4 * Math.sign(habits.looseShare));
    const mustStand = level >= habits.edgeFromLayer && !(habits.flatTop && level === layers);
    const setBack = habits.stepMm * (level - layers / 2) + habits.layerDepthMm * cellNoise(level, widthMm);
    const layer = drawLayer(random, habits, thicknessMm, widthMm, mustStand)
      .map((place, column) => ({ ...place, front: setBack + habits.columnDepthMm * cellNoise(column, widthMm) }))
      .filter((_, i) => !partial || i === 0 || random.chance(0.6))
      .map((place) => settle(random, habits, place, skyline, floor));
    places.push(...layer);
    const tops = layer.map((place) => place.y + place.height / 2);
    floor = Math.min(...tops) - 0.1 * thicknessMm;
    if (level % habits.stickerEvery === 0 && level < layers) {
      spacers.push({ bottom: Math.max(...tops), height: habits.stickerMm });
      floor = Math.max(...tops) + habits.stickerMm;
    }
  }
  return { places, spacers };
}

// Logs sawn through and through, and stacked again in their own order.
function stackBoules(random, habits, { thicknessMm, widthMm }) {
  const places = [];
  const gapMm = random.chance(0.3) ? habits.stickerMm * 0.7 : habits.unitMm * random.scale(0.4, 3);
  for (let left = 0; left < widthMm;) {
    const [radius, squash, shift] = [
      thicknessMm * random.between(3, 7),
      random.between(0.9, 1.3),
      random.scale(0.5, 14) * habits.unitMm,
    ];
    const log = { seed: random.whole(0, 1e9), front: random.normal(25 * habits.unitMm) };
    let y = 0;
    for (
      let bottom = -radius * random.between(0.6, 0.95);
      bottom + thicknessMm < 0.98 * radius;
      bottom += thicknessMm + 3
    ) {
      const profile = bouleProfile(radius, bottom, thicknessMm, squash);
      const x = left + radius * squash + random.normal(shift);
      places.push({
        ...profile,
        x,
        y: y + thicknessMm / 2,
        angle: random.normal(habits.tilt / 4),
        front: log.front + random.normal(habits.depthMm),
        pith: [0, -bottom - thicknessMm / 2],
        logSeed: log.seed,
      });
      y += thicknessMm + gapMm * random.between(0.8, 1.2);
    }
    left += 2 * radius * squash + 3 * shift + random.between(0, thicknessMm);
  }
  return { places, spacers: [] };
}

/** (random, {kind: random | uniform | machined | unedged | boules, thicknessMm, widthMm, layers, habits}) -> layout */
export function stackBoards(random, plan) {
  const lot = plan.lotSeed ? createRandom(plan.lotSeed) : random;
  const usual = drawHabits(lot, plan.kind === "machined" ? "uniform" : plan.kind, plan.thicknessMm);
  const habits = { ...usual, ...(plan.kind === "machined" && machineHabits(lot, usual)), ...plan.habits };
  // In a lot of one width, every layer holds the same number of boards.
  const pitchMm = habits.widthMm + habits.jointMm;
  if (plan.lotSeed && habits.widthSpread < 0.1) habits.perLayer = Math.max(2, Math.round(plan.widthMm / pitchMm));
  const size = { ...plan, ...(habits.perLayer && { widthMm: habits.perLayer * pitchMm }) };
  const { places, spacers } = (plan.kind === "boules" ? stackBoules : stackLayers)(random, habits, size);
  return {
    places,
    spacers,
    width: Math.max(...places.map((place) => place.x + place.width / 2)),
    height: Math.max(...places.map((place) => place.y + place.height / 2)),
  };
}
