// A region is {left, top, right, bottom}, in a picture's pixels.

/** (picture) -> the region of all of it. */
export const wholeOf = ({ width, height }) => ({ left: 0, top: 0, right: width, bottom: height });

/** (region, margin, picture) -> the region with the margin all round, in whole pixels and within the picture. */
export function grown(region, margin, { width, height }) {
  return {
    left: Math.max(0, Math.floor(region.left - margin)),
    top: Math.max(0, Math.floor(region.top - margin)),
    right: Math.min(width, Math.ceil(region.right + margin)),
    bottom: Math.min(height, Math.ceil(region.bottom + margin)),
  };
}

/** (region) -> {width, height} */
export const sidesOf = ({ left, top, right, bottom }) => ({ width: right - left, height: bottom - top });

/** (outer, inner) -> whether the first region holds all of the second. */
export const holds = (outer, inner) =>
  inner.left >= outer.left && inner.top >= outer.top && inner.right <= outer.right && inner.bottom <= outer.bottom;

/**
 * (picture, a region of it, resized(side in px) -> new side, resample) -> Promise<{data, width, height, toPicture(point),
 * toCrop(point)}>
 */
export async function cropOf(picture, region, resized, resample) {
  const { width, height } = sidesOf(region);
  const size = { width: resized(width), height: resized(height) };
  const [scaleX, scaleY] = [size.width / width, size.height / height];
  return {
    ...size,
    data: await resample(picture, region, size),
    toPicture: ([x, y]) => [region.left + x / scaleX, region.top + y / scaleY],
    toCrop: ([x, y]) => [(x - region.left) * scaleX, (y - region.top) * scaleY],
  };
}
