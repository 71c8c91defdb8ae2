import { blendColour, greyColour, vividColour, woodColour } from "./colour.js";
import { createEndGrain, drawWoodLook } from "./end-grain.js";
import { BEARER_MM, crossPieces, drawStraps, skids, strapsAndTags } from "./fittings.js";
import { createMarkings, faceLettering } from "./markings.js";
import { cloudNoise, noise, saturate } from "./noise.js";
import { underBark } from "./profiles.js";
import { createRandom } from "./random.js";
import { createPrism, placed } from "./solids.js";
import { stackBoards } from "./stacking.js";
import { bark, longGrain } from "./surfaces.js";
import { wornEnd, wornSide } from "./wear.js";

// Crayon lines, spray paint, snow and dirt, which run on from one board to the next.
function drawMarks(random, { width, height }, thicknessMm) {
  return Array.from({ length: random.chance(0.35) ? random.whole(1, 8) : 0 }, () => {
    const [x, y, seed] = [random.between(0, width), random.between(0, height), random.between(0, 250)];
    const reach = thicknessMm * random.scale(1.5, 10);
    const colour = random.chance(0.5)
      ? vividColour(random)
      : random.pick([[0.02, 0.02, 0.02], [0.03, 0.03, 0.03], [0.9, 0.9, 0.92], greyColour(random)]);
    const [isLine, lineShare, opacity, softness] = [
      random.chance(0.8),
      (thicknessMm * random.scale(0.025, 0.3)) / reach,
      random.between(0.45, 0.88),
      random.scale(1.5, 20),
    ];
    return (atX, atY, _mmPerPx, out) => {
      const [u, v] = [(atX - x) / reach, (atY - y) / reach];
      if (u * u + v * v > 1) return;
      const cover = isLine
        ? 2 - (1.3 * Math.abs(noise(1.2 * u + seed, 0.6 * v))) / lineShare
        : (cloudNoise(3 * u + seed, 3 * v) + 0.3 - u * u - v * v) * softness;
      blendColour(out, colour, opacity * saturate(cover));
    };
  });
}

function boardPrism(random, look, place, { marks, lengthMm, sideTint, thicknessMm, wear, markingsOf, straps }) {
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
  const onEnd = wear ? [wornEnd(random, wear, place, colour), ...markingsOf(place), ...marks] : marks;
  const onSide = wear && wornSide(random, wear, straps, place.front);
  return createPrism({
    outline: placed(place.shape, place.angle, place.x, place.y),
    front: place.front,
    back: lengthMm + random.normal(20),
    paintEnd(x, y, mmPerPx, out) {
      paintEnd(x, y, mmPerPx, out);
      for (let i = 0; i < onEnd.length; i++) onEnd[i](x, y, mmPerPx, out);
    },
    paintSide(across, z, edge, out) {
      (place.barkEdges.includes(edge) ? rough : sawn)(across, z, out);
      if (onSide) onSide(across, z, out);
    },
    board: {
      outline: placed(wood.shape, place.angle, place.x, place.y),
      widthMm: wood.widthMm,
      faceEdges: place.faceEdges,
      onEdge: Boolean(place.onEdge),
      recessed: place.front > Math.max(30, 0.8 * thicknessMm),
      fibres: look.fibres * random.between(0, 2),
    },
  });
}

// Three gains and a greying that turn the colour of an end into that of the sides.
function drawSideTint(random, { wear }) {
  // Boards that lay in the weather and were then trimmed are grey but for their ends.
  if (wear && random.chance(0.15)) return [...Array(3).fill(random.between(0.15, 0.6)), random.between(0.08, 0.25)];
  const gain = wear ? random.scale(0.75, 1.6) : random.between(0.9, 1.5);
  return [
    gain,
    gain * random.between(1, 1.1),
    gain * random.between(1, 1.3),
    random.chance(0.3) ? random.between(0, 0.2) : 0,
  ];
}

/**
 * (random, plan as for stackBoards, with `look` overrides, `wear`, `markings` or a whole `layout`) ->
 * {prisms, width, height, lengthMm, colour}; the face's lower left is the origin.
 */
export function buildBundle(random, plan) {
  const { thicknessMm, wear } = plan;
  const lot = plan.lotSeed ? createRandom(plan.lotSeed + 1) : random;
  const layout = plan.layout ?? stackBoards(random, plan);
  const look = { ...drawWoodLook(lot, thicknessMm), ...plan.look };
  const lengthMm = lot.between(1800, 4500);
  const finish = {
    lengthMm,
    thicknessMm,
    sideTint: drawSideTint(lot, plan),
    marks: plan.tidy ? [] : drawMarks(random, layout, thicknessMm),
    ...(wear && { wear, markingsOf: createMarkings(random, plan.markings), straps: drawStraps(random, lengthMm) }),
  };
  if (plan.lettered) finish.marks.push(faceLettering(random, layout, thicknessMm));
  const crossing = {
    width: layout.width,
    lengthMm,
    setBackMm: random.chance(0.35) ? 0 : random.scale(15, 450),
    colour: random.chance(0.5) ? look.colour : woodColour(random),
    look: wear && look,
    ...(plan.crossLaid && { setBackMm: 0, colour: look.colour, spread: 0.45 }),
  };
  const bearers =
    wear && random.chance(0.2)
      ? skids(random, crossing)
      : crossPieces(
          random,
          { bottom: -BEARER_MM, height: BEARER_MM },
          { ...crossing, setBackMm: random.scale(10, 600) },
        );
  const prisms = [
    ...layout.places.map((place) => boardPrism(random, look, place, finish)),
    ...layout.spacers.flatMap((spacer) => crossPieces(random, spacer, crossing)),
    // Not every bundle shows its bearers, or the lowest layer would be taken for one.
    ...(random.chance(plan.bearerShare ?? 0.8) ? bearers : []),
    ...(plan.tidy ? [] : strapsAndTags(random, layout, thicknessMm)),
  ];
  return { prisms, width: layout.width, height: layout.height, lengthMm, colour: look.colour };
}
