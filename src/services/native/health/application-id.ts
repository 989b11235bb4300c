import Constants from 'expo-constants';

/** Returns the `dataOrigin` of the Health Connect records that this app writes. */
export function getApplicationId(): string {
  const applicationId = Constants.expoConfig?.android?.package;
  if (!applicationId) throw new Error('The app configuration has no android.package');
  return applicationId;
}
