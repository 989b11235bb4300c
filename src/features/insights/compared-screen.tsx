import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { FACTOR_APPEARANCES } from './factor-appearances';
import { InsightsLoader } from './insights-loader';
import type { FactorCoverage } from '../../domain/insights/analyze-patterns';
import { MIN_NON_MODAL_DAY_COUNT, MIN_PAIRED_DAY_COUNT } from '../../domain/insights/comparisons';
import { formatMissingDays, formatNameList } from '../../domain/insights/format-coverage';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Footnote } from '../../ui/footnote';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { SectionHeader } from '../../ui/section-header';

interface CoverageSectionProps {
  title: string;
  footnote: string;
  coverages: readonly FactorCoverage[];
  formatSubtitle: (coverage: FactorCoverage) => string;
}

function CoverageSection({
  title,
  footnote,
  coverages,
  formatSubtitle,
}: CoverageSectionProps): ReactNode {
  if (coverages.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Footnote text={footnote} />
      <ListCard>
        {coverages.map((coverage) => (
          <InfoRow
            key={coverage.id}
            {...FACTOR_APPEARANCES[coverage.kind]}
            title={coverage.name}
            subtitle={formatSubtitle(coverage)}
          />
        ))}
      </ListCard>
    </>
  );
}

function CoverageList({ coverages }: { coverages: readonly FactorCoverage[] }): ReactNode {
  const inconclusiveCoverages = coverages.filter(
    ({ inconclusiveOutcomeNames }) => inconclusiveOutcomeNames.length > 0,
  );
  const untestedCoverages = coverages.filter(({ missingDayCount }) => missingDayCount > 0);
  if (inconclusiveCoverages.length + untestedCoverages.length === 0) {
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
        coverages={inconclusiveCoverages}
        formatSubtitle={(coverage) => `With ${formatNameList(coverage.inconclusiveOutcomeNames)}`}
      />
      <CoverageSection
        title="Not compared yet"
        footnote={`Each needs ${MIN_PAIRED_DAY_COUNT} logged days, with ${MIN_NON_MODAL_DAY_COUNT} that differ from the usual.`}
        coverages={untestedCoverages}
        formatSubtitle={(coverage) => formatMissingDays(coverage.missingDayCount)}
      />
    </>
  );
}

export function ComparedScreen(): ReactNode {
  return (
    <StackScreen title="What was compared">
      <InsightsLoader>
        {({ patternAnalysis }) => <CoverageList coverages={patternAnalysis.factorCoverages} />}
      </InsightsLoader>
    </StackScreen>
  );
}
