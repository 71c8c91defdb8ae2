import sharp from "sharp";
import { roundTo } from "../../core/statistics.js";
import { photoScene } from "./scene.js";

/** (seed, options as for `photoScene`) -> Promise<{jpeg, truth: {thicknessMm, lumberType, markers, boards: [{widthMm, polygon}]}}> */
export async function renderPhoto(seed, options) {
  const { pixels, width, height, boards, plan } = photoScene(seed, options);
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .blur(0.5)
    .jpeg({ quality: 85 })
    .toBuffer();
  const truth = {
    thicknessMm: plan.thicknessMm,
    lumberType: ["unedged", "boules"].includes(plan.kind) ? "unedged" : "edged",
    markers: plan.markers,
    boards: boards
      .filter((board) => board.bundle === 0)
      .map(({ widthMm, polygon }) => ({
        widthMm: roundTo(widthMm, 1),
        polygon: polygon.map((point) => point.map((value) => roundTo(value, 1))),
      })),
  };
  return { jpeg, truth };
}
