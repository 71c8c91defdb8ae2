// What lies round the stacks: the ground, walls, sky and whatever stands about.
import { anyColour, blendColour, greyColour, setColour, varied, vividColour } from "./colour.js";
import { cloudNoise, noise, saturate } from "./noise.js";
import { createGroup, createPrism, placed, rectangle } from "./solids.js";
import { clutter, coated, foliage, mottled, stripes } from "./surfaces.js";

const GROUNDS = [
  [0.3, 0.29, 0.27],
  [0.4, 0.38, 0.35],
  [0.1, 0.1, 0.1],
  [0.2, 0.14, 0.09],
  [0.07, 0.05, 0.04],
  [0.8, 0.82, 0.86],
];

function groundPaint(random) {
  if (random.chance(0.18)) return clutter(random, random.scale(0.6, 3));
  if (random.chance(0.2)) return foliage(random, random.scale(0.4, 2));
  return mottled(random, varied(random, random.pick(GROUNDS), 0.25, 0.08), random.scale(1, 3));
}

// Trees or sheds, under the sky.
function skyline(random, below) {
  const [level, seed, rough] = [random.between(300, 4000), random.between(0, 250), random.pick([0, 900, 1500])];
  const [sky, cloud] = [
    random.pick([
      [0.3, 0.55, 1.1],
      [1, 1.05, 1.15],
      [2, 2, 2],
    ]),
    [1.4, 1.4, 1.4],
  ];
  return (x, y, out) => {
    if (y < level + rough * (cloudNoise(x / 1500 + seed, y / 1500) + 0.3 * noise(x / 70, y / 90)))
      return below(x, y, out);
    setColour(out, sky);
    blendColour(out, cloud, saturate(2 * cloudNoise(x / 4000, y / 1200 + seed)));
  };
}

function wallPaint(random) {
  const paint = {
    trees: () => foliage(random, random.scale(3, 9)),
    siding: () => stripes(random, greyColour(random), random.scale(2.5, 7)),
    plain: () => mottled(random, greyColour(random), 8),
    any: () => clutter(random, random.scale(2, 7)),
  }[random.weighted({ trees: 2, siding: 2, plain: 2, any: 3 })]();
  return random.chance(0.45) ? skyline(random, paint) : paint;
}

/** (random) -> a group of roof trusses, posts and railings. */
export function beams(random) {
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

/** (random, subject) -> a sign or clipboard that stands on it. */
export function sign(random, { width, height }) {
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

/** (random) -> a wall that fills the view, with a pattern about as coarse as boards look. */
export function closeWall(random) {
  const paint = coated(clutter(random, random.scale(1.5, 6)));
  return createGroup([createPrism({ outline: rectangle(-4e5, -4e5, 8e5, 8e5), front: 6000, back: 6010, ...paint })]);
}

/** (random, groundY, isTidy) -> their two groups. */
export function groundAndWall(random, groundY, isTidy) {
  const ground = createPrism({
    outline: rectangle(-4e5, groundY - 10, 8e5, 10),
    front: -2e4,
    back: 8000,
    ...coated(isTidy ? mottled(random, [0.2, 0.19, 0.18]) : groundPaint(random)),
  });
  const wall = createPrism({
    outline: rectangle(-4e5, groundY, 8e5, 4e5),
    front: 8000,
    back: 8010,
    ...coated(isTidy ? mottled(random, [0.24, 0.27, 0.3], 4) : wallPaint(random)),
  });
  return [createGroup([ground]), createGroup([wall])];
}
