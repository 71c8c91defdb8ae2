import { sectionOf } from "./section.js";
import { mean } from "./statistics.js";

/**
 * Measures an outline along the board's own axis: an edged board by its bounding width, an unedged one by the mean
 * of its two faces, or by the narrower if the calibration's `unedgedWidth` says so.
 * (polygon in photo px, calibration, "edged" | "unedged") -> {widthMm (whole), thicknessMm,
 * exactWidthMm, waneMm (by how much the two rules differ)}
 */
export function measureOutline(polygon, calibration, lumberType) {
  const section = sectionOf(polygon, calibration);
  const [edged, ...faces] = [section, ...section.faces].map(({ start, end }) => end - start);
  const unedged = calibration.unedgedWidth === "narrow" ? Math.min(...faces) : mean(faces);
  const exactWidthMm = lumberType === "unedged" ? unedged : edged;
  const waneMm = edged - mean(faces);
  return { widthMm: Math.round(exactWidthMm), thicknessMm: section.thickness, exactWidthMm, waneMm };
}
