import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Instruction } from './instruction';
import { NotificationBanner } from './notification-banner';
import { SessionLayout } from './session-layout';
import { TimerRing } from './timer-ring';
import { formatTimerSeconds } from '../../domain/standing-test/standing-test-labels';
import { REST_DURATION_SECONDS } from '../../domain/standing-test/test-session';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';

export const RestStep = observer(function RestStep(): ReactNode {
  const { standingTest, feedback } = useStores();
  return (
    <SessionLayout
      footer={
        <Columns>
          <Button
            title="Cancel test"
            variant="surface"
            onPress={() => standingTest.cancelLying()}
          />
          <Button
            title="Skip rest"
            variant="tinted"
            onPress={() => feedback.attemptWrite(() => standingTest.skipRest())}
          />
        </Columns>
      }
    >
      <TimerRing
        title="Rest for"
        timeText={formatTimerSeconds(standingTest.secondsUntilNextPrompt)}
        caption="Lying reading is next"
        fraction={standingTest.elapsedSeconds / REST_DURATION_SECONDS}
      />
      <Instruction
        title="Lie flat and rest"
        message="You can close your eyes. Your phone vibrates when it’s time."
      />
      <NotificationBanner />
    </SessionLayout>
  );
});
