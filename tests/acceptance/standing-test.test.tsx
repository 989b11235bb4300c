import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../src/domain/time/duration';
import { TODAY } from '../support/entry-fixtures';
import { advanceClock } from '../support/settle-app';
import { renderRunningTest, saveHeartRate } from '../support/standing-test-actions';

async function saveHeartRateAfter(minuteCount, heartRateText) {
  await advanceClock(minuteCount * MS_PER_MINUTE);
  await saveHeartRate(heartRateText);
}

test('check 4: shows a maximum rise of 34 and the 30+ note', async () => {
  await renderRunningTest();

  await saveHeartRateAfter(1, '95');
  await saveHeartRateAfter(2, '104');
  await saveHeartRateAfter(2, '102');
  await saveHeartRateAfter(5, '100');

  expect(screen.getByLabelText('+34 bpm at 3 min')).toHaveTextContent(/^\+34/);
  expect(screen.getByText('Rise of 30 bpm or more')).toBeOnTheScreen();
});

describe('check 5: interrupted test', () => {
  test('saves the test as incomplete after 16 minutes in the background', async () => {
    const app = await renderRunningTest();

    await app.resumeApp(16 * MS_PER_MINUTE);

    expect(screen.getByText('Incomplete')).toBeOnTheScreen();
    expect(app.stores.journal.getEntries(TODAY)).toMatchObject([{ isComplete: false }]);
  });

  test('saves the test as incomplete if the app restarts on another screen', async () => {
    const app = await renderRunningTest();
    await saveHeartRateAfter(1, '95');

    await app.restartApp({ downtimeMs: 16 * MS_PER_MINUTE, launchUrl: '/history' });

    expect(screen.getByText('70 lying, 95 at 1 min · Incomplete')).toBeOnTheScreen();
  });
});
