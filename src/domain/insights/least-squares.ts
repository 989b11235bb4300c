import { CholeskyDecomposition, Matrix } from 'ml-matrix';

/** A smaller Cholesky pivot is rounding error: the predictors are linearly dependent. */
const MIN_PIVOT = 1e-5;

export interface LeastSquaresFit {
  /** The coefficient of the first predictor. */
  coefficient: number;
  /** `coefficient` is the sum of the responses multiplied by these weights. */
  weights: number[];
  residuals: number[];
}

// The products of ml-matrix make a method call per element, which is slow without a JIT.
function computeDotProduct(left: readonly number[], right: readonly number[]): number {
  const { length } = left;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += (left[index] ?? 0) * (right[index] ?? 0);
  return sum;
}

function computeLinearCombination(vectors: readonly number[][], coefficients: Matrix): number[] {
  const length = vectors[0]?.length ?? 0;
  const sums = new Array<number>(length).fill(0);
  vectors.forEach((vector, vectorIndex) => {
    const coefficient = coefficients.get(vectorIndex, 0);
    for (let index = 0; index < length; index++) {
      sums[index] = (sums[index] ?? 0) + coefficient * (vector[index] ?? 0);
    }
  });
  return sums;
}

function computeGramMatrix(vectors: readonly number[][]): Matrix {
  const gramMatrix = new Matrix(vectors.length, vectors.length);
  vectors.forEach((rowVector, row) => {
    vectors.slice(0, row + 1).forEach((columnVector, column) => {
      const product = computeDotProduct(rowVector, columnVector);
      gramMatrix.set(row, column, product).set(column, row, product);
    });
  });
  return gramMatrix;
}

/** Each predictor has one value per response. Returns undefined if the predictors are collinear. */
export function fitLeastSquares(
  predictors: readonly number[][],
  responses: readonly number[],
): LeastSquaresFit | undefined {
  const cholesky = new CholeskyDecomposition(computeGramMatrix(predictors));
  if (!cholesky.lowerTriangularMatrix.diag().every((pivot) => pivot > MIN_PIVOT)) return undefined;

  const moments = predictors.map((predictor) => computeDotProduct(predictor, responses));
  const coefficients = cholesky.solve(Matrix.columnVector(moments));
  const firstInverseColumn = cholesky.solve(Matrix.eye(predictors.length, 1));
  const fittedValues = computeLinearCombination(predictors, coefficients);
  return {
    coefficient: coefficients.get(0, 0),
    weights: computeLinearCombination(predictors, firstInverseColumn),
    residuals: responses.map((response, index) => response - (fittedValues[index] ?? 0)),
  };
}
