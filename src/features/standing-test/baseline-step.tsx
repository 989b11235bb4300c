import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Instruction } from './instruction';
import { NotificationBanner } from './notification-banner';
import { SessionLayout } from './session-layout';
import { useMeasurementForm } from './use-measurement-form';
import { ReadingFields } from '../../components/forms/reading-fields';
import { BASELINE_MINUTE } from '../../domain/standing-test/standing-test-entry';
import type { LyingSession } from '../../domain/standing-test/test-session';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/fields/field-error';
import { Text } from '../../ui/text';

export const BaselineStep = observer(function BaselineStep({
  session,
}: {
  session: LyingSession;
}): ReactNode {
  const { standingTest } = useStores();
  const form = useMeasurementForm(BASELINE_MINUTE, session.baselineDraft, (baseline) =>
    standingTest.startStanding(baseline),
  );
  return (
    <SessionLayout
      footer={
        <>
          <FieldError error={form.saveError} />
          <Button title="Start and stand up" onPress={form.submitForm} />
        </>
      }
    >
      <Instruction
        title="Measure while lying down"
        message="Then start the timer and stand up carefully, next to a bed or chair."
      />
      <Card>
        <ReadingFields form={form} autoFocus />
        <Text variant="caption" color="textSecondary">
          Blood pressure is optional.
        </Text>
      </Card>
      <NotificationBanner />
      <Button
        title="Cancel test"
        variant="plain"
        size="medium"
        onPress={() => standingTest.cancelLying()}
      />
    </SessionLayout>
  );
});
