import type { EpisodeEntry, EpisodeType } from './episode-entry';
import { DURATION_RULE, type EntryFields } from '../entries/entry-base';
import { hasErrors, type FormResult } from '../forms/form-result';
import { formatNumberField, parseNumberField, type NumberRule } from '../forms/number-field';
import type { Locale } from '../locale/locale';
import { HEART_RATE_RULE, type Position } from '../vitals/measurements';

export const PEAK_HEART_RATE_RULE: NumberRule = { ...HEART_RATE_RULE, label: 'Peak heart rate' };

interface EpisodeFormValues {
  episodeType?: EpisodeType;
  position?: Position;
  triggerTags: string[];
  peakHeartRate: string;
  durationMinutes: string;
}

export function createEpisodeFormValues(
  entry: EpisodeEntry | undefined,
  locale: Locale,
): EpisodeFormValues {
  return {
    episodeType: entry?.episodeType,
    position: entry?.position,
    triggerTags: entry?.triggerTags ?? [],
    peakHeartRate: formatNumberField(entry?.peakHeartRate, locale),
    durationMinutes: formatNumberField(entry?.durationMinutes, locale),
  };
}

export function parseEpisodeForm(
  values: EpisodeFormValues,
  locale: Locale,
): FormResult<EpisodeFormValues, EntryFields<EpisodeEntry>> {
  const { episodeType, position, triggerTags } = values;
  const peakHeartRate = parseNumberField(values.peakHeartRate, PEAK_HEART_RATE_RULE, locale);
  const duration = parseNumberField(values.durationMinutes, DURATION_RULE, locale);
  const errors = {
    episodeType: episodeType ? undefined : 'Choose what happened.',
    peakHeartRate: peakHeartRate.error,
    durationMinutes: duration.error,
  };
  if (!episodeType || hasErrors(errors)) return { isValid: false, errors };
  return {
    isValid: true,
    output: {
      kind: 'episode',
      episodeType,
      position,
      triggerTags,
      peakHeartRate: peakHeartRate.value,
      durationMinutes: duration.value,
    },
  };
}
