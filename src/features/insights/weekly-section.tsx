import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSpokenMean, MeanText } from './mean-text';
import type { WeeklyComparison, WeekSummary } from '../../domain/insights/weekly-comparison';
import { formatCount } from '../../domain/locale/format-number';
import { Card } from '../../ui/card';
import { Footnote } from '../../ui/footnote';
import { ListCard } from '../../ui/list-card';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

const SECTION_TITLE = 'This week and last';

const WEEK_COLUMNS = [
  { field: 'previousWeek', title: 'Last week', color: 'textSecondary' },
  { field: 'currentWeek', title: 'This week', color: 'text' },
] as const;

function formatLoggedDays(week: WeekSummary | undefined): string {
  return week ? `${formatCount(week.loggedDayCount, 'day')} logged` : 'Not logged';
}

function formatRowLabel(comparison: WeeklyComparison): string {
  const weekTexts = WEEK_COLUMNS.map(({ field, title }) => {
    const week = comparison[field];
    const meanText = week && formatSpokenMean({ ...week, unitText: comparison.unitText });
    return [title, meanText, formatLoggedDays(week)].filter(Boolean).join(', ');
  });
  return [comparison.name, ...weekTexts].join('. ');
}

function WeeklyRow({ comparison }: { comparison: WeeklyComparison }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View
      accessible
      role="group"
      aria-label={formatRowLabel(comparison)}
      style={[styles.row, !isStacked && styles.tableRow]}
    >
      <Text weight="semibold" style={!isStacked && styles.nameCell}>
        {comparison.name}
      </Text>
      {WEEK_COLUMNS.map(({ field, title, color }) => {
        const week = comparison[field];
        return (
          <View key={field} style={!isStacked && styles.weekCell}>
            {isStacked && <Text variant="caption">{title}</Text>}
            {week && (
              <MeanText meanText={week.meanText} unitText={comparison.unitText} color={color} />
            )}
            <Text variant="caption" color="textSecondary">
              {formatLoggedDays(week)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function WeeklySection({
  comparisons,
}: {
  comparisons: readonly WeeklyComparison[];
}): ReactNode {
  const isStacked = useIsStackedLayout();
  if (comparisons.length === 0) {
    return (
      <>
        <SectionHeader title={SECTION_TITLE} />
        <Card>
          <Text variant="secondary" color="textSecondary">
            Your week appears here the day after you log a symptom, fluid or salt.
          </Text>
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionHeader title={SECTION_TITLE} caption="Daily averages" />
      <ListCard>
        {!isStacked && (
          <View aria-hidden style={[styles.row, styles.tableRow]}>
            <View style={styles.nameCell} />
            {WEEK_COLUMNS.map(({ title, color }) => (
              <View key={title} style={styles.weekCell}>
                <Text variant="caption" weight="semibold" color={color}>
                  {title}
                </Text>
              </View>
            ))}
          </View>
        )}
        {comparisons.map((comparison) => (
          <WeeklyRow key={comparison.id} comparison={comparison} />
        ))}
      </ListCard>
      <Footnote text="This week is the 7 days up to yesterday. Symptoms use each logged day’s highest rating." />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  tableRow: { flexDirection: 'row', alignItems: 'center' },
  nameCell: { flex: 6 },
  weekCell: { flex: 5, alignItems: 'flex-end' },
});
