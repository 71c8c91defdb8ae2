import { median } from "../../core/statistics.js";

const REWEIGHTINGS = 3;

// Solves a small symmetric system in place, by elimination. It runs thousands of times a photo, on 2 or 3 unknowns.
function solveSmall(rows) {
  const size = rows.length;
  for (let pivot = 0; pivot < size; pivot++) {
    for (let row = 0; row < size; row++) {
      if (row === pivot) continue;
      const factor = rows[row][pivot] / rows[pivot][pivot];
      for (let k = pivot; k <= size; k++) rows[row][k] -= factor * rows[pivot][k];
    }
  }
  return rows.map((row, i) => row[size] / row[i]);
}

/**
 * Fits value ≈ c0 + c1·terms[0] + c2·terms[1]..., heeding outliers less and less beyond `tolerance`.
 * (samples: [{value, terms, weight}], tolerance, damping) -> [c0, c1, ...]. `damping` pulls c1... toward zero.
 */
export function robustFit(samples, tolerance, damping) {
  const size = samples[0].terms.length + 1;
  let fit = [median(samples.map((sample) => sample.value)), ...Array(size - 1).fill(0)];
  const rows = fit.map(() => new Float64Array(size + 1));
  for (let round = REWEIGHTINGS - 1; round >= 0; round--) {
    const slack = tolerance * (1 << round);
    for (const row of rows) row.fill(0);
    for (const { value, terms, weight } of samples) {
      let error = value - fit[0];
      for (let k = 1; k < size; k++) error -= fit[k] * terms[k - 1];
      const heed = weight / (1 + (error * error) / (slack * slack));
      for (let row = 0; row < size; row++) {
        const share = row ? heed * terms[row - 1] : heed;
        for (let k = 0; k < size; k++) rows[row][k] += k ? share * terms[k - 1] : share;
        rows[row][size] += share * value;
      }
    }
    for (let k = 1; k < size; k++) rows[k][k] += damping * rows[0][0];
    fit = solveSmall(rows);
  }
  return fit;
}
