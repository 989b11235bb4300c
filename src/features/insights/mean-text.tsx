import type { ReactNode } from 'react';

import type { ColorName } from '../../ui/colors';
import { Text } from '../../ui/text';

interface Mean {
  meanText: string;
  unitText: string;
}

/** Returns "7.1 of 10" where the screen shows "7.1/10". */
export function formatSpokenMean({ meanText, unitText }: Mean): string {
  return meanText + unitText.replace('/', ' of ');
}

export function MeanText({ meanText, unitText, color }: Mean & { color?: ColorName }): ReactNode {
  return (
    <Text weight="semibold" color={color}>
      {meanText}
      {/* On Android a nested line height replaces the outer one. */}
      <Text variant="caption" color="textSecondary" style={{ lineHeight: undefined }}>
        {unitText}
      </Text>
    </Text>
  );
}
