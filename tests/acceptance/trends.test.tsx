import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { createVitalsFixture } from '../support/trend-fixtures';
import { openTab } from '../support/user-actions';

describe('check 11: Trends empty state', () => {
  test('shows "Not enough data" for one heart-rate entry', async () => {
    await renderApp({ entries: [createVitalsFixture({ heartRate: 72 })] });

    await openTab('Trends');

    expect(screen.getByRole('group', { name: /^Heart rate:/ })).toHaveTextContent(
      /^Not enough data/,
    );
    expect(screen.queryByRole('img', { name: /^Heart rate chart/ })).not.toBeOnTheScreen();
  });

  test('draws the chart for two heart rates on one day', async () => {
    const entries = [
      createVitalsFixture({ heartRate: 72 }, 9, '08:00'),
      createVitalsFixture({ heartRate: 108 }, 9, '09:00'),
    ];
    await renderApp({ entries });

    await openTab('Trends');

    expect(screen.getByRole('img', { name: /^Heart rate chart/ })).toBeOnTheScreen();
  });
});
