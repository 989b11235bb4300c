import { cumsum } from 'd3-array';
import type { CurveFactory } from 'd3-shape';

import { getSeriesCurve } from './series-paths';
import type { Series } from '../trends/series';

/** Returns a d3 curve for all points of a series that starts a new subpath at each segment. */
export function createSegmentedCurve(series: Series): CurveFactory {
  const startIndices = new Set(cumsum(series.segments, (segment) => segment.length));
  return (context) => {
    const curve = getSeriesCurve(series)(context);
    let pointIndex = 0;
    return {
      areaStart: () => curve.areaStart(),
      areaEnd: () => curve.areaEnd(),
      lineStart: () => curve.lineStart(),
      lineEnd: () => curve.lineEnd(),
      point(x, y) {
        if (startIndices.has(pointIndex)) {
          curve.lineEnd();
          curve.lineStart();
        }
        curve.point(x, y);
        pointIndex += 1;
      },
    };
  };
}
