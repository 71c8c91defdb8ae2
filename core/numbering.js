import { area, bounds, centroid } from "./geometry.js";
import { IDENTITY_PLANE, projectAll } from "./plane.js";
import { mean, median, minBy } from "./statistics.js";

// Neighbours in one layer meet within this share of a typical board's height.
const MAX_STEP = 0.6;
// A board this many times the typical height stands on edge, and says nothing of where its layer runs.
const ON_EDGE_HEIGHT = 1.6;

/**
 * The same boards in tally order: layer by layer from the top, left to right, with deleted boards last.
 * Layers are followed from neighbour to neighbour, so they may sag or slope. `plane` may be null, and in any unit.
 */
export function orderByLayer(boards, plane) {
  const places = boards.filter((board) => !board.deleted).map((board) => placeOf(board, plane ?? IDENTITY_PLANE));
  const layers = traceLayers(places.sort((a, b) => a.x - b.x || a.y - b.y));
  const ordered = layers
    .map((layer) => ({ layer, level: median(layer.places.map((place) => place.y)) }))
    .sort((a, b) => a.level - b.level)
    .flatMap(({ layer }) => layer.places.map((place) => place.board));
  return [...ordered, ...boards.filter((board) => board.deleted)];
}

function placeOf(board, plane) {
  const outline = projectAll(plane, board.polygon);
  const [x, y] = centroid(outline);
  const { left, right } = bounds(outline);
  const levelOf = (points) => {
    const { top, bottom } = bounds(points);
    return points.length > 1 ? mean([top, bottom]) : y;
  };
  return {
    board,
    x,
    y,
    left,
    height: area(outline) / (right - left || 1),
    leftLevel: levelOf(outline.filter((point) => point[0] < x)),
    rightLevel: levelOf(outline.filter((point) => point[0] > x)),
  };
}

function traceLayers(placesFromLeft) {
  const typicalHeight = median(placesFromLeft.map((place) => place.height));
  const layers = [];
  for (const place of placesFromLeft) {
    const step = (layer) => Math.abs(layer.openLevel - place.leftLevel);
    const endsBefore = (layer) => layer.places.at(-1).x < place.left;
    let layer = minBy(
      layers.filter((candidate) => step(candidate) <= MAX_STEP * typicalHeight && endsBefore(candidate)),
      step,
    );
    if (!layer) {
      layer = { places: [], openLevel: place.rightLevel };
      layers.push(layer);
    }
    layer.places.push(place);
    if (place.height < ON_EDGE_HEIGHT * typicalHeight) layer.openLevel = place.rightLevel;
  }
  return layers;
}
