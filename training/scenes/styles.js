// The kinds of bundle that yards hold. Each style gives a plan for `buildBundle`, with the `view` and `light` that
// such bundles are often seen in. What a style leaves open is drawn as for any bundle.
import { paintColour, softwoodColour, varied, warmed, weatheredColour, woodColour } from "./colour.js";
import { MARKING_KINDS } from "./markings.js";

const sometimes = (random, share, low, high) => (random.chance(share) ? random.scale(low, high) : 0);

function paintCoat(random) {
  const colour = random.chance(0.2) ? varied(random, [0.72, 0.71, 0.72], 0.12, 0.05) : paintColour(random);
  return {
    colour,
    relief: random.scale(0.12, 0.7),
    cover: random.chance(0.6) ? 3 : random.between(0.6, 1.6),
    spread: random.scale(0.02, 0.16),
    share: random.chance(0.8) ? 1 : random.between(0.5, 0.97),
    oversprayMm: sometimes(random, 0.7, 4, 70),
  };
}

const waxCoat = (random) => ({
  colour: varied(
    random,
    random.pick([
      [0.2, 0.04, 0.03],
      [0.13, 0.05, 0.04],
      [0.45, 0.2, 0.05],
      [0.55, 0.5, 0.4],
    ]),
    0.3,
  ),
  relief: random.between(0.5, 1),
  cover: random.between(0.7, 1.5),
  spread: random.scale(0.1, 0.3),
  share: 1,
  oversprayMm: random.scale(15, 90),
});

const drawWear = (random) => ({
  sawAngle: random.normal(0.7),
  sawScatter: random.pick([0, 0.3, 1]),
  scores: sometimes(random, 0.45, 0.12, 0.8),
  grime: sometimes(random, 0.25, 0.15, 0.8),
  flecks: sometimes(random, 0.4, 0.15, 1),
  sapStainShare: sometimes(random, 0.3, 0.03, 0.4),
  glow: sometimes(random, 0.5, 0.1, 0.6),
  pits: sometimes(random, 0.15, 0.05, 0.6),
  cup: sometimes(random, 0.2, 0.05, 0.16),
  seams: sometimes(random, 0.8, 0.25, 1.1),
  seamDepth: random.between(0.55, 0.95),
  burrs: sometimes(random, 0.35, 0.2, 0.9),
  oddShare: sometimes(random, 0.3, 0.02, 0.15),
  shading: sometimes(random, 0.5, 0.05, 0.3),
  figure: sometimes(random, 0.7, 0.12, 0.6),
  sideGrime: sometimes(random, 0.4, 0.15, 0.7),
  coat: random.chance(0.07) ? paintCoat(random) : null,
});

const drawMarkingShares = (random) =>
  Object.fromEntries(MARKING_KINDS.filter(() => random.chance(0.03)).map((kind) => [kind, random.scale(0.04, 1.2)]));

const tightHabits = (random, thicknessMm) => ({
  jointMm: (thicknessMm / 28) * random.scale(0.35, 1.8),
  bedMm: (thicknessMm / 28) * random.scale(0.15, 1),
  depthMm: (thicknessMm / 28) * random.scale(0.5, 7),
  looseShare: random.between(0, 0.06),
  recessedShare: sometimes(random, 0.3, 0.01, 0.04),
  stickerEvery: random.pick([5, 8, 1000, 1000, 1000, 1000]),
  stickerMm: random.between(5, 16),
  onEdgeShare: 0,
});

const softwoodLook = (random) => ({
  colour: softwoodColour(random),
  colourSpread: random.scale(0.05, 0.22),
  weatheredShare: 0,
  rings: random.scale(0.07, 0.65),
  speckle: random.scale(0.05, 0.3),
  cracksPerBoard: sometimes(random, 0.6, 0.1, 1.2),
});

const raggedHabits = (random, thicknessMm, most) => ({
  depthMm: thicknessMm * random.scale(0.35, most),
  recessedShare: sometimes(random, 0.5, 0.03, 0.2),
  layerDepthMm: thicknessMm * sometimes(random, 0.4, 0.2, 1.2),
  stepMm: thicknessMm * sometimes(random, 0.25, 0.1, 0.9),
});

const edgedKind = (random) => random.pick(["random", "uniform"]);
const sized = (thicknessMm, across, layers) => ({ thicknessMm, widthMm: across * thicknessMm, layers });

// Each is (random, a usual thickness in mm) -> plan.
const STYLES = {
  softwood: (random, mm) => ({
    kind: random.pick(["uniform", "uniform", "random", "machined"]),
    habits: {
      ...tightHabits(random, mm),
      ...(random.chance(0.4) && { jointMm: mm * random.scale(0.05, 0.25) }),
      ...(random.chance(0.2) && { cantShare: random.between(0.05, 0.3) }),
    },
    look: softwoodLook(random),
  }),
  "mixed-widths": (random, mm) => ({
    kind: "random",
    habits: {
      ...tightHabits(random, mm),
      widthMm: mm * random.between(2.6, 6),
      voidShare: random.between(0, 0.08),
      looseShare: random.between(0.08, 0.45),
      looseMost: 0.8,
      edging: { skew: random.scale(0.015, 0.08), waneShare: sometimes(random, 0.4, 0.02, 0.15) },
    },
    look: {
      colourSpread: random.scale(0.04, 0.22),
      weatheredShare: 0,
      rings: random.scale(0.05, 0.35),
      fibres: random.scale(0.3, 2.2),
    },
    wear: { grime: 0, flecks: sometimes(random, 0.7, 0.15, 0.7) },
    light: random.pick(["open", "any", "any"]),
  }),
  studs(random) {
    const mm = random.between(35, 50);
    return {
      kind: random.pick(["uniform", "machined"]),
      thicknessMm: mm,
      habits: {
        ...tightHabits(random, mm),
        widthMm: mm * random.between(1.5, 4.2),
        depthMm: mm * random.scale(0.05, 0.9),
        edging: { easedMm: random.between(1.5, 4) },
      },
      look: { ...softwoodLook(random), rings: random.between(0.3, 0.9), pithShare: random.between(0.2, 0.7) },
      markings: { [random.pick(["stamps", "stamps", "barcodes", "dabs"])]: random.pick([0, 0.3, 1]) },
      light: random.pick(["any", "lamp", "open"]),
    };
  },
  planed: (random) => ({
    kind: "machined",
    look: { ...softwoodLook(random), colour: woodColour(random), rings: random.scale(0.05, 0.4), fibres: 0 },
    wear: { scores: 0, grime: 0, flecks: 0, cup: 0, burrs: 0 },
  }),
  any: () => ({}),
  ragged: (random, mm) => ({
    kind: edgedKind(random),
    habits: { ...raggedHabits(random, mm, 3), raggedMm: mm * random.scale(0.1, 1.2) },
    view: random.pick(["square", "above", "above", "corner"]),
    light: random.pick(["any", "deep", "open"]),
  }),
  rough: (random, mm) => ({
    kind: "uniform",
    habits: {
      ...raggedHabits(random, mm, 1.3),
      widthMm: mm * random.between(2.5, 8),
      stepMm: 0,
      bedMm: mm * random.scale(0.02, 0.12),
      thicknessSpread: 0.06,
    },
    look: {
      colourSpread: random.between(0.2, 0.45),
      cracksPerBoard: random.scale(0.5, 5),
      rings: random.scale(0.04, 0.3),
    },
    wear: { grime: random.between(0.4, 1.1), scores: random.between(0.3, 0.9), cup: random.between(0, 0.16) },
    light: random.pick(["any", "deep"]),
  }),
  dim: (random, mm) => ({
    kind: edgedKind(random),
    habits: { ...tightHabits(random, mm), ...raggedHabits(random, mm, 1.2), stepMm: 0 },
    light: random.pick(["lamp", "deep"]),
    brightness: 0.07,
  }),
  written: (random, mm) => ({
    kind: edgedKind(random),
    habits: random.chance(0.5)
      ? { ...tightHabits(random, mm), widthMm: mm * random.between(4, 9) }
      : {
          widthSpread: 0.03,
          jointMm: mm * random.scale(0.2, 1),
          unevenness: 0.3,
          columnDepthMm: mm,
          stickerEvery: 1000,
        },
    markings: {
      [random.pick(["handwriting", "handwriting", "handwriting", "strokes"])]: random.between(0.6, 1.2),
      ...(random.chance(0.3) && { staples: 0.4 }),
    },
  }),
  labelled: (random) => ({
    kind: edgedKind(random),
    markings: { [random.pick(["stamps", "stamps", "barcodes", "staples", "plates"])]: random.between(0.5, 1.3) },
    lettered: random.chance(0.4),
  }),
  cracked: (random, mm) => ({
    kind: "random",
    habits: { ...tightHabits(random, mm), tightShare: 0.6, widthMm: mm * random.between(3.5, 8) },
    look: { rings: random.between(0.3, 0.8), cracksPerBoard: random.between(1, 3.5), splitShare: 0.35 },
  }),
  painted: (random, mm) => ({
    kind: random.pick(["random", "uniform", "unedged"]),
    habits: { jointMm: mm * random.scale(0.03, 0.12), bedMm: mm * random.scale(0.025, 0.09) },
    wear: { coat: paintCoat(random), grime: 0, seams: random.between(0.4, 1.2), burrs: sometimes(random, 0.5, 0.3, 1) },
    lettered: random.chance(0.25),
  }),
  waxed(random) {
    const mm = random.between(35, 90);
    return {
      kind: "random",
      thicknessMm: mm,
      habits: {
        widthMm: mm * random.scale(1.2, 4),
        stickerEvery: random.pick([1, 1, 1000]),
        stickerMm: random.between(10, 22),
      },
      view: random.pick(["square", "corner", "corner"]),
      look: { colour: varied(random, [0.36, 0.14, 0.07], 0.3) },
      wear: { coat: waxCoat(random) },
      lettered: random.chance(0.4),
    };
  },
  wrapped: (random, mm) => ({ kind: edgedKind(random), habits: tightHabits(random, mm), film: true }),
  beams(random) {
    const mm = random.between(100, 220);
    return {
      kind: "uniform",
      ...sized(mm, random.between(7, 22), random.whole(4, 14)),
      habits: {
        widthMm: mm * random.between(1, 1.35),
        widthSpread: 0.07,
        jointMm: mm * random.scale(0.03, 0.15),
        tightShare: 0.1,
        tilt: 0.025,
        cantShare: random.between(0.3, 1.3),
        stickerEvery: random.pick([1, 1, 1000]),
        stickerMm: mm * random.between(0.1, 0.3),
        onEdgeShare: 0,
      },
      look: {
        unitMm: mm / random.between(24, 45),
        pithShare: 1,
        cracksPerBoard: random.between(1, 6),
        splitShare: 0.35,
        barkMm: 1,
      },
      light: random.pick(["any", "deep"]),
      ...(random.chance(0.1) && { markings: { plates: 0.9 } }),
    };
  },
  squares(random) {
    const mm = random.scale(25, 100);
    const spaced = random.chance(0.35);
    return {
      kind: "uniform",
      ...sized(mm, random.between(10, 26), random.whole(7, 18)),
      habits: {
        widthMm: mm * random.between(1, 1.7),
        depthMm: mm * random.scale(0.02, 0.5),
        ...(spaced && { jointMm: mm * random.scale(0.05, 0.5), unevenness: 0.4, stickerEvery: 1 }),
      },
      ...(random.chance(0.3) && { look: { pithShare: 1, cracksPerBoard: random.between(1, 4) } }),
      ...(random.chance(0.25) && { wear: { coat: paintCoat(random) } }),
    };
  },
  stickered(random) {
    const mm = random.between(15, 34);
    return {
      kind: random.pick(["random", "random", "uniform", "unedged"]),
      ...sized(mm, random.between(30, 55), random.whole(9, 22)),
      habits: {
        widthMm: mm * random.between(4, 11),
        stickerEvery: 1,
        stickerMm: mm * random.between(0.6, 2),
        depthMm: mm * random.scale(0.1, 1.8),
        onEdgeShare: 0,
      },
      light: random.pick(["any", "deep"]),
      view: random.pick(["square", "corner"]),
    };
  },
  battens: (random, mm) => ({
    kind: edgedKind(random),
    layers: random.whole(12, 24),
    habits: { ...tightHabits(random, mm), stickerEvery: random.whole(4, 10), stickerMm: random.between(18, 48) },
  }),
  "cross-laid": (random, mm) => ({
    kind: "random",
    layers: random.whole(6, 13),
    habits: { stickerEvery: random.pick([1, 1, 2]), stickerMm: mm, looseShare: random.between(0.2, 1), onEdgeShare: 0 },
    look: { weatheredShare: random.pick([0, 0.5]), cracksPerBoard: random.scale(0.3, 4) },
    crossLaid: true,
    view: "square",
  }),
  "on-edge": (random, mm) => ({
    kind: "uniform",
    layers: random.whole(3, 6),
    habits: {
      ...tightHabits(random, mm),
      widthMm: mm * random.between(2.3, 6),
      stickerEvery: random.pick([1, 2, 1000, 1000]),
      edgeFromLayer: 1,
      flatTop: random.chance(0.3),
    },
  }),
  "top-on-edge"(random, mm) {
    const layers = random.whole(6, 15);
    const habits = { ...tightHabits(random, mm), widthMm: mm * random.between(2.3, 5) };
    return { kind: "uniform", layers, habits: { ...habits, edgeFromLayer: layers - random.whole(0, 1) } };
  },
  boules: (random) => ({ kind: "boules", widthMm: random.between(700, 1900), view: random.pick(["square", "above"]) }),
  unedged(random, mm) {
    // Slabs that were piled to dry lie loose, with their ends far out of line.
    const isPile = random.chance(0.5);
    return {
      kind: "unedged",
      habits: {
        widthMm: mm * random.scale(3.5, 11),
        ...(isPile && { ...raggedHabits(random, mm, 2.5), looseShare: random.between(0.2, 1) }),
      },
      wear: { cup: sometimes(random, 0.5, 0.05, 0.16), ...(random.chance(0.2) && { coat: paintCoat(random) }) },
      ...(isPile && { widthMm: mm * random.between(25, 45), view: random.pick(["square", "above", "above"]) }),
    };
  },
  weathered: (random, mm) => ({
    kind: random.pick(["random", "uniform", "uniform", "unedged"]),
    habits: random.chance(0.4) ? raggedHabits(random, mm, 1.5) : {},
    look: {
      colour: weatheredColour(random),
      weatheredShare: random.between(0, 1),
      cracksPerBoard: random.scale(1, 6),
      splitShare: 0.06,
    },
    wear: { grime: random.between(0.2, 1), sideGrime: random.between(0.2, 0.7), coat: null },
  }),
};

/** How often each style is met, in parts of a hundred. The first four are the ordinary neat packs. */
export const STYLE_SHARES = {
  softwood: 15,
  "mixed-widths": 15,
  studs: 6,
  planed: 3,
  any: 3,
  ragged: 8,
  rough: 5,
  dim: 3,
  written: 5,
  labelled: 2.5,
  cracked: 2.5,
  painted: 6,
  waxed: 1.5,
  wrapped: 1.5,
  beams: 2,
  squares: 3,
  stickered: 4.5,
  battens: 1.5,
  "cross-laid": 1.5,
  "on-edge": 2,
  "top-on-edge": 1,
  boules: 2,
  unedged: 3.5,
  weathered: 3,
};

/** (random, overrides) -> a plan for `buildBundle`, of any kind and size. */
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

/** (random, name of a style) -> a plan for `buildBundle`. Bundles built from one plan are of one lot, by its `lotSeed`. */
export function drawStyledPlan(random, style = random.weighted(STYLE_SHARES)) {
  const thicknessMm = random.chance(0.92) ? random.between(19, 54) : random.between(54, 80);
  const own = STYLES[style](random, thicknessMm);
  const view = own.view ?? random.weighted({ square: 6, above: 2.2, corner: 1.8 });
  const plan = drawBundlePlan(random, { thicknessMm, ...own });
  return {
    lettered: random.chance(0.06),
    light: "any",
    ...plan,
    // The packs that are seen from above are the low ones.
    ...(view === "above" && !own.layers && { layers: Math.min(plan.layers, random.whole(4, 16)) }),
    style,
    view,
    lotSeed: random.whole(1, 1e9),
    look: { paint: null, stamp: null, ...own.look, colour: warmed(random, own.look?.colour ?? woodColour(random)) },
    wear: { ...drawWear(random), ...own.wear },
    markings: { ...drawMarkingShares(random), ...own.markings },
  };
}
