import type { ReactNode } from 'react';
import { View } from 'react-native';

import { preventUnitWrap } from '../../domain/locale/prevent-wrap';
import { Text } from '../../ui/text';

/** A title above secondary lines, read as one element. Empty lines are left out. */
export function TextBlock({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <View accessible>
      <Text variant="control">{title}</Text>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="secondary" color="textSecondary">
          {preventUnitWrap(line)}
        </Text>
      ))}
    </View>
  );
}
