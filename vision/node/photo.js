import sharp from "sharp";
import { END_OF_IMAGE, hasEndMarker } from "./jpeg.js";

export const MAX_PHOTO_BYTES = 50_000_000;
// A plain JPEG or PNG is shrunk as it is read. Every other kind is held whole, and must stay under 1 GB:
// a HEIC takes 13 bytes a pixel, and an AVIF 19.
const MAX_MEGAPIXELS = { streamed: 210, heldWhole: 65, avif: 49 };

// Each photo is read once, so libvips' cache would only hold memory.
sharp.cache(false);

const FORMAT_NAMES = { jpeg: "JPEG", png: "PNG", webp: "WebP", heic: "HEIC", avif: "AVIF" };
const HEIF_FORMATS = { hevc: "heic", av1: "avif" };

/** A photo that cannot be measured. `code` is stable; `message` is one line that names the cause. */
export class PhotoError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "PhotoError";
    this.code = code;
  }
}

const notAPhoto = (cause) =>
  new PhotoError("photo_unreadable", "The file is not a JPEG, PNG, WebP, HEIC or AVIF photo.", { cause });

/** (cause: Error) -> PhotoError, for a photo whose header is fine but whose pixels cannot be decoded. */
export const damagedPhoto = (cause) =>
  new PhotoError("photo_unreadable", "The photo is damaged or cut off.", { cause });

/** (byteCount) -> throws PhotoError for an empty or oversized file, so that a caller can refuse it unread. */
export function checkPhotoSize(byteCount) {
  if (byteCount === 0) throw new PhotoError("photo_empty", "The photo file is empty.");
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new PhotoError("photo_too_large", `The photo is larger than the limit of ${MAX_PHOTO_BYTES / 1e6} MB.`);
  }
}

function checkPixelCount({ width, height, isProgressive }, format) {
  const isStreamed = ["jpeg", "png"].includes(format) && !isProgressive;
  const limit = MAX_MEGAPIXELS[format] ?? MAX_MEGAPIXELS[isStreamed ? "streamed" : "heldWhole"];
  if (width * height <= limit * 1e6) return;
  const kind = `${isProgressive ? "progressive " : ""}${FORMAT_NAMES[format]}`;
  throw new PhotoError(
    "photo_too_many_pixels",
    `The photo has more than the limit of ${limit} megapixels for ${kind}.`,
  );
}

/** (bytes) -> Promise<{width, height, format}>, the size after EXIF rotation. Reads only the header. */
export async function inspectPhoto(bytes) {
  checkPhotoSize(bytes.length);
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch((cause) => Promise.reject(notAPhoto(cause)));
  const format = header.format === "heif" ? HEIF_FORMATS[header.compression] : header.format;
  if (!FORMAT_NAMES[format]) throw notAPhoto();
  checkPixelCount(header, format);
  return { ...header.autoOrient, format };
}

async function openHeic(bytes) {
  const { decodeHeic } = await import("./heic.js");
  const { data, width, height } = await decodeHeic(bytes).catch((cause) => Promise.reject(damagedPhoto(cause)));
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function openWithSharp(bytes, format) {
  // Once it has its end marker back, a JPEG that is really cut off gives itself away only by a warning.
  if (format === "jpeg" && !hasEndMarker(bytes)) {
    return sharp(Buffer.concat([bytes, END_OF_IMAGE]), { autoOrient: true, failOn: "warning" });
  }
  // Phones often write JPEGs with harmless warnings, so only real errors and missing data fail.
  return sharp(bytes, { autoOrient: true, failOn: "error" });
}

/** (bytes) -> Promise<sharp>: upright, sRGB and without alpha. What it writes carries no metadata. */
export async function openPhoto(bytes) {
  const { format } = await inspectPhoto(bytes);
  const image = format === "heic" ? await openHeic(bytes) : openWithSharp(bytes, format);
  return image.flatten({ background: "white" }).toColourspace("srgb");
}
