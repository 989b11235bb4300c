import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { PanelSection, SelectControl } from './controls';
import type { Locale } from '../../src/domain/locale/locale';
import type { FakeServices } from '../fakes/create-fake-services';
import { GERMAN_LOCALE, UK_LOCALE, US_LOCALE } from '../fakes/fake-locale-service';
import { displayState } from '../preview/phone-display';

function changeTextScale(textScale: number): void {
  displayState.updateValue({ textScale });
  location.reload();
}

export const DisplaySection = observer(function DisplaySection({
  services,
}: {
  services: FakeServices;
}): ReactNode {
  function changeLocale(locale: Locale): void {
    services.locale.state.updateValue(locale);
    services.lifecycle.returnToForeground();
  }

  return (
    <PanelSection title="Display">
      <SelectControl
        label="Text scale"
        options={[1, 1.25, 1.5, 2]}
        getTitle={(scale) => `${scale * 100}%`}
        value={displayState.value.textScale}
        onChange={changeTextScale}
      />
      <SelectControl
        label="Locale"
        options={[US_LOCALE, UK_LOCALE, GERMAN_LOCALE]}
        getTitle={(locale) => locale.languageTag}
        value={services.locale.getLocale()}
        onChange={changeLocale}
      />
    </PanelSection>
  );
});
