// What speaks for or against a joint where two parts meet.
import { between, vector } from "../../core/geometry.js";
import { clamp, mean, median, sum } from "../../core/statistics.js";
import { probabilityOf } from "../looks/maps.js";
import { colourAt, tintBetween } from "../outlines/colour.js";
import { frameOf } from "../outlines/shape.js";
import { jointOddsIn } from "./cores.js";

// In log-odds: a network is believed no further than these, of a joint and of a board.
const SUREST = 6;
const SUREST_BOARD = 9;
// About one thickness of wood on each side is compared.
const COMPARED_STRETCHES = 5;
// In thicknesses: a narrower gap could be a crack or a stroke.
const TIGHT = 0.1;

// The wood at one side of a joint: where its faces lie, and its colour.
function woodOf(stretches, toFrame, picture) {
  const points = stretches.flatMap(({ top, bottom }) => [0.3, 0.5, 0.7].map((share) => between(top, bottom, share)));
  return {
    levels: ["top", "bottom"].map((face) => mean(stretches.slice(0, 2).map((stretch) => toFrame(stretch[face])[1]))),
    colour: colourAt(points, picture),
  };
}

/** (a part, the next, their look, picture) -> {feature: value}: what the networks and the photo say of the place where they meet. */
export function signsBetween(first, second, view, picture) {
  const [{ right: end, board }, { left: start }] = [first, second];
  const { toFrame } = frameOf(board);
  const span = (from, to) => vector(toFrame(from), toFrame(to))[0] / board.height;
  const gaps = [0, 1, 2].map((k) => span(end.points[k], start.points[k]));
  const [before, after] = [first.stretches.toReversed(), second.stretches].map((stretches) =>
    woodOf(stretches.slice(0, COMPARED_STRETCHES), toFrame, picture),
  );
  const steps = [0, 1].map((k) => Math.abs(before.levels[k] - after.levels[k]) / board.height);
  return {
    strip: clamp((end.odds + start.odds) / 2, -SUREST, SUREST),
    look: clamp(jointOddsIn(view, end.points, start.points), -SUREST, SUREST),
    faintness: SUREST_BOARD - Math.min(SUREST_BOARD, first.board.presence, second.board.presence),
    gap: clamp(gaps[1], 0, 0.5),
    wedge: Math.min(0.5, Math.abs(gaps[0] - gaps[2])),
    lean: Math.min(0.5, Math.abs(mean([end, start].map(({ points }) => span(points[0], points[2]))))),
    step: Math.min(0.3, sum(steps)),
    shade: Math.min(0.5, Math.abs(before.colour[0] - after.colour[0])),
    tint: Math.min(0.3, tintBetween(before.colour, after.colour)),
  };
}

/**
 * (the signs of all a bundle's possible joints, its outlines) -> {feature: value}. A hairline is likelier to be a
 * joint where many boards surely lie tight, and less so where the networks hesitate at many.
 */
export function habitsOf(allSigns, outlines) {
  const chances = allSigns.filter(({ gap }) => gap < TIGHT).map(({ strip, look }) => [strip, look].map(probabilityOf));
  const rateOf = (chanceOf) => Math.log((1 + sum(chances.map(chanceOf))) / (10 + outlines.length));
  return {
    tightRate: rateOf(([strip, look]) => (strip * look) ** 2),
    crackRate: rateOf(([strip, look]) => strip * (1 - look) + look * (1 - strip)),
    presence: Math.min(SUREST_BOARD, median(outlines.map(({ presence }) => presence))),
    roughness: Math.log(0.005 + median(outlines.map(({ misfit }) => misfit))),
  };
}
