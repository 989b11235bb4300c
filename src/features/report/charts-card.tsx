import ChartLine from 'lucide-react-native/icons/chart-line';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportChart } from './report-chart';
import { SectionCard } from './section-card';
import { TextBlock } from './text-block';
import { formatCount } from '../../domain/locale/format-number';
import { SECTION_TITLES, type Report } from '../../domain/report/report';
import { formatChartLegend, listChartCaptions } from '../../domain/report/report-charts';
import { renderTrendChartSvg } from '../../domain/report/svg/trend-chart-svg';
import { Disclosure } from '../../ui/disclosure';
import { Divider } from '../../ui/divider';
import { Footnote } from '../../ui/footnote';
import { Text } from '../../ui/text';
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
          <Fragment key={index}>
            <Divider />
            <View>
              <TextBlock title={chart.title} lines={listChartCaptions(chart, locale)} />
              <Text aria-hidden variant="compact" color="textSecondary" style={styles.axisLabel}>
                {chart.axisLabel}
              </Text>
              <ReportChart
                height={CHART_HEIGHT}
                renderSvg={(style) => renderTrendChartSvg(chart, style, locale)}
              />
            </View>
          </Fragment>
        ))}
      </Disclosure>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  axisLabel: { alignSelf: 'flex-end', marginTop: spacing.xs },
});
