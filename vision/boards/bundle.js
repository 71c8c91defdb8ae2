// Picks the one bundle that the photo is of, from all the board ends that show in it.
import { centroid, distance, distanceToOutline } from "../../core/geometry.js";
import { maxBy, median, sum } from "../../core/statistics.js";
import { areBoules } from "./boules.js";
import { areNeighbours, clustersOf } from "./clusters.js";
import { polygonOf } from "../outlines/shape.js";

// Anything longer than this many times its thickness is a batten, or siding.
const MAX_ASPECT = 25;
const SURE_PRESENCE = 0.9;
const MIN_PRESENCE = { outside: 0.85, ofUsualSize: 0.6, inside: 0.5, nearby: 0.7 };
// A board with this many neighbours lies inside the bundle.
const INSIDE_NEIGHBOURS = 5;
// A marker belongs to a bundle when its centre is within this many of its own sides from a board.
const MARKER_REACH = 3.5;

const isAmong = (boards) => (board) => boards.includes(board);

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
  const size = sum(
    cluster.map((board) => {
      const offCentre = Math.hypot(board.centre[0] / width - 0.5, board.centre[1] / height - 0.5);
      // By its thickness alone, so that a few long strips cannot outweigh a bundle.
      return board.thickness * board.presence ** 8 * Math.exp(-8 * offCentre ** 2);
    }),
  );
  const markerPull = sum(markersBy(markers, cluster).map((marker) => 1 / Math.max(1, reachOf(marker, cluster))));
  return size * 8 ** markerPull;
}

// Less certain boards count where they adjoin sure ones. Inside the bundle, an outline of a usual size is more likely a
// board in bad light than a hole, and whole patches of those are taken in, from their rim inward.
function withUnsure(sure, unsure) {
  const width = median(sure.map((board) => board.width));
  const neighboursOf = (board, others) => others.filter((other) => areNeighbours(other, board)).length;
  const isUsual = (board) => board.width > 0.6 * width && board.width < 2.5 * width;
  // An extra outline is flagged and deleted with a tap, while nothing points to a missing one.
  const isLikely = (board) => board.presence >= (isUsual(board) ? MIN_PRESENCE.ofUsualSize : MIN_PRESENCE.outside);
  const boards = [...sure, ...unsure.filter((board) => isLikely(board) && neighboursOf(board, sure) > 0)];
  const waiting = new Set(unsure.filter((board) => !boards.includes(board) && isUsual(board)));
  for (let count = 0; count < boards.length;) {
    count = boards.length;
    for (const board of waiting)
      if (neighboursOf(board, boards) >= INSIDE_NEIGHBOURS && waiting.delete(board)) boards.push(board);
  }
  return boards;
}

/** (boards, markers, picture) -> the boards of the bundle that the markers stand by, or else of the largest central one. */
export function chooseBundle(candidates, markers, picture) {
  const boards = candidates.filter((board) => Math.max(board.width, board.height) < MAX_ASPECT * board.thickness);
  const sure = boards.filter((board) => board.presence >= SURE_PRESENCE);
  const foremost = maxBy(clustersOf(sure), (cluster) => prominenceOf(cluster, markers, picture)) ?? [];
  // One log that shows poorly must not cut off those beyond it.
  const chosen = areBoules(foremost)
    ? sure.filter(isAmong([...foremost, ...surroundingsOf(foremost, boards)]))
    : foremost;
  const thickness = median(chosen.map((board) => board.thickness));
  const unsure = boards.filter((board) => board.presence >= MIN_PRESENCE.inside && board.presence < SURE_PRESENCE);
  return withUnsure(chosen, unsure).filter(
    (board) => board.thickness > 0.45 * thickness && Math.max(board.width, board.height) > 0.7 * thickness,
  );
}

/** (a bundle's boards, candidates) -> every likely outline that is linked to it: where a closer look may find more of it. */
export function surroundingsOf(boards, candidates) {
  const likely = candidates.filter((board) => board.presence >= MIN_PRESENCE.nearby);
  return clustersOf(likely).find((cluster) => cluster.includes(boards[0])) ?? [];
}
