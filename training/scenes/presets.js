/** Plan overrides for a well-stacked, flush bundle in a plain yard. */
export const NEAT_BUNDLE = {
  kind: "random",
  tidy: true,
  habits: {
    fillsLayers: true,
    widthSpread: 0.22,
    thicknessSpread: 0.008,
    jointMm: 3,
    tightShare: 0,
    looseShare: 0,
    voidShare: 0,
    bedMm: 1,
    tilt: 0.003,
    depthMm: 2,
    recessedShare: 0,
    raggedMm: 5,
    stickerEvery: Infinity,
    onEdgeShare: 0,
    edging: {},
  },
  look: {
    colour: [0.72, 0.5, 0.25],
    colourSpread: 0.13,
    weatheredShare: 0,
    rings: 0.3,
    speckle: 0.1,
    stainShare: 0,
    cracksPerBoard: 0,
    fibres: 0,
    sawMarks: 0.06,
    rim: -0.2,
    paint: null,
    stamp: null,
  },
};

/** Seeds from here on are never trained on: they make the samples and the test scenes. */
export const FIRST_HELD_OUT_SEED = 1_000_000;
