import { use, useCallback, useEffect, useState } from 'react';

import { findNearestPoint, listPoints } from '../../../domain/trends/chart-cursor';
import type { SeriesPoint } from '../../../domain/trends/series';
import type { TrendChart } from '../../../domain/trends/trend-chart';
import { SelectionFeedbackContext } from '../../../ui/selection-feedback';

export interface ChartCursor {
  point: SeriesPoint | undefined;
  /** Selects the point nearest to `dayOffset`. */
  selectPoint: (dayOffset: number) => void;
  /** Like `selectPoint`, but clears the cursor if that point is already selected. */
  togglePoint: (dayOffset: number) => void;
}

/** One cursor for all of `charts`. It clears when they are rebuilt. */
export function useChartCursor(charts: readonly TrendChart[]): ChartCursor {
  const playFeedback = use(SelectionFeedbackContext);
  const [selectedPoint, setSelectedPoint] = useState<SeriesPoint>();
  const point = listPoints(charts).find((candidatePoint) => candidatePoint === selectedPoint);

  useEffect(() => {
    if (selectedPoint) playFeedback?.();
  }, [selectedPoint, playFeedback]);

  const selectPoint = useCallback(
    (dayOffset: number) => setSelectedPoint(findNearestPoint(charts, dayOffset)),
    [charts],
  );

  const togglePoint = useCallback(
    (dayOffset: number) => {
      const nearestPoint = findNearestPoint(charts, dayOffset);
      setSelectedPoint((previousPoint) =>
        previousPoint === nearestPoint ? undefined : nearestPoint,
      );
    },
    [charts],
  );

  return { point, selectPoint, togglePoint };
}
