// Outlines and marker corners of a made-up end face, through the generator's camera, whose y points up.
import { createCamera } from "../../training/scenes/camera.js";
import { createRandom } from "../../training/scenes/random.js";
import { mapShape, sizeOf } from "../outlines/shape.js";

export const FRAME = { width: 4000, height: 3000, focalShare: 0.6 };
export const BOARD_WIDTH_MM = 150;

const box = (x, y, width, height) => ({
  left: [
    [x, y + height],
    [x, y],
  ],
  right: [
    [x + width, y + height],
    [x + width, y],
  ],
});

function wall(layers, { isOnEdge, thicknessOf }) {
  let level = 0;
  return Array.from({ length: layers }, (_, layer) => {
    const size = [BOARD_WIDTH_MM, thicknessOf(layer)];
    const [width, height] = isOnEdge(layer) ? size.reverse() : size;
    const bottom = level;
    level += height + 1;
    return Array.from({ length: Math.floor(920 / (width + 2)) }, (_, i) => box((width + 2) * i, bottom, width, height));
  }).flat();
}

const cardAt = (centre, turn) =>
  [3, 1, 7, 5].map((eighths) => {
    const angle = (eighths * Math.PI) / 4 + turn;
    return [centre[0] + 50 * Math.SQRT2 * Math.cos(angle), centre[1] + 50 * Math.SQRT2 * Math.sin(angle)];
  });

/**
 * (options) -> {boards, markers}: a wall of boards 920 mm wide, with a marker at two corners. `zoom` lengthens the lens,
 * `shiftPx` moves the picture as a crop does, and `roughness` 1 is a usual bundle, found with usual errors.
 */
export function faceScene({
  turn = {},
  zoom = 1,
  shiftPx = [0, 0],
  roughness = 0,
  seed = 1,
  layers = 20,
  isOnEdge = () => false,
  thicknessOf = () => 25,
  cardTurns = [0, 0],
  cardDepthMm = 0,
  cardCentres = [
    [50, 600],
    [1000, 50],
  ],
} = {}) {
  const random = createRandom(seed);
  const stray = (deviation) => random.normal(roughness * deviation);
  const camera = createCamera({ ...FRAME, target: [450, 300, 0], distanceMm: 1500 * zoom, pxPerMm: 2, ...turn });
  const seeing = (depthMm, deviationPx) => (point) =>
    shiftPx.map((shift, k) => camera.project([...point, depthMm])[k] + shift + stray(deviationPx));
  return {
    boards: wall(layers, { isOnEdge, thicknessOf }).map((onFace) => {
      const shape = mapShape(onFace, seeing(stray(6), 0.8));
      return { shape, ...sizeOf(shape) };
    }),
    markers: cardCentres.map((centre, id) => ({
      id,
      corners: cardAt(centre, cardTurns[id]).map(seeing(cardDepthMm, 0.1)),
    })),
  };
}
