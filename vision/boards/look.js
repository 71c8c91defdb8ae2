import sharp from "sharp";
import { runNetwork } from "../model/network.js";
import { SIDE_MULTIPLE_PX } from "../model/output.js";

const fitted = (px) => SIDE_MULTIPLE_PX * Math.max(2, Math.round(px / SIDE_MULTIPLE_PX));

/**
 * Shows the network one part of the picture. (picture, {region: {left, top, right, bottom}, scale, turned}) ->
 * Promise<{maps, toPicture(point), scale}>. `turned` gives it a quarter turn first, for a photo that lies on its side.
 */
export async function look({ data, width, height, channels }, { region, scale, turned }) {
  const [left, top] = [Math.max(0, Math.floor(region.left)), Math.max(0, Math.floor(region.top))];
  const part = {
    left,
    top,
    width: Math.min(width, Math.ceil(region.right)) - left,
    height: Math.min(height, Math.ceil(region.bottom)) - top,
  };
  const size = { width: fitted(part.width * scale), height: fitted(part.height * scale) };
  let pixels = await sharp(data, { raw: { width, height, channels } })
    .extract(part)
    .resize({ ...size, fit: "fill" })
    .raw()
    .toBuffer();
  if (turned)
    pixels = await sharp(pixels, { raw: { ...size, channels } })
      .rotate(90)
      .raw()
      .toBuffer();

  const maps = await (turned
    ? runNetwork(pixels, size.height, size.width)
    : runNetwork(pixels, size.width, size.height));
  const unscaled = (x, y) => [left + (x * part.width) / size.width, top + (y * part.height) / size.height];
  return { maps, scale, toPicture: ([x, y]) => (turned ? unscaled(y, size.height - x) : unscaled(x, y)) };
}
