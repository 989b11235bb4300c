import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
} from 'react-native-health-connect';

import { READ_RECORD_TYPES, readDailySteps, readSamplePage } from './health-connect-reads';
import { deleteReading, saveReading, WRITE_RECORD_TYPES } from './health-connect-writes';
import { HEALTH_CONNECT } from '../../../domain/health/health-provider';
import { writeTypeSchema } from '../../../domain/health/health-reading';
import type { HealthAvailability, HealthService } from '../../health-service';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const RECORD_PERMISSIONS = [
  ...Object.values(READ_RECORD_TYPES)
    .filter((recordType) => recordType !== undefined)
    .map((recordType): Permission => ({ accessType: 'read', recordType })),
  ...Object.values(WRITE_RECORD_TYPES).map((recordType): Permission => ({
    accessType: 'write',
    recordType,
  })),
];

async function getAvailability(): Promise<HealthAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'updateRequired';
    default:
      return 'unavailable';
  }
}

/** The client must be initialized first. `getAccess` does that, and precedes each read and write. */
export const healthConnectService: HealthService = {
  provider: HEALTH_CONNECT,
  getAvailability,

  async requestAccess() {
    await initialize();
    // Without the history permission, reads begin 30 days before the first grant.
    await requestPermission([
      ...RECORD_PERMISSIONS,
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  },

  async getAccess() {
    await initialize();
    const permissions = await getGrantedPermissions();
    const isGranted = (accessType: Permission['accessType'], recordType?: string): boolean =>
      permissions.some(
        (permission) =>
          permission.accessType === accessType && permission.recordType === recordType,
      );
    return {
      readableTypes: HEALTH_CONNECT.readTypes.filter((type) =>
        isGranted('read', READ_RECORD_TYPES[type]),
      ),
      writableTypes: writeTypeSchema.options.filter((type) =>
        isGranted('write', WRITE_RECORD_TYPES[type]),
      ),
      isPromptRequired: false,
    };
  },

  readSamplePage,
  readDailySteps,
  saveReading,
  deleteReading,

  async openHealthApp() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(PLAY_STORE_URL);
  },
};
