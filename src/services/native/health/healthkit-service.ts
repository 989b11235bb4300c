import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { READ_IDENTIFIERS, readDailySteps, readSamplePage } from './healthkit-reads';
import { deleteReading, saveReading, WRITE_IDENTIFIERS } from './healthkit-writes';
import { APPLE_HEALTH } from '../../../domain/health/health-provider';
import { writeTypeSchema, type WriteType } from '../../../domain/health/health-reading';
import type { HealthService } from '../../health-service';

const toRead = Object.values(READ_IDENTIFIERS);
const toShare = Object.values(WRITE_IDENTIFIERS).flat();

function isWritable(type: WriteType): boolean {
  return WRITE_IDENTIFIERS[type].every(
    (identifier) => authorizationStatusFor(identifier) === AuthorizationStatus.sharingAuthorized,
  );
}

export const healthKitService: HealthService = {
  provider: APPLE_HEALTH,
  getAvailability: () => Promise.resolve(isHealthDataAvailable() ? 'available' : 'unavailable'),

  async requestAccess() {
    await requestAuthorization({ toRead, toShare });
  },

  async getAccess() {
    // Checks only the read types, so that a write type that the prompt omitted does not block reads.
    const requestStatus = await getRequestStatusForAuthorization({ toRead });
    const isPromptRequired = requestStatus !== AuthorizationRequestStatus.unnecessary;
    return {
      readableTypes: isPromptRequired ? [] : APPLE_HEALTH.readTypes,
      writableTypes: writeTypeSchema.options.filter(isWritable),
      isPromptRequired,
    };
  },

  readSamplePage,
  readDailySteps,
  saveReading,
  deleteReading,
  openHealthApp: () => Linking.openURL('x-apple-health://'),
};
