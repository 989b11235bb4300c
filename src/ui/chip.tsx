import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName, Tone } from './colors';
import { Icon } from './icon';
import { useSelectionHandler } from './selection-feedback';
import { useControlFillColor } from './surface-context';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
  /** Defaults to `title`, and must begin with it. */
  label?: string;
  tone?: Tone;
  /** A selected radio chip is filled; a selected checkbox chip is tinted. */
  role?: 'radio' | 'checkbox';
  /** Shares the free width of its row with the other chips. */
  isStretched?: boolean;
}

export function Chip({
  title,
  isSelected,
  onPress,
  label = title,
  tone = 'accent',
  role = 'radio',
  isStretched,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const unselectedFill = useControlFillColor();
  const handlePress = useSelectionHandler(onPress);
  const selectedFill = role === 'radio' ? colors[tone] : colors[`${tone}Tint`];
  const selectedColor: ColorName = role === 'radio' ? 'onAccent' : tone;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.chip,
        isSelected && styles.selectedChip,
        isStretched && styles.stretchedChip,
        { backgroundColor: isSelected ? selectedFill : unselectedFill },
      ]}
    >
      {isSelected && <Icon icon={Check} color={selectedColor} size={CHECK_SIZE} />}
      <Text
        variant="control"
        color={isSelected ? selectedColor : 'text'}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const CHECK_SIZE = 14;
const HORIZONTAL_PADDING = 17;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  // The check mark takes its width from the padding, so selecting a chip never moves another.
  selectedChip: { paddingHorizontal: HORIZONTAL_PADDING - (CHECK_SIZE + spacing.xxs) / 2 },
  stretchedChip: { flexGrow: 1 },
  title: { flexShrink: 1 },
});
