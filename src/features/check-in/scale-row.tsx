import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listScaleOptions, type CheckInScale } from '../../domain/check-in/check-in-scales';
import type { Tone } from '../../ui/colors';
import { FieldLabel } from '../../ui/fields/field-label';
import { NumberGrid } from '../../ui/number-grid';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

// Fits the longest value label at 100% text, so that selecting a value does not wrap the line.
const MIN_CAPTION_WIDTH = 72;

interface ScaleRowProps {
  title: string;
  scale: CheckInScale;
  tone?: Tone;
  value: number | undefined;
  /** Receives undefined when the selected option is pressed again. */
  onChange: (value: number | undefined) => void;
}

export function ScaleRow({
  title,
  scale,
  tone = 'accent',
  value,
  onChange,
}: ScaleRowProps): ReactNode {
  const [initialValue] = useState(value);
  const { fontScale } = useWindowDimensions();
  const captionStyle = useIsStackedLayout()
    ? styles.stackedCaption
    : [styles.inlineCaption, { minWidth: MIN_CAPTION_WIDTH * fontScale }];
  const hasValue = value !== undefined;
  return (
    <View style={styles.row}>
      <FieldLabel
        title={title}
        accessory={
          <Text
            variant="caption"
            weight={hasValue ? 'semibold' : 'regular'}
            color={hasValue ? tone : 'textSecondary'}
            style={captionStyle}
          >
            {hasValue ? scale.getLabel(value) : scale.hint}
          </Text>
        }
      />
      <NumberGrid
        label={title}
        options={listScaleOptions(scale, [initialValue, value])}
        value={value}
        tone={tone}
        getOptionLabel={(option) => `${scale.formatValue(option)}, ${title}`}
        onSelect={(option) => onChange(option === value ? undefined : option)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  inlineCaption: { flexGrow: 1, textAlign: 'right' },
  stackedCaption: { width: '100%' },
});
