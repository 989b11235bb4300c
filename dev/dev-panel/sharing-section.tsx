import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { CheckboxControl, PanelSection } from './controls';
import type { FakeFileSharingService } from '../fakes/fake-file-sharing-service';

export const SharingSection = observer(function SharingSection({
  fileSharing: { state },
}: {
  fileSharing: FakeFileSharingService;
}): ReactNode {
  return (
    <PanelSection title="Sharing">
      <CheckboxControl
        label="Exporting a file fails"
        isChecked={state.value.isWriteFailing}
        onChange={(isWriteFailing) => state.updateValue({ isWriteFailing })}
      />
    </PanelSection>
  );
});
