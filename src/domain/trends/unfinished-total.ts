import { buildSeries } from './series';
import { hasEnoughData, type TrendChart } from './trend-chart';
import type { LocalDate } from '../time/local-date';

export const UNFINISHED_TOTAL_NOTE = 'Today’s total is counted once the day is over.';

/**
 * Detaches today's point of a daily-total chart from its line and its summary, where an unfinished
 * total would usually be the minimum. Returns `chart` if the earlier days are not enough data.
 */
export function detachUnfinishedTotal(chart: TrendChart, today: LocalDate): TrendChart {
  const [series] = chart.seriesList;
  const todayPoint = series?.points.at(-1);
  if (!series || todayPoint?.date !== today) return chart;

  const { segments, summary } = buildSeries(series.points.slice(0, -1), chart.range, 'break');
  const detachedChart = {
    ...chart,
    seriesList: [{ ...series, segments: [...segments, [todayPoint]], summary }],
    hasDetachedTotal: true,
  };
  return hasEnoughData(detachedChart) ? detachedChart : chart;
}
