import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { PanelSection } from './controls';
import type { FakeServices } from '../fakes/create-fake-services';

export const StandingTestSection = observer(function StandingTestSection({
  services: { keepAwake, speech },
}: {
  services: FakeServices;
}): ReactNode {
  return (
    <PanelSection title="Standing test">
      <p>Screen kept awake: {keepAwake.state.value.isActive ? 'yes' : 'no'}</p>
      <p>Speech: {speech.state.value.currentText ?? 'none'}</p>
    </PanelSection>
  );
});
