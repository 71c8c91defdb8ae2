// The photo in a report, with each board outlined and numbered. Both are vectors, so they stay sharp when enlarged.
import sharp from "sharp";
import { bounds, breadthOf, centroid } from "../../../core/geometry.js";
import { clamp, median } from "../../../core/statistics.js";
import { liveBoards } from "../../../core/tally.js";

// Enough around the boards to show markers that stand on or beside the bundle.
const SURROUND_MM = 260;
const LONGEST_SIDE_PX = 1800;
// In points, and as a share of the board's thickness.
const NUMBER_SIZE = { min: 2.5, max: 9, share: 0.65 };
const OUTLINE_COLOUR = "#3B82F6";

/** In points. With less room than this, the photo goes on the next page. */
export const MIN_PHOTO_HEIGHT = 110;

/** Resolves to {jpeg, frame}: the part of the photo that holds the bundle, and where that lies in photo pixels. */
export async function cropToBundle(photoPath, { boards, scalePxPerMm, photoWidth, photoHeight }) {
  const photo = sharp(photoPath);
  const stored = await photo.metadata();
  const shrink = stored.width / photoWidth;
  const box = bounds(liveBoards(boards).flatMap((board) => board.polygon));
  const surround = SURROUND_MM * scalePxPerMm;
  const span = (from, to, size, storedSize) => {
    const start = clamp(Math.floor(((from - surround) * storedSize) / size), 0, storedSize - 1);
    return [start, clamp(Math.ceil(((to + surround) * storedSize) / size), start + 1, storedSize) - start];
  };
  const [left, width] = span(box.left, box.right, photoWidth, stored.width);
  const [top, height] = span(box.top, box.bottom, photoHeight, stored.height);

  const jpeg = await photo
    .extract({ left, top, width, height })
    .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 78 })
    .toBuffer();
  return { jpeg, frame: { left: left / shrink, top: top / shrink, width: width / shrink, height: height / shrink } };
}

/**
 * Draws a result of `cropToBundle` as large as the page allows, and returns whether its boards are numbered. Where
 * numbers would hide the wood, they are drawn only if it `mustNumber`.
 */
export function drawPhoto(pages, { jpeg, frame }, boards, { mustNumber = false } = {}) {
  pages.makeRoom(Math.min(MIN_PHOTO_HEIGHT, (frame.height * pages.width) / frame.width));
  const scale = Math.min(pages.width / frame.width, pages.room / frame.height);
  const [width, height] = [frame.width * scale, frame.height * scale];
  const [left, top] = [pages.left + (pages.width - width) / 2, pages.y];
  const toPage = ([x, y]) => [left + (x - frame.left) * scale, top + (y - frame.top) * scale];
  const outlines = liveBoards(boards).map(({ index, polygon }) => ({ index, points: polygon.map(toPage) }));

  const thickness = median(outlines.map(({ points }) => breadthOf(points)));
  const isNumbered = mustNumber || thickness * NUMBER_SIZE.share >= NUMBER_SIZE.min;

  const { pdf } = pages;
  pdf.save().rect(left, top, width, height).clip().image(jpeg, left, top, { width, height });
  if (isNumbered) {
    for (const { points } of outlines) pdf.polygon(...points);
    pdf.lineWidth(0.6).lineJoin("round").stroke(OUTLINE_COLOUR);
    for (const outline of outlines) drawNumber(pages, outline);
  }
  pdf.restore();
  pages.skip(height);
  return isNumbered;
}

function drawNumber({ pdf, type }, { index, points }) {
  const size = clamp(breadthOf(points) * NUMBER_SIZE.share, NUMBER_SIZE.min, NUMBER_SIZE.max);
  const style = { size, bold: true, align: "centre" };
  const width = type.widthOf(String(index), style) + size * 0.4;
  const [x, y] = centroid(points);
  pdf.rect(x - width / 2, y - size / 2, width, size).fill("white");
  type.draw(String(index), x, y + size * 0.36, style);
}
