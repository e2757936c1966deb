// Least squares that strays cannot pull. An equation `{ terms, value }` asks that the terms times the unknowns sum to
// the value. Keep to a thousand or so equations a call.
import { Matrix, solve } from "ml-matrix";

const DEVIATIONS_PER_MEDIAN = 1.4826;
const STRAY_DEVIATIONS = 4;

// Keeps an unknown at 0 where the equations say nothing about it.
const DAMPING = 1e-9;

/** The standard deviation of residuals around 0, judged by the smaller half of them. */
export function spreadOf(residuals) {
  return DEVIATIONS_PER_MEDIAN * new Float64Array(residuals).map(Math.abs).sort()[residuals.length >> 1];
}

/** Tukey's biweight: 1 for a residual of 0, falling to 0 for a stray. */
export function trustIn(residual, spread) {
  const share = residual / (STRAY_DEVIATIONS * spread);
  return share > -1 && share < 1 ? (1 - share * share) ** 2 : 0;
}

export function solveWeighted(equations, weights) {
  const size = equations[0].terms.length;
  const products = Matrix.eye(size, size, DAMPING).to2DArray();
  const sums = new Array(size).fill(0);
  equations.forEach(({ terms, value }, index) => {
    if (weights[index] === 0) return;
    for (let row = 0; row < size; row++) {
      const weighted = weights[index] * terms[row];
      const line = products[row];
      sums[row] += weighted * value;
      for (let column = 0; column < size; column++) line[column] += weighted * terms[column];
    }
  });
  return solve(products, Matrix.columnVector(sums)).to1DArray();
}

/** The corrections to a fit whose residuals are the equations' values, with strays left out. */
export function robustStep(equations, spread) {
  const weights = equations.map(({ value }) => trustIn(value, spread));
  return solveWeighted(equations, weights);
}
