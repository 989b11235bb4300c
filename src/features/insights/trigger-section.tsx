import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PATTERN_DAY_COUNT } from '../../domain/insights/analyze-patterns';
import type { SymptomCounts } from '../../domain/insights/symptom-counts';
import { formatCount } from '../../domain/locale/format-number';
import { ListCard } from '../../ui/list-card';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

function TriggerRow({ counts }: { counts: SymptomCounts }): ReactNode {
  const { colors } = useTheme();
  const entryCountText = formatCount(counts.entryCount, 'entry', 'entries');
  const triggerTexts = counts.triggerCounts.map(
    ({ tag, entryCount }) => `${entryCount} with ${tag}`,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[counts.name, entryCountText, ...triggerTexts].join(', ')}
      style={styles.row}
    >
      <View style={styles.titles}>
        <Text weight="semibold" style={styles.name}>
          {counts.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {entryCountText}
        </Text>
      </View>
      <View style={styles.tags}>
        {counts.triggerCounts.map(({ tag, entryCount }) => (
          <View key={tag} style={[styles.tag, { backgroundColor: colors.symptomTint }]}>
            <Text variant="secondary">
              {tag}{' '}
              <Text variant="secondary" weight="bold" color="symptom">
                {entryCount}×
              </Text>
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function TriggerSection({
  symptomCounts,
}: {
  symptomCounts: readonly SymptomCounts[];
}): ReactNode {
  const rows = symptomCounts.filter(({ triggerCounts }) => triggerCounts.length > 0);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title="Triggers you logged most" caption={`Last ${PATTERN_DAY_COUNT} days`} />
      <ListCard>
        {rows.map((counts) => (
          <TriggerRow key={counts.symptomId} counts={counts} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md + spacing.xxs },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    maxWidth: '100%',
    borderRadius: radius.field,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
