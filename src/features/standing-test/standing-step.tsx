import { observer } from 'mobx-react-lite';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Instruction } from './instruction';
import { ReadingCard } from './reading-card';
import { ReadingProgress } from './reading-progress';
import { SessionLayout } from './session-layout';
import { StandingTimer } from './standing-timer';
import type { FormStatus } from '../../components/forms/use-form';
import type { MeasurementMinute } from '../../domain/standing-test/standing-test-entry';
import { findMeasurement } from '../../domain/standing-test/test-measurements';
import { SAFETY_ADVICE_TEXT } from '../../domain/standing-test/test-prompts';
import type { StandingSession } from '../../domain/standing-test/test-session';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { ScrollTarget } from '../../ui/scroll-target';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface ReadingButtonsProps {
  minute: MeasurementMinute;
  isCorrection: boolean;
  onSave: () => void;
}

function ReadingButtons({ minute, isCorrection, onSave }: ReadingButtonsProps): ReactNode {
  const { standingTest, feedback } = useStores();

  function closeForm(): void {
    if (isCorrection) standingTest.discardDraft(minute);
    else feedback.attemptWrite(() => standingTest.skipReading(minute));
  }

  return (
    <View style={styles.readingButtons}>
      <Button
        title={isCorrection ? 'Cancel' : 'Skip'}
        variant="tinted"
        onPress={closeForm}
        style={styles.closeButton}
      />
      <Button title="Save" label="Save reading" onPress={onSave} style={styles.saveButton} />
    </View>
  );
}

/** Only the content changes with each prompt, so a prompt never interrupts a press on Stop. */
export const StandingStep = observer(function StandingStep({
  session,
}: {
  session: StandingSession;
}): ReactNode {
  const { standingTest, reminderScheduler, feedback } = useStores();
  const formRef = useRef<FormStatus>(null);
  const draft = session.drafts.at(-1);
  const formMinute = draft?.minute ?? standingTest.dueMinute;
  const hasBackgroundPrompts =
    !reminderScheduler.isPermissionNeeded && reminderScheduler.hasExactAlarmPermission;
  return (
    <SessionLayout
      footer={
        <>
          {formMinute !== undefined && (
            <ReadingButtons
              minute={formMinute}
              isCorrection={findMeasurement(session.measurements, formMinute) !== undefined}
              onSave={() => formRef.current?.submitForm()}
            />
          )}
          <Button
            title="Stop and sit down"
            variant="tinted"
            tone="danger"
            onPress={() => feedback.attemptWrite(() => standingTest.stopTest())}
            style={styles.stopButton}
          />
        </>
      }
    >
      <ScrollTarget key={formMinute} isRevealedOnMount style={styles.content}>
        {formMinute === undefined ? (
          <>
            <StandingTimer />
            <Instruction
              title="Stay still and relaxed"
              message={`${SAFETY_ADVICE_TEXT}\nYour readings are already saved.`}
            />
          </>
        ) : (
          <ReadingCard minute={formMinute} draftValues={draft?.values} formRef={formRef} />
        )}
      </ScrollTarget>
      <ReadingProgress session={session} />
      <Text variant="caption" color="textSecondary" isCentered>
        {formMinute === undefined ? 'Tap a reading to correct it.' : SAFETY_ADVICE_TEXT}
        {!hasBackgroundPrompts && '\nKeep the app open to get each prompt.'}
      </Text>
    </SessionLayout>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  readingButtons: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  closeButton: { flexGrow: 1 },
  saveButton: { flexGrow: 3 },
  stopButton: { minHeight: 64 },
});
