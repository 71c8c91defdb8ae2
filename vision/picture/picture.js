import { brightened } from "./brighten.js";

// More pixels than this add nothing to the widths, and would cost time and memory.
const MAX_PICTURE_PIXELS = 16e6;
const FULL_FRAME_DIAGONAL_MM = 43.27;

/** (an upright photo's {width, height}) -> the size at which it is analysed. */
export function pictureSizeFor({ width, height }) {
  const shrink = Math.max(1, Math.sqrt((width * height) / MAX_PICTURE_PIXELS));
  return { width: Math.ceil(width / shrink), height: Math.ceil(height / shrink) };
}

/**
 * (RGB pixels of that size, the photo's {width, height}, its lens as on 35 mm film if known) -> the picture, brightened
 * if it is dark. `focalShare` is the focal length as a share of the diagonal, or null.
 */
export const pictureOf = ({ data, width, height }, photo, lensMm) => ({
  data: brightened(data),
  width,
  height,
  channels: 3,
  photo: { width: photo.width, height: photo.height },
  focalShare: lensMm > 0 ? lensMm / FULL_FRAME_DIAGONAL_MM : null,
});
