import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { CheckboxControl, PanelSection, SelectControl } from './controls';
import { APPLE_HEALTH, HEALTH_CONNECT } from '../../src/domain/health/health-provider';
import type { HealthReading } from '../../src/domain/health/health-reading';
import { MS_PER_SECOND } from '../../src/domain/time/duration';
import type { HealthAvailability } from '../../src/services/health-service';
import type { FakeServices } from '../fakes/create-fake-services';
import {
  addHrvSample,
  replaceRestingHeartRate,
  writeWatchHistory,
} from '../sample-data/sample-watch';

const AVAILABILITY_TITLES = {
  available: 'Available',
  updateRequired: 'Needs update',
  unavailable: 'None',
};
const LISTED_READING_COUNT = 8;

function formatReading(reading: HealthReading): string {
  return reading.type === 'heartRate'
    ? `${reading.heartRate} bpm`
    : `${reading.systolic}/${reading.diastolic}`;
}

export const HealthSection = observer(function HealthSection({
  services,
}: {
  services: FakeServices;
}): ReactNode {
  const { state, database } = services.health;
  const writtenReadings = database.value.readings.slice(-LISTED_READING_COUNT);

  /** On a phone these change outside the app, which then returns to the foreground. */
  function changeDeviceState(changes: Partial<typeof state.value>): void {
    state.updateValue(changes);
    services.lifecycle.returnToForeground();
  }

  return (
    <PanelSection title="Health store">
      <SelectControl
        label="Provider"
        options={[APPLE_HEALTH.name, HEALTH_CONNECT.name]}
        value={state.value.providerName}
        onChange={(providerName) => changeDeviceState({ providerName })}
      />
      <SelectControl<HealthAvailability>
        label="Availability"
        options={['available', 'updateRequired', 'unavailable']}
        getTitle={(availability) => AVAILABILITY_TITLES[availability]}
        value={state.value.availability}
        onChange={(availability) => changeDeviceState({ availability })}
      />
      <SelectControl
        label="Response time"
        options={[0, 3000, 25_000]}
        getTitle={(delayMs) => `${delayMs / MS_PER_SECOND} s`}
        value={state.value.readDelayMs}
        onChange={(readDelayMs) => state.updateValue({ readDelayMs })}
      />
      <CheckboxControl
        label="Reading allowed"
        isChecked={state.value.isReadAllowed}
        onChange={(isReadAllowed) => changeDeviceState({ isReadAllowed, isPromptAnswered: true })}
      />
      <CheckboxControl
        label="Writing allowed"
        isChecked={state.value.isWriteAllowed}
        onChange={(isWriteAllowed) => changeDeviceState({ isWriteAllowed, isPromptAnswered: true })}
      />
      <CheckboxControl
        label="HRV reads fail"
        isChecked={state.value.failingTypes.includes('hrv')}
        onChange={(isFailing) => state.updateValue({ failingTypes: isFailing ? ['hrv'] : [] })}
      />
      <CheckboxControl
        label="Writes fail"
        isChecked={state.value.isWriteFailing}
        onChange={(isWriteFailing) => state.updateValue({ isWriteFailing })}
      />
      <div className="button-row">
        <button onClick={() => addHrvSample(services)}>Add HRV sample</button>
        <button onClick={() => writeWatchHistory(services)}>Add watch history</button>
        <button onClick={() => replaceRestingHeartRate(services)}>
          Replace resting heart rate
        </button>
      </div>
      <p>Written by the app: {writtenReadings.map(formatReading).join(', ') || 'nothing'}</p>
    </PanelSection>
  );
});
