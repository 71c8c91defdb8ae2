import { parse as readExif } from "exifr/dist/lite.esm.mjs";
import { pictureOf, pictureSizeFor } from "../../vision/picture/picture.js";
import { wholeOf } from "../../vision/picture/regions.js";
import { resample } from "./resample.js";

// A strip at a time spares memory, and Safari refuses a canvas of over 16 megapixels.
const STRIP_ROWS = 256;

function rgbOf(bitmap) {
  const { width, height } = bitmap;
  const data = new Uint8Array(width * height * 3);
  const canvas = new OffscreenCanvas(width, STRIP_ROWS).getContext("2d", { willReadFrequently: true });
  canvas.fillStyle = "white";
  for (let top = 0, to = 0; top < height; top += STRIP_ROWS) {
    canvas.fillRect(0, 0, width, STRIP_ROWS);
    canvas.drawImage(bitmap, 0, -top);
    const rgba = canvas.getImageData(0, 0, width, Math.min(STRIP_ROWS, height - top)).data;
    for (let from = 0; from < rgba.length; from += 4) {
      data[to++] = rgba[from];
      data[to++] = rgba[from + 1];
      data[to++] = rgba[from + 2];
    }
  }
  return { data, width, height };
}

// The lens only refines the fit, so a photo with no EXIF data, or with broken data, is measured without it.
async function lensOf(photo) {
  const tags = await readExif(await photo.arrayBuffer()).catch(() => null);
  return tags?.FocalLengthIn35mmFormat;
}

/** (a photo as a Blob) -> Promise of the picture that `analysePicture` takes. */
export async function decodePicture(photo) {
  const bitmap = await createImageBitmap(photo);
  const full = rgbOf(bitmap);
  bitmap.close();
  const size = pictureSizeFor(full);
  const isShrunk = size.width * size.height < full.width * full.height;
  const pixels = isShrunk ? { ...size, data: await resample(full, wholeOf(full), size) } : full;
  return pictureOf(pixels, full, await lensOf(photo));
}
