// Pixels are {data, width, height, channels}: 8 bits a channel, grey or RGB, with or without alpha.

/** A function (x, y) -> brightness, 0 to 255, between pixel centres. Pixel i covers i to i + 1. NaN off the photo. */
export function brightnessSampler({ data, width, height, channels }) {
  const luma = channels < 3 ? (i) => data[i] : (i) => 0.299 * data[i] + 0.587 * data[i + 1] + 0.114 * data[i + 2];
  const row = width * channels;
  return (x, y) => {
    const left = Math.floor(x - 0.5);
    const top = Math.floor(y - 0.5);
    if (!(left >= 0 && top >= 0 && left < width - 1 && top < height - 1)) return NaN;
    const across = x - 0.5 - left;
    const down = y - 0.5 - top;
    const i = top * row + left * channels;
    const upper = luma(i) * (1 - across) + luma(i + channels) * across;
    const lower = luma(i + row) * (1 - across) + luma(i + row + channels) * across;
    return upper * (1 - down) + lower * down;
  };
}

/** Grey pixels, `factor` times smaller each way. Green stands in for brightness, since markers have no colour. */
export function shrinkToGrey({ data, width, height, channels }, factor) {
  const smallWidth = Math.floor(width / factor);
  const smallHeight = Math.floor(height / factor);
  const grey = new Uint8Array(smallWidth * smallHeight);
  const green = channels < 3 ? 0 : 1;
  // Each result is the mean of its block's four middle pixels, which are all of them when halving.
  const inset = (factor - 1) >> 1;
  const right = factor > 1 ? channels : 0;
  const below = right * width;
  for (let y = 0, out = 0; y < smallHeight; y++) {
    let i = ((y * factor + inset) * width + inset) * channels + green;
    for (let x = 0; x < smallWidth; x++, i += factor * channels) {
      grey[out++] = (data[i] + data[i + right] + data[i + below] + data[i + below + right] + 2) >> 2;
    }
  }
  return { data: grey, width: smallWidth, height: smallHeight, channels: 1 };
}
