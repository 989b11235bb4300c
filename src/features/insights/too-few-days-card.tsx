import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import type { PatternAnalysis } from '../../domain/insights/analyze-patterns';
import { MIN_PAIRED_DAY_COUNT } from '../../domain/insights/comparisons';
import { formatUnmetRequirement } from '../../domain/insights/format-coverage';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export function TooFewDaysCard({ analysis }: { analysis: PatternAnalysis }): ReactNode {
  const { pairedDayCount, missingDayCount } = analysis;
  const requiredDayCount = pairedDayCount + missingDayCount;
  return (
    <Card>
      <EmptyState icon={CalendarDays} {...formatUnmetRequirement(analysis)} />
      {pairedDayCount < MIN_PAIRED_DAY_COUNT && (
        <>
          <ProgressBar
            fraction={pairedDayCount / requiredDayCount}
            color="accent"
            trackColor="surfaceMuted"
            height={10}
          />
          <Text variant="caption" color="textSecondary" isCentered>
            {pairedDayCount} of {requiredDayCount} days so far
          </Text>
        </>
      )}
    </Card>
  );
}
