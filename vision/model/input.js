/** The network reads four values for each pixel: local contrast, two of colour, and brightness. */
export const INPUT_CHANNELS = 4;

const BLOCK_PX = 16;

// Brightness in twentieths, since whole numbers are much quicker.
const LEVEL_STEPS = 20;
const levelAt = (pixels, at) => 7 * pixels[at] + 10 * pixels[at + 1] + 3 * pixels[at + 2];

// The mean and deviation of the brightness in the 5×5 blocks around each block.
function localLevels(pixels, width, height) {
  const [columns, rows] = [width / BLOCK_PX, height / BLOCK_PX];
  const sums = new Float64Array(columns * rows);
  const squares = new Float64Array(columns * rows);
  for (let y = 0, at = 0; y < height; y++) {
    for (let block = ((y / BLOCK_PX) | 0) * columns, end = block + columns; block < end; block++) {
      let sum = 0,
        square = 0;
      for (let x = 0; x < BLOCK_PX; x++, at += 3) {
        const level = levelAt(pixels, at);
        sum += level;
        square += level * level;
      }
      sums[block] += sum / LEVEL_STEPS;
      squares[block] += square / LEVEL_STEPS ** 2;
    }
  }
  const means = new Float32Array(columns * rows);
  const deviations = new Float32Array(columns * rows);
  for (let block = 0; block < sums.length; block++) {
    const [column, row] = [block % columns, Math.floor(block / columns)];
    let sum = 0,
      square = 0,
      count = 0;
    for (let y = Math.max(0, row - 2); y <= Math.min(rows - 1, row + 2); y++) {
      for (let x = Math.max(0, column - 2); x <= Math.min(columns - 1, column + 2); x++) {
        const weight = (3 - Math.abs(y - row)) * (3 - Math.abs(x - column));
        sum += weight * sums[y * columns + x];
        square += weight * squares[y * columns + x];
        count += weight * BLOCK_PX * BLOCK_PX;
      }
    }
    means[block] = sum / count;
    deviations[block] = Math.sqrt(Math.max(0, square / count - (sum / count) ** 2));
  }
  return { means, deviations, columns, rows };
}

/**
 * (RGB bytes, width, height: multiples of 16) -> Float32Array of height × width × INPUT_CHANNELS. Contrast is judged
 * against each pixel's surroundings, so that a joint looks the same in shade, in glare and in a darker copy.
 * It can be written into part of a wider `input`.
 */
export function networkInput(
  pixels,
  width,
  height,
  input = new Float32Array(width * height * INPUT_CHANNELS),
  inputWidth = width,
) {
  const { means, deviations, columns, rows } = localLevels(pixels, width, height);
  for (let y = 0, from = 0; y < height; y++) {
    const row = Math.min(rows - 1, Math.max(0, (y + 0.5) / BLOCK_PX - 0.5));
    const above = Math.floor(row) * columns;
    const below = Math.ceil(row) * columns;
    const down = row - Math.floor(row);
    const levelIn = (levels, column) => levels[above + column] * (1 - down) + levels[below + column] * down;
    let to = y * inputWidth * INPUT_CHANNELS;
    // From the centre of each block to that of the next, the levels change evenly.
    for (let next = 0; next <= columns; next++) {
      const left = Math.max(0, next - 1);
      const right = Math.min(columns - 1, next);
      const meanStep = (levelIn(means, right) - levelIn(means, left)) / BLOCK_PX;
      const spreadStep = (levelIn(deviations, right) - levelIn(deviations, left)) / BLOCK_PX;
      let mean = levelIn(means, left) + meanStep / 2;
      let spread = levelIn(deviations, left) + spreadStep / 2 + 4;
      for (let count = left === right ? BLOCK_PX / 2 : BLOCK_PX; count > 0; count--) {
        const brightness = levelAt(pixels, from) * (1 / LEVEL_STEPS);
        const colourGain = 8 / (brightness + mean + 30);
        input[to] = (brightness - mean) / spread;
        input[to + 1] = (pixels[from] - pixels[from + 1]) * colourGain;
        input[to + 2] = (pixels[from + 2] - pixels[from + 1]) * colourGain;
        input[to + 3] = brightness / 128 - 1;
        mean += meanStep;
        spread += spreadStep;
        from += 3;
        to += INPUT_CHANNELS;
      }
    }
  }
  return input;
}
