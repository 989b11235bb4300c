import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import type { Tone } from './colors';
import type { IconComponent } from './icon';
import { PulseIllustration } from './pulse-illustration';
import { Text } from './text';
import { spacing } from './tokens';

export interface EmptyStateProps {
  title: string;
  message: string;
  /** Defaults to the pulse motif. */
  icon?: IconComponent;
  tone?: Tone;
  action?: { title: string; onPress: () => void };
}

export function EmptyState({ title, message, icon, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <PulseIllustration width={188} icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant="section" isCentered>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button variant="tinted" size="pill" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { gap: spacing.xs, width: '100%', maxWidth: 300 },
});
