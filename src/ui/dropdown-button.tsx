import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { useControlFillColor } from './surface-context';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';

interface DropdownButtonProps {
  title: string;
  /** Says what the control changes. Follows `title` in the accessibility label. */
  purpose: string;
  onPress: () => void;
  icon?: IconComponent;
  isExpanded?: boolean;
  /** Marks a value other than the default. */
  isActive?: boolean;
}

export function DropdownButton({
  title,
  purpose,
  onPress,
  icon,
  isExpanded = false,
  isActive,
}: DropdownButtonProps): ReactNode {
  const { colors } = useTheme();
  const inactiveFill = useControlFillColor();
  const contentColor = isActive ? 'onAccent' : 'text';
  return (
    <Touchable
      label={`${title}, ${purpose}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isActive ? colors.accent : inactiveFill }]}
    >
      {icon && <Icon icon={icon} color={contentColor} size={16} />}
      <Text variant="control" color={contentColor} style={styles.title}>
        {title}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color={contentColor} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  title: { flexShrink: 1 },
});
