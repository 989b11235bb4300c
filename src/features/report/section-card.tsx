import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import type { IconAppearance } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface SectionCardProps extends PropsWithChildren<IconAppearance> {
  title: string;
  footnote?: string;
}

export function SectionCard({
  title,
  icon,
  tone,
  footnote,
  children,
}: SectionCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <Icon icon={icon} color={tone} />
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
