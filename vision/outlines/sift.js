// Tells boards from the slivers, stripes and long sides that the network also outlines, mostly by their neighbours.
import { oddsFrom } from "../fitted.js";
import { featuresAmong } from "./company.js";

/** (all the outlines of a look) -> them with `odds`, the log-odds of being on a board's end. */
export function withBoardOdds(outlines) {
  const featuresOf = featuresAmong(outlines);
  return outlines.map((outline) => ({ odds: oddsFrom("board", featuresOf(outline)), ...outline }));
}

/** (an outline with its odds) -> whether it is kept. */
export const isKept = ({ odds }) => odds > 0;
