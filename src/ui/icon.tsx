import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from './colors';
import { useTheme } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

// Memoized, because a form re-renders on each change and an SVG is its most expensive part.
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
