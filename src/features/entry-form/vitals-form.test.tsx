import { screen } from '@testing-library/react-native';

import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { fillField, pressButton, selectRadio } from '../../../tests/support/user-actions';

const STANDING_READING = createEntryFixture('vitals', {
  heartRate: 112,
  systolic: 104,
  diastolic: 72,
  position: 'standing',
});

test('saves heart rate, blood pressure and position', async () => {
  await renderApp();
  await pressButton('Vitals');
  await fillField('Heart rate, bpm', '112');
  await fillField('Systolic, mmHg', '104');
  await fillField('Diastolic, mmHg', '72');
  await selectRadio('Standing');

  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: '112 bpm, 104/72, Standing, 9:41 AM' }),
  ).toBeOnTheScreen();
});

test('offers the last position but not the last measurement', async () => {
  await renderApp({ entries: [STANDING_READING] });

  await pressButton('Vitals');

  expect(screen.getByRole('radio', { name: 'Standing' })).toBeChecked();
  expect(screen.getByLabelText('Heart rate, bpm')).toHaveDisplayValue('');
});

test('removes a value that is cleared in an edit', async () => {
  await renderApp({ entries: [STANDING_READING] });
  await pressButton(/^112 bpm/);
  await fillField('Heart rate, bpm', '');

  await pressButton('Save');

  expect(screen.getByText('104/72')).toBeOnTheScreen();
});
