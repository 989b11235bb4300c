import { Fragment, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { buildStandingTestChart } from '../../domain/standing-test/standing-test-chart';
import {
  BASELINE_MINUTE,
  type ReadingMinute,
  type TestMeasurements,
} from '../../domain/standing-test/standing-test-entry';
import { formatMinuteLabel } from '../../domain/standing-test/standing-test-labels';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { FONT_FAMILIES } from '../../ui/typography';

const CHART_HEIGHT = 168;

interface HeartRateChartProps {
  test: TestMeasurements;
  peakMinute: ReadingMinute;
}

export function HeartRateChart({ test, peakMinute }: HeartRateChartProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const { points, linePath, gapPath, areaPath, baseline, ticks } = buildStandingTestChart(test, {
    width,
    height: CHART_HEIGHT,
  });
  const pointLabels = points.map(
    (point) => `${formatMinuteLabel(point.minute)} ${point.heartRate}`,
  );
  const lineProps = { fill: 'none', stroke: colors.vitals, strokeWidth: 3 };
  const axisTextProps = {
    fill: colors.textSecondary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 12,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Heart rate in bpm: ${pointLabels.join(', ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.vitals} stopOpacity={0.22} />
            <Stop offset="1" stopColor={colors.vitals} stopOpacity={0.03} />
          </LinearGradient>
        </Defs>
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        <Line
          x1={baseline.startX}
          x2={baseline.endX}
          y1={baseline.y}
          y2={baseline.y}
          stroke={colors.outline}
          strokeDasharray={[4, 4]}
        />
        <Text {...axisTextProps} x={baseline.endX} y={baseline.labelY} textAnchor="end">
          {baseline.label}
        </Text>
        <Path {...lineProps} d={linePath} />
        <Path {...lineProps} d={gapPath} strokeDasharray={[3, 6]} />
        {points.map(({ minute, heartRate, x, y, labelX, labelY }) => (
          <Fragment key={minute}>
            <Circle
              cx={x}
              cy={y}
              r={5}
              fill={minute === peakMinute ? colors.vitals : colors.surface}
              stroke={colors.vitals}
              strokeWidth={2.5}
            />
            {minute !== BASELINE_MINUTE && (
              <Text
                x={labelX}
                y={labelY}
                fill={colors.text}
                fontFamily={FONT_FAMILIES.bold}
                fontSize={14}
                textAnchor="middle"
              >
                {heartRate}
              </Text>
            )}
          </Fragment>
        ))}
        {ticks.map(({ x, y, label }) => (
          <Text key={label} {...axisTextProps} x={x} y={y} textAnchor="middle">
            {label}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginTop: spacing.xs },
});
