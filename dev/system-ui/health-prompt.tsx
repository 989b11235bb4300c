import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { SystemDialog } from './system-dialog';
import type { FakeHealthService } from '../fakes/fake-health-service';

export const HealthPrompt = observer(function HealthPrompt({
  health,
}: {
  health: FakeHealthService;
}): ReactNode {
  if (!health.promptState.value.isOpen) return null;
  const buttons = [
    { label: 'Don’t allow', onClick: (): void => health.answerPrompt(false) },
    { label: 'Allow', onClick: (): void => health.answerPrompt(true) },
  ];
  return (
    <SystemDialog title={`${health.provider.name} access`} buttons={buttons}>
      This app would like to read and update your health data.
    </SystemDialog>
  );
});
