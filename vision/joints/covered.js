// Layers run on behind a marker's card that is fixed on the end face.
import { between, distance } from "../../core/geometry.js";
import { median } from "../../core/statistics.js";
import { frameOf, middleOf, sizeOf } from "../outlines/shape.js";
import { contactsAmong } from "../stacks/contacts.js";
import { centreOf, sideOf } from "../stacks/marked.js";

// In marker sides from its centre: the least card reaches to the first, and an uncut sheet to the second.
const CARD = { least: 0.75, most: 1.5 };
// In thicknesses: a narrower gap is a joint, and a wider one cannot be a card's doing.
const GAP = { least: 0.3, most: 30 };
// The bundle's side is taken from layers within this many marker sides.
const NEARBY_LAYERS = 3;

// A hidden joint is as likely there as not.
const HIDDEN = { before: 0, after: 0, within: { odds: -Infinity }, shift: 0 };
const hidden = (board, shape) => ({ ...board, shape, ...sizeOf(shape), joints: HIDDEN });

// Where the marker's centre lies along a board and below it, from a point of it, in marker sides.
const markerFrom = (board, point, marker) =>
  frameOf({ centre: point, along: board.along })
    .toFrame(centreOf(marker))
    .map((px) => px / sideOf(marker));

function liesAcross({ first, second }, marker) {
  const [from, to] = [first.shape.right, second.shape.left].map((side) => markerFrom(first, middleOf(side), marker));
  const level = Math.abs(from[1] + to[1]) / 2;
  // How far the gap reaches past the marker's centre, on the side where that is less.
  const reach = Math.min(from[0], -to[0]);
  const isByCard = level < CARD.least + first.height / sideOf(marker) / 2;
  return level < CARD.most && reach > (isByCard ? -CARD.least : CARD.least);
}

// The two boards, and any between them, as would make them most nearly of the usual width.
function bridged({ first, second }, usualWidth) {
  const [left, right] = [first.shape.left, second.shape.right];
  const span = distance(middleOf(left), middleOf(right));
  const [from, to] = [first.width / span, 1 - second.width / span];
  const count = Math.max(1, Math.round(span / usualWidth));
  const cutAt = (i) => {
    const share = Math.min(to, Math.max(from, i / count));
    return [0, -1].map((corner) => between(left.at(corner), right.at(corner), share));
  };
  const cuts = [left, ...Array.from({ length: count - 1 }, (_, i) => cutAt(i + 1)), right];
  const shapes = cuts.slice(1).map((cut, i) => ({ left: cuts[i], right: cut }));
  return shapes.filter((shape) => sizeOf(shape).width > first.height / 2).map((shape) => hidden(first, shape));
}

// A layer that ends behind the card goes on to the bundle's side, as the layers around the card do.
function extended(board, side, marker, boards) {
  const outward = side === "left" ? -1 : 1;
  const end = middleOf(board.shape[side]);
  const [ahead, below] = markerFrom(board, end, marker);
  if (Math.abs(below) > CARD.least || Math.abs(ahead) > CARD.least + 0.2) return board;
  const { toFrame } = frameOf({ centre: end, along: board.along });
  const reaches = boards
    .map((other) => ({ other, level: Math.abs(markerFrom(board, other.centre, marker)[1]) }))
    .filter(({ level }) => level > CARD.least && level < NEARBY_LAYERS)
    .map(({ other }) => outward * toFrame(middleOf(other.shape[side]))[0])
    .sort((a, b) => b - a);
  const reach = Math.min(median(reaches.slice(0, 4)), (outward * ahead + CARD.least) * sideOf(marker));
  if (!(reach > 0.3 * sideOf(marker))) return board;
  const moved = board.shape[side].map((point) => point.map((value, k) => value + outward * reach * board.along[k]));
  return hidden(board, { ...board.shape, [side]: moved });
}

function behindCard(boards, marker) {
  const isOnCard = (board) =>
    [board.shape.left, board.shape.right]
      .flatMap((end) => markerFrom(board, middleOf(end), marker))
      .every((sides) => Math.abs(sides) < CARD.least);
  const isNear = (board) => Math.abs(markerFrom(board, board.centre, marker)[1]) < CARD.most;
  const shown = boards.filter((board) => !isOnCard(board));
  const usualWidth = median(shown.map((board) => board.width));
  const layers = contactsAmong(shown.filter(isNear), GAP.most).filter(
    ({ isBelow, facing }) => !isBelow && facing > 0.5,
  );
  const result = new Set(shown);
  for (const contact of layers.filter((one) => one.gap > GAP.least && liesAcross(one, marker))) {
    if (!result.has(contact.first) || !result.has(contact.second)) continue;
    result.delete(contact.first);
    result.delete(contact.second);
    for (const board of bridged(contact, usualWidth)) result.add(board);
  }
  const isLast = (board, side) =>
    shown.includes(board) && !layers.some((contact) => contact[side === "left" ? "second" : "first"] === board);
  return [...result].map((board) =>
    ["left", "right"].reduce(
      (grown, side) => (isLast(board, side) ? extended(grown, side, marker, shown) : grown),
      board,
    ),
  );
}

/** (a bundle's boards, its markers) -> its boards, with their layers run on behind the cards that hide them. */
export const withCoveredBoards = (boards, markers) => markers.reduce(behindCard, boards);
