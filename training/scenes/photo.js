import sharp from "sharp";
import { roundTo } from "../../core/statistics.js";
import { setScene } from "./held-out.js";
import { photoScene } from "./scene.js";

const rounded = (polygon) => polygon.map((point) => point.map((value) => roundTo(value, 1)));

const jpegOf = ({ pixels, width, height }) =>
  sharp(pixels, { raw: { width, height, channels: 3 } })
    .blur(0.5)
    .jpeg({ quality: 85 })
    .toBuffer();

const truthOf = (plan, boards) => ({
  thicknessMm: plan.thicknessMm,
  lumberType: ["unedged", "boules"].includes(plan.kind) ? "unedged" : "edged",
  markers: plan.markers,
  boards: boards.map(({ widthMm, polygon }) => ({ widthMm: roundTo(widthMm, 1), polygon: rounded(polygon) })),
});

/** (seed, options as for `photoScene`) -> Promise<{jpeg, truth: {thicknessMm, lumberType, markers, boards: [{widthMm, polygon}]}}> */
export async function renderPhoto(seed, options) {
  const scene = photoScene(seed, options);
  const own = scene.boards.filter((board) => board.bundle === 0);
  return { jpeg: await jpegOf(scene), truth: truthOf(scene.plan, own) };
}

/**
 * (one of a `photoSet`, pixels on the long side) -> as `renderPhoto`. The truth also has the `kind`, `setting` and `view`,
 * `ignore` (the outlines of ends that nobody could judge) and `others` ([{bundle, polygon}] of other bundles' boards).
 */
export async function renderSetPhoto(entry, longSidePx) {
  const scene = setScene(entry, longSidePx);
  const { boards, plan } = scene;
  const own = boards.filter((board) => board.bundle === 0);
  const judged = own.filter((board) => !board.glancing);
  const truth = {
    kind: entry.kind,
    setting: entry.setting,
    ...(plan.lookalike ? { boards: [] } : { view: plan.view, ...truthOf(plan, judged) }),
    ignore: own.filter((board) => board.glancing).map((board) => rounded(board.polygon)),
    others: boards
      .filter((board) => board.bundle > 0)
      .map(({ bundle, polygon }) => ({ bundle, polygon: rounded(polygon) })),
  };
  return { jpeg: await jpegOf(scene), truth };
}
