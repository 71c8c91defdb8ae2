/** The network reads four values for each pixel: local contrast, two of colour, and brightness. */
export const INPUT_CHANNELS = 4;

const BLOCK_PX = 16;

const brightnessAt = (pixels, at) => 0.35 * pixels[at] + 0.5 * pixels[at + 1] + 0.15 * pixels[at + 2];

// The mean and deviation of the brightness in the 5×5 blocks around each block.
function localLevels(pixels, width, height) {
  const [columns, rows] = [width / BLOCK_PX, height / BLOCK_PX];
  const sums = new Float64Array(columns * rows);
  const squares = new Float64Array(columns * rows);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const brightness = brightnessAt(pixels, 3 * (y * width + x));
      const block = ((y / BLOCK_PX) | 0) * columns + ((x / BLOCK_PX) | 0);
      sums[block] += brightness;
      squares[block] += brightness * brightness;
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
 */
export function networkInput(pixels, width, height) {
  const { means, deviations, columns, rows } = localLevels(pixels, width, height);
  const input = new Float32Array(width * height * INPUT_CHANNELS);
  const [rowMeans, rowDeviations] = [new Float32Array(columns + 1), new Float32Array(columns + 1)];
  const columnAt = Float32Array.from({ length: width }, (_, x) =>
    Math.min(columns - 1, Math.max(0, (x + 0.5) / BLOCK_PX - 0.5)),
  );
  for (let y = 0; y < height; y++) {
    const row = Math.min(rows - 1, Math.max(0, (y + 0.5) / BLOCK_PX - 0.5));
    const [above, below, down] = [Math.floor(row) * columns, Math.ceil(row) * columns, row % 1];
    for (let column = 0; column < columns; column++) {
      rowMeans[column] = means[above + column] * (1 - down) + means[below + column] * down;
      rowDeviations[column] = deviations[above + column] * (1 - down) + deviations[below + column] * down;
    }
    for (let x = 0; x < width; x++) {
      const column = columnAt[x];
      const left = column | 0;
      const mean = rowMeans[left] + (rowMeans[left + 1] - rowMeans[left]) * (column - left);
      const deviation = rowDeviations[left] + (rowDeviations[left + 1] - rowDeviations[left]) * (column - left);
      const from = 3 * (y * width + x);
      const to = INPUT_CHANNELS * (y * width + x);
      const brightness = brightnessAt(pixels, from);
      const colourGain = 8 / (brightness + mean + 30);
      input[to] = (brightness - mean) / (deviation + 4);
      input[to + 1] = (pixels[from] - pixels[from + 1]) * colourGain;
      input[to + 2] = (pixels[from + 2] - pixels[from + 1]) * colourGain;
      input[to + 3] = brightness / 128 - 1;
    }
  }
  return input;
}
