// Crops as a different phone on a different day might have recorded them. Photos are tensors from 0 to 1.
import { convolve, mix, pool, resize } from "../torch/pictures.js";
import { concat, noise, tensorOf } from "../torch/tensor.js";
import { cloudsOver, deface, forEachPhoto } from "./defacing.js";

const LUMA = [0.3, 0.59, 0.11];
const LENS_PX = 7;
const JPEG_BLOCK_PX = 8;

const lumaOf = (photos) => mix(photos, [LUMA]);
const softened = (photos, factor) => resize(pool(photos, factor, factor), photos.shape.slice(2), "bilinear");

// Turns the hue about the axis of greys, then scales the saturation and each channel.
function drawColourMatrix(random) {
  const hue = random.chance(0.15) ? random.between(0, 2 * Math.PI) : random.normal(0.12);
  const saturation = random.chance(0.03) ? 0 : Math.exp(random.normal(0.33));
  const cast = random.chance(0.15) ? 0.16 : 0.04;
  return [0, 1, 2].flatMap((to) => {
    const balance = Math.exp(random.normal(cast));
    return [0, 1, 2].map((from) => {
      const turned = (2 / 3) * Math.cos(hue + (2 * Math.PI * (from - to)) / 3);
      return balance * (1 / 3 + saturation * turned);
    });
  });
}

function exposed(random, photos) {
  const each = (draw) => forEachPhoto(photos, draw);
  const [count, , rows, columns] = photos.shape;
  const matrices = each(() => drawColourMatrix(random)).reshape([count, 3, 3]);
  const tinted = matrices
    .matmul(photos.reshape([count, 3, -1]))
    .reshape([count, 3, rows, columns])
    .atLeast(0.002);
  // Phones lift shadows by what lies around them.
  const lift = softened(lumaOf(tinted), 16)
    .add(0.05)
    .mul(2)
    .map("log")
    .mul(each(() => (random.chance(0.3) ? -random.between(0, 0.6) : 0)));
  const gain = each(() => random.normal(0.17) + (random.chance(0.1) ? -random.between(0.3, 1.2) : 0) + Math.log(0.55));
  const light = cloudsOver(photos, 200)
    .mul(each(() => random.scale(0.01, 0.2)))
    .add(lift)
    .add(gain);
  const toned = tinted
    .div(0.55)
    .map("log")
    .mul(each(() => Math.exp(random.normal(0.22))))
    .add(light)
    .map("exp");
  return toned
    .toward(
      1,
      each(() => (random.chance(0.25) ? random.between(-0.08, 0.22) : 0)),
    )
    .clamp(0, 1);
}

const LENS_OFFSETS = Array.from({ length: LENS_PX }, (_, i) => i - (LENS_PX - 1) / 2);

// A soft or shaken lens, or a small photo that was enlarged, and then the phone's sharpening.
function throughLens(random, photos) {
  const each = (draw) => forEachPhoto(photos, draw);
  const [count, , rows, columns] = photos.shape;
  const [x, y] = [tensorOf(LENS_OFFSETS, [1, 1, 1, LENS_PX]), tensorOf(LENS_OFFSETS, [1, 1, LENS_PX, 1])];
  const angle = each(() => random.between(0, Math.PI));
  const [cos, sin] = [angle.map("cos"), angle.map("sin")];
  const along = x
    .mul(cos)
    .add(y.mul(sin))
    .div(each(() => (random.chance(0.15) ? random.scale(1, 2.5) : 1)));
  const aside = y.mul(cos).sub(x.mul(sin));
  const bell = (widthPx) => {
    const levels = along.mul(along).add(aside.mul(aside)).div(widthPx.mul(widthPx).mul(-2)).map("exp");
    return levels.div(levels.sum([2, 3]));
  };
  const blurPx = each(() => (random.chance(0.38) ? random.scale(0.45, 1.5) : 0.3));
  const halo = bell(blurPx.add(each(() => random.between(0.4, 1))));
  const lens = bell(blurPx).toward(
    halo,
    each(() => (random.chance(0.6) ? -random.between(0.1, 1.5) : 0)),
  );
  const kernels = concat([lens, lens, lens], 1).reshape([3 * count, 1, LENS_PX, LENS_PX]);
  const before = Array(2).fill((LENS_PX - 1) / 2);
  return convolve(photos.reshape([1, -1, rows, columns]), kernels, { before, groups: 3 * count }).reshape(photos.shape);
}

function withGrain(random, photos) {
  const [count, , rows, columns] = photos.shape;
  const strength = (low, high) => forEachPhoto(photos, () => random.scale(low, high) / 255);
  const blotches = resize(noise([count, 3, rows / 2, columns / 2]).mul(strength(0.2, 5)), [rows, columns], "bilinear");
  return photos.add(noise([count, 1, rows, columns]).mul(strength(0.4, 7))).add(blotches);
}

const cosineAt = (order, i) =>
  Math.sqrt((order ? 2 : 1) / JPEG_BLOCK_PX) * Math.cos(((i + 0.5) * order * Math.PI) / JPEG_BLOCK_PX);
const BLOCK = Array.from({ length: JPEG_BLOCK_PX ** 2 }, (_, i) => [i % JPEG_BLOCK_PX, Math.floor(i / JPEG_BLOCK_PX)]);
const COSINES = Float32Array.from(BLOCK.flatMap(([u, v]) => BLOCK.map(([x, y]) => cosineAt(u, x) * cosineAt(v, y))));

// As JPEG does: colour is kept coarsely, and brightness as rounded cosines.
function compressed(random, photos) {
  const each = (draw) => forEachPhoto(photos, draw);
  const stride = [JPEG_BLOCK_PX, JPEG_BLOCK_PX];
  const cosines = tensorOf(COSINES, [BLOCK.length, 1, JPEG_BLOCK_PX, JPEG_BLOCK_PX]);
  const steps = tensorOf(
    BLOCK.map(([u, v]) => (10 + 7 * (u + v)) / 255),
    [1, BLOCK.length, 1, 1],
  ).mul(each(() => (random.chance(0.35) ? random.scale(0.15, 1.2) : 0.01)));
  const luma = lumaOf(photos);
  const rounded = convolve(luma, cosines, { stride }).div(steps).map("round").mul(steps);
  const colour = photos.sub(luma);
  return colour
    .toward(
      softened(colour, random.pick([2, 2, 4])),
      each(() => Number(random.chance(0.6))),
    )
    .add(convolve(rounded, cosines, { stride, transposed: true }));
}

/** (random, photos) -> them from 0 to 255. */
export const photographAnew = (random, photos) =>
  compressed(random, withGrain(random, throughLens(random, exposed(random, deface(random, photos)))))
    .mul(255)
    .clamp(0, 255)
    .map("round");
