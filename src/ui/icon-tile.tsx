import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from './colors';
import { Icon, type IconComponent } from './icon';
import { useTheme } from './theme';
import { radius } from './tokens';

export interface IconAppearance {
  icon: IconComponent;
  tone: Tone;
}

export function IconTile({
  icon,
  tone,
  isLarge,
}: IconAppearance & { isLarge?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon icon={icon} color={tone} size={isLarge ? 24 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeTile: { width: 52, height: 48, borderRadius: radius.button },
});
