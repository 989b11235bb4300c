import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReportChart } from './report-chart';
import { SectionCard } from './section-card';
import { TableGrid } from './table-grid';
import { TextBlock } from './text-block';
import { TOPIC_APPEARANCES } from './topic-appearances';
import { joinTextParts } from '../../domain/entries/entry-text';
import { SECTION_TITLES, type ReportStandingTest } from '../../domain/report/report';
import { renderStandingTestSvg } from '../../domain/report/svg/standing-test-svg';
import { Disclosure } from '../../ui/disclosure';

const CHART_HEIGHT = 180;

function TestDetails({ test }: { test: ReportStandingTest }): ReactNode {
  return (
    <>
      {test.findings.map(({ title, details }) => (
        <TextBlock key={title} title={title} lines={[details]} />
      ))}
      <TableGrid table={test.readings} />
    </>
  );
}

export function LatestStandingTestCard({ test }: { test: ReportStandingTest }): ReactNode {
  return (
    <SectionCard title={SECTION_TITLES.latestStandingTest} {...TOPIC_APPEARANCES.standingTest}>
      <TextBlock title={test.resultText} lines={[test.readings.title, test.contextText]} />
      <ReportChart
        height={CHART_HEIGHT}
        renderSvg={(style) => renderStandingTestSvg(test.entry, style)}
      />
      <TestDetails test={test} />
    </SectionCard>
  );
}

export function EarlierStandingTestsCard({ tests }: { tests: ReportStandingTest[] }): ReactNode {
  return (
    <SectionCard title={SECTION_TITLES.earlierStandingTests} {...TOPIC_APPEARANCES.standingTest}>
      <View>
        {tests.map((test) => (
          <Disclosure
            key={test.entry.id}
            title={joinTextParts([test.readings.title, test.riseText])}
          >
            <TextBlock title={test.resultText} lines={[test.contextText]} />
            <TestDetails test={test} />
          </Disclosure>
        ))}
      </View>
    </SectionCard>
  );
}
