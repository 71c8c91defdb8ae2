// An example as a different phone on a different day might have recorded it. A picture is {data: RGB floats, width, height}.
import sharp from "sharp";
import { createRandom } from "../scenes/random.js";

const grainRandom = createRandom(2);
const GRAIN = Float32Array.from({ length: 1e6 }, () => grainRandom.normal(1));

sharp.cache(false);
sharp.concurrency(1);

// A positive `amount` blurs, as a soft lens does; a negative one sharpens, as a phone does.
function soften(picture, rowSize, amount) {
  const result = picture.slice();
  for (let at = rowSize; at < picture.length - rowSize; at++) {
    const around = (picture[at - 3] + picture[at + 3] + picture[at - rowSize] + picture[at + rowSize]) / 4;
    result[at] += amount * (around - picture[at]);
  }
  return result;
}

function expose(random, picture, width, height) {
  const [gain, gamma, haze] = [
    Math.exp(random.normal(0.14)) * (random.chance(0.07) ? 0.5 : 1),
    Math.exp(random.normal(0.2)),
    random.chance(0.25) ? random.between(-0.08, 0.2) : 0,
  ];
  const tones = new Float32Array(256).map((_, level) => 0.55 * (level / 140) ** gamma);
  const curves = [0, 1, 2].map(() => {
    const balance = gain * Math.exp(random.normal(0.035));
    return tones.map((tone) => 255 * (haze + (1 - haze) * balance * tone));
  });
  const saturation = random.chance(0.04) ? 0 : Math.exp(random.normal(0.25));
  const [slopeX, slopeY] = [random.normal(0.15) / width, random.normal(0.15) / height];
  const [grain, grainAt] = [random.scale(0.4, 6), random.whole(0, GRAIN.length - picture.length - 3)];
  const levels = new Uint8ClampedArray(picture);
  const bytes = new Uint8ClampedArray(picture.length);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 3) {
      const light = 1 + slopeX * (x - width / 2) + slopeY * (y - height / 2);
      const grey = curves[1][levels[at + 1]];
      for (let k = 0; k < 3; k++)
        bytes[at + k] =
          light * (grey + saturation * (curves[k][levels[at + k]] - grey)) +
          grain * (GRAIN[grainAt + at] + 0.4 * GRAIN[grainAt + at + k]);
    }
  }
  return bytes;
}

/** (random, picture, the share of pictures to blur) -> Promise of its RGB bytes. */
export async function photographAnew(random, picture, blurredShare) {
  let { data } = picture;
  const { width, height } = picture;
  for (let passes = random.chance(blurredShare) ? random.whole(1, 4) : 0; passes > 0; passes--)
    data = soften(data, 3 * width, 0.75);
  if (random.chance(0.65)) data = soften(data, 3 * width, -random.between(0.2, 1.8));
  const bytes = expose(random, data, width, height);
  if (random.chance(0.65)) return bytes;
  return sharp(
    await sharp(bytes, { raw: { width, height, channels: 3 } })
      .jpeg({ quality: random.whole(40, 92), optimiseCoding: false })
      .toBuffer(),
  )
    .raw()
    .toBuffer();
}
