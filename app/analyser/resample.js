// Resizes as libvips does on the server, so that the networks see the same pixels in both places. A canvas would not
// do: each browser filters in its own way, and a small difference can turn one board into two.

const CHANNELS = 3;
// A large reduction first averages whole blocks, and leaves at least this factor to the Lanczos filter.
const REDUCING_GAP = 2;
// libvips places a filter to 1/64 px, and holds its weights to 12 bits.
const PHASES = 64;
const ONE = 1 << 12;
// It works on strips of this many rows.
const STRIP_ROWS = 16;

const sinc = (x) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
const lanczos = (x) => (Math.abs(x) > 3 ? 0 : sinc(x) * sinc(x / 3));

function catmullRom(offset) {
  const x = Math.abs(offset);
  return x <= 1 ? 1.5 * x ** 3 - 2.5 * x ** 2 + 1 : -0.5 * x ** 3 + 2.5 * x ** 2 - 4 * x + 2;
}

// A filter has `taps` for each new pixel along one side: {first: the first old pixel that it reads, weights}.
// The new level is (the weighted sum + `bias`) × `scale`, rounded down.
const weighing = (positions, count, kernel) => ({
  taps: positions.map((position) => tapsAt(position, count, kernel)),
  bias: ONE / 2,
  scale: 1 / ONE,
});

function averaging(from, block) {
  const weights = new Int32Array(block).fill(1);
  const taps = Array.from({ length: Math.ceil(from / block) }, (_, i) => ({ first: i * block, weights }));
  return { taps, bias: block >> 1, scale: Math.floor(2 ** 24 / block) / 2 ** 24 };
}

function tapsAt(position, count, kernel) {
  const whole = Math.floor(position);
  const phase = Math.round((position - whole) * PHASES) / PHASES;
  const values = Array.from({ length: count }, (_, i) => kernel(i - (phase + count / 2 - 1)));
  const total = values.reduce((sum, value) => sum + value);
  return {
    first: whole - (Math.ceil(count / 2) - 1),
    weights: Int32Array.from(values, (value) => (value / total) * ONE),
  };
}

// Steps are added up through each strip. The rounding errors of that decide between two phases that are equally near.
function stepping(length, step, positionOf, stripLength = length) {
  let position;
  return Array.from({ length }, (_, i) => (position = i % stripLength ? position + step : positionOf(i)));
}

// Not `to / from`, which may differ from sharp's figure in the last bit.
const scaleOf = (from, to) => 1 / (from / to);

function reductions(from, to, stripLength) {
  const block = Math.max(1, Math.floor(from / to / REDUCING_GAP));
  const whole = 1 / scaleOf(from, to);
  const [step, offset] = [whole / block, (1 + (to * whole - from) / block) / 2 - 1];
  const positions = stepping(to, step, (i) => (i + 0.5) * step - 0.5 - offset, stripLength);
  const rest = weighing(positions, 2 * Math.round(3 * step) + 1, (x) => lanczos(x / step));
  return block > 1 ? [averaging(from, block), rest] : [rest];
}

// Here the steps start from a border of 2 px.
function enlargement(to, step, stripLength) {
  const positions = stepping(to, step, (i) => i * step + 0.5 + 1, stripLength).map((position) => position - 2);
  return weighing(positions, 4, catmullRom);
}

const within = (position, length) => Math.min(Math.max(position, 0), length - 1);

// An image is {data, start, stride, width, height}: its rows may be part of a larger picture's.
function filterColumns({ data, start, stride, width, height }, { taps, bias, scale }) {
  const rowLength = width * CHANNELS;
  const result = new Uint8ClampedArray(rowLength * taps.length);
  const sums = new Int32Array(rowLength);
  taps.forEach(({ first, weights }, y) => {
    sums.fill(bias);
    for (let tap = 0; tap < weights.length; tap++) {
      const weight = weights[tap];
      const row = start + within(first + tap, height) * stride;
      for (let i = 0; i < rowLength; i++) sums[i] += weight * data[row + i];
    }
    for (let i = 0; i < rowLength; i++) result[y * rowLength + i] = Math.floor(sums[i] * scale);
  });
  return { data: result, start: 0, stride: rowLength, width, height: taps.length };
}

function filterRows({ data, start, stride, width, height }, { taps, bias, scale }, Levels = Uint8ClampedArray) {
  const result = new Levels(taps.length * CHANNELS * height);
  for (let y = 0, to = 0; y < height; y++) {
    for (const { first, weights } of taps) {
      let [red, green, blue] = [bias, bias, bias];
      for (let tap = 0; tap < weights.length; tap++) {
        const from = start + y * stride + within(first + tap, width) * CHANNELS;
        red += weights[tap] * data[from];
        green += weights[tap] * data[from + 1];
        blue += weights[tap] * data[from + 2];
      }
      result[to++] = Math.floor(red * scale);
      result[to++] = Math.floor(green * scale);
      result[to++] = Math.floor(blue * scale);
    }
  }
  return { data: result, start: 0, stride: taps.length * CHANNELS, width: taps.length, height };
}

/** (picture, region, {width, height}) -> Promise of that region's RGB bytes at that size. */
export async function resample(picture, { left, top, right, bottom }, { width, height }) {
  const stride = picture.width * CHANNELS;
  let image = {
    data: picture.data,
    start: top * stride + left * CHANNELS,
    stride,
    width: right - left,
    height: bottom - top,
  };
  if (image.height > height) image = reductions(image.height, height, STRIP_ROWS).reduce(filterColumns, image);
  if (image.width > width)
    image = reductions(image.width, width).reduce((last, filter) => filterRows(last, filter), image);
  if (image.width < width || image.height < height) {
    const [across, down] = [scaleOf(image.width, width), scaleOf(image.height, height)];
    const inverse = 1 / (across * down);
    // Levels may overshoot between the two passes.
    image = filterColumns(
      filterRows(image, enlargement(width, inverse * down), Int16Array),
      enlargement(height, inverse * across, 1),
    );
  }
  // Blocks of one copy a region that keeps its size.
  if (image.data === picture.data) image = filterColumns(image, averaging(height, 1));
  return new Uint8Array(image.data.buffer);
}
