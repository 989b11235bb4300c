import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AxisLabels } from './axis-labels';
import { SeriesArea, SeriesBand } from './series-fill';
import { SeriesLine } from './series-line';
import { getSeriesStyle, TARGET_DASH_PATTERN } from './series-style';
import type { ChartFrame, ChartLayout } from '../../../domain/charts/chart-layout';
import { listMarkedPoints } from '../../../domain/charts/series-paths';
import type { TrendChart } from '../../../domain/trends/trend-chart';
import type { Tone } from '../../../ui/colors';
import { useTheme } from '../../../ui/theme';

const TICK_LENGTH = 4;

interface ChartLayersProps {
  chart: TrendChart;
  frame: ChartFrame;
  layout: ChartLayout;
  tone: Tone;
}

function buildGridPath({ plot, valueTicks, dateTicks }: ChartLayout): string {
  return [
    ...valueTicks.map(({ y }) => `M0,${y}H${plot.right}`),
    ...dateTicks.map(({ x }) => `M${x},${plot.bottom}v${TICK_LENGTH}`),
  ].join('');
}

/** The parts of a plot that do not change when the cursor moves. */
export const ChartLayers = memo(function ChartLayers({
  chart,
  frame: { width, height, fontSize },
  layout,
  tone,
}: ChartLayersProps): ReactNode {
  const { colors } = useTheme();
  const { plot, xScale, yScale, targetY } = layout;
  const SeriesFill = chart.isDailyTotal ? SeriesArea : SeriesBand;
  const styledSeries = chart.seriesList.map((series, seriesIndex) => ({
    series,
    seriesStyle: getSeriesStyle(series, seriesIndex, tone, colors),
  }));
  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {styledSeries.map((seriesProps) => (
          <SeriesFill key={seriesProps.series.name} layout={layout} {...seriesProps} />
        ))}
        <Path d={buildGridPath(layout)} stroke={colors.outline} strokeOpacity={0.25} />
        {targetY !== undefined && (
          <Path
            d={`M0,${targetY}H${plot.right}`}
            stroke={colors.textSecondary}
            strokeDasharray={TARGET_DASH_PATTERN}
          />
        )}
      </Svg>
      {styledSeries.map((seriesProps) => (
        <SeriesLine key={seriesProps.series.name} layout={layout} {...seriesProps} />
      ))}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {styledSeries.flatMap(({ series, seriesStyle }) =>
          listMarkedPoints(series).map((point, pointIndex) => (
            <Circle
              key={`${series.name}/${pointIndex}`}
              cx={xScale(point.dayOffset)}
              cy={yScale(point.value)}
              {...seriesStyle.marker}
            />
          )),
        )}
      </Svg>
      <AxisLabels layout={layout} fontSize={fontSize} />
    </>
  );
});
