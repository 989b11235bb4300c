import path from 'node:path';

import { act, render, screen } from '@testing-library/react-native';
import { requireContext } from 'expo-router/internal/testing';
import { View } from 'react-native';

import { settleApp } from './settle-app';
import { createFakeServices, type FakeServices } from '../../dev/fakes/create-fake-services';
import { AppRoot } from '../../src/app-root';
import type { Entry } from '../../src/domain/entries/entry';
import type { DateTimePickerProps } from '../../src/services/date-time-picker';
import { AppStore } from '../../src/stores/app-store';
import { RootStore } from '../../src/stores/root-store';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../src/app');

interface RenderOptions {
  url?: string;
  isOnboarded?: boolean;
  entries?: Entry[];
  /** Prepares stored data and fakes before launch. */
  arrange?: (stores: RootStore, services: FakeServices) => unknown;
}

function TestDateTimePicker({ label, ...props }: DateTimePickerProps) {
  return <View aria-label={label} {...props} />;
}

async function launchApp(services: FakeServices, url: string) {
  const appStore = new AppStore(services);
  appStore.startStores();
  await render(
    <AppRoot appStore={appStore} context={requireContext(ROUTES_DIRECTORY)} location={url} />,
  );
  await settleApp();
  return appStore;
}

/** Renders the whole app, with the real router and stores over fake services. */
export async function renderApp({
  url = '/',
  isOnboarded = true,
  entries = [],
  arrange,
}: RenderOptions = {}) {
  const services = { ...createFakeServices(), DateTimePicker: TestDateTimePicker };
  const seedStores = new RootStore(services);
  if (isOnboarded) seedStores.onboarding.setValue({ isDisclaimerAccepted: true, isComplete: true });
  seedStores.journal.applyBatch(entries);
  await arrange?.(seedStores, services);
  seedStores.dispose();

  let appStore = await launchApp(services, url);

  return {
    services,

    get stores() {
      if (appStore.state.status !== 'ready')
        throw new Error(`AppStore status is "${appStore.state.status}"`);
      return appStore.state.stores;
    },

    /** Simulates a process kill and a launch `downtimeMs` later. */
    async restartApp({ downtimeMs = 0, launchUrl = '/' } = {}) {
      await screen.unmount();
      appStore.dispose();
      services.clock.advanceTime(downtimeMs);
      appStore = await launchApp(services, launchUrl);
    },

    /** Simulates `durationMs` in the background, during which no timer runs. */
    async resumeApp(durationMs = 0) {
      await act(() => {
        services.clock.advanceTime(durationMs);
        services.lifecycle.returnToForeground();
      });
      await settleApp();
    },

    async pressDialogButton(label: string) {
      await act(() => services.dialogs.pressButton(label));
      await settleApp();
    },
  };
}
