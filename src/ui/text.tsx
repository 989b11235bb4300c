import type { ReactNode, Ref } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextInstance,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from './colors';
import { useTheme } from './theme';
import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  isTabular?: boolean;
  ref?: Ref<TextInstance>;
}

export function getFontStyle(
  variant: TextVariant,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
): TextStyle {
  return { fontFamily: FONT_FAMILIES[weight], fontSize: TEXT_VARIANTS[variant].fontSize };
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { lineHeight, maxScale } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        getFontStyle(variant, weight),
        { lineHeight, color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
