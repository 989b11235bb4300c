import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { SeriesStyle } from './series-style';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';

const SWATCH_WIDTH = 30;
const SWATCH_HEIGHT = 10;

interface LegendItemProps extends Partial<SeriesStyle> {
  title: string;
}

export function LegendItem({
  title,
  color,
  lineWidth,
  dashPattern,
  marker,
}: LegendItemProps): ReactNode {
  return (
    <View style={styles.row}>
      <View aria-hidden>
        <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
          <Path
            d={`M2,${SWATCH_HEIGHT / 2}H${SWATCH_WIDTH - 2}`}
            stroke={color}
            strokeWidth={lineWidth}
            strokeDasharray={dashPattern}
            strokeLinecap="round"
          />
          {marker && <Circle cx={SWATCH_WIDTH / 2} cy={SWATCH_HEIGHT / 2} {...marker} />}
        </Svg>
      </View>
      <Text variant="caption" weight="semibold" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
