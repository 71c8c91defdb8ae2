import exifReader from "exif-reader";
import sharp from "sharp";
import { pictureOf, pictureSizeFor } from "../picture/picture.js";
import { damagedPhoto, inspectPhoto, openPhoto } from "./photo.js";

async function lensOf(bytes) {
  const { exif } = await sharp(bytes, { limitInputPixels: false }).metadata();
  try {
    return exifReader(exif).Photo.FocalLengthIn35mmFilm;
  } catch {
    // The lens only refines the fit, so a photo with no EXIF data, or with broken data, is measured without it.
    return null;
  }
}

/** (bytes) -> Promise of the picture that `analysePicture` takes. */
export async function decodePicture(bytes) {
  const photo = await inspectPhoto(bytes);
  const size = pictureSizeFor(photo);
  const image = await openPhoto(bytes);
  if (size.width < photo.width || size.height < photo.height) image.resize({ ...size, fit: "fill" });
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((cause) => Promise.reject(damagedPhoto(cause)));
  return pictureOf({ ...info, data }, photo, await lensOf(bytes));
}
