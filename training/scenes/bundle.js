import { blendColour, greyColour, varied, vividColour, woodColour } from "./colour.js";
import { createEndGrain, drawWoodLook } from "./end-grain.js";
import { cloudNoise, noise, saturate } from "./noise.js";
import { underBark } from "./profiles.js";
import { createRandom } from "./random.js";
import { createPrism, placed, rectangle } from "./solids.js";
import { stackBoards } from "./stacking.js";
import { bark, coated, longGrain, mottled, printed } from "./surfaces.js";

/** The height of the bearers that a bundle stands on, in mm. */
export const BEARER_MM = 70;

// Crayon lines, spray paint, snow and dirt, which run on from one board to the next.
function drawMarks(random, { width, height }, thicknessMm) {
  return Array.from({ length: random.chance(0.65) ? random.whole(2, 12) : 0 }, () => {
    const [x, y, seed] = [random.between(0, width), random.between(0, height), random.between(0, 250)];
    const reach = thicknessMm * random.scale(1.5, 10);
    const colour = random.chance(0.5)
      ? vividColour(random)
      : random.pick([[0.02, 0.02, 0.02], [0.03, 0.03, 0.03], [0.9, 0.9, 0.92], greyColour(random)]);
    const [isLine, lineShare, opacity, softness] = [
      random.chance(0.8),
      (thicknessMm * random.scale(0.025, 0.3)) / reach,
      random.between(0.5, 1),
      random.scale(1.5, 20),
    ];
    return (atX, atY, out) => {
      const [u, v] = [(atX - x) / reach, (atY - y) / reach];
      if (u * u + v * v > 1) return;
      const cover = isLine
        ? 2 - (1.3 * Math.abs(noise(1.2 * u + seed, 0.6 * v))) / lineShare
        : (cloudNoise(3 * u + seed, 3 * v) + 0.3 - u * u - v * v) * softness;
      blendColour(out, colour, opacity * saturate(cover));
    };
  });
}

function boardPrism(random, look, place, { marks, lengthMm, sideTint, thicknessMm }) {
  // The slabs of one log share their colour and rings.
  const { colour, paintEnd, barkMm } = createEndGrain(
    place.logSeed ? createRandom(place.logSeed) : random,
    look,
    place,
  );
  const sawn = longGrain(
    random,
    colour.map((value, k) => Math.min(0.9, value * sideTint[k] + sideTint[3])),
  );
  const rough = look.bark ? bark(random, look.bark) : sawn;
  const wood = underBark(place, barkMm);
  return createPrism({
    outline: placed(place.shape, place.angle, place.x, place.y),
    front: place.front,
    back: lengthMm + random.normal(20),
    paintEnd(x, y, mmPerPx, out) {
      paintEnd(x, y, mmPerPx, out);
      for (const mark of marks) mark(x, y, out);
    },
    paintSide: (across, z, edge, out) => (place.barkEdges.includes(edge) ? rough : sawn)(across, z, out),
    board: {
      outline: placed(wood.shape, place.angle, place.x, place.y),
      widthMm: wood.widthMm,
      faceEdges: place.faceEdges,
      recessed: place.front > Math.max(30, 0.8 * thicknessMm),
      fibres: look.fibres * random.between(0, 2),
    },
  });
}

// Stickers and bearers lie across the bundle, so they show long grain from the front.
function crossPieces(random, { bottom, height }, { width, lengthMm, setBackMm, colour }) {
  const grain = longGrain(random, varied(random, colour, 0.3));
  const paint = coated((x, y, out) => grain(y, x, out));
  const [left, right] = [random.normal(25), width + random.normal(25)];
  const butt = random.chance(0.25) ? random.between(0.2, 0.8) * width : left;
  const spans = [
    [left, butt - 3],
    [butt, right],
  ].filter(([from, to]) => to > from);
  return [setBackMm + Math.abs(random.normal(setBackMm / 3 + 4)), lengthMm * 0.55, lengthMm * 0.9].flatMap((front) =>
    spans.map(([from, to]) =>
      createPrism({ outline: rectangle(from, bottom, to - from, height), front, back: front + 45, ...paint }),
    ),
  );
}

function strapsAndTags(random, { width, height, places }, thicknessMm) {
  const front = places.map((place) => place.front).sort((a, b) => a - b)[Math.floor(places.length / 20)] - 2;
  const cover = (outline, paint) => createPrism({ outline, front, back: front + 1, covers: true, ...coated(paint) });
  const pieces = [];
  const strapPaint = mottled(random, random.pick([[0.02, 0.02, 0.02], vividColour(random), greyColour(random)]));
  const strapMm = Math.min(random.scale(3, 25), 0.7 * thicknessMm);
  if (random.chance(0.24)) {
    for (let count = random.whole(1, 3); count > 0; count--)
      pieces.push(
        cover(placed(rectangle(0, 0, strapMm, height), random.normal(0.03), random.between(0, width), 0), strapPaint),
      );
    if (random.chance(0.4))
      pieces.push(
        cover(placed(rectangle(0, 0, width, strapMm), random.normal(0.015), 0, random.between(0, height)), strapPaint),
      );
  }
  for (let count = random.chance(0.25) ? random.whole(1, 3) : 0; count > 0; count--) {
    const size = thicknessMm * random.scale(0.6, 3.5);
    const outline = placed(
      rectangle(0, 0, size * random.between(0.8, 1.6), size),
      random.normal(0.12),
      random.between(0, 0.85 * width),
      random.between(0, 0.85 * height),
    );
    pieces.push(cover(outline, printed(random, size / random.between(3, 9))));
  }
  // The straps that hold the bundle together lie on its top and sides, well behind the face.
  if (random.chance(0.4)) {
    const at = random.between(150, 700);
    pieces.push(
      createPrism({
        outline: rectangle(-2, 0, width + 4, height + 1),
        front: at,
        back: at + strapMm,
        ...coated(strapPaint),
      }),
    );
  }
  return pieces;
}

/** (random, plan as for stackBoards, with `look` overrides or a whole `layout`) -> {prisms, width, height, colour}; the face's lower left is the origin. */
export function buildBundle(random, plan) {
  const { thicknessMm } = plan;
  const layout = plan.layout ?? stackBoards(random, plan);
  const look = { ...drawWoodLook(random, thicknessMm), ...plan.look };
  const lengthMm = random.between(1800, 4500);
  const sideGain = random.between(0.9, 1.5);
  const sideTint = [
    sideGain,
    sideGain * random.between(1, 1.1),
    sideGain * random.between(1, 1.3),
    random.chance(0.3) ? random.between(0, 0.2) : 0,
  ];
  const marks = plan.tidy ? [] : drawMarks(random, layout, thicknessMm);
  const crossing = {
    width: layout.width,
    lengthMm,
    setBackMm: random.chance(0.35) ? 0 : random.scale(15, 450),
    colour: random.chance(0.5) ? look.colour : woodColour(random),
  };
  // Not every bundle shows its bearers, or the lowest layer would be taken for one.
  const bearers = crossPieces(
    random,
    { bottom: -BEARER_MM, height: BEARER_MM },
    { ...crossing, setBackMm: random.scale(10, 600) },
  );
  const prisms = [
    ...layout.places.map((place) => boardPrism(random, look, place, { marks, lengthMm, sideTint, thicknessMm })),
    ...layout.spacers.flatMap((spacer) => crossPieces(random, spacer, crossing)),
    ...(random.chance(plan.bearerShare ?? 0.8) ? bearers : []),
    ...(plan.tidy ? [] : strapsAndTags(random, layout, thicknessMm)),
  ];
  return { prisms, width: layout.width, height: layout.height, lengthMm, colour: look.colour };
}
