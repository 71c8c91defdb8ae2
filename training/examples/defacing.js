// Strokes, stains and shadows, drawn afresh over each crop. They are what a joint is most often mistaken for, and cost
// far less here than in a rendered scene. Photos are tensors from 0 to 1.
import { resize } from "../torch/pictures.js";
import { noise, tensorOf } from "../torch/tensor.js";

const CRAYONS = [
  [0.92, 0.5, 0.1],
  [0.8, 0.16, 0.14],
  [0.16, 0.27, 0.7],
  [0.14, 0.5, 0.2],
  [0.92, 0.82, 0.2],
  [0.1, 0.1, 0.1],
  [0.1, 0.1, 0.1],
  [0.94, 0.94, 0.92],
];

/** (photos, draw() -> a number or one for each channel) -> a tensor with a draw for each photo. */
export function forEachPhoto(photos, draw) {
  const [count] = photos.shape;
  const values = Array.from({ length: count }, draw).flat();
  return tensorOf(values, [count, values.length / count, 1, 1]);
}

/** (photos, about how wide and how high its features are in px) -> smooth noise for each photo. */
export function cloudsOver(photos, widePx, highPx = widePx) {
  const [count, , rows, columns] = photos.shape;
  const coarse = noise([count, 1, Math.ceil(rows / highPx) + 1, Math.ceil(columns / widePx) + 1]);
  return resize(resize(coarse, [rows / 4, columns / 4], "bicubic"), [rows, columns], "bilinear");
}

// The lines along which a cloud is zero wander as handwriting does.
function withStrokes(random, photos) {
  const each = (draw) => forEachPhoto(photos, draw);
  const sizePx = random.scale(14, 70);
  const off = cloudsOver(photos, sizePx, sizePx * random.scale(1, 4)).map("abs");
  const line = each(() => random.scale(0.6, 3.5) / sizePx)
    .sub(off)
    .mul(each(() => sizePx * random.scale(0.4, 1.2)))
    .add(0.5)
    .clamp(0, 1);
  const where = cloudsOver(photos, random.scale(25, 90))
    .sub(each(() => random.between(0.5, 1.5)))
    .mul(8)
    .clamp(0, 1);
  const opacity = each(() => (random.chance(0.3) ? random.between(0.45, 1) : 0));
  const colour = each(() => random.pick(CRAYONS).map((level) => Math.max(0, level + random.normal(0.07))));
  return photos.toward(colour, line.mul(where).mul(opacity));
}

function withShade(random, photos) {
  const each = (draw) => forEachPhoto(photos, draw);
  const cloud = cloudsOver(photos, random.scale(20, 250), random.scale(20, 250));
  const cover = cloud
    .sub(each(() => random.between(0, 1.2)))
    .mul(each(() => random.scale(1, 30)))
    .clamp(0, 1);
  const change = each(() => {
    if (!random.chance(0.35)) return [0, 0, 0];
    const [gain, warmth] = [
      random.chance(0.8) ? random.between(0.4, 0.92) : random.between(1.08, 1.4),
      random.normal(0.07),
    ];
    return [0, 1, 2].map((channel) => gain * (1 - warmth * channel) - 1);
  });
  return photos.mul(cover.mul(change).add(1));
}

/** (random, photos) -> some of them marked and shaded. */
export const deface = (random, photos) => withShade(random, withStrokes(random, photos));
