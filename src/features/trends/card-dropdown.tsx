import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../ui/colors';
import { Icon } from '../../ui/icon';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface CardDropdownProps extends PropsWithChildren {
  label: string;
  color: ColorName;
  isExpanded: boolean;
  onPress: () => void;
}

/** A borderless dropdown button for the header of a card. */
export function CardDropdown({
  label,
  color,
  isExpanded,
  onPress,
  children,
}: CardDropdownProps): ReactNode {
  return (
    <Touchable label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.button}>
      {children}
      <Icon icon={ChevronDown} color={color} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
});
