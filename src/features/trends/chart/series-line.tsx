import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LineChart } from 'react-native-wagmi-charts';

import type { SeriesProps } from './series-style';
import { createSegmentedCurve } from '../../../domain/charts/segmented-curve';
import { buildLinePath } from '../../../domain/charts/series-paths';
import { ANIMATION_DURATION_MS } from '../../../ui/tokens';

/** LineChart subtracts this from `height`, for its own cursor labels. */
const WAGMI_RESERVED_HEIGHT = 40;

export function SeriesLine({ series, layout, seriesStyle }: SeriesProps): ReactNode {
  const isAnimated = !useReducedMotion();
  const { plot, xScale, yScale } = layout;
  if (series.segments.every((segment) => segment.length === 1)) return null;
  return (
    <LineChart.Provider
      // Without a remount, LineChart morphs the previous path, which detaches it from the band.
      key={buildLinePath(series, layout)}
      data={series.points.map(({ dayOffset, value }) => ({ timestamp: dayOffset, value }))}
      xDomain={[xScale.invert(0), xScale.invert(plot.right)]}
      yRange={{ min: yScale.invert(plot.bottom), max: yScale.invert(plot.top) }}
    >
      <LineChart
        absolute
        width={plot.right}
        height={plot.bottom + plot.top + WAGMI_RESERVED_HEIGHT}
        yGutter={plot.top}
        shape={createSegmentedCurve(series)}
      >
        <LineChart.Path
          color={seriesStyle.color}
          width={seriesStyle.lineWidth}
          showInactivePath={isAnimated}
          animateOnMount={isAnimated ? 'foreground' : undefined}
          animationDuration={isAnimated ? ANIMATION_DURATION_MS : 0}
          pathProps={{
            strokeDasharray: seriesStyle.dashPattern,
            strokeLinecap: 'round',
            strokeLinejoin: 'round',
          }}
        />
      </LineChart>
    </LineChart.Provider>
  );
}
