// Fits one judgement of vision/fitted.js, by Adam on its cross-entropy.
import { mean, sum } from "../../core/statistics.js";
import { signOf, totalOf } from "../../vision/fitted.js";
import { probabilityOf } from "../../vision/looks/maps.js";
import { createRandom } from "../scenes/random.js";

const SUMS = 13;
const [STEPS, BATCH, RATE] = [6000, 256, 0.02];
// Keeps what few examples show from getting a large weight. The first sum is held less, so the others only mend it.
const RIDGE = { first: 0.5, others: 15 };

// -> the slope of the mean loss over a random batch, for each weight.
function gradientAt(weights, rows, random) {
  const [gradient, sums] = [new Float64Array(weights.length), new Float64Array(SUMS)];
  for (let drawn = 0; drawn < BATCH; drawn++) {
    const { values, isSo, weight } = random.pick(rows);
    sums.fill(0);
    for (let i = 0, at = 0; i < values.length; i++)
      for (let place = 0; place < SUMS; place++) sums[place] += weights[at++] * values[i];
    const miss = (weight * (probabilityOf(totalOf(sums)) - isSo)) / BATCH;
    for (let place = 0; place < SUMS; place++) {
      const pull = miss * signOf(place, sums[place]);
      for (let i = 0; pull && i < values.length; i++) gradient[i * SUMS + place] += pull * values[i];
    }
  }
  return gradient;
}

function descend(rows) {
  const random = createRandom(1);
  const totalWeight = sum(rows.map(({ weight }) => weight));
  const weights = Float64Array.from({ length: SUMS * rows[0].values.length }, () => random.normal(0.1));
  const [momentum, square] = [weights.map(() => 0), weights.map(() => 1e-4)];
  for (let step = 0; step < STEPS; step++)
    gradientAt(weights, rows, random).forEach((pull, at) => {
      const ridge = at === 0 ? 0 : at % SUMS ? RIDGE.others : RIDGE.first;
      const slope = (pull * rows.length + ridge * weights[at]) / totalWeight;
      momentum[at] += 0.1 * (slope - momentum[at]);
      square[at] += 0.01 * (slope * slope - square[at]);
      weights[at] -= (RATE * (1 - step / STEPS) * momentum[at]) / (Math.sqrt(square[at]) + 1e-8);
    });
  return weights;
}

/** ([{features: {name: value}, isSo, weight}]) -> for `base` and each name, its weight in each sum. */
export function fitJudge(examples) {
  const scales = Object.keys(examples[0].features).map((name) => {
    const middle = mean(examples.map(({ features }) => features[name]));
    return {
      name,
      middle,
      spread: Math.sqrt(mean(examples.map(({ features }) => (features[name] - middle) ** 2))) || 1,
    };
  });
  const fitted = descend(
    examples.map(({ features, ...example }) => ({
      ...example,
      values: Float64Array.of(1, ...scales.map(({ name, middle, spread }) => (features[name] - middle) / spread)),
    })),
  );
  const weights = { base: [...fitted.subarray(0, SUMS)] };
  scales.forEach(({ name, middle, spread }, i) => {
    weights[name] = weights.base.map((_, place) => fitted[(i + 1) * SUMS + place] / spread);
    weights[name].forEach((weight, place) => (weights.base[place] -= weight * middle));
  });
  return weights;
}
