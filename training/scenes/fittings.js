// What a bundle holds besides boards: stickers, bearers, straps and tags.
import { greyColour, varied, vividColour, woodColour } from "./colour.js";
import { createEndGrain } from "./end-grain.js";
import { createPrism, placed, rectangle } from "./solids.js";
import { coated, longGrain, mottled, printed } from "./surfaces.js";

/** The height of the bearers that a bundle stands on, in mm. */
export const BEARER_MM = 70;
const STICKER_WIDTH_MM = 45;

function sawnEnd(random, look, x, y, width, height) {
  const shape = rectangle(-width / 2, -height / 2, width, height);
  return createEndGrain(random, look, { shape, angle: 0, x, y, width, height }).paintEnd;
}

/**
 * (random, {bottom, height}, {width, lengthMm, setBackMm, colour, look, spread}) -> the prisms of one level of stickers or
 * bearers. They lie across the bundle, so they show long grain from the front, and with a `look` end grain from the side.
 */
export function crossPieces(random, { bottom, height }, { width, lengthMm, setBackMm, colour, look, spread = 0.3 }) {
  const grain = longGrain(random, varied(random, colour, spread));
  const paint = coated((x, y, out) => grain(y, x, out));
  const [left, right] = [random.normal(25), width + random.normal(25)];
  const butt = random.chance(0.25) ? random.between(0.2, 0.8) * width : left;
  const spans = [
    [left, butt - 3],
    [butt, right],
  ].filter(([from, to]) => to > from);
  const first = setBackMm + Math.abs(random.normal(setBackMm / 3 + 4));
  const behind = look ? [0.28, 0.5, 0.72, 0.95].map((share) => share + random.normal(0.008)) : [0.55, 0.9];
  const end = look && sawnEnd(random, look, 0, 0, STICKER_WIDTH_MM, height);
  return [first, ...behind.map((share) => share * lengthMm)].flatMap((front) => {
    const paintSide = (across, z, edge, out) =>
      edge % 2
        ? end(z - front - STICKER_WIDTH_MM / 2, (edge === 1 ? across : -across) - bottom - height / 2, 1.5, out)
        : grain(z, across, out);
    return spans.map(([from, to]) =>
      createPrism({
        outline: rectangle(from, bottom, to - from, height),
        front,
        back: front + STICKER_WIDTH_MM,
        ...paint,
        ...(end && { paintSide }),
      }),
    );
  });
}

/** (random, {width, lengthMm, look}) -> bearers that run along the bundle, so that their ends show beneath its own. */
export function skids(random, { width, lengthMm, look }) {
  const [count, size, front] = [random.whole(2, 3), BEARER_MM * random.between(0.8, 1.5), random.normal(50) + 30];
  const own = { ...look, colour: woodColour(random) };
  return Array.from({ length: count }, (_, i) => {
    const x = width * (0.12 + (0.76 * i) / (count - 1) + random.normal(0.02));
    return createPrism({
      outline: rectangle(x - size / 2, -BEARER_MM, size, BEARER_MM),
      front: front + random.normal(15),
      back: lengthMm,
      ...coated(longGrain(random, own.colour)),
      paintEnd: sawnEnd(random, own, x, -BEARER_MM / 2, size, BEARER_MM),
    });
  });
}

const strapColour = (random) => random.pick([[0.02, 0.02, 0.02], vividColour(random), greyColour(random)]);

/** (random, lengthMm) -> [{at, widthMm, colour}]: the straps round a bundle's top and sides, for `wornSide`. */
export function drawStraps(random, lengthMm) {
  const [colour, widthMm] = [strapColour(random), random.between(12, 32)];
  const places = [random.between(100, 700), lengthMm * random.between(0.4, 0.6), lengthMm * 0.85];
  return random.chance(0.55) ? places.map((at) => ({ at, widthMm, colour })) : [];
}

/** (random, layout, thicknessMm) -> prisms that cover parts of the face. */
export function strapsAndTags(random, { width, height, places }, thicknessMm) {
  const front = places.map((place) => place.front).sort((a, b) => a - b)[Math.floor(places.length / 20)] - 2;
  const cover = (outline, paint) => createPrism({ outline, front, back: front + 1, covers: true, ...coated(paint) });
  const pieces = [];
  const strapPaint = mottled(random, strapColour(random));
  const strapMm = Math.min(random.scale(3, 25), 0.7 * thicknessMm);
  if (random.chance(0.12)) {
    for (let count = random.whole(1, 3); count > 0; count--)
      pieces.push(
        cover(placed(rectangle(0, 0, strapMm, height), random.normal(0.03), random.between(0, width), 0), strapPaint),
      );
    if (random.chance(0.4))
      pieces.push(
        cover(placed(rectangle(0, 0, width, strapMm), random.normal(0.015), 0, random.between(0, height)), strapPaint),
      );
  }
  for (let count = random.chance(0.2) ? random.whole(1, 2) : 0; count > 0; count--) {
    const size = Math.min(160, thicknessMm * random.scale(0.6, 3.5));
    const outline = placed(
      rectangle(0, 0, size * random.between(0.8, 1.6), size),
      random.normal(0.12),
      random.between(0, 0.85 * width),
      random.between(0, Math.max(0, height - size)),
    );
    pieces.push(cover(outline, printed(random, size / random.between(3, 9))));
  }
  return pieces;
}
