import { sum } from "../../core/statistics.js";
import { INPUT_CHANNELS } from "../../vision/model/input.js";
import { sampleStrip, STRIP_MULTIPLE_PX, STRIP_ROWS, STRIP_SCALE, stripsInput } from "../../vision/model/strip.js";
import { photographAnew } from "../data/phone.js";
import { scribbleOn } from "../data/scribbles.js";
import { stripTargets } from "./targets.js";
import { drawStrip, readableBoards } from "./window.js";

// Always the same lengths, so that TensorFlow plans its work once. Each scene gives one strip of each.
const LENGTHS_PX = [10, 12, 12, 14].map((multiples) => multiples * STRIP_MULTIPLE_PX);
const SCENES = 6;
// A scene with this many boards, or more, is always taken; one with fewer would show each too often.
const FULL_SCENE_BOARDS = 25;

function drawSceneWithBoards(random, drawScene) {
  for (;;) {
    const scene = drawScene();
    const boards = readableBoards(scene);
    if (random.chance(boards.length / FULL_SCENE_BOARDS)) return { scene, boards };
  }
}

async function drawExample(random, { scene, boards }, width) {
  const strip = drawStrip(random, random.pick(boards), width, scene.width);
  const data = new Float32Array(sampleStrip({ ...scene, data: scene.pixels }, strip.centreAt, strip.down, width));
  const picture = { data, width, height: STRIP_ROWS };
  if (random.chance(0.35)) scribbleOn(random, picture, STRIP_SCALE.down, random.whole(1, 2));
  return { pixels: await photographAnew(random, picture, 0.4), target: stripTargets(scene, strip) };
}

/** (random, drawScene()) -> Promise<{input, shape, targets: [{values, weights}]}>: each scene's strips, laid end to end. */
export async function drawEndBatch(random, drawScene) {
  const shape = [SCENES, STRIP_ROWS, sum(LENGTHS_PX), INPUT_CHANNELS];
  const input = new Float32Array(shape.reduce((size, side) => size * side));
  const targets = [];
  for (let i = 0; i < SCENES; i++) {
    const source = drawSceneWithBoards(random, drawScene);
    const examples = await Promise.all(LENGTHS_PX.map((width) => drawExample(random, source, width)));
    input.set(stripsInput(examples.map(({ pixels }) => pixels)).input, (i * input.length) / SCENES);
    targets.push(...examples.map(({ target }) => target));
  }
  return { input, shape, targets };
}
