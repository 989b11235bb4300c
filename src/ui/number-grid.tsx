import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from './colors';
import { SelectionFeedbackContext } from './selection-feedback';
import { useControlFillColor } from './surface-context';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, radius, spacing } from './tokens';
import { Touchable } from './touchable';

const MAX_COLUMN_COUNT = 7;
const CELL_INSET = 3;
const CONTAINER_MARGIN = 4 * spacing.lg;

interface NumberGridProps {
  label: string;
  options: readonly number[];
  value: number | undefined;
  onSelect: (value: number) => void;
  /** Returns the accessibility label, which must begin with the number. */
  getOptionLabel: (value: number) => string;
  tone: Tone;
}

/** Spreads the options evenly over the fewest rows that keep each one a full touch target. */
function computeColumnCount(optionCount: number, windowWidth: number): number {
  const fittingCount = Math.floor(
    (windowWidth - CONTAINER_MARGIN + 2 * CELL_INSET) / MIN_TARGET_SIZE,
  );
  const rowCount = Math.ceil(optionCount / Math.min(fittingCount, MAX_COLUMN_COUNT));
  return Math.ceil(optionCount / rowCount);
}

export function NumberGrid({
  label,
  options,
  value,
  onSelect,
  getOptionLabel,
  tone,
}: NumberGridProps): ReactNode {
  const { colors } = useTheme();
  const unselectedFill = useControlFillColor();
  const playFeedback = use(SelectionFeedbackContext);
  const columnCount = computeColumnCount(options.length, useWindowDimensions().width);
  // Rounded down, because columns whose widths sum to over 100% would wrap.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === value}
          style={[styles.target, { width: `${widthPercent}%` }]}
          onPress={() => {
            playFeedback?.();
            onSelect(option);
          }}
        >
          <View
            style={[
              styles.cell,
              { backgroundColor: option === value ? colors[tone] : unselectedFill },
            ]}
          >
            <Text
              variant="section"
              weight={option === value ? 'bold' : 'semibold'}
              color={option === value ? 'onAccent' : 'text'}
            >
              {option}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
  target: { padding: CELL_INSET },
  cell: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
