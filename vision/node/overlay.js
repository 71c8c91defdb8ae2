import { fileURLToPath } from "node:url";
import { openSync } from "fontkit";
import { bounds, breadthOf, centroid } from "../../core/geometry.js";
import { inspectPhoto, openPhoto } from "./photo.js";

const LONGEST_SIDE_PX = 4096;
const COLOURS = { sure: "#3B82F6", doubtful: "#F59E0B" };
// Digits are drawn as outlines, so that they show on a server that has no fonts installed.
const font = openSync(
  fileURLToPath(import.meta.resolve("@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf")),
);

function numberOn({ polygon, index }) {
  const { left, right } = bounds(polygon);
  const { glyphs, advanceWidth } = font.layout(String(index));
  const scale = Math.min((0.5 * breadthOf(polygon)) / font.capHeight, (0.9 * (right - left)) / advanceWidth);
  // Every digit is equally wide.
  const path = glyphs
    .map((glyph, i) => glyph.path.translate((i / glyphs.length - 0.5) * advanceWidth, -font.capHeight / 2).toSVG())
    .join("");
  return `<g transform="translate(${centroid(polygon)}) scale(${scale},${-scale})"><path d="${path}" stroke="black" stroke-width="200" stroke-linejoin="round"/><path d="${path}" fill="white" stroke="white" stroke-width="30"/></g>`;
}

/**
 * (photo bytes, [{index, polygon, doubtful}], [{polygon}]) -> Promise<sharp>: the upright photo with numbered outlines,
 * the doubtful ones in amber, and those that are left out faint and dashed.
 */
export async function drawOverlay(bytes, boards, leftOut = []) {
  const photo = await inspectPhoto(bytes);
  const longest = Math.max(photo.width, photo.height);
  const [width, height] = [photo.width, photo.height].map((side) =>
    Math.ceil(side * Math.min(1, LONGEST_SIDE_PX / longest)),
  );
  const outlines = boards.map(({ polygon, doubtful }) => {
    const colour = doubtful ? COLOURS.doubtful : COLOURS.sure;
    return `<polygon points="${polygon}" fill="${colour}" fill-opacity="0.15" stroke="${colour}" stroke-width="${longest / 800}"/>`;
  });
  const faint = leftOut.map(
    ({ polygon }) =>
      `<polygon points="${polygon}" fill="black" fill-opacity="0.3" stroke="white" stroke-opacity="0.8" stroke-width="${longest / 1400}" stroke-dasharray="${longest / 250}"/>`,
  );
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 ${photo.width} ${photo.height}">${[...faint, ...outlines].join("")}${boards.map(numberOn).join("")}</svg>`;
  return (await openPhoto(bytes)).resize(width, height, { fit: "fill" }).composite([{ input: Buffer.from(svg) }]);
}
