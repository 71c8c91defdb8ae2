// Pictures of what went wrong. Missed labels are red, extra boards yellow, right ones green, and those left out blue.
import sharp from "sharp";
import { bounds } from "../../core/geometry.js";
import { clamp } from "../../core/statistics.js";

const TILE = { width: 276, height: 184 };
const COLUMNS = 5;
const OVERLAY_PX = 1400;

function outlinesSvg({ pairs, missed, extra, leftOut }, part, size, caption = "") {
  const stroke = (1.3 * part.width) / size.width;
  const draw = (boards, colour) =>
    boards.map(({ polygon }) => `<polygon points="${polygon.join(" ")}" stroke="${colour}"/>`).join("");
  const right = pairs.map((pair) => pair.board);
  return Buffer.from(`<svg width="${size.width}" height="${size.height}">
    <svg viewBox="${part.left} ${part.top} ${part.width} ${part.height}" preserveAspectRatio="none" fill="none" stroke-width="${stroke}">
      <g opacity="0.5">${draw(right, "#0f0")}${draw(leftOut, "#09f")}</g>${draw(extra, "#ff0")}${draw(missed, "#f00")}
    </svg>
    <text x="3" y="13" font-size="12" fill="#fff" stroke="#000" stroke-width="3" paint-order="stroke">${caption.replace(/[<&]/g, " ")}</text>
  </svg>`);
}

async function drawPart(photo, result, part, size, caption) {
  const input = outlinesSvg(result, part, size, caption);
  const picture = sharp(photo.data, { raw: photo.info })
    .extract(part)
    .resize({ ...size, fit: "fill" });
  return picture.composite([{ input }]).png().toBuffer();
}

const decode = (path) => sharp(path).autoOrient().raw().toBuffer({ resolveWithObject: true });

function partAround({ polygon }, photo) {
  const { left, top, right, bottom } = bounds(polygon);
  const wanted = Math.max((1.5 * (right - left)) / TILE.width, (2.5 * (bottom - top)) / TILE.height, 0.1);
  const scale = Math.min(wanted, photo.width / TILE.width, photo.height / TILE.height);
  const [width, height] = [TILE.width, TILE.height].map((side) => Math.floor(side * scale));
  return {
    left: clamp(Math.round((left + right - width) / 2), 0, photo.width - width),
    top: clamp(Math.round((top + bottom - height) / 2), 0, photo.height - height),
    width,
    height,
  };
}

/** (photo's path, {pairs, missed, extra, leftOut}, caption, most) -> Promise of PNG tiles of errors from all over the photo. */
export async function errorTiles(path, result, caption, most) {
  const errors = [...result.missed, ...result.extra];
  const [photo, count] = [await decode(path), Math.min(most, errors.length)];
  const shown = Array.from({ length: count }, (_, i) => errors[Math.floor(((i + 0.5) * errors.length) / count)]);
  return Promise.all(shown.map((error) => drawPart(photo, result, partAround(error, photo.info), TILE, caption)));
}

/** (tiles, path) -> Promise; writes them as one picture. */
export function writeSheet(tiles, path) {
  const [across, down] = [TILE.width + 4, TILE.height + 4];
  const size = { width: COLUMNS * across, height: Math.ceil(tiles.length / COLUMNS) * down };
  return sharp({ create: { ...size, channels: 3, background: "#000" } })
    .composite(tiles.map((input, i) => ({ input, left: (i % COLUMNS) * across, top: Math.floor(i / COLUMNS) * down })))
    .toFile(path);
}

/** (photo's path, {pairs, missed, extra, leftOut}) -> Promise of a PNG of the whole photo with every outline. */
export async function wholeOverlay(path, result) {
  const photo = await decode(path);
  const { width, height } = photo.info;
  const scale = OVERLAY_PX / Math.max(width, height);
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  return drawPart(photo, result, { left: 0, top: 0, width, height }, size);
}
