import { screen } from '@testing-library/react-native';

import { HRV_RECORD } from '../../dev/sample-data/health-connect-records';
import { HRV_SAMPLE } from '../../dev/sample-data/healthkit-records';
import { healthConnectService } from '../../src/services/native/health/health-connect-service';
import { healthKitService } from '../../src/services/native/health/healthkit-service';
import {
  healthConnectMock,
  NO_CHANGES,
  resetHealthConnectMock,
} from '../support/health-connect-mock';
import { listAllEntries } from '../support/health-fixtures';
import { resetHealthKitMock } from '../support/healthkit-mock';
import { renderApp } from '../support/render-app';
import { openTab, pressButton } from '../support/user-actions';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.example' } } }));
jest.mock(
  '@kingstinct/react-native-healthkit',
  () => jest.requireActual('../support/healthkit-mock').healthKitMock,
);
jest.mock(
  'react-native-health-connect',
  () => jest.requireActual('../support/health-connect-mock').healthConnectMock,
);

const ADAPTERS = [
  {
    name: 'Apple Health',
    service: healthKitService,
    hrvMethod: 'sdnn',
    storeSample: () => resetHealthKitMock([HRV_SAMPLE]),
    repeatSample: () => resetHealthKitMock([HRV_SAMPLE, HRV_SAMPLE]),
  },
  {
    name: 'Health Connect',
    service: healthConnectService,
    hrvMethod: 'rmssd',
    storeSample: () => resetHealthConnectMock({ HeartRateVariabilityRmssd: [HRV_RECORD] }),
    repeatSample: () =>
      healthConnectMock.getChanges.mockResolvedValue({
        ...NO_CHANGES,
        upsertionChanges: [{ record: { ...HRV_RECORD, recordType: 'HeartRateVariabilityRmssd' } }],
      }),
  },
];

describe.each(ADAPTERS)(
  'check 9: import from $name',
  ({ name, service, hrvMethod, storeSample, repeatSample }) => {
    async function connectAndSync() {
      storeSample();
      const app = await renderApp({
        url: '/settings',
        arrange: (_stores, services) => {
          services.clock.setTime('2024-05-02T09:41:00-07:00');
          Object.assign(services, { health: service });
        },
      });
      await pressButton(`Connect ${name}`);
      await pressButton('Sync now');
      return app;
    }

    test('adds one vitals entry from the health source', async () => {
      const app = await connectAndSync();

      expect(listAllEntries(app.stores)).toMatchObject([
        { kind: 'vitals', source: 'health', hrv: 42, hrvMethod },
      ]);
    });

    test('shows the entry with its source in History', async () => {
      await connectAndSync();

      await openTab('History');

      expect(
        screen.getByRole('button', { name: `HRV 42 ms, ${name}, 12:10 AM` }),
      ).toBeOnTheScreen();
    });

    test('adds no duplicate when a second sync returns the sample again', async () => {
      const app = await connectAndSync();
      repeatSample();

      await pressButton('Sync now');

      expect(screen.getByText(`${name} synced`)).toBeOnTheScreen();
      expect(listAllEntries(app.stores)).toHaveLength(1);
    });
  },
);
