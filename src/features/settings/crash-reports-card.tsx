import Bug from 'lucide-react-native/icons/bug';
import { useState, type ReactNode } from 'react';

import { useStores } from '../../stores/store-context';
import { Footnote } from '../../ui/footnote';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { Switch } from '../../ui/switch';

export function CrashReportsCard(): ReactNode {
  const { services, feedback } = useStores();
  const { crashReporter } = services;
  const [isEnabled, setIsEnabled] = useState(() => crashReporter.isCollectionEnabled());

  function changeConsent(isOn: boolean): void {
    setIsEnabled(isOn);
    crashReporter.setCollectionEnabled(isOn).catch((error: unknown) => {
      setIsEnabled(!isOn);
      feedback.showError(error, 'Couldn’t change this setting. Please try again.');
    });
  }

  if (!crashReporter.isAvailable()) {
    return (
      <ListCard>
        <InfoRow
          icon={Bug}
          tone="note"
          title="No crash reports"
          subtitle="This version of the app can’t send any."
        />
      </ListCard>
    );
  }
  return (
    <>
      <ListCard>
        <InfoRow
          icon={Bug}
          tone="note"
          title="Send crash reports"
          accessory={
            <Switch label="Send crash reports" isOn={isEnabled} onChange={changeConsent} />
          }
        />
      </ListCard>
      <Footnote text="Off unless you turn it on. A report goes to Google’s Firebase Crashlytics with the type of error, where in the code it happened, your phone’s model and system details, and a random ID. It never holds anything that you logged. A change applies fully the next time the app starts." />
    </>
  );
}
