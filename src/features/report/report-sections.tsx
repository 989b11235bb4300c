import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode } from 'react';

import { ChartsCard } from './charts-card';
import { DailySummariesCard } from './daily-summaries-card';
import { OverviewCard } from './overview-card';
import { SectionCard } from './section-card';
import { EarlierStandingTestsCard, LatestStandingTestCard } from './standing-test-cards';
import { TableCard } from './table-card';
import { QUESTIONS_APPEARANCE } from './topic-appearances';
import { REPORT_DISCLAIMER, SECTION_TITLES, type Report } from '../../domain/report/report';
import { listQuestions } from '../../domain/report/report-options';
import { EmptyState } from '../../ui/empty-state';
import { Footnote } from '../../ui/footnote';
import { Text } from '../../ui/text';

export const ReportSections = memo(function ReportSections({
  report,
}: {
  report: Report;
}): ReactNode {
  const [latestTest, ...earlierTests] = report.standingTests;
  return (
    <>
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
          {listQuestions(report.visitQuestions).map((question, index) => (
            <Text key={index}>{question}</Text>
          ))}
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
