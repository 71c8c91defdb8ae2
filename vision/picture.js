import exifReader from "exif-reader";
import sharp from "sharp";
import { damagedPhoto, inspectPhoto, openPhoto } from "./photo.js";
import { sampleOf } from "./sampling.js";

// More pixels than this add nothing to the widths, and would cost time and memory.
const MAX_PICTURE_PIXELS = 20e6;
const FULL_FRAME_DIAGONAL_MM = 43.27;

// A photo whose highlights are darker than this is brightened, so that a darker copy is measured like the original.
const LEAST_HIGHLIGHT = 180;
const FULL_HIGHLIGHT = 250;
const MAX_GAIN = 6;
const HIGHLIGHT_SAMPLES = 20_000;

function brightened(data) {
  const samples = Uint8Array.from({ length: HIGHLIGHT_SAMPLES }, (_, i) => sampleOf(data, i));
  const highlight = samples.sort()[0.995 * HIGHLIGHT_SAMPLES];
  if (highlight >= LEAST_HIGHLIGHT) return data;
  const levels = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => level * Math.min(MAX_GAIN, FULL_HIGHLIGHT / highlight),
  );
  for (let i = 0; i < data.length; i++) data[i] = levels[data[i]];
  return data;
}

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
  const shrink = Math.ceil(Math.sqrt((width * height) / MAX_PICTURE_PIXELS));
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
