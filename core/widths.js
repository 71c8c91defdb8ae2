import { sectionOf } from "./section.js";
import { mean } from "./statistics.js";

/**
 * Measures an outline along the board's own axis: an edged board by its bounding width, an unedged one by the mean
 * of its two faces. (polygon in photo px, calibration, "edged" | "unedged") -> {widthMm (whole), thicknessMm}
 */
export function measureOutline(polygon, calibration, lumberType) {
  const section = sectionOf(polygon, calibration);
  const spans = lumberType === "unedged" ? section.faces : [section];
  return { widthMm: Math.round(mean(spans.map(({ start, end }) => end - start))), thicknessMm: section.thickness };
}
