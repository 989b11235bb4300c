import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

const RING_SIZE = 264;
const STROKE_WIDTH = 14;
const CENTER = RING_SIZE / 2;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MARKER_RADIUS = 3.5;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

// The ring does not grow with the text.
const MAX_TEXT_SCALE = 1.3;

interface TimerRingProps {
  title: string;
  timeText: string;
  caption: string;
  /** Values above 1 draw a full ring. */
  fraction: number;
  markerFractions?: readonly number[];
}

function Ring({
  fraction,
  markerFractions = [],
}: Pick<TimerRingProps, 'fraction' | 'markerFractions'>): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...RING_PROPS} stroke={colors.divider} />
        <Circle
          {...RING_PROPS}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[Math.min(fraction, 1) * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
        {markerFractions.map((markerFraction) => (
          <Circle
            key={markerFraction}
            cx={CENTER + RADIUS * Math.sin(2 * Math.PI * markerFraction)}
            cy={CENTER - RADIUS * Math.cos(2 * Math.PI * markerFraction)}
            r={MARKER_RADIUS}
            fill={markerFraction <= fraction ? colors.onAccent : colors.textSecondary}
          />
        ))}
      </Svg>
    </View>
  );
}

/** Under large text, a bar replaces the ring. */
export function TimerRing({ title, timeText, caption, ...ringProps }: TimerRingProps): ReactNode {
  const isStacked = useIsStackedLayout();
  const textProps = isStacked
    ? {}
    : { maxFontSizeMultiplier: MAX_TEXT_SCALE, style: styles.ringText };
  return (
    <View
      accessible
      role="timer"
      aria-label={`${title} ${timeText}. ${caption}`}
      style={isStacked ? styles.stackedContainer : styles.ringContainer}
    >
      {!isStacked && <Ring {...ringProps} />}
      <Text color="textSecondary" isCentered {...textProps}>
        {title}
      </Text>
      <Text variant="timer" isCentered isTabular>
        {timeText}
      </Text>
      {isStacked && (
        <ProgressBar
          fraction={ringProps.fraction}
          color="accent"
          trackColor="divider"
          height={STROKE_WIDTH}
        />
      )}
      <Text weight="semibold" color="accent" isCentered isTabular {...textProps}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stackedContainer: { gap: spacing.sm },
  ringContainer: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xl,
  },
  ringText: { maxWidth: 180 },
});
