import sharp from "sharp";

export const MAX_PHOTO_BYTES = 50_000_000;
export const MAX_PHOTO_PIXELS = 210_000_000;

// Each photo is read once, so libvips' cache would only hold memory.
sharp.cache(false);

const FORMATS = new Set(["jpeg", "png", "webp", "heic"]);

/** A photo that cannot be measured. `code` is stable; `message` is one line that names the cause. */
export class PhotoError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "PhotoError";
    this.code = code;
  }
}

const notAPhoto = (cause) =>
  new PhotoError("photo_unreadable", "The file is not a JPEG, PNG, WebP or HEIC photo.", { cause });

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

/** (bytes) -> Promise<{width, height, format}>, the size after EXIF rotation. Reads only the header. */
export async function inspectPhoto(bytes) {
  checkPhotoSize(bytes.length);
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch((cause) => Promise.reject(notAPhoto(cause)));
  const format = header.compression === "hevc" ? "heic" : header.format;
  if (!FORMATS.has(format)) throw notAPhoto();
  if (header.width * header.height > MAX_PHOTO_PIXELS) {
    throw new PhotoError(
      "photo_too_many_pixels",
      `The photo has more than the limit of ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    );
  }
  return { ...header.autoOrient, format };
}

// The prebuilt sharp has no HEVC decoder. libheif applies the photo's rotation itself.
async function openHeic(bytes) {
  const { default: decodeHeic } = await import("heic-decode");
  const { data, width, height } = await decodeHeic({ buffer: bytes }).catch((cause) =>
    Promise.reject(damagedPhoto(cause)),
  );
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** (bytes) -> Promise<sharp>: upright, sRGB and without alpha. What it writes carries no metadata. */
export async function openPhoto(bytes) {
  const { format } = await inspectPhoto(bytes);
  // Phones often write JPEGs with harmless warnings, so only real errors and missing data fail.
  const image = format === "heic" ? await openHeic(bytes) : sharp(bytes, { autoOrient: true, failOn: "error" });
  return image.flatten({ background: "white" }).toColourspace("srgb");
}
