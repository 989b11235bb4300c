import { useCallback } from 'react';

import { useStores } from '../../stores/store-context';

/** Returns a stable function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { dialogs } = useStores().services;
  return useCallback(
    () =>
      dialogs.requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }),
    [dialogs],
  );
}
