import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { PanelSection, SelectControl } from './controls';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time/duration';
import type { FakeServices } from '../fakes/create-fake-services';
import { useClockTime } from '../system-ui/use-clock-time';

const CLOCK_STEPS = [
  { title: '+1 min', durationMs: MS_PER_MINUTE },
  { title: '+5 min', durationMs: 5 * MS_PER_MINUTE },
  { title: '+1 hour', durationMs: MS_PER_HOUR },
  { title: '+1 day', durationMs: MS_PER_DAY },
];

const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

export const ClockSection = observer(function ClockSection({
  services,
}: {
  services: FakeServices;
}): ReactNode {
  const { clock, lifecycle } = services;

  function advanceClock(durationMs: number): void {
    clock.advanceTime(durationMs);
    lifecycle.returnToForeground();
  }

  function changeTimeZone(timeZone: string): void {
    clock.setTimeZone(timeZone);
    lifecycle.returnToForeground();
  }

  return (
    <PanelSection title="Clock">
      <p>{useClockTime(clock).replace('T', ' ')}</p>
      <div className="button-row">
        {CLOCK_STEPS.map(({ title, durationMs }) => (
          <button key={title} onClick={() => advanceClock(durationMs)}>
            {title}
          </button>
        ))}
      </div>
      <SelectControl
        label="Time zone"
        options={[...new Set([...TIME_ZONES, clock.getTimeZone()])]}
        value={clock.getTimeZone()}
        onChange={changeTimeZone}
      />
    </PanelSection>
  );
});
