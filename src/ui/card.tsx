import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { IsOnSurfaceContext } from './surface-context';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <IsOnSurfaceContext value>
      <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />
    </IsOnSurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    gap: spacing.md,
  },
});
