// Draws markers with known corners, the way a camera would record them.
import { invertPlane, project } from "../../core/plane.js";
import { sum } from "../../core/statistics.js";
import { markerCells } from "../markers/pattern.js";
import { planeOfQuad } from "../markers/quads.js";

const SAMPLES = 25;
const LIGHT = { ink: 0.03, paper: 0.8, background: 0.12 };
const MARGIN_CELLS = 1.6;
const GAMMA = 2.2;

/** The corners of a square, turned by `degrees` and seen from the side by `slant` (0 is square-on). */
export function markerCorners({ x, y, side, degrees = 0, slant = 0 }) {
  const [cos, sin] = [Math.cos, Math.sin].map((f) => f((degrees * Math.PI) / 180));
  const square = [-1, 1, 1, -1].map((u, i) => [u / 2, i < 2 ? -0.5 : 0.5]);
  return square.map(([u, v]) => {
    const [across, down] = [u * cos - v * sin, u * sin + v * cos];
    const depth = 1 + across * slant * 0.2;
    return [x + (side * across * (1 - slant)) / depth, y + (side * down) / depth];
  });
}

/**
 * Grey pixels of markers [{id | cells, corners}]. `alter(light, x, y)` changes the linear light at a point, to add
 * shadow, glare or a cover. Blur comes before exposure and gamma, as in a lens.
 */
export function photographMarkers(markers, { size, blur = 0.7, exposure = 1, alter = (light) => light }) {
  const drawn = markers.map(({ id, cells = markerCells(id), corners }) => ({
    cells,
    plane: invertPlane(planeOfQuad(corners)),
  }));
  const scene = new Float32Array(size * size).map((_, i) => {
    const [x, y] = [i % size, Math.floor(i / size)];
    return alter(pixelLight(drawn, x, y), x, y);
  });
  const blurred = [1, size].reduce((light, stride) => blurAlong(light, stride, blur), scene);
  const grain = (i) => 3 * Math.sin(i * i * 0.61);
  const data = Uint8ClampedArray.from(blurred, (light, i) => 255 * (light * exposure) ** (1 / GAMMA) + grain(i));
  return { data, width: size, height: size, channels: 1 };
}

function blurAlong(light, stride, sigma) {
  const reach = Math.ceil(3 * sigma);
  const weights = Array.from({ length: 2 * reach + 1 }, (_, i) => Math.exp(-((i - reach) ** 2) / (2 * sigma ** 2)));
  const totalWeight = sum(weights);
  return light.map((own, i) => {
    let total = 0;
    for (let k = -reach; k <= reach; k++) total += weights[k + reach] * (light[i + k * stride] ?? own);
    return total / totalWeight;
  });
}

function pixelLight(markers, x, y) {
  const corners = [0, 1, 2, 3].map((i) => lightAt(markers, [x + (i % 2), y + (i >> 1)]));
  if (corners.every((light) => light === corners[0])) return corners[0];
  // No two samples share a row or a column, so level edges are placed as finely as slanted ones.
  let total = 0;
  for (let i = 0; i < SAMPLES; i++)
    total += lightAt(markers, [x + (i + 0.5) / SAMPLES, y + (((i * 7) % SAMPLES) + 0.5) / SAMPLES]);
  return total / SAMPLES;
}

function lightAt(markers, point) {
  for (const { cells, plane } of markers) {
    const [u, v] = project(plane, point);
    if (Math.max(Math.abs(u - 0.5), Math.abs(v - 0.5)) * 8 > 4 + MARGIN_CELLS) continue;
    return cells[Math.floor(v * 8)]?.[Math.floor(u * 8)] === 0 ? LIGHT.ink : LIGHT.paper;
  }
  return LIGHT.background;
}
