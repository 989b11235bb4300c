import { screen } from '@testing-library/react-native';

import { writeSampleJournal } from '../../../dev/sample-data/write-sample-journal';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { advanceClock } from '../../../tests/support/settle-app';
import { listAnnouncements, openTab, pressButton } from '../../../tests/support/user-actions';
import { MS_PER_MINUTE } from '../../domain/time/duration';

const DRINK = createEntryFixture('intake', { fluidMl: 500 });

function renderAt2350() {
  return renderApp({
    entries: [DRINK],
    arrange: (_stores, { clock }) => clock.setTime('2027-01-09T23:50:00-08:00'),
  });
}

test('adds a drink in one tap', async () => {
  await renderApp({ entries: [DRINK] });

  await pressButton('250 ml, add fluid');

  expect(screen.getByRole('button', { name: /^Fluid, 750 ml/ })).toBeOnTheScreen();
});

test('removes a one-tap amount on undo', async () => {
  await renderApp();
  await pressButton(/^500 mg, add salt/);

  await pressButton('Undo');

  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
});

test('offers to change a target that is set', async () => {
  await renderApp({ arrange: ({ settings }) => settings.updateSettings({ fluidTargetMl: 3000 }) });

  expect(
    screen.getByRole('button', { name: 'Fluid, 0 / 3000 ml, Change target' }),
  ).toBeOnTheScreen();
});

test('does not re-render an unrelated card after a save', async () => {
  const app = await renderApp({ entries: [createEntryFixture('symptom')] });
  // A symptom card looks up its name on each render.
  const nameSpy = jest.spyOn(app.stores.formatContext, 'getSymptomName');

  await pressButton('250 ml, add fluid');

  expect(app.stores.formatContext.getSymptomName).toBe(nameSpy);
  expect(nameSpy).not.toHaveBeenCalled();
});

test('announces the toast', async () => {
  await renderApp();

  await pressButton('250 ml, add fluid');

  expect(listAnnouncements()).toEqual(['250 ml saved. Undo is available.']);
});

test('shows a failed one-tap save', async () => {
  const app = await renderApp();
  app.services.keyValueStore.failWritesAfter(0);

  await pressButton('250 ml, add fluid');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('starts a new total after a night in the background', async () => {
  const app = await renderAt2350();
  await app.resumeApp(430 * MS_PER_MINUTE);

  await pressButton('250 ml, add fluid');

  expect(screen.getByRole('button', { name: /^Fluid, 250 ml/ })).toBeOnTheScreen();
});

test('rolls over at midnight in the foreground', async () => {
  await renderAt2350();

  await advanceClock(10 * MS_PER_MINUTE);

  expect(screen.getByText('Sunday, January 10')).toBeOnTheScreen();
});

test('reads the same number of partitions at launch whatever the age of the journal', async () => {
  async function countPartitionReads(dayCount) {
    const app = await renderApp({
      arrange: (_stores, services) => writeSampleJournal(services, dayCount),
    });
    const readSpy = jest.spyOn(app.services.keyValueStore, 'getString');
    await app.restartApp();
    await screen.unmount();
    return readSpy.mock.calls.filter(([key]) => key.startsWith('entries/')).length;
  }

  expect(await countPartitionReads(400)).toBe(await countPartitionReads(100));
});

describe('when the stored value of today is invalid JSON', () => {
  function renderWithCorruptDay() {
    return renderApp({
      entries: [createEntryFixture('symptom', { occurredAt: '2027-01-08T08:00:00-08:00' })],
      arrange: (_stores, { keyValueStore }) =>
        keyValueStore.setString('entries/2027-01-09', '[{"id'),
    });
  }

  test('tells the user', async () => {
    await renderWithCorruptDay();

    expect(screen.getByText('Some saved data couldn’t be read')).toBeOnTheScreen();
  });

  test('loads the other days', async () => {
    await renderWithCorruptDay();

    await openTab('History');

    expect(screen.getByText('Dizziness 6/10')).toBeOnTheScreen();
  });

  test('saves an entry and preserves the raw value', async () => {
    const app = await renderWithCorruptDay();

    await pressButton('250 ml, add fluid');

    expect(screen.getByText('1 entry')).toBeOnTheScreen();
    expect([...app.services.keyValueStore.values]).toContainEqual([
      expect.stringMatching(/^corrupt\/entries\/2027-01-09\//),
      '[{"id',
    ]);
  });

  test('does not repeat an acknowledged message after a restart', async () => {
    const app = await renderWithCorruptDay();
    await pressButton('OK');

    await app.restartApp();

    expect(screen.queryByText('Some saved data couldn’t be read')).toBeNull();
  });
});
