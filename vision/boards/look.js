import sharp from "sharp";
import { runNetwork } from "../model/network.js";
import { SIDE_MULTIPLE_PX } from "../model/output.js";
import { cropOf } from "./crop.js";

const fitted = (px) => SIDE_MULTIPLE_PX * Math.max(2, Math.round(px / SIDE_MULTIPLE_PX));

// Where a point goes when a picture of this size is turned clockwise.
const turned = ([x, y], turn, { width, height }) => (turn === 0 ? [x, y] : turn > 0 ? [height - y, x] : [y, width - x]);

/**
 * Shows the network one part of the picture. (picture, {region: {left, top, right, bottom}, scale, turn, twice}) ->
 * Promise<{maps, toPicture(point), toLook(point)}>. `turn` is 0, or 90 or -90 degrees clockwise, for a photo that lies
 * on its side. `twice` is as for `runNetwork`.
 */
export async function look(picture, { region, scale, turn, twice }) {
  const { data, toPicture, toCrop, ...raw } = await cropOf(picture, region, (px) => fitted(px * scale));
  const pixels = turn ? await sharp(data, { raw }).rotate(turn).raw().toBuffer() : data;
  const size = turn ? { width: raw.height, height: raw.width } : raw;
  return {
    maps: await runNetwork(pixels, size, twice),
    toPicture: (point) => toPicture(turned(point, -turn, size)),
    toLook: (point) => turned(toCrop(point), turn, raw),
  };
}
