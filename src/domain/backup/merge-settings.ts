import { isNewerRecord, reuseIfEqual } from './merge-records';
import type { Settings } from '../settings/settings';

/**
 * The later settings win. Any change, such as the theme, makes them later, so a target or report
 * text that they lack comes from the earlier ones. Without a change, returns `storedSettings`.
 */
export function mergeSettings(storedSettings: Settings, incomingSettings: Settings): Settings {
  const [laterSettings, earlierSettings] = isNewerRecord(incomingSettings, storedSettings)
    ? [incomingSettings, storedSettings]
    : [storedSettings, incomingSettings];
  const candidates = [laterSettings, earlierSettings];
  const { sodiumTargetMg, saltUnit } =
    candidates.find((settings) => settings.sodiumTargetMg > 0) ?? laterSettings;
  const { fluidTargetMl, fluidUnit } =
    candidates.find((settings) => settings.fluidTargetMl > 0) ?? laterSettings;
  const { reportOptions } = laterSettings;
  return reuseIfEqual(storedSettings, {
    ...laterSettings,
    sodiumTargetMg,
    saltUnit,
    fluidTargetMl,
    fluidUnit,
    reportOptions: {
      ...reportOptions,
      patientName: reportOptions.patientName || earlierSettings.reportOptions.patientName,
      visitQuestions: reportOptions.visitQuestions || earlierSettings.reportOptions.visitQuestions,
    },
  });
}
