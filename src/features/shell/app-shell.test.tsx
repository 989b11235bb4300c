import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { openTab, pressButton } from '../../../tests/support/user-actions';

async function renderWithFailingScreen() {
  const app = await renderApp();
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation();
  const readSpy = jest.spyOn(app.services.keyValueStore, 'getAllKeys').mockImplementation(() => {
    throw new Error('Read failed');
  });
  await openTab('History');
  readSpy.mockRestore();
  return app;
}

test('leads from an unknown link to Today', async () => {
  await renderApp({ url: '/unknown' });

  await pressButton('Go to Today');

  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
});

test('asks for an update if a newer version wrote the data', async () => {
  await renderApp({
    arrange: (_stores, { keyValueStore }) => keyValueStore.setString('schemaVersion', '2'),
  });

  expect(screen.getByRole('heading', { name: 'Please update the app' })).toBeOnTheScreen();
});

test('reports a rendering error to the crash reporter', async () => {
  const app = await renderWithFailingScreen();

  expect(app.services.crashReporter.recordedErrors).toEqual([new Error('Read failed')]);
});

test('recovers from a rendering error on retry', async () => {
  await renderWithFailingScreen();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Today' })).toBeOnTheScreen();
});
