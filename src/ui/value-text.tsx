import type { ReactNode } from 'react';

import type { ColorName } from './colors';
import { Text } from './text';
import { TEXT_VARIANTS, type TextVariant } from './typography';

interface ValueTextProps {
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A prominent number followed by a small unit. */
export function ValueText({ value, unit, variant = 'value', color }: ValueTextProps): ReactNode {
  return (
    <Text variant={variant} color={color}>
      {value}
      {Boolean(unit) && (
        // On Android a nested line height replaces the outer one and would clip the number.
        // iOS scales the inherited line height by the nested multiplier, so the limits must match.
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
          style={{ lineHeight: undefined }}
        >
          {value !== '' && ' '}
          {unit}
        </Text>
      )}
    </Text>
  );
}
