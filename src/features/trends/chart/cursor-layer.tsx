import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { getSeriesStyle } from './series-style';
import type { ChartFrame, ChartLayout } from '../../../domain/charts/chart-layout';
import { listPointsAt } from '../../../domain/trends/chart-cursor';
import type { SeriesPoint } from '../../../domain/trends/series';
import type { TrendChart } from '../../../domain/trends/trend-chart';
import type { Tone } from '../../../ui/colors';
import { useTheme } from '../../../ui/theme';

interface CursorLayerProps {
  cursorPoint: SeriesPoint;
  chart: TrendChart;
  frame: ChartFrame;
  layout: ChartLayout;
  tone: Tone;
}

export function CursorLayer({
  cursorPoint,
  chart,
  frame,
  layout,
  tone,
}: CursorLayerProps): ReactNode {
  const { colors } = useTheme();
  const x = layout.xScale(cursorPoint.dayOffset);
  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      <Line x1={x} x2={x} y1={0} y2={layout.plot.bottom} stroke={colors.outline} />
      {chart.seriesList.flatMap((series, seriesIndex) =>
        listPointsAt(series, cursorPoint).map((point, pointIndex) => (
          <Circle
            key={`${series.name}/${pointIndex}`}
            {...getSeriesStyle(series, seriesIndex, tone, colors).marker}
            cx={x}
            cy={layout.yScale(point.value)}
            r={6}
            strokeWidth={2.5}
          />
        )),
      )}
    </Svg>
  );
}
