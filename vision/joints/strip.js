// The second network reads a strip: one board of the photo, levelled and brought to one size, with a little of its
// surroundings. For each stretch of the strip it says whether a board ends there, and exactly where.

/** A board's thickness, in the strip's pixels. Joints are upright, so it is finer along the board than across it. */
export const STRIP_SCALE = { along: 40, down: 32 };
export const STRIP_ROWS = 48;
export const STRETCH_PX = 8;
/** A strip's length is a multiple of this. */
export const STRIP_MULTIPLE_PX = 16;

/**
 * The first three are log-odds: the stretch is on a board, a board's left end is in it, a right end is in it. The rest
 * are distances from the stretch's centre, in `STRIP_UNIT_PX`: along to each end's top corner, middle and bottom corner,
 * and down to the two faces.
 */
export const STRIP_CHANNEL = {
  board: 0,
  left: 1,
  right: 2,
  leftTop: 3,
  leftMiddle: 4,
  leftBottom: 5,
  rightTop: 6,
  rightMiddle: 7,
  rightBottom: 8,
  top: 9,
  bottom: 10,
};
export const STRIP_CHANNELS = 11;
export const STRIP_UNIT_PX = 10;

/**
 * (RGB picture, centreAt(x) -> the picture's point on the strip's middle line, down: the picture's vector for one row,
 * length) -> the strip's RGB bytes. Beyond the picture, its border is repeated.
 */
export function sampleStrip({ data, width, height }, centreAt, [downX, downY], length) {
  const strip = new Uint8Array(3 * length * STRIP_ROWS);
  // In 256ths of a pixel, since whole numbers are much quicker.
  const [centresX, centresY] = [new Int32Array(length), new Int32Array(length)];
  for (let column = 0; column < length; column++) {
    const centre = centreAt(column + 0.5);
    centresX[column] = 256 * (centre[0] - 0.5);
    centresY[column] = 256 * (centre[1] - 0.5);
  }
  const lastX = 256 * (width - 1) - 1;
  const lastY = 256 * (height - 1) - 1;
  const rowSize = 3 * width;
  for (let row = 0, to = 0; row < STRIP_ROWS; row++) {
    const offsetX = Math.round(256 * downX * (row - (STRIP_ROWS - 1) / 2)) | 0;
    const offsetY = Math.round(256 * downY * (row - (STRIP_ROWS - 1) / 2)) | 0;
    for (let column = 0; column < length; column++) {
      const x = Math.min(lastX, Math.max(0, centresX[column] + offsetX));
      const y = Math.min(lastY, Math.max(0, centresY[column] + offsetY));
      const right = x & 255;
      const below = y & 255;
      for (let from = (y >> 8) * rowSize + 3 * (x >> 8), end = from + 3; from < end; from++) {
        const upper = (data[from] << 8) + (data[from + 3] - data[from]) * right;
        const lower = (data[from + rowSize] << 8) + (data[from + rowSize + 3] - data[from + rowSize]) * right;
        strip[to++] = ((upper << 8) + Math.imul(lower - upper, below) + 32768) >> 16;
      }
    }
  }
  return strip;
}

/** ([RGB bytes of a strip]) -> {pixels, width, height}: one picture of the strips laid end to end. */
export function laidEndToEnd(strips) {
  const rowSizes = strips.map((strip) => strip.length / STRIP_ROWS);
  const pixels = new Uint8Array(strips.reduce((size, strip) => size + strip.length, 0));
  for (let row = 0, at = 0; row < STRIP_ROWS; row++) {
    strips.forEach((strip, i) => {
      pixels.set(strip.subarray(row * rowSizes[i], (row + 1) * rowSizes[i]), at);
      at += rowSizes[i];
    });
  }
  return { pixels, width: pixels.length / (3 * STRIP_ROWS), height: STRIP_ROWS };
}
