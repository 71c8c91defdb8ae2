import { Matrix, solve } from "ml-matrix";
import { probabilityOf } from "../../vision/looks/maps.js";

const STEPS = 25;
// Keeps a feature that few examples show from getting a large weight.
const RIDGE = 0.5;

/** Logistic regression, by Newton's method. ([{features: {name: value}, isSo, weight}]) -> {base, a weight for each name} */
export function fitLogistic(examples) {
  const names = Object.keys(examples[0].features);
  const rows = new Matrix(examples.map(({ features }) => [1, ...names.map((name) => features[name])]));
  let weights = Matrix.zeros(rows.columns, 1);
  for (let step = 0; step < STEPS; step++) {
    const chances = rows.mmul(weights).to1DArray().map(probabilityOf);
    const misses = Matrix.columnVector(examples.map(({ isSo, weight }, i) => weight * (isSo - chances[i])));
    const spreads = examples.map(({ weight }, i) => weight * chances[i] * (1 - chances[i]));
    const curvature = rows
      .transpose()
      .mmul(rows.clone().mulColumnVector(spreads))
      .add(Matrix.eye(rows.columns).mul(RIDGE));
    weights = weights.add(solve(curvature, rows.transpose().mmul(misses).sub(Matrix.mul(weights, RIDGE))));
  }
  return Object.fromEntries(["base", ...names].map((name, i) => [name, weights.get(i, 0)]));
}
