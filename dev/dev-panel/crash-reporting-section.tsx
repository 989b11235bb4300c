import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { CheckboxControl, PanelSection } from './controls';
import type { FakeServices } from '../fakes/create-fake-services';

export const CrashReportingSection = observer(function CrashReportingSection({
  services,
}: {
  services: FakeServices;
}): ReactNode {
  const { state } = services.crashReporter;
  return (
    <PanelSection title="Crash reporting">
      <CheckboxControl
        label="Build has Firebase credentials"
        isChecked={state.value.isAvailable}
        onChange={(isAvailable) => state.updateValue({ isAvailable })}
      />
    </PanelSection>
  );
});
