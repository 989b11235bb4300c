import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sun from 'lucide-react-native/icons/sun';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SymptomRatingsProps } from './symptom-ratings-card';
import type { SymptomRating } from '../../domain/check-in/check-in-entry';
import { mergeRatings } from '../../domain/check-in/symptom-ratings';
import { formatCount } from '../../domain/locale/format-number';
import type { LocalDate } from '../../domain/time/local-date';
import { useStores } from '../../stores/store-context';
import { announceMessage } from '../../ui/announce-message';
import { Button } from '../../ui/button';
import { ChipRow } from '../../ui/chip-row';
import { spacing } from '../../ui/tokens';

/** Buttons that rate every listed symptom in one tap. */
export const RatingShortcuts = observer(function RatingShortcuts({
  date,
  symptoms,
  ratings,
  onChange,
}: SymptomRatingsProps & { date: LocalDate }): ReactNode {
  const { checkIns, feedback } = useStores();
  const symptomIds = symptoms.map(({ id }) => id);
  const previousRatings = checkIns.listPreviousRatings(date, symptomIds);

  function applyRatings(updatedRatings: readonly SymptomRating[]): void {
    onChange(mergeRatings(ratings, updatedRatings));
    feedback.playHaptic('selection');
    announceMessage(`${formatCount(updatedRatings.length, 'symptom')} rated`);
  }

  return (
    <ChipRow>
      {previousRatings.length > 0 && (
        <Button
          title="Same as last time"
          icon={RotateCcw}
          variant="tinted"
          size="pill"
          onPress={() => applyRatings(previousRatings)}
          style={styles.button}
        />
      )}
      <Button
        title="No symptoms"
        icon={Sun}
        variant="tinted"
        size="pill"
        onPress={() => applyRatings(symptomIds.map((symptomId) => ({ symptomId, severity: 0 })))}
        style={styles.button}
      />
    </ChipRow>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
