import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PATTERN_DAY_COUNT } from '../../domain/insights/analyze-patterns';
import { formatNameList } from '../../domain/insights/format-coverage';
import {
  DAY_PERIOD_START_TIMES,
  DAY_PERIODS,
  type DayPeriod,
  type SymptomCounts,
} from '../../domain/insights/symptom-counts';
import { formatTime } from '../../domain/locale/format-date';
import { preventUnitWrap } from '../../domain/locale/prevent-wrap';
import { useStores } from '../../stores/store-context';
import { Columns } from '../../ui/columns';
import { Footnote } from '../../ui/footnote';
import { ListCard } from '../../ui/list-card';
import { ProgressBar } from '../../ui/progress-bar';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

function getMaxPeriodCount({ entryCountsByPeriod }: SymptomCounts): number {
  return Math.max(...Object.values(entryCountsByPeriod));
}

interface PeriodBarProps {
  period: DayPeriod;
  entryCount: number;
  maxCount: number;
}

function PeriodBar({ period, entryCount, maxCount }: PeriodBarProps): ReactNode {
  const isStacked = useIsStackedLayout();
  const isMostFrequent = entryCount === maxCount;
  return (
    <View style={styles.period}>
      <Text weight="semibold" color={isMostFrequent ? 'symptom' : 'textSecondary'}>
        {isStacked ? `${period} · ${entryCount}` : entryCount}
      </Text>
      <ProgressBar
        fraction={entryCount / maxCount}
        color={isMostFrequent ? 'symptom' : 'outline'}
        trackColor="surfaceMuted"
      />
      {!isStacked && (
        <Text variant="compact" weight="regular" color="textSecondary">
          {period}
        </Text>
      )}
    </View>
  );
}

function TimeOfDayRow({ counts }: { counts: SymptomCounts }): ReactNode {
  const { name, entryCountsByPeriod } = counts;
  const maxCount = getMaxPeriodCount(counts);
  const periodTexts = DAY_PERIODS.map((period) => `${period} ${entryCountsByPeriod[period]}`);
  return (
    <View accessible role="group" aria-label={[name, ...periodTexts].join(', ')} style={styles.row}>
      <Text weight="semibold">{name}</Text>
      <Columns>
        {DAY_PERIODS.map((period) => (
          <PeriodBar
            key={period}
            period={period}
            entryCount={entryCountsByPeriod[period]}
            maxCount={maxCount}
          />
        ))}
      </Columns>
    </View>
  );
}

export const TimeOfDaySection = observer(function TimeOfDaySection({
  symptomCounts,
}: {
  symptomCounts: readonly SymptomCounts[];
}): ReactNode {
  const { locale } = useStores().device;
  const rows = symptomCounts.filter((counts) => getMaxPeriodCount(counts) > 0);
  if (rows.length === 0) return null;

  const startTexts = DAY_PERIODS.map(
    (period) =>
      `${period.toLowerCase()} from ${formatTime(DAY_PERIOD_START_TIMES[period], locale)}`,
  );
  return (
    <>
      <SectionHeader title="Time of day" caption={`Last ${PATTERN_DAY_COUNT} days`} />
      <ListCard>
        {rows.map((counts) => (
          <TimeOfDayRow key={counts.symptomId} counts={counts} />
        ))}
      </ListCard>
      <Footnote
        text={`Counts symptom entries: ${formatNameList(startTexts.map(preventUnitWrap))}.`}
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md + spacing.xxs },
  period: { gap: spacing.xs },
});
