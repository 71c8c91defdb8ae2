// How likely some outlines are to be what the photo was taken of.
import { between, containsPoint } from "../../core/geometry.js";
import { mean, median, sum } from "../../core/statistics.js";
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

/** (the bundle's outlines, markers) -> whether the photo has a pair of markers that do not mark these. */
export function isPassedOver(outlines, markers) {
  if (new Set(markers.map(({ id }) => id)).size < 2) return false;
  const pair = markersBy(markers, outlines);
  return pair.length < 2 || markedRegion(pair, outlines).sharesOf(outlines).outside > 0.5;
}

// In log-odds. Bricks, cartons and planks seen from the side each give some outlines, of which the network is less sure.
// Among them a small patch is often sure by chance, so the fewer the outlines, the more is asked. So it is when a search is retried.
const CONVINCING = { sureness: 3, overCount: 12, retried: 1 };

const surenessOf = (outlines) =>
  median(outlines.map(({ lumber, odds }) => (lumber + odds) / 2)) - CONVINCING.overCount / outlines.length;

/**
 * (the bundle's outlines in the first look, those in the last, markers, isRetry) -> whether they are lumber. Close looks drift to
 * whatever is most like it, so the first counts as much. Where markers stand, someone has vouched for the bundle.
 */
export const isConvincing = (first, last, markers, isRetry) =>
  markersBy(markers, last).length > 0 ||
  mean([first, last].map(surenessOf)) > CONVINCING.sureness + (isRetry ? CONVINCING.retried : 0);
