import { Fragment, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartPlot } from './chart/chart-plot';
import { ChartReadout } from './chart/chart-readout';
import { ChartSummary } from './chart/chart-summary';
import { useChartCursor } from './chart/use-chart-cursor';
import { TREND_APPEARANCES } from './trend-appearance';
import type { Trend } from '../../domain/trends/build-trends';
import { hasEnoughData } from '../../domain/trends/trend-chart';
import { Divider } from '../../ui/divider';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

const SINGLE_CHART_HEIGHT = 152;
const STACKED_CHART_HEIGHT = 116;

export function TrendCharts({ trend }: { trend: Trend }): ReactNode {
  const { tone } = TREND_APPEARANCES[trend.id];
  const drawnCharts = useMemo(() => trend.charts.filter(hasEnoughData), [trend]);
  const omittedCharts = trend.charts.filter((chart) => !hasEnoughData(chart));
  const cursor = useChartCursor(drawnCharts);
  const height = drawnCharts.length > 1 ? STACKED_CHART_HEIGHT : SINGLE_CHART_HEIGHT;
  return (
    <>
      {drawnCharts.map((chart, chartIndex) => (
        <Fragment key={chart.title}>
          {chartIndex > 0 && <Divider />}
          <View style={styles.chart}>
            <ChartReadout
              chart={chart}
              tone={tone}
              cursorPoint={cursor.point}
              hasTitle={chart.title !== trend.title}
            />
            <ChartPlot chart={chart} tone={tone} height={height} cursor={cursor} />
          </View>
          <ChartSummary chart={chart} tone={tone} />
        </Fragment>
      ))}
      {omittedCharts.map(({ title }) => (
        <Text key={title} variant="secondary" color="textSecondary">
          {title}: Not enough data
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
});
