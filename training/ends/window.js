import { between, cross, distance, dot, vector } from "../../core/geometry.js";
import { clamp } from "../../core/statistics.js";
import { STRIP_SCALE } from "../../vision/joints/strip.js";

// The product shrinks thicker boards before it takes their strips.
const THICKNESS_PX = { least: 14, most: 56 };

/** (a scene's board) -> its two sides, each from the corner on one face to the corner on the other. */
export const sidesOf = ({ polygon, faceEdges: [, second] }) => [
  polygon.slice(1, second + 1),
  [polygon[0], ...polygon.slice(second + 1).reverse()],
];

function axisOf(board) {
  const sides = sidesOf(board);
  const [start, end] = sides.map((side) => between(side[0], side.at(-1), 0.5));
  const faces = [0, -1].map((corner) => vector(sides[0].at(corner), sides[1].at(corner)));
  const angle = Math.atan2(faces[0][1] + faces[1][1], faces[0][0] + faces[1][0]);
  const height = Math.abs(cross([Math.cos(angle), Math.sin(angle)], vector(sides[0][0], sides[0].at(-1))));
  return { start, end, angle, height };
}

/** (scene) -> the axes of its boards that lie flat and in full view. */
export function readableBoards({ boards, ends, width, height }) {
  const shows = (board, [x, y], marginPx) =>
    x > 0 && x < width && y > marginPx && y < height - marginPx && ends[(y | 0) * width + (x | 0)] === board.number;
  return boards.flatMap((board) => {
    const axis = axisOf(board);
    const isReadable =
      !board.glancing &&
      axis.height > THICKNESS_PX.least &&
      axis.height < THICKNESS_PX.most &&
      distance(axis.start, axis.end) > 0.8 * axis.height &&
      shows(board, between(axis.start, axis.end, 0.5), axis.height / 2);
    return isReadable ? [axis] : [];
  });
}

/**
 * (random, a board's axis, length, the scene's width) -> a strip along some part of the board, placed as roughly as the first network might,
 * mirrored, sometimes upside down, and bent as a cupped board is. `centreAt` and `down` are as for `sampleStrip`;
 * `toStrip` takes a scene point to the unbent strip, whose middle line is at 0, and `bendAt(x)` is how far that line sags.
 */
export function drawStrip(random, axis, length, sceneWidth) {
  const roughness = random.chance(0.15) ? 3 : 1;
  const angle = axis.angle + random.normal(0.006 * roughness) + random.pick([0, Math.PI]);
  const height = axis.height * Math.exp(random.normal(0.035 * roughness));
  const step = (height / STRIP_SCALE.along) * random.scale(0.9, 1.1);
  const rowStep = (height / STRIP_SCALE.down) * Math.sign(Math.cos(angle)) * (random.chance(0.25) ? -1 : 1);
  const along = [Math.cos(angle), Math.sin(angle)];
  const down = [-along[1] * rowStep, along[0] * rowStep];
  const reach = (step * length) / 2;
  const wantedX = random.chance(0.55)
    ? random.pick([axis.start, axis.end])[0] + random.between(-0.7, 0.7) * reach
    : random.between(axis.start[0], axis.end[0]);
  // A strip may cross the frame, as the product's do, but little is learnt out there.
  const middleX = clamp(wantedX, 0.85 * reach, sceneWidth - 0.85 * reach);
  const centre = between(axis.start, axis.end, 0.5);
  const middle = [middleX, centre[1] + (middleX - centre[0]) * Math.tan(axis.angle)];
  const drop = random.normal(0.8 * roughness);
  const [bendPx, wave, phase] = [
    random.chance(0.4) ? random.between(0, 2) : 0,
    random.between(0.01, 0.035),
    random.between(0, 7),
  ];
  const bendAt = (x) => drop + bendPx * Math.sin(phase + wave * x);
  return {
    length,
    down,
    bendAt,
    centreAt: (x) => middle.map((value, k) => value + along[k] * step * (x - length / 2) + down[k] * bendAt(x)),
    toStrip: (point) => [
      length / 2 + dot(along, vector(middle, point)) / step,
      cross(along, vector(middle, point)) / rowStep,
    ],
  };
}
