import { Matrix, solve } from "ml-matrix";

const MAX_STEPS = 30;
const NUDGE = 1e-6;

const costOf = (residuals) => residuals.reduce((sum, residual) => sum + residual * residual, 0);

function dotProduct(first, second) {
  let sum = 0;
  for (let i = 0; i < first.length; i++) sum += first[i] * second[i];
  return sum;
}

/** (error in deviations) -> a residual that equals it when small, and grows ever more slowly, so outliers barely pull. */
export const forgiving = (error) => Math.sign(error) * Math.sqrt(4 * Math.log1p((error * error) / 4));

/** Levenberg–Marquardt. (start: numbers of order one, residualsOf(numbers) -> numbers) -> the best numbers. */
export function leastSquares(start, residualsOf) {
  let [values, residuals, damping] = [start, residualsOf(start), 1e-3];
  for (let step = 0; step < MAX_STEPS; step++) {
    const slopes = values.map((value, i) =>
      residualsOf(values.with(i, value + NUDGE)).map((residual, k) => (residual - residuals[k]) / NUDGE),
    );
    const curvature = slopes.map((first) => slopes.map((second) => dotProduct(first, second)));
    const downhill = Matrix.columnVector(slopes.map((slope) => -dotProduct(slope, residuals)));
    const cost = costOf(residuals);
    for (; damping < 1e6; damping *= 8) {
      const change = solve(
        curvature.map((row, i) => row.with(i, row[i] * (1 + damping) + 1e-9)),
        downhill,
      ).to1DArray();
      const tried = values.map((value, i) => value + change[i]);
      const triedResiduals = residualsOf(tried);
      if (costOf(triedResiduals) < cost) {
        [values, residuals] = [tried, triedResiduals];
        break;
      }
    }
    damping /= 20;
    if (cost - costOf(residuals) < 1e-3) break;
  }
  return values;
}
