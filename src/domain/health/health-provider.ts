import { readTypeSchema, type ReadType } from './health-sample';

/** The facts about a platform's health store that the rest of the app depends on. */
export interface HealthProvider {
  name: string;
  readTypes: readonly ReadType[];
  /** True if a denied read returns an empty result and is not reported. */
  isReadDenialHidden: boolean;
  permissionInstructions: string;
}

export const APPLE_HEALTH: HealthProvider = {
  name: 'Apple Health',
  readTypes: readTypeSchema.options,
  isReadDenialHidden: true,
  permissionInstructions:
    'To allow access, open the Health app and tap your picture, Apps, then Symptom Vitals.',
};

export const HEALTH_CONNECT: HealthProvider = {
  name: 'Health Connect',
  readTypes: readTypeSchema.options.filter((type) => type !== 'ecgClass'),
  isReadDenialHidden: false,
  permissionInstructions:
    'To allow access, open Health Connect and tap App permissions, then Symptom Vitals.',
};
