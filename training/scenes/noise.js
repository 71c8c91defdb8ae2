import { createRandom } from "./random.js";

const random = createRandom(1);
const LATTICE = Float32Array.from({ length: 256 * 256 }, () => random.between(-1, 1));

/** (x, y) -> one fixed value in -1..1 for each unit square. */
export const cellNoise = (x, y) => LATTICE[((Math.floor(y) & 255) << 8) | (Math.floor(x) & 255)];

/** (x, y) -> smooth noise in -1..1, with features about one unit wide. */
export function noise(x, y) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  let across = x - column;
  let down = y - row;
  across *= across * (3 - 2 * across);
  down *= down * (3 - 2 * down);
  const left = column & 255;
  const right = (column + 1) & 255;
  const top = (row & 255) << 8;
  const bottom = ((row + 1) & 255) << 8;
  const upper = LATTICE[top | left] + (LATTICE[top | right] - LATTICE[top | left]) * across;
  const lower = LATTICE[bottom | left] + (LATTICE[bottom | right] - LATTICE[bottom | left]) * across;
  return upper + (lower - upper) * down;
}

/** (x, y) -> three octaves of noise, turned against each other to hide the lattice. */
export const cloudNoise = (x, y) =>
  0.65 * noise(x, y) +
  0.35 * noise(1.9 * x - 1.3 * y + 31, 1.3 * x + 1.9 * y) +
  0.2 * noise(5.1 * x + 2 * y, 5.1 * y - 2 * x + 57);

/** (value) -> the value held to 0..1. */
export const saturate = (value) => (value < 0 ? 0 : value > 1 ? 1 : value);
