import sharp from "sharp";
import { INPUT_CHANNELS, networkInput } from "../../vision/model/input.js";
import { photographAnew } from "../data/phone.js";
import { scribbleOn } from "../data/scribbles.js";
import { cropTargets } from "./targets.js";
import { CROP_HEIGHT, CROP_WIDTH, drawWindow, SHRUNKEN_WIDTH } from "./window.js";

const BATCH = 3;
const INPUT_SIZE = CROP_WIDTH * CROP_HEIGHT * INPUT_CHANNELS;
const USUAL_THICKNESS_PX = 24;

// Shrunk first, since sampling alone would turn fine rings into false stripes.
async function resample(scene, window) {
  const {
    data: pixels,
    info: { width, height },
  } = await sharp(scene.pixels, { raw: { width: scene.width, height: scene.height, channels: 3 } })
    .resize(SHRUNKEN_WIDTH)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [shrinkX, shrinkY] = [width / scene.width, height / scene.height];
  const picture = new Float32Array(3 * CROP_WIDTH * CROP_HEIGHT);
  const place = new Float64Array(4);
  for (let y = 0, to = 0; y < CROP_HEIGHT; y++) {
    for (let x = 0; x < CROP_WIDTH; x++) {
      window.locate(x + 0.5, y + 0.5, place);
      const fromX = Math.min(width - 1.01, place[2] * shrinkX - 0.5);
      const fromY = Math.min(height - 1.01, place[3] * shrinkY - 0.5);
      const across = fromX - (fromX | 0);
      const down = fromY - (fromY | 0);
      for (let at = 3 * ((fromY | 0) * width + (fromX | 0)), end = at + 3; at < end; at++) {
        const upper = pixels[at] + (pixels[at + 3] - pixels[at]) * across;
        const lower = pixels[at + 3 * width] + (pixels[at + 3 * width + 3] - pixels[at + 3 * width]) * across;
        picture[to++] = upper + (lower - upper) * down;
      }
    }
  }
  return { data: picture, width: CROP_WIDTH, height: CROP_HEIGHT };
}

/** (random, drawScene()) -> Promise<{input, shape, targets: [{values, weights}]}>: a few crops. */
export async function drawBoardBatch(random, drawScene) {
  const input = new Float32Array(BATCH * INPUT_SIZE);
  const targets = [];
  for (let i = 0; i < BATCH; i++) {
    const scene = drawScene();
    const window = drawWindow(random, scene);
    const picture = await resample(scene, window);
    if (random.chance(0.45)) scribbleOn(random, picture, USUAL_THICKNESS_PX, random.whole(1, 7));
    input.set(networkInput(await photographAnew(random, picture, 0.22), CROP_WIDTH, CROP_HEIGHT), i * INPUT_SIZE);
    targets.push(cropTargets(scene, window));
  }
  return { input, shape: [BATCH, CROP_HEIGHT, CROP_WIDTH, INPUT_CHANNELS], targets };
}
