import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Tone } from './colors';
import { Icon, type IconComponent } from './icon';
import { PULSE_MOTIF } from './pulse-motif';
import { useTheme } from './theme';

interface PulseIllustrationProps {
  width: number;
  /** Replaces the pulse line. */
  icon?: IconComponent;
  tone?: Tone;
}

/** The pulse-and-sun motif of the app icon. */
export function PulseIllustration({
  width,
  icon,
  tone = 'accent',
}: PulseIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const height = (width * PULSE_MOTIF.height) / PULSE_MOTIF.width;
  return (
    <View aria-hidden style={styles.centered}>
      <Svg width={width} height={height} viewBox={`0 0 ${PULSE_MOTIF.width} ${PULSE_MOTIF.height}`}>
        <Circle {...PULSE_MOTIF.outerRing} fill={colors[`${tone}Tint`]} opacity={0.55} />
        <Circle {...PULSE_MOTIF.innerRing} fill={colors[`${tone}Tint`]} />
        <Circle {...PULSE_MOTIF.sun} fill={colors.sun} />
        {!icon && (
          <Path
            d={PULSE_MOTIF.path}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={5.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {icon && (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Icon icon={icon} color={tone} size={height * 0.36} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
