import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';

export function LoadingIndicator({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="secondary" color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
});
