import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  isIdentityScale,
  listScaleSteps,
  type RatingScale,
} from '../../domain/import/rating-scale';
import { Icon } from '../../ui/icon';
import { InfoRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

/** Shows each rating of another app above the rating that it becomes. */
export function ScaleConversion({ scale }: { scale: RatingScale }): ReactNode {
  const { colors } = useTheme();
  const { label, min, max, targetMin, targetMax } = scale;
  const isUnchanged = isIdentityScale(scale);
  const steps = listScaleSteps(scale);
  return (
    <View>
      <InfoRow
        title={label}
        valueText={`${min}–${max} ${isUnchanged ? 'stays' : 'becomes'} ${targetMin}–${targetMax}`}
      />
      {!isUnchanged && (
        <View
          accessible
          role="img"
          aria-label={steps
            .map((step) => `${step.sourceText} becomes ${step.targetRating}`)
            .join(', ')}
          style={styles.steps}
        >
          {steps.map(({ sourceText, targetRating }) => (
            <View key={sourceText} style={[styles.step, { backgroundColor: colors.surfaceMuted }]}>
              <Text variant="secondary" color="textSecondary">
                {sourceText}
              </Text>
              <Icon icon={ArrowDown} color="textSecondary" size={14} />
              <Text weight="bold">{targetRating}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.lg },
  step: {
    flexGrow: 1,
    minWidth: 44,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.field,
  },
});
