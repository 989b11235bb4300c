import type { JsonStorage } from './json-storage';
import { createListRepository, createValueRepository, type Repository } from './repository';
import { intakePresetSchema, type IntakePreset } from '../domain/intake/intake-preset';
import { medicationSchema, type Medication } from '../domain/medications/medication';
import {
  INITIAL_ONBOARDING_STATE,
  onboardingStateSchema,
  type OnboardingState,
} from '../domain/settings/onboarding-state';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings/settings';
import { DEFAULT_SYMPTOMS, symptomSchema, type Symptom } from '../domain/symptoms/symptom';

export function createSettingsRepository(storage: JsonStorage): Repository<Settings> {
  return createValueRepository(storage, 'settings', settingsSchema, DEFAULT_SETTINGS);
}

export function createOnboardingRepository(storage: JsonStorage): Repository<OnboardingState> {
  return createValueRepository(
    storage,
    'onboarding',
    onboardingStateSchema,
    INITIAL_ONBOARDING_STATE,
  );
}

export function createSymptomRepository(storage: JsonStorage): Repository<readonly Symptom[]> {
  return createListRepository(storage, 'symptoms', symptomSchema, DEFAULT_SYMPTOMS);
}

export function createMedicationRepository(
  storage: JsonStorage,
): Repository<readonly Medication[]> {
  return createListRepository(storage, 'medications', medicationSchema);
}

export function createPresetRepository(storage: JsonStorage): Repository<readonly IntakePreset[]> {
  return createListRepository(storage, 'presets', intakePresetSchema);
}
