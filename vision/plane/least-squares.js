import { LuDecomposition, Matrix } from "ml-matrix";
import { sum } from "../../core/statistics.js";

const MAX_STEPS = 40;
const NUDGE = 1e-6;
// A step that gains less than this, in squared deviations, ends the search.
const LEAST_GAIN = 2e-3;

function dotProduct(first, second) {
  let total = 0;
  for (let i = 0; i < first.length; i++) total += first[i] * second[i];
  return total;
}

/** (error in deviations) -> a residual that equals it when small, and grows ever more slowly, so outliers barely pull. */
export const forgiving = (error) => Math.sign(error) * Math.sqrt(4 * Math.log1p((error * error) / 4));

function stateAt(values, terms) {
  const residuals = terms.map((term) => term.residualsOf(values));
  return { values, residuals, cost: sum(residuals.map((list) => dotProduct(list, list))) };
}

function normalEquations({ values, residuals }, terms) {
  const curvature = values.map(() => values.map(() => 0));
  const downhill = values.map(() => 0);
  terms.forEach(({ uses, residualsOf }, t) => {
    const slopes = uses.map((i) =>
      residualsOf(values.with(i, values[i] + NUDGE)).map((residual, k) => (residual - residuals[t][k]) / NUDGE),
    );
    uses.forEach((i, row) => {
      downhill[i] -= dotProduct(slopes[row], residuals[t]);
      uses.forEach((j, column) => (curvature[i][j] += dotProduct(slopes[row], slopes[column])));
    });
  });
  return { curvature, downhill: Matrix.columnVector(downhill) };
}

const damped = (curvature, damping) =>
  new LuDecomposition(curvature.map((row, i) => row.with(i, row[i] * (1 + damping) + 1e-9)));

/**
 * Levenberg–Marquardt. (start: numbers of order one, terms: [{uses: indices of the numbers that it depends on,
 * residualsOf(numbers) -> errors in deviations}]) -> {values, surprise}. `surprise` is minus twice the log of the
 * evidence, by Laplace's approximation: of two models of the same data, the one with less is the likelier.
 */
export function leastSquares(start, terms) {
  let [best, damping, equations] = [stateAt(start, terms), 1e-6];
  for (let step = 0, gain = Infinity; step < MAX_STEPS && gain > LEAST_GAIN; step++) {
    equations = normalEquations(best, terms);
    for (gain = 0; gain === 0 && damping < 1e6; damping *= gain ? 0.1 : 10) {
      const change = damped(equations.curvature, damping).solve(equations.downhill).to1DArray();
      const tried = stateAt(
        best.values.map((value, i) => value + change[i]),
        terms,
      );
      if (tried.cost < best.cost) [best, gain] = [tried, best.cost - tried.cost];
    }
  }
  return { values: best.values, surprise: best.cost + Math.log(damped(equations.curvature, 0).determinant) };
}
