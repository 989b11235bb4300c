import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegendItem } from './legend-item';
import { getSeriesStyle, TARGET_DASH_PATTERN } from './series-style';
import { SummaryStatistics } from './summary-statistics';
import { formatChartValue } from '../../../domain/trends/format-trend';
import type { TrendChart } from '../../../domain/trends/trend-chart';
import { UNFINISHED_TOTAL_NOTE } from '../../../domain/trends/unfinished-total';
import { useStores } from '../../../stores/store-context';
import type { Tone } from '../../../ui/colors';
import { Divider } from '../../../ui/divider';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';

interface ChartSummaryProps {
  chart: TrendChart;
  tone: Tone;
}

/** The legend and the statistics of each series. */
export const ChartSummary = observer(function ChartSummary({
  chart,
  tone,
}: ChartSummaryProps): ReactNode {
  const { locale } = useStores().device;
  const { colors } = useTheme();
  const { seriesList, target } = chart;
  return (
    <>
      {target !== undefined && (
        <LegendItem
          title={`Target ${formatChartValue(target, chart, locale)}`}
          color={colors.textSecondary}
          dashPattern={TARGET_DASH_PATTERN}
        />
      )}
      <Divider />
      {seriesList.map((series, seriesIndex) => (
        <View key={series.name} style={styles.series}>
          {seriesList.length > 1 && (
            <LegendItem
              title={series.name}
              {...getSeriesStyle(series, seriesIndex, tone, colors)}
            />
          )}
          <SummaryStatistics series={series} chart={chart} locale={locale} />
        </View>
      ))}
      {chart.hasDetachedTotal && (
        <Text variant="caption" color="textSecondary">
          {UNFINISHED_TOTAL_NOTE}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  series: { gap: spacing.xs },
});
