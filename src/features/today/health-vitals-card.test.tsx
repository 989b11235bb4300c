import { act, screen } from '@testing-library/react-native';

import {
  connectHealth,
  createSampleFixture,
  listAllEntries,
} from '../../../tests/support/health-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { advanceClock, settleApp } from '../../../tests/support/settle-app';
import { fillField, pressButton } from '../../../tests/support/user-actions';

const HRV = createSampleFixture('hrv');

function renderToday(samples = []) {
  return renderApp({
    arrange: (stores, services) => {
      services.health.addSamples(samples);
      return connectHealth(stores, services);
    },
  });
}

function findRefreshControl() {
  const [scrollView] = screen.container.queryAll((view) => view.props.refreshControl !== undefined);
  return scrollView?.props.refreshControl;
}

async function pullToRefresh() {
  await act(() => findRefreshControl().props.onRefresh());
  await settleApp();
}

describe('latest vitals', () => {
  test('shows a value from an earlier day with its age', async () => {
    await renderToday([HRV, createSampleFixture('vo2', { time: '2027-01-06T09:00:00-08:00' })]);

    expect(screen.getByText('VO₂ max').parent).toHaveTextContent('VO₂ max31.53 days ago');
  });

  test('shows a single value as a row', async () => {
    await renderToday([HRV]);

    expect(screen.getByText('HRV: 42 ms')).toBeOnTheScreen();
  });

  test('shows an ECG classification', async () => {
    await renderToday([createSampleFixture('ecgClass', { time: '2027-01-06T09:00:00-08:00' })]);

    expect(screen.getByText('ECG: Sinus Rhythm')).toBeOnTheScreen();
  });

  test('is hidden before any value is imported', async () => {
    await renderToday();

    expect(screen.queryByText('Apple Health')).toBeNull();
  });
});

describe('sync', () => {
  test('imports on pull-to-refresh', async () => {
    const app = await renderToday();
    app.services.health.addSamples([HRV]);

    await pullToRefresh();

    expect(screen.getByText('HRV 42 ms')).toBeOnTheScreen();
  });

  test.each([
    [1000, true],
    [3000, false],
  ])('%i ms into a 3 s sync, has a refreshing state of %p', async (elapsedMs, isRefreshing) => {
    const app = await renderToday();
    await act(() => app.services.health.state.updateValue({ readDelayMs: 3000 }));
    await pullToRefresh();

    await advanceClock(elapsedMs);

    expect(findRefreshControl().props.refreshing).toBe(isRefreshing);
  });

  test('has no pull-to-refresh without a connection', async () => {
    await renderApp();

    expect(findRefreshControl()).toBeUndefined();
  });

  test('imports without a toast on return to the foreground', async () => {
    const app = await renderToday();
    app.services.health.addSamples([HRV]);

    await app.resumeApp();

    expect(screen.getByText('HRV 42 ms')).toBeOnTheScreen();
    expect(app.stores.feedback.toast).toBeUndefined();
  });
});

describe('imported entries', () => {
  test('collapses several entries of one day into one row', async () => {
    await renderToday([HRV, createSampleFixture('workout')]);

    expect(screen.getByRole('button', { name: 'Apple Health, 2 entries' })).toBeCollapsed();
    expect(screen.queryByText('Walking 15 min')).toBeNull();
  });

  test('lists the entries of an expanded row', async () => {
    await renderToday([HRV, createSampleFixture('workout')]);

    await pressButton('Apple Health, 2 entries');

    expect(screen.getByText('Walking 15 min')).toBeOnTheScreen();
  });

  test('opens a form without a measurement field', async () => {
    await renderToday([HRV]);

    await pressButton(/^HRV 42 ms/);

    expect(
      screen.getByText('From Apple Health. The measurement can’t be changed here.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Heart rate/)).toBeNull();
  });

  test('saves a note and keeps the measurement', async () => {
    const app = await renderToday([HRV]);
    await pressButton(/^HRV 42 ms/);
    await pressButton(/^Add a note/);
    await fillField(/^Note/, 'Slept badly');

    await pressButton('Save');

    expect(listAllEntries(app.stores)).toMatchObject([
      { hrv: 42, source: 'health', note: 'Slept badly' },
    ]);
  });
});
