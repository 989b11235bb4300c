import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import type { ColorName, Tone } from './colors';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';

type ButtonVariant = 'filled' | 'tinted' | 'surface' | 'plain';

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** Defaults to `title`, and must begin with it. */
  label?: string;
  icon?: IconComponent;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'large' | 'medium' | 'pill';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: ViewProps['style'];
}

export function Button({
  title,
  onPress,
  label = title,
  icon,
  variant = 'filled',
  tone = 'accent',
  size = 'large',
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColors: Record<ButtonVariant, string> = {
    filled: colors[tone],
    tinted: colors[`${tone}Tint`],
    surface: colors.surface,
    plain: 'transparent',
  };
  const contentColor: ColorName = variant === 'filled' ? 'onAccent' : tone;
  const isLarge = size === 'large';
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, styles[size], { backgroundColor: backgroundColors[variant] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon icon={icon} color={contentColor} size={isLarge ? 20 : 18} />}
      <Text
        variant={isLarge ? 'body' : 'control'}
        weight={isLarge ? 'bold' : 'semibold'}
        color={contentColor}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    maxWidth: '100%',
  },
  large: { minHeight: 54, borderRadius: radius.button, paddingHorizontal: spacing.md },
  medium: { borderRadius: radius.field, paddingHorizontal: spacing.md },
  pill: { borderRadius: radius.pill, paddingHorizontal: spacing.lg },
  title: { flexShrink: 1 },
});
