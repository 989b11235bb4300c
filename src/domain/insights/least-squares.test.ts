import { fitLeastSquares } from './least-squares';

const PREDICTOR = [0, 1, 2, 3];
const CONSTANT = [1, 1, 1, 1];

test('fits a line', () => {
  const fit = fitLeastSquares([PREDICTOR, CONSTANT], [1, 2, 2, 4]);

  expect(fit).toEqual({
    coefficient: expect.closeTo(0.9),
    weights: [-0.3, -0.1, 0.1, 0.3].map((weight) => expect.closeTo(weight)),
    residuals: [0.1, 0.2, -0.7, 0.4].map((residual) => expect.closeTo(residual)),
  });
});

test('returns undefined for collinear predictors', () => {
  expect(fitLeastSquares([PREDICTOR, CONSTANT, [1, 2, 3, 4]], [1, 2, 2, 4])).toBeUndefined();
});
