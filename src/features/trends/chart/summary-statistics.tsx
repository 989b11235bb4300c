import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '../../../domain/locale/locale';
import { formatChartNumber, formatSeriesSummary } from '../../../domain/trends/format-trend';
import type { NamedSeries, TrendChart } from '../../../domain/trends/trend-chart';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { useIsStackedLayout } from '../../../ui/use-is-stacked-layout';

interface SummaryStatisticsProps {
  series: NamedSeries;
  chart: TrendChart;
  locale: Locale;
}

export function SummaryStatistics({
  series: { name, summary },
  chart,
  locale,
}: SummaryStatisticsProps): ReactNode {
  const isStacked = useIsStackedLayout();
  if (!summary) return <Text color="textSecondary">Not enough data</Text>;
  const statistics = [
    { label: 'Average', text: formatChartNumber(summary.average, chart, locale) },
    { label: 'Min', text: formatChartNumber(summary.min, chart, locale) },
    { label: 'Max', text: formatChartNumber(summary.max, chart, locale) },
    { label: 'Days logged', text: String(summary.loggedDayCount) },
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${formatSeriesSummary(summary, chart, locale)}`}
      style={!isStacked && styles.row}
    >
      {statistics.map(({ label, text }) => (
        <View key={label} style={isStacked ? styles.stackedCell : styles.cell}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="section">{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  cell: { minWidth: '20%' },
  stackedCell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
