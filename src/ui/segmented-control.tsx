import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectionFeedbackContext } from './selection-feedback';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';
import { useIsStackedLayout } from './use-is-stacked-layout';

const SELECTED_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.22)';

interface SegmentedControlProps<Option> {
  label: string;
  options: readonly Option[];
  getTitle: (option: Option) => string;
  value: Option;
  onSelect: (option: Option) => void;
}

export function SegmentedControl<Option extends string | number>({
  label,
  options,
  getTitle,
  value,
  onSelect,
}: SegmentedControlProps<Option>): ReactNode {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  const playFeedback = use(SelectionFeedbackContext);
  const selectedStyle = { backgroundColor: colors.surface, boxShadow: SELECTED_SHADOW };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getTitle(option)}
          aria-checked={option === value}
          onPress={() => {
            playFeedback?.();
            onSelect(option);
          }}
          style={[
            styles.segment,
            !isStacked && styles.equalSegment,
            option === value && selectedStyle,
          ]}
        >
          <Text variant="control" color={option === value ? 'accent' : 'textSecondary'} isCentered>
            {getTitle(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radius.field + spacing.xxs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  equalSegment: { flexBasis: 0, paddingHorizontal: spacing.xs },
});
