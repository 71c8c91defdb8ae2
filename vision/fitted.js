// Judgements that training/fit/fit.js fitted on generated scenes. Each is a tiny network: it has several weighted sums of
// its named features. The first counts as it is. The others count where they are positive, for and against in turn.
import { WEIGHTS } from "./model/weights.js";

/** (a sum's place, its value) -> what it counts for: 1, -1 or 0. */
export const signOf = (place, value) => (place === 0 ? 1 : value <= 0 ? 0 : place % 2 ? 1 : -1);

/** (a judgement's sums) -> its log-odds. */
export const totalOf = (sums) => sums.reduce((odds, value, place) => odds + value * signOf(place, value), 0);

/** ("board" | "link" | "member" | "joint" | "doubt", {feature: value}) -> the log-odds that they add up to. */
export function oddsFrom(judgement, features) {
  const weights = WEIGHTS[judgement];
  const sums = weights.base.map(() => 0);
  for (const name in weights) {
    const [own, value] = [weights[name], name === "base" ? 1 : features[name]];
    for (let place = 0; place < sums.length; place++) sums[place] += own[place] * value;
  }
  return totalOf(sums);
}
