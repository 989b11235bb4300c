import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { MIN_TARGET_SIZE } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Begins with the visible text, so that voice control can address the control. */
  label: string;
  onPress: () => void;
  style?: ViewProps['style'];
}

/** The base of every control: it has a role, a label, a pressed state and a minimum height. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
});
