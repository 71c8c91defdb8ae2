// Finds our two markers: dark squares are sought in small copies of the photo, then read and fitted at full size.
import { containsPoint } from "../../core/geometry.js";
import { brightnessSampler, shrinkToGrey } from "./brightness.js";
import { darkRegions, localRange } from "./dark-regions.js";
import { fitCorners } from "./fit.js";
import { identify } from "./identify.js";
import { MARKER_IDS } from "./pattern.js";
import { centreOf, quadAround } from "./quads.js";

// The largest copy that is searched. Up to 16 megapixels that is half size, where a 30 px marker can still be found.
const MAX_SEARCH_PIXELS = 4.2e6;
// Below this a marker's black rim, an eighth of its side, falls apart.
const MIN_SIDE_PX = 10;
// Where dark ends, between the darkest and brightest nearby. The middle keeps a thin rim whole; the low cut keeps
// shaded paper from joining the rim where a shadow's edge crosses the marker.
const MIDDLE_CUT = 0.5;
const LOW_CUT = 0.22;

/**
 * Every marker in upright pixels {data, width, height, channels}: [{id, corners}], by id and then from the left.
 * Corners run clockwise from the printed top left; pixel i covers i to i + 1. A marker that is partly hidden is left
 * out unless the rest of it fixes its corners.
 */
export async function findMarkers(pixels) {
  const brightnessAt = brightnessSampler(pixels);
  const markers = [];
  const search = (copy, cut) => {
    for (const quad of darkQuads(copy, cut)) {
      const centre = centreOf(quad);
      if (markers.some((marker) => containsPoint(marker.corners, centre))) continue;
      const rough = identify(quad, brightnessAt);
      const corners = rough && fitCorners(rough, brightnessAt);
      if (corners) markers.push({ id: rough.id, corners });
    }
  };

  const factor = Math.ceil(Math.sqrt((pixels.width * pixels.height) / MAX_SEARCH_PIXELS));
  const smaller = shrunkCopies(pixels, 2 * factor);
  const hasBothIds = () => MARKER_IDS.every((id) => markers.some((marker) => marker.id === id));
  for (const cut of [MIDDLE_CUT, LOW_CUT]) for (const copy of smaller) search(copy, cut);
  // Only tiny markers need the costliest searches. Beside a pair of larger ones, they belong to a bundle far behind.
  const largest = !hasBothIds() && { grey: shrinkToGrey(pixels, factor), factor };
  for (const cut of [MIDDLE_CUT, LOW_CUT]) if (!hasBothIds()) search(largest, cut);
  return markers.sort((a, b) => a.id - b.id || a.corners[0][0] - b.corners[0][0]);
}

/** Ever smaller grey copies, from `factor` times smaller on. Large or blurred markers show best in the small ones. */
function shrunkCopies(pixels, factor) {
  const copies = [];
  let grey = shrinkToGrey(pixels, factor);
  while (Math.min(grey.width, grey.height) >= 2 * MIN_SIDE_PX) {
    copies.push({ grey, factor });
    grey = shrinkToGrey(grey, 2);
    factor *= 2;
  }
  return copies;
}

/** The dark four-cornered shapes in a copy, in full-size pixels. */
function darkQuads(copy, cut) {
  const { grey, factor } = copy;
  copy.range ??= localRange(grey);
  const quads = darkRegions(grey, copy.range, { cut, minSide: MIN_SIDE_PX }).map(quadAround);
  return quads.filter(Boolean).map((quad) => quad.map(([x, y]) => [x * factor, y * factor]));
}
