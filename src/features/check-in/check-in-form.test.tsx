import { screen } from '@testing-library/react-native';

import {
  createCheckInFixture,
  createRatings,
  createSymptomFixture,
  YESTERDAY,
} from '../../../tests/support/check-in-fixtures';
import { TODAY } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import {
  fillField,
  pressButton,
  selectRadio,
  setSwitch,
  toggleCheckbox,
} from '../../../tests/support/user-actions';

const renderCheckIn = (options = {}) => renderApp({ url: '/check-in', ...options });
const getStoredCheckIn = (app) => app.stores.checkIns.findCheckIn(TODAY);

describe('a new check-in', () => {
  test('stores a rating of 0 and omits the untouched rows', async () => {
    const app = await renderCheckIn();
    await selectRadio('0 of 10, Headache');

    await pressButton('Save');

    expect(getStoredCheckIn(app).symptomRatings).toEqual(createRatings({ Headache: 0 }));
  });

  test('clears a rating on a second press', async () => {
    await renderCheckIn();
    await selectRadio('4 of 10, Fatigue');

    await selectRadio('4 of 10, Fatigue');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('offers no copy of ratings before the first check-in', async () => {
    await renderCheckIn();

    expect(screen.queryByRole('button', { name: 'Same as last time' })).toBeNull();
  });

  test('copies the previous ratings without the previous pacing', async () => {
    const previousCheckIn = createCheckInFixture(YESTERDAY, { Fatigue: 7 }, { mentalEffort: 3 });
    await renderCheckIn({ entries: [previousCheckIn] });

    await pressButton('Same as last time');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('7 of 10, Fatigue');
  });

  test('stores every pacing field', async () => {
    const app = await renderCheckIn();
    await setSwitch('I’m in a crash', true);
    await selectRadio('3 of 3, Physical effort');
    await selectRadio('2 of 3, Mental effort');
    await selectRadio('0 of 3, Emotional effort');
    await selectRadio('1 of 3, Sleep quality');
    await selectRadio('4 hours, Hours upright');
    await toggleCheckbox('Heat');

    await pressButton('Save');

    expect(getStoredCheckIn(app)).toMatchObject({
      hasPostExertionalMalaise: true,
      physicalEffort: 3,
      mentalEffort: 2,
      emotionalEffort: 0,
      sleepQuality: 1,
      uprightHours: 4,
      triggerTags: ['Heat'],
    });
  });

  test('shows an error when no question is answered', async () => {
    await renderCheckIn();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to save yet/);
  });

  test('keeps the answers when the write fails', async () => {
    const app = await renderCheckIn();
    await selectRadio('6 of 10, Dizziness');
    app.services.keyValueStore.failWritesAfter(0);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByRole('radio', { name: '6 of 10, Dizziness' })).toBeChecked();
  });

  test('adds a row for a symptom that is created on the screen', async () => {
    await renderCheckIn({ arrange: ({ symptoms }) => symptoms.setValue([]) });
    await pressButton('Add a symptom');
    await fillField('Name', 'Tremor');

    await pressButton('Add');

    expect(screen.getByRole('radio', { name: '2 of 10, Tremor' })).toBeOnTheScreen();
  });
});

describe('a stored check-in', () => {
  const storedCheckIn = createCheckInFixture(TODAY, { Fatigue: 7, Nausea: 2 });

  test('opens from the done state on Today with its odd rating selected', async () => {
    await renderApp({ entries: [storedCheckIn] });

    await pressButton(/^Checked in/);

    expect(screen.getByRole('radio', { name: '7 of 10, Fatigue' })).toBeChecked();
  });

  test('shows the rating of an archived symptom', async () => {
    await renderCheckIn({
      entries: [storedCheckIn],
      arrange: ({ symptoms }) => symptoms.saveItem(createSymptomFixture('Nausea', true)),
    });

    expect(screen.getByRole('radio', { name: '2 of 10, Nausea (archived)' })).toBeChecked();
  });

  test('keeps every unchanged field of an old imported check-in', async () => {
    const importedCheckIn = createCheckInFixture(
      '2024-02-01',
      { Fatigue: 7, Nausea: 3, 'Not in the list': 5 },
      { source: 'import', sourceName: 'Visible', note: 'Clinic day', uprightHours: 2.75 },
    );
    const app = await renderApp({ url: '/history', entries: [importedCheckIn] });
    await pressButton(/^Daily check-in/);
    await selectRadio('4 of 10, Nausea');

    await pressButton('Save');

    expect(app.stores.journal.getEntries('2024-02-01')).toEqual([
      {
        ...importedCheckIn,
        symptomRatings: createRatings({ Fatigue: 7, Nausea: 4, 'Not in the list': 5 }),
        updatedAt: expect.stringMatching(/^2027-01-09/),
      },
    ]);
  });

  describe('after deletion', () => {
    let app;

    beforeEach(async () => {
      app = await renderCheckIn({ entries: [storedCheckIn] });
      await pressButton('Delete');
      await app.pressDialogButton('Delete');
    });

    test('is offered on Today again', () => {
      expect(screen.getByRole('button', { name: 'Daily check-in' })).toBeOnTheScreen();
    });

    test('is restored by undo', async () => {
      await pressButton('Undo');

      expect(getStoredCheckIn(app)).toEqual(storedCheckIn);
    });
  });
});
