// Operators on batches of pictures, which are [picture, channel, row, column].
import { native } from "./library.js";
import { call, optional, Tensor, tensorOf } from "./tensor.js";

const [BILINEAR, NEAREST, REPEAT_BORDER] = [0, 1, 1];

/** (pictures, kernel: [to, from, rows, columns], {bias, stride, before, after: zeros to add, groups, transposed}); pairs are of rows and columns. */
export function convolve(
  pictures,
  kernel,
  { bias, stride = [1, 1], before = [0, 0], after = before, groups = 1, transposed = false } = {},
) {
  const more = [0, after[1] - before[1], 0, after[0] - before[0]];
  const padded = more.some(Boolean)
    ? new Tensor(native.pad(pictures.handle, BigInt64Array.from(more, BigInt), more.length, "constant", null))
    : pictures;
  return call(
    "convolution",
    padded,
    kernel,
    bias ? optional(bias) : null,
    stride,
    before,
    [1, 1],
    transposed,
    [0, 0],
    groups,
  );
}

/** (pictures, a row of weights for each new channel) */
export const mix = (pictures, rows) => convolve(pictures, tensorOf(rows.flat(), [rows.length, rows[0].length, 1, 1]));

/** (pictures, side, stride) -> the mean of each square. At a stride of 1 the size stays. */
export function pool(pictures, side, stride) {
  const padding = (side - stride) / 2;
  return call("avg_pool2d", pictures, [side, side], [stride, stride], [padding, padding], false, false, null);
}

/** (pictures, [rows, columns], "bilinear" | "bicubic") */
export const resize = (pictures, size, mode) => call(`upsample_${mode}2d`, pictures, size, false, null, null);

/** (pictures, places: [picture, 2, row, column] as x and y from -1 to 1, isNearest) -> their values there. */
export const sample = (pictures, places, isNearest) =>
  call("grid_sampler_2d", pictures, places.permute([0, 2, 3, 1]), isNearest ? NEAREST : BILINEAR, REPEAT_BORDER, false);
