// The prebuilt sharp has no HEVC decoder.
import libheif from "libheif-js/wasm-bundle.js";

/** (bytes) -> Promise<{data (RGBA), width, height}>: the file's primary picture, which libheif turns upright itself. */
export async function decodeHeic(bytes) {
  const decoder = new libheif.HeifDecoder();
  const images = decoder.decode(bytes);
  try {
    const image = images.find(({ handle }) => libheif.heif_image_handle_is_primary_image(handle));
    const [width, height] = [image.get_width(), image.get_height()];
    const target = { data: new Uint8ClampedArray(width * height * 4), width, height };
    if (!(await new Promise((resolve) => image.display(target, resolve)))) throw new Error("libheif cannot decode it");
    return target;
  } finally {
    for (const image of images) image.free();
    decoder.decoder.delete();
  }
}
