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

/** Each predictor has one value per response. Returns undefined if the predictors are collinear. */
export function fitLeastSquares(
  predictors: number[][],
  responses: number[],
): LeastSquaresFit | undefined {
  const design = new Matrix(predictors);
  const cholesky = new CholeskyDecomposition(design.mmulByTranspose());
  if (!cholesky.lowerTriangularMatrix.diag().every((pivot) => pivot > MIN_PIVOT)) return undefined;

  const coefficients = cholesky.solve(design.mmul(Matrix.columnVector(responses)));
  const inverseColumn = cholesky.solve(Matrix.eye(predictors.length, 1));
  return {
    coefficient: coefficients.get(0, 0),
    weights: inverseColumn.transposeMultiply(design).getRow(0),
    residuals: Matrix.rowVector(responses).sub(coefficients.transposeMultiply(design)).getRow(0),
  };
}
