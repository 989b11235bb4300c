import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Card } from './card';
import type { Tone } from './colors';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { useIsStackedLayout } from './use-is-stacked-layout';

interface BannerProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  action?: { title: string; onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'salt', action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  return (
    <Card style={{ backgroundColor: colors[`${tone}Tint`] }}>
      <View style={[styles.content, !isStacked && styles.row]}>
        <Icon icon={icon} color={tone} size={22} />
        <View accessible style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="surface" size="medium" tone={tone} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  row: { flexDirection: 'row' },
  texts: { flexShrink: 1, gap: spacing.xxs },
});
