// Weights that training/fit/fit.js found on generated scenes, each for one named feature.
import { WEIGHTS } from "./model/weights.js";

/** ("board" | "link" | "joint" | "doubt", {feature: value}) -> the log-odds that they add up to. */
export const oddsFrom = (judgement, features) =>
  Object.entries(WEIGHTS[judgement]).reduce((odds, [name, weight]) => odds + weight * (features[name] ?? 1), 0);
