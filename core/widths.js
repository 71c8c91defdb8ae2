import { sectionOf } from "./section.js";
import { mean } from "./statistics.js";

/**
 * Measures an outline along the board's own axis: an edged board by its bounding width, an unedged one by the mean
 * of its two faces. (polygon in photo px, calibration, "edged" | "unedged") -> {widthMm (whole), thicknessMm,
 * exactWidthMm, waneMm (by how much the two rules differ)}
 */
export function measureOutline(polygon, calibration, lumberType) {
  const section = sectionOf(polygon, calibration);
  const [edged, unedged] = [[section], section.faces].map((spans) => mean(spans.map(({ start, end }) => end - start)));
  const exactWidthMm = lumberType === "unedged" ? unedged : edged;
  return { widthMm: Math.round(exactWidthMm), thicknessMm: section.thickness, exactWidthMm, waneMm: edged - unedged };
}
