// The pixels of a crop, as a different phone on a different day might have recorded them.
import sharp from "sharp";
import { createRandom } from "../scenes/random.js";
import { CROP_HEIGHT, CROP_WIDTH } from "./window.js";

const ROW = 3 * CROP_WIDTH;
const RAW = { raw: { width: CROP_WIDTH, height: CROP_HEIGHT, channels: 3 } };
const grainRandom = createRandom(2);
const GRAIN = Float32Array.from({ length: 2 * ROW * CROP_HEIGHT }, () => grainRandom.normal(1));

sharp.cache(false);
sharp.concurrency(1);

function resample({ pixels, width }, window) {
  const picture = new Float32Array(ROW * CROP_HEIGHT);
  const place = new Float64Array(4);
  for (let y = 0, to = 0; y < CROP_HEIGHT; y++) {
    for (let x = 0; x < CROP_WIDTH; x++) {
      window.locate(x + 0.5, y + 0.5, place);
      const column = (place[2] - 0.5) | 0;
      const row = (place[3] - 0.5) | 0;
      const across = place[2] - 0.5 - column;
      const down = place[3] - 0.5 - row;
      for (let at = 3 * (row * width + column), end = at + 3; at < end; at++) {
        const upper = pixels[at] + (pixels[at + 3] - pixels[at]) * across;
        const lower = pixels[at + 3 * width] + (pixels[at + 3 * width + 3] - pixels[at + 3 * width]) * across;
        picture[to++] = upper + (lower - upper) * down;
      }
    }
  }
  return picture;
}

// A positive `amount` blurs, as a soft lens does; a negative one sharpens, as a phone does.
function soften(picture, amount) {
  const result = picture.slice();
  for (let at = ROW; at < picture.length - ROW; at++) {
    const around = (picture[at - 3] + picture[at + 3] + picture[at - ROW] + picture[at + ROW]) / 4;
    result[at] += amount * (around - picture[at]);
  }
  return result;
}

function expose(random, picture) {
  const [gain, gamma, haze] = [
    Math.exp(random.normal(0.14)) * (random.chance(0.07) ? 0.5 : 1),
    Math.exp(random.normal(0.2)),
    random.chance(0.25) ? random.between(-0.08, 0.2) : 0,
  ];
  const curves = [0, 1, 2].map(() => {
    const balance = gain * Math.exp(random.normal(0.035));
    return Float32Array.from(
      { length: 256 },
      (_, level) => 255 * (haze + (1 - haze) * balance * 0.55 * (level / 140) ** gamma),
    );
  });
  const saturation = random.chance(0.04) ? 0 : Math.exp(random.normal(0.25));
  const [slopeX, slopeY] = [random.normal(0.15) / CROP_WIDTH, random.normal(0.15) / CROP_HEIGHT];
  const [grain, grainAt] = [random.scale(0.4, 6), random.whole(0, ROW * CROP_HEIGHT - 3)];
  const levels = new Uint8ClampedArray(picture);
  const bytes = new Uint8ClampedArray(picture.length);
  for (let y = 0, at = 0; y < CROP_HEIGHT; y++) {
    for (let x = 0; x < CROP_WIDTH; x++, at += 3) {
      const light = 1 + slopeX * (x - CROP_WIDTH / 2) + slopeY * (y - CROP_HEIGHT / 2);
      const grey = curves[1][levels[at + 1]];
      for (let k = 0; k < 3; k++)
        bytes[at + k] =
          light * (grey + saturation * (curves[k][levels[at + k]] - grey)) +
          grain * (GRAIN[grainAt + at] + 0.4 * GRAIN[grainAt + at + k]);
    }
  }
  return bytes;
}

/** (random, scene, window) -> Promise of the crop's RGB bytes. */
export async function cropPicture(random, scene, window) {
  let picture = resample(scene, window);
  for (let passes = random.chance(0.22) ? random.whole(1, 4) : 0; passes > 0; passes--) picture = soften(picture, 0.75);
  if (random.chance(0.65)) picture = soften(picture, -random.between(0.2, 1.8));
  const bytes = expose(random, picture);
  if (random.chance(0.65)) return bytes;
  return sharp(
    await sharp(bytes, RAW)
      .jpeg({ quality: random.whole(40, 92), optimiseCoding: false })
      .toBuffer(),
  )
    .raw()
    .toBuffer();
}
