// How likely some outlines are to be what the photo was taken of.
import { between, containsPoint } from "../../core/geometry.js";
import { median, sum } from "../../core/statistics.js";
import { probabilityOf } from "../looks/maps.js";
import { faceOf } from "../outlines/shape.js";
import { centreOf, markedRegion, markersBy, reachOf } from "./marked.js";

function markerPull(outlines, markers) {
  const near = markersBy(markers, outlines);
  const nearness = 8 ** sum(near.map((marker) => 1 / Math.max(1, reachOf(marker, outlines))));
  if (near.length < 2) return nearness;
  const { sharesOf, isAbove } = markedRegion(near, outlines);
  const isBetween = containsPoint(faceOf(outlines), between(...near.map(centreOf), 0.5));
  return nearness * (isBetween ? 10 : isAbove ? 0.2 : 1) * (1.02 - sharesOf(outlines).outside);
}

/** (outlines, markers) -> a score. Near boards are large, and whoever took the photo aimed at the bundle and kept it in the frame. */
export function prominenceOf(outlines, markers) {
  const weights = outlines.map((outline) => {
    const size = outline.thickness * Math.sqrt(outline.width * outline.height);
    return (
      size *
      probabilityOf(Math.min(outline.presence, outline.lumber)) ** 4 *
      Math.exp(-2.5 * Math.hypot(...outline.place) ** 2) *
      (outline.isCut ? 0.2 : 1)
    );
  });
  return sum(weights) * markerPull(outlines, markers);
}

// In log-odds. Bricks, cartons and planks seen from the side each give some outlines, of which the network is less sure.
// Among them a small patch is often sure by chance, so the fewer the outlines, the more is asked.
const CONVINCING = { lumber: 4, overCount: 12, boards: 3 };

/** (the bundle's outlines, markers) -> whether they are lumber. Where markers stand, someone has vouched for that. */
export const isConvincing = (outlines, markers) =>
  markersBy(markers, outlines).length > 0 ||
  (outlines.length >= CONVINCING.boards &&
    median(outlines.map(({ lumber }) => lumber)) > CONVINCING.lumber + CONVINCING.overCount / outlines.length);
