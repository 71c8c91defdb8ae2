// Picks the one bundle that the photo is of, from all the board ends that show in it.
import { bounds, centroid, cross, distance, distanceToOutline, dot } from "../../core/geometry.js";
import { maxBy, median, sum } from "../../core/statistics.js";
import { polygonOf } from "./shape.js";

const T = globalThis.TUNE ?? {};
// Boards of one bundle are at most this many thicknesses apart: beside each other, and across a sticker.
const MAX_GAP_BESIDE = T.beside ?? 1.2;
const MAX_GAP_ABOVE = T.above ?? 1.7;
const MAX_THICKNESS_RATIO = 1.7;
const SURE_PRESENCE = T.sure ?? 0.8;
const MIN_PRESENCE = T.presence ?? 0.55;
// A marker belongs to a bundle when its centre is within this many of its own sides from a board.
const MARKER_REACH = 3.5;

function areNeighbours(first, second) {
  const thickness = (first.thickness + second.thickness) / 2;
  if (Math.max(first.thickness, second.thickness) > MAX_THICKNESS_RATIO * Math.min(first.thickness, second.thickness))
    return false;
  const offset = [second.centre[0] - first.centre[0], second.centre[1] - first.centre[1]];
  const beside = Math.abs(dot(first.along, offset)) - (first.width + second.width) / 2;
  const above = Math.abs(cross(first.along, offset)) - (first.height + second.height) / 2;
  return beside < MAX_GAP_BESIDE * thickness && above < MAX_GAP_ABOVE * thickness;
}

function clustersOf(boards) {
  const unplaced = new Set(boards);
  const clusters = [];
  for (const first of unplaced) {
    const cluster = [first];
    unplaced.delete(first);
    for (const member of cluster) {
      for (const other of unplaced) if (areNeighbours(member, other) && unplaced.delete(other)) cluster.push(other);
    }
    clusters.push(cluster);
  }
  return clusters;
}

const reachOf = ({ corners }, boards) =>
  Math.min(...boards.map((board) => distanceToOutline(polygonOf(board.shape), centroid(corners)))) /
  distance(corners[0], corners[1]);

/** (markers, boards) -> the nearest marker of each id that stands by these boards. */
export function markersBy(markers, boards) {
  const near = markers
    .map((marker) => ({ marker, reach: reachOf(marker, boards) }))
    .filter(({ reach }) => reach < MARKER_REACH)
    .sort((a, b) => a.reach - b.reach);
  return near.map(({ marker }) => marker).filter((marker, i, all) => all.findIndex(({ id }) => id === marker.id) === i);
}

function prominenceOf(cluster, markers, { width, height }) {
  const area = sum(
    cluster.map((board) => {
      const offCentre = Math.hypot(board.centre[0] / width - 0.5, board.centre[1] / height - 0.5);
      return board.width * board.height * Math.exp(-8 * offCentre ** 2);
    }),
  );
  const markerPull = sum(markersBy(markers, cluster).map((marker) => 1 / Math.max(1, reachOf(marker, cluster))));
  return area * Math.min(cluster.length, 8) * 8 ** markerPull;
}

/** (boards, markers, picture) -> the boards of the bundle that the markers stand by, or else of the largest central one. */
export function chooseBundle(boards, markers, picture) {
  const sure = boards.filter((board) => board.presence >= SURE_PRESENCE);
  const chosen = maxBy(clustersOf(sure), (cluster) => prominenceOf(cluster, markers, picture)) ?? [];
  // Less certain boards count where they adjoin sure ones, but cannot link two bundles.
  const unsure = boards.filter(
    (board) =>
      board.presence >= MIN_PRESENCE &&
      board.presence < SURE_PRESENCE &&
      chosen.some((other) => areNeighbours(other, board)),
  );
  const thickness = median(chosen.map((board) => board.thickness));
  return [...chosen, ...unsure].filter(
    (board) => board.thickness > 0.45 * thickness && Math.max(board.width, board.height) > 0.7 * thickness,
  );
}

/** (boards) -> {left, top, right, bottom} */
export const extentOf = (boards) => bounds(boards.flatMap((board) => polygonOf(board.shape)));
