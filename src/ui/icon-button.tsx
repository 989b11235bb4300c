import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { useControlFillColor } from './surface-context';
import { MIN_TARGET_SIZE, radius } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({ label, icon, isDisabled, onPress }: IconButtonProps): ReactNode {
  const backgroundColor = useControlFillColor();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.35 },
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
