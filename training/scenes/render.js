import { noise } from "./noise.js";
import { createHit, FAR_END, NEAR_END, trace } from "./tracer.js";

// Where the extra samples of a pixel on an edge fall. No two share a row or a column, so thin joints stay even.
const EDGE_SAMPLES = [
  [0.07, 0.64],
  [0.21, 0.21],
  [0.36, 0.79],
  [0.64, 0.07],
  [0.79, 0.93],
  [0.93, 0.36],
];
const MAX_EDGES = 32;

/** Follows rays from the camera, and describes what each one meets. */
function createProbe(groups, camera, raggedPx) {
  const [ray, hit] = [new Float64Array(6), createHit()];
  const probe = { hit, point: new Float64Array(3), normal: new Float64Array(3), colour: new Float64Array(3) };

  /** -> a number for the flat surface that is seen at x, y; 0 for none. */
  probe.look = (x, y, throughCovers) => {
    // Sawn edges are never quite straight.
    camera.aim(x + raggedPx * noise(x / 5 + 99, y / 2.5), y + raggedPx * noise(x / 3.5, y / 5), ray);
    return trace(groups, ray, hit, throughCovers) ? hit.prism.number * MAX_EDGES + hit.edge + 2 : 0;
  };

  probe.describe = () => {
    const { prism, edge, group, distance, x, y, z } = hit;
    const isEnd = edge === NEAR_END || edge === FAR_END;
    const nx = isEnd ? 0 : prism.planes[3 * edge];
    const ny = isEnd ? 0 : prism.planes[3 * edge + 1];
    const nz = isEnd ? (edge === NEAR_END ? -1 : 1) : 0;
    for (let k = 0; k < 3; k++) {
      probe.point[k] = ray[k] + ray[3 + k] * distance;
      probe.normal[k] = nx * group.axes[k] + ny * group.axes[3 + k] + nz * group.axes[6 + k];
    }
    if (isEnd) prism.paintEnd(x, y, distance / camera.focalPx, probe.colour);
    else prism.paintSide(nx * y - ny * x, z, edge, probe.colour);
  };
  return probe;
}

// Averages the sky and bounce light over the 4×4 pixels that hold every sampling pattern, within one surface.
function smoothLight(light, surfaces, width, height) {
  const smooth = light.slice();
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = y * width + x;
      let sky = 0,
        bounce = 0,
        count = 0;
      for (let row = Math.max(0, y - 1); row < Math.min(height, y + 3); row++) {
        for (let other = row * width + Math.max(0, x - 2); other < row * width + Math.min(width, x + 2); other++) {
          if (surfaces[other] !== surfaces[at]) continue;
          sky += light[3 * other];
          bounce += light[3 * other + 2];
          count++;
        }
      }
      smooth[3 * at] = sky / count;
      smooth[3 * at + 2] = bounce / count;
    }
  }
  return smooth;
}

function neighbourOn(surface, surfaces, at, width) {
  if (surfaces[at] === surface) return at;
  if (surfaces[at - width] === surface) return at - width;
  if (surfaces[at + width] === surface) return at + width;
  if (surfaces[at - 1] === surface) return at - 1;
  return surfaces[at + 1] === surface ? at + 1 : -1;
}

/**
 * (groups, camera, lighting, raggedPx) -> {radiance, ends}: linear RGB for each pixel, and the `number` of the board
 * whose end it shows (0 for none). Numbers the prisms from 1.
 */
export function render(groups, camera, lighting, { raggedPx }) {
  groups.flatMap((group) => group.prisms).forEach((prism, i) => (prism.number = i + 1));
  const { width, height } = camera;
  const probe = createProbe(groups, camera, raggedPx);
  const { hit, point, normal, colour } = probe;
  const surfaces = new Int32Array(width * height);
  const ends = new Uint16Array(width * height);
  const radiance = new Float32Array(3 * width * height);
  const noisyLight = new Float32Array(3 * width * height);
  const [amounts, lightColour] = [new Float64Array(3), new Float64Array(3)];

  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      surfaces[at] = probe.look(x + 0.5, y + 0.5, false);
      if (!surfaces[at]) continue;
      probe.describe();
      lighting.sample(point, normal, 4 * (y & 3) + (x & 3), amounts);
      for (let k = 0; k < 3; k++) {
        radiance[3 * at + k] = colour[k];
        noisyLight[3 * at + k] = amounts[k];
      }
      if (hit.prism.covers) probe.look(x + 0.5, y + 0.5, true);
      if (hit.prism?.board && hit.edge < 0) ends[at] = hit.prism.number;
    }
  }

  const light = smoothLight(noisyLight, surfaces, width, height);
  const albedo = radiance.slice();
  const lightAt = (at) => {
    for (let k = 0; k < 3; k++) amounts[k] = light[3 * at + k];
  };
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const own = surfaces[at];
      const onEdge =
        surfaces[at - 1] !== own ||
        surfaces[at + 1] !== own ||
        surfaces[at - width] !== own ||
        surfaces[at + width] !== own;
      const share = onEdge ? 1 / (1 + EDGE_SAMPLES.length) : 1;
      lightAt(at);
      lighting.colourOf(amounts, lightColour);
      for (let k = 0; k < 3; k++) radiance[3 * at + k] *= share * lightColour[k];
      for (let i = 0; onEdge && i < EDGE_SAMPLES.length; i++) {
        const surface = probe.look(x + EDGE_SAMPLES[i][0], y + EDGE_SAMPLES[i][1], false);
        const twin = neighbourOn(surface, surfaces, at, width);
        if (twin >= 0) {
          lightAt(twin);
          for (let k = 0; k < 3; k++) colour[k] = albedo[3 * twin + k];
        } else if (surface) {
          probe.describe();
          lighting.sample(point, normal, (at + 5 * i) & 15, amounts);
        }
        lighting.colourOf(amounts, lightColour);
        for (let k = 0; k < 3; k++) radiance[3 * at + k] += share * colour[k] * lightColour[k];
      }
    }
  }
  return { radiance, ends };
}
