import FileText from 'lucide-react-native/icons/file-text';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ChartsCard } from './charts-card';
import { DailySummariesCard } from './daily-summaries-card';
import { OverviewCard } from './overview-card';
import { SectionCard } from './section-card';
import { EarlierStandingTestsCard, LatestStandingTestCard } from './standing-test-cards';
import { TableCard } from './table-card';
import { QUESTIONS_APPEARANCE } from './topic-appearances';
import { REPORT_DISCLAIMER, SECTION_TITLES } from '../../domain/report/report';
import type { ReportStore } from '../../stores/report-store';
import { EmptyState } from '../../ui/empty-state';
import { Footnote } from '../../ui/footnote';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';

export const ReportPreview = observer(function ReportPreview({
  store,
}: {
  store: ReportStore;
}): ReactNode {
  const { report } = store;
  if (!report) return null;
  const [latestTest, ...earlierTests] = report.standingTests;
  return (
    <>
      <SectionHeader title="Preview" caption="This is what you’ll share" />
      <OverviewCard report={report} />
      {report.weeks.length === 0 && (
        <EmptyState
          icon={FileText}
          title="No entries to report"
          message="Choose other dates, or come back after logging a few days."
        />
      )}
      {report.visitQuestions !== '' && (
        <SectionCard title={SECTION_TITLES.questions} {...QUESTIONS_APPEARANCE}>
          <Text>{report.visitQuestions}</Text>
        </SectionCard>
      )}
      <TableCard table={report.symptoms} />
      <TableCard table={report.medications} />
      {latestTest && <LatestStandingTestCard test={latestTest} />}
      {earlierTests.length > 0 && <EarlierStandingTestsCard tests={earlierTests} />}
      {report.detailTables.map((table) => (
        <TableCard key={table.topic} table={table} />
      ))}
      {report.charts.length > 0 && <ChartsCard report={report} />}
      {report.weeks.length > 0 && <DailySummariesCard report={report} />}
      {report.notes && <TableCard table={report.notes} />}
      <Footnote text={`${report.createdText}. ${REPORT_DISCLAIMER}`} />
    </>
  );
});
