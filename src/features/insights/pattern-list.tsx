import { useRouter } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { PatternCard } from './pattern-card';
import { TooFewDaysCard } from './too-few-days-card';
import type { PatternAnalysis } from '../../domain/insights/analyze-patterns';
import { formatNameList } from '../../domain/insights/format-coverage';
import { PATTERN_DISCLAIMER } from '../../domain/insights/format-pattern';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Footnote } from '../../ui/footnote';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';

const NO_PATTERN_TITLE = 'No clear pattern yet';
const MAX_ROW_NAME_COUNT = 3;

export function PatternList({ analysis }: { analysis: PatternAnalysis }): ReactNode {
  const router = useRouter();
  if (analysis.missingDayCount > 0) return <TooFewDaysCard analysis={analysis} />;

  const openComparisons = (): void => router.navigate('/insights/compared');
  const factorNames = analysis.factorCoverages
    .filter(({ inconclusiveOutcomeNames }) => inconclusiveOutcomeNames.length > 0)
    .filter(({ hasPattern }) => !hasPattern)
    .map(({ name }) => name);

  if (analysis.patterns.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={Search}
          title={NO_PATTERN_TITLE}
          message={`How you felt was compared with ${formatNameList(factorNames)}. Nothing stood out from the everyday ups and downs.`}
          action={{ title: 'See what was compared', onPress: openComparisons }}
        />
      </Card>
    );
  }

  return (
    <>
      {analysis.patterns.map((pattern) => (
        <PatternCard key={pattern.id} pattern={pattern} />
      ))}
      <ListCard>
        <ListRow
          icon={factorNames.length > 0 ? Minus : Search}
          tone="note"
          title={factorNames.length > 0 ? NO_PATTERN_TITLE : 'What was compared'}
          subtitle={formatNameList(factorNames, MAX_ROW_NAME_COUNT)}
          onPress={openComparisons}
        />
      </ListCard>
      <Footnote text={PATTERN_DISCLAIMER} />
    </>
  );
}
