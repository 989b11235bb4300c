import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';

import { StopReasonField } from './stop-reason-field';
import type { StandingTestEntry, StopReason } from '../../domain/standing-test/standing-test-entry';
import { useStores } from '../../stores/store-context';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';

/** Shown above the result of a test that has just been stopped or has just timed out. */
export function StoppedCard({ entry }: { entry: StandingTestEntry }): ReactNode {
  const { entryActions, feedback } = useStores();

  function saveStopReason(stopReason: StopReason | undefined): void {
    feedback.attemptWrite(() => entryActions.updateEntry(entry, { ...entry, stopReason }));
  }

  return (
    <>
      <Banner
        icon={Armchair}
        tone="accent"
        title="Your test is saved"
        message="Sit or lie down until you feel steady."
      />
      <Card>
        <StopReasonField
          title="Why did you stop?"
          stopReason={entry.stopReason}
          onChange={saveStopReason}
        />
      </Card>
    </>
  );
}
