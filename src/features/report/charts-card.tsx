import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportChart } from './report-chart';
import { SectionCard } from './section-card';
import { TextBlock } from './text-block';
import { formatCount } from '../../domain/locale/format-number';
import { SECTION_TITLES, type Report } from '../../domain/report/report';
import { formatChartLegend, listChartCaptions } from '../../domain/report/report-charts';
import { renderTrendChartSvg } from '../../domain/report/svg/trend-chart-svg';
import { Disclosure } from '../../ui/disclosure';
import { Footnote } from '../../ui/footnote';
import { spacing } from '../../ui/tokens';

const CHART_HEIGHT = 130;

export function ChartsCard({ report }: { report: Report }): ReactNode {
  const { charts, range } = report;
  const { locale } = report.context;
  return (
    <SectionCard title={SECTION_TITLES.charts} icon={ChartLine} tone="accent">
      <Disclosure title={`${formatCount(charts.length, 'chart')} in the PDF`}>
        <Footnote text={formatChartLegend(range)} />
        {charts.map((chart, index) => (
          <View key={index} style={styles.chart}>
            <TextBlock
              title={`${chart.title} · ${chart.axisLabel}`}
              lines={listChartCaptions(chart, locale)}
            />
            <ReportChart
              height={CHART_HEIGHT}
              renderSvg={(style) => renderTrendChartSvg(chart, style, locale)}
            />
          </View>
        ))}
      </Disclosure>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
});
