import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ConfirmationDialog } from './confirmation-dialog';
import { FilePickerDialog } from './file-picker-dialog';
import { HealthPrompt } from './health-prompt';
import { NotificationBanner } from './notification-banner';
import { NotificationPrompt } from './notification-prompt';
import { ShareSheet } from './share-sheet';
import { SystemDialog } from './system-dialog';
import { useClockTime } from './use-clock-time';
import { getLocalTime } from '../../src/domain/time/zoned-timestamp';
import type { Clock } from '../../src/services/clock';
import type { FakeServices } from '../fakes/create-fake-services';
import { hasSystemBars } from '../preview/phone-display';

function SystemBars({ clock }: { clock: Clock }): ReactNode {
  return (
    <div aria-hidden>
      <div className="status-bar">{getLocalTime(useClockTime(clock))}</div>
      <div className="home-indicator" />
    </div>
  );
}

/** Draws what the operating system would show above the app. */
export const SystemLayer = observer(function SystemLayer({
  services,
}: {
  services: FakeServices;
}): ReactNode {
  const { appearance, lifecycle } = services;
  const { theme } = appearance.state.value;
  return (
    <div
      className="system-layer"
      style={{ colorScheme: theme === 'system' ? undefined : theme, color: 'var(--text)' }}
    >
      {hasSystemBars() && <SystemBars clock={services.clock} />}
      <ShareSheet fileSharing={services.fileSharing} />
      <FilePickerDialog services={services} />
      <ConfirmationDialog dialogs={services.dialogs} />
      <HealthPrompt health={services.health} />
      <NotificationPrompt notifications={services.notifications} />
      <NotificationBanner notifications={services.notifications} />
      {lifecycle.state.value.isSystemSettingsOpen && (
        <SystemDialog
          title="Phone settings"
          buttons={[{ label: 'Back to the app', onClick: () => lifecycle.returnToForeground() }]}
        >
          A phone opens its settings here. In the preview, change permissions in the dev panel.
        </SystemDialog>
      )}
    </div>
  );
});
