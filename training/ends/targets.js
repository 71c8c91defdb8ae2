import { between } from "../../core/geometry.js";
import { STRETCH_PX, STRIP_CHANNEL, STRIP_CHANNELS, STRIP_SCALE, STRIP_UNIT_PX } from "../../vision/joints/strip.js";
import { sidesOf } from "./window.js";

// In stretches: an end is in those this near to it, and surely not in those beyond that.
const END_REACH = { within: 0.6, beyond: 1.2, placed: 1.5 };

// -> the side's top corner, middle and bottom corner.
function pointsOf(side) {
  const points = side[0][1] < side.at(-1)[1] ? side : [...side].reverse();
  const level = (points[0][1] + points.at(-1)[1]) / 2;
  const next = points.findIndex(([, y]) => y >= level);
  const [above, below] = [points[next - 1], points[next]];
  return [points[0], between(above, below, (level - above[1]) / (below[1] - above[1])), points.at(-1)];
}

function describeBoard(board, strip) {
  const [left, right] = sidesOf(board)
    .map((side) => pointsOf(side.map(strip.toStrip)))
    .sort((a, b) => a[1][0] - b[1][0]);
  const levelAt = (corner, x) =>
    between(left[corner], right[corner], (x - left[corner][0]) / (right[corner][0] - left[corner][0]))[1];
  const isInLine = (x) =>
    Math.abs(levelAt(0, x) / STRIP_SCALE.down + 0.5) < 0.3 && Math.abs(levelAt(2, x) / STRIP_SCALE.down - 0.5) < 0.3;
  return { number: board.number, left, right, levelAt, isInLine };
}

/** (scene, strip from `drawStrip`) -> {values, weights}: what the network should say of each stretch, and how much that counts. */
export function stripTargets(scene, strip) {
  const count = strip.length / STRETCH_PX;
  const [values, weights] = [0, 1].map(() => new Float32Array(count * STRIP_CHANNELS));
  const set = (stretch, channel, value, weight) => {
    values[stretch * STRIP_CHANNELS + STRIP_CHANNEL[channel]] = value;
    weights[stretch * STRIP_CHANNELS + STRIP_CHANNEL[channel]] = weight;
  };
  const centreOf = (stretch) => (stretch + 0.5) * STRETCH_PX;
  // Undefined beyond the scene.
  const numberAt = (along) => {
    const [x, y] = strip.centreAt(along);
    return x > 4 && x < scene.width - 4 ? scene.ends[Math.floor(y) * scene.width + Math.floor(x)] : undefined;
  };
  const numbers = Array.from({ length: count }, (_, stretch) => numberAt(centreOf(stretch)));
  const boards = scene.boards.filter(({ number }) => numbers.includes(number));
  const described = boards.filter((board) => !board.glancing).map((board) => describeBoard(board, strip));

  // The outermost stretches border on another strip, and are never asked.
  const asked = [...numbers.keys()].slice(1, -1).filter((stretch) => {
    const board = described.find(({ number }) => number === numbers[stretch]);
    return numbers[stretch] === 0 || board?.isInLine(centreOf(stretch));
  });
  for (const stretch of asked) {
    const x = centreOf(stretch);
    const board = described.find(({ number }) => number === numbers[stretch]);
    set(stretch, "board", board ? 1 : 0, 0.5);
    for (const end of ["left", "right"]) set(stretch, end, 0, 2);
    for (const [face, corner] of board ? Object.entries({ top: 0, bottom: 2 }) : [])
      set(stretch, face, (board.levelAt(corner, x) - strip.bendAt(x)) / STRIP_UNIT_PX, 0.25);
  }
  for (const board of described) {
    for (const [end, inward] of Object.entries({ left: 1, right: -1 })) {
      const endX = board[end][1][0];
      const shows = board.isInLine(endX) && numberAt(endX + (inward * STRETCH_PX) / 2) === board.number;
      for (const stretch of asked) {
        const away = Math.abs(centreOf(stretch) - endX) / STRETCH_PX;
        if (!shows && away < 3) set(stretch, end, 0, 0);
        if (!shows || away > END_REACH.placed) continue;
        if (away < END_REACH.beyond) set(stretch, end, 1, away < END_REACH.within ? 2 : 0);
        ["Top", "Middle", "Bottom"].forEach((place, i) =>
          set(stretch, end + place, (board[end][i][0] - centreOf(stretch)) / STRIP_UNIT_PX, i === 1 ? 0.7 : 0.35),
        );
      }
    }
  }
  return { values, weights };
}
