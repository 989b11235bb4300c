import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { useControlFillColor } from './surface-context';
import { MIN_TARGET_SIZE, radius } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

export function IconButton({ label, icon, onPress }: IconButtonProps): ReactNode {
  const backgroundColor = useControlFillColor();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <Icon icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
