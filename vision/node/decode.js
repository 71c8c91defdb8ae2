import exifReader from "exif-reader";
import sharp from "sharp";
import { brightened } from "../picture/brighten.js";
import { damagedPhoto, inspectPhoto, openPhoto } from "./photo.js";

// More pixels than this add nothing to the widths, and would cost time and memory.
const MAX_PICTURE_PIXELS = 16e6;
const FULL_FRAME_DIAGONAL_MM = 43.27;

async function lensOf(bytes) {
  const { exif } = await sharp(bytes, { limitInputPixels: false }).metadata();
  try {
    return exifReader(exif).Photo.FocalLengthIn35mmFilm;
  } catch {
    // The lens only refines the fit, so a photo with no EXIF data, or with broken data, is measured without it.
    return null;
  }
}

/**
 * (bytes) -> Promise<{data, width, height, channels, photo: {width, height}, focalShare}>: upright RGB pixels, shrunk
 * if the photo is very large, and brightened if it is dark. `focalShare` is the focal length as a share of the diagonal, or null when unknown.
 */
export async function decodePicture(bytes) {
  const { width, height } = await inspectPhoto(bytes);
  const shrink = Math.sqrt((width * height) / MAX_PICTURE_PIXELS);
  const image = await openPhoto(bytes);
  if (shrink > 1) image.resize(Math.ceil(width / shrink), Math.ceil(height / shrink), { fit: "fill" });
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((cause) => Promise.reject(damagedPhoto(cause)));
  const lensMm = await lensOf(bytes);
  return {
    data: brightened(data),
    width: info.width,
    height: info.height,
    channels: 3,
    photo: { width, height },
    focalShare: lensMm > 0 ? lensMm / FULL_FRAME_DIAGONAL_MM : null,
  };
}
