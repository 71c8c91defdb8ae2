import sharp from "sharp";
import { runNetwork } from "../model/network.js";
import { SIDE_MULTIPLE_PX } from "../model/output.js";

const fitted = (px) => SIDE_MULTIPLE_PX * Math.max(2, Math.round(px / SIDE_MULTIPLE_PX));

/**
 * Shows the network one part of the picture. (picture, {region: {left, top, right, bottom}, scale, turn, twice}) ->
 * Promise<{maps, toPicture(point)}>. `turn` is 0, or 90 or -90 degrees clockwise, for a photo that lies on its side.
 * `twice` is as for `runNetwork`.
 */
export async function look({ data, width, height, channels }, { region, scale, turn, twice }) {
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
  if (turn)
    pixels = await sharp(pixels, { raw: { ...size, channels } })
      .rotate(turn)
      .raw()
      .toBuffer();

  const maps = await runNetwork(pixels, turn ? { width: size.height, height: size.width } : size, twice);
  const unscaled = (x, y) => [left + (x * part.width) / size.width, top + (y * part.height) / size.height];
  const unturned = { 0: (x, y) => [x, y], 90: (x, y) => [y, size.height - x], "-90": (x, y) => [size.width - y, x] }[
    turn
  ];
  return { maps, toPicture: (point) => unscaled(...unturned(...point)) };
}
