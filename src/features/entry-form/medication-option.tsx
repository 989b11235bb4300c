import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { useSelectionHandler } from '../../ui/selection-feedback';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface MedicationOptionProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
}

export function MedicationOption({
  title,
  subtitle,
  isSelected,
  onPress,
}: MedicationOptionProps): ReactNode {
  const { colors } = useTheme();
  const secondaryColor = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      label={`${title}, ${subtitle}`}
      aria-checked={isSelected}
      onPress={useSelectionHandler(onPress)}
      style={[
        styles.option,
        { backgroundColor: colors[isSelected ? 'medication' : 'surfaceMuted'] },
      ]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={secondaryColor} />
      <View style={styles.texts}>
        <Text variant="control" color={isSelected ? 'onAccent' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color={secondaryColor}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  texts: { flex: 1 },
});
