import { noise } from "./noise.js";
import { createHit, FAR_END, NEAR_END, SIGHT, THROUGH_COVERS, trace } from "./tracer.js";

// Where the extra samples of a pixel on an edge fall. No two share a row or a column, so thin joints stay even.
const EDGE_SAMPLES = [
  [0.07, 0.64],
  [0.21, 0.21],
  [0.36, 0.79],
  [0.64, 0.07],
  [0.79, 0.93],
  [0.93, 0.36],
];
const DRAFT_EDGE_SAMPLES = [
  [0.1, 0.7],
  [0.3, 0.1],
  [0.7, 0.9],
  [0.9, 0.3],
];
const MAX_EDGES = 32;

/** Follows rays from the camera, and describes what each one meets. */
function createProbe(groups, camera, raggedPx) {
  const [ray, hit] = [new Float64Array(6), createHit()];
  const probe = { hit, point: new Float64Array(3), normal: new Float64Array(3), colour: new Float64Array(3) };

  /** -> a number for the flat surface that is seen at x, y; 0 for none. */
  probe.look = (x, y, purpose) => {
    // Sawn edges are never quite straight.
    camera.aim(x + raggedPx * noise(x / 5 + 99, y / 2.5), y + raggedPx * noise(x / 3.5, y / 5), ray);
    return trace(groups, ray, hit, purpose) ? hit.prism.number * MAX_EDGES + hit.edge + 2 : 0;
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
function smoothLight({ light, surfaces, width, height }) {
  const smooth = light.slice();
  for (let y = 0; y < height; y++) {
    const top = Math.max(0, y - 1),
      bottom = Math.min(height, y + 3);
    for (let x = 0; x < width; x++) {
      const at = y * width + x,
        own = surfaces[at],
        left = Math.max(0, x - 2),
        right = Math.min(width, x + 2);
      let sky = 0,
        bounce = 0,
        count = 0;
      for (let row = top; row < bottom; row++) {
        for (let other = row * width + left, end = row * width + right; other < end; other++) {
          if (surfaces[other] !== own) continue;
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
  if (at >= width && surfaces[at - width] === surface) return at - width;
  if (at + width < surfaces.length && surfaces[at + width] === surface) return at + width;
  if (at > 0 && surfaces[at - 1] === surface) return at - 1;
  return at + 1 < surfaces.length && surfaces[at + 1] === surface ? at + 1 : -1;
}

// Fills one row with what the middle of each pixel shows. In a draft every second pixel takes its neighbour's light,
// but for those at the edge of a surface or of a shadow.
function sampleRow({ surfaces, ends, albedo, light, width }, y, probe, lighting, draft) {
  const { hit, point, normal, colour } = probe;
  const amounts = new Float64Array(3);
  for (let x = 0, at = y * width; x < width; x++, at++) {
    const surface = (surfaces[at] = probe.look(x + 0.5, y + 0.5, SIGHT));
    if (!surface) continue;
    probe.describe();
    const pattern = 4 * (y & 3) + (x & 3);
    const borrows =
      draft &&
      (x + y) & 1 &&
      x > 0 &&
      y > 0 &&
      surfaces[at - 1] === surface &&
      amounts[1] > 0 === light[3 * (at - width) + 1] > 0;
    if (!borrows) lighting.sample(point, normal, draft ? pattern >> 1 : pattern, amounts);
    for (let k = 0; k < 3; k++) {
      albedo[3 * at + k] = colour[k];
      light[3 * at + k] = amounts[k];
    }
    if (hit.prism.covers) probe.look(x + 0.5, y + 0.5, THROUGH_COVERS);
    if (hit.prism?.board && hit.edge < 0) ends[at] = hit.prism.number;
  }
}

// Lights one row, with more samples in the pixels where surfaces meet.
function shadeRow({ surfaces, albedo, light, radiance, width, height }, y, probe, lighting, edgeSamples) {
  const { point, normal, colour } = probe;
  const [amounts, lightColour] = [new Float64Array(3), new Float64Array(3)];
  const lastPixel = width * height - 1;
  for (let x = 0, at = y * width; x < width; x++, at++) {
    const own = surfaces[at];
    const onEdge =
      at < width ||
      at + width > lastPixel ||
      surfaces[at - 1] !== own ||
      surfaces[at + 1] !== own ||
      surfaces[at - width] !== own ||
      surfaces[at + width] !== own;
    const extra = onEdge ? edgeSamples.length : 0;
    for (let i = -1; i < extra; i++) {
      const surface = i < 0 ? own : probe.look(x + edgeSamples[i][0], y + edgeSamples[i][1], SIGHT);
      const twin = neighbourOn(surface, surfaces, at, width);
      if (twin >= 0) {
        for (let k = 0; k < 3; k++) {
          amounts[k] = light[3 * twin + k];
          colour[k] = albedo[3 * twin + k];
        }
      } else if (surface) {
        probe.describe();
        lighting.sample(point, normal, (at + 5 * i) & 15, amounts);
      }
      lighting.colourOf(amounts, lightColour);
      for (let k = 0; k < 3; k++) radiance[3 * at + k] += (colour[k] * lightColour[k]) / (1 + extra);
    }
  }
}

/**
 * (groups, camera, lighting, {raggedPx, draft}) -> {radiance, ends}: linear RGB for each pixel, and the `number` of the
 * board whose end it shows (0 for none). Numbers the prisms from 1. A draft takes about half as many rays.
 */
export function render(groups, camera, lighting, { raggedPx, draft = false }) {
  groups.flatMap((group) => group.prisms).forEach((prism, i) => (prism.number = i + 1));
  const { width, height } = camera;
  const probe = createProbe(groups, camera, raggedPx);
  const [albedo, light, radiance] = [0, 1, 2].map(() => new Float32Array(3 * width * height));
  const [surfaces, ends] = [new Int32Array(width * height), new Uint16Array(width * height)];
  const frame = { width, height, surfaces, ends, albedo, light, radiance };
  for (let y = 0; y < height; y++) sampleRow(frame, y, probe, lighting, draft);
  frame.light = smoothLight(frame);
  for (let y = 0; y < height; y++) shadeRow(frame, y, probe, lighting, draft ? DRAFT_EDGE_SAMPLES : EDGE_SAMPLES);
  return { radiance, ends };
}
