import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { SystemDialog } from './system-dialog';
import type { FakeDialogService } from '../fakes/fake-dialog-service';

export const ConfirmationDialog = observer(function ConfirmationDialog({
  dialogs,
}: {
  dialogs: FakeDialogService;
}): ReactNode {
  const { request } = dialogs.state.value;
  if (!request) return null;
  const buttons = [request.cancelLabel, request.confirmLabel].map((label) => ({
    label,
    isDestructive: label === request.confirmLabel,
    onClick: (): void => dialogs.pressButton(label),
  }));
  return (
    <SystemDialog title={request.title} buttons={buttons}>
      {request.message}
    </SystemDialog>
  );
});
