import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { spacing } from './tokens';

interface CardTitleProps {
  icon: IconComponent;
  title: string;
  color?: ColorName;
  isCompact?: boolean;
}

export function CardTitle({ icon, title, color = 'text', isCompact }: CardTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color} size={isCompact ? 16 : 19} />
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={color}
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  title: { flexShrink: 1 },
});
