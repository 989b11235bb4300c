import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { InsightsLoader } from './insights-loader';
import { SERIES_APPEARANCES } from './series-appearances';
import type { PatternAnalysis } from '../../domain/insights/analyze-patterns';
import { MIN_NON_MODAL_DAY_COUNT, MIN_PAIRED_DAY_COUNT } from '../../domain/insights/comparisons';
import { formatNameList, formatUntestedReason } from '../../domain/insights/format-coverage';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Footnote } from '../../ui/footnote';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { SectionHeader } from '../../ui/section-header';

interface CoverageRow {
  id: string;
  kind: keyof typeof SERIES_APPEARANCES;
  name: string;
  subtitle: string;
}

interface CoverageSectionProps {
  title: string;
  footnote: string;
  rows: readonly CoverageRow[];
}

function CoverageSection({ title, footnote, rows }: CoverageSectionProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Footnote text={footnote} />
      <ListCard>
        {rows.map(({ id, kind, name, subtitle }) => (
          <InfoRow key={id} {...SERIES_APPEARANCES[kind]} title={name} subtitle={subtitle} />
        ))}
      </ListCard>
    </>
  );
}

function CoverageList({ analysis }: { analysis: PatternAnalysis }): ReactNode {
  const inconclusiveRows = analysis.factorCoverages
    .filter(({ inconclusiveOutcomeNames }) => inconclusiveOutcomeNames.length > 0)
    .map((coverage) => ({
      ...coverage,
      subtitle: `With ${formatNameList(coverage.inconclusiveOutcomeNames)}`,
    }));
  const untestedRows = [...analysis.outcomeCoverages, ...analysis.factorCoverages]
    .filter(({ missingDayCount }) => missingDayCount > 0)
    .map((coverage) => ({ ...coverage, subtitle: formatUntestedReason(coverage) }));
  if (inconclusiveRows.length + untestedRows.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={Search}
          title="Nothing more to compare"
          message="Fluid, salt, exercise, sleep and check-in triggers are listed here once you log them."
        />
      </Card>
    );
  }
  return (
    <>
      <CoverageSection
        title="No clear pattern yet"
        footnote="This doesn’t rule out a link. A small one can be hidden by everyday ups and downs."
        rows={inconclusiveRows}
      />
      <CoverageSection
        title="Not compared yet"
        footnote={`A comparison takes ${MIN_PAIRED_DAY_COUNT} logged days, including ${MIN_NON_MODAL_DAY_COUNT} that differ from the usual.`}
        rows={untestedRows}
      />
    </>
  );
}

export function ComparedScreen(): ReactNode {
  return (
    <StackScreen title="What was compared">
      <InsightsLoader>
        {({ patternAnalysis }) => <CoverageList analysis={patternAnalysis} />}
      </InsightsLoader>
    </StackScreen>
  );
}
