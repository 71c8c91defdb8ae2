import sharp from "sharp";

/** (region: {left, top, right, bottom}, margin, picture) -> the region with the margin all round, within the picture. */
export function grown(region, margin, { width, height }) {
  return {
    left: Math.max(0, region.left - margin),
    top: Math.max(0, region.top - margin),
    right: Math.min(width, region.right + margin),
    bottom: Math.min(height, region.bottom + margin),
  };
}

/**
 * (picture, a region within it, resized(side in px) -> new side) -> Promise<{data, width, height, channels,
 * toPicture(point), toCrop(point)}>
 */
export async function cropOf({ data, width, height, channels }, region, resized) {
  const [left, top] = [Math.floor(region.left), Math.floor(region.top)];
  const part = { left, top, width: Math.ceil(region.right) - left, height: Math.ceil(region.bottom) - top };
  const size = { width: resized(part.width), height: resized(part.height) };
  const [scaleX, scaleY] = [size.width / part.width, size.height / part.height];
  return {
    ...size,
    channels,
    data: await sharp(data, { raw: { width, height, channels } })
      .extract(part)
      .resize({ ...size, fit: "fill" })
      .raw()
      .toBuffer(),
    toPicture: ([x, y]) => [left + x / scaleX, top + y / scaleY],
    toCrop: ([x, y]) => [(x - left) * scaleX, (y - top) * scaleY],
  };
}
