import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimerRing } from './timer-ring';
import {
  LAST_READING_MINUTE,
  READING_MINUTES,
  TEST_DURATION_SECONDS,
} from '../../domain/standing-test/standing-test-entry';
import { formatTimerSeconds } from '../../domain/standing-test/standing-test-labels';
import { useStores } from '../../stores/store-context';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

const MARKER_FRACTIONS = READING_MINUTES.slice(0, -1).map((minute) => minute / LAST_READING_MINUTE);

export const StandingTimer = observer(function StandingTimer(): ReactNode {
  const { elapsedSeconds, secondsUntilNextPrompt } = useStores().standingTest;
  return (
    <TimerRing
      title="Standing for"
      timeText={formatTimerSeconds(elapsedSeconds)}
      caption={`Next reading in ${formatTimerSeconds(secondsUntilNextPrompt)}`}
      fraction={elapsedSeconds / TEST_DURATION_SECONDS}
      markerFractions={MARKER_FRACTIONS}
    />
  );
});

/** A heading with the timer, for a form that must fit above the keyboard. */
export const CompactStandingTimer = observer(function CompactStandingTimer({
  title,
}: {
  title: string;
}): ReactNode {
  const { elapsedSeconds } = useStores().standingTest;
  const timeText = formatTimerSeconds(elapsedSeconds);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text role="heading" variant="sheetTitle" style={styles.title}>
          {title}
        </Text>
        <View accessible role="timer" aria-label={`Standing for ${timeText}`}>
          <Text variant="sheetTitle" color="accent" isTabular>
            {timeText}
          </Text>
        </View>
      </View>
      <ProgressBar
        fraction={elapsedSeconds / TEST_DURATION_SECONDS}
        color="accent"
        trackColor="accentTint"
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
