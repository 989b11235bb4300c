import type { MoodEntry } from './mood-entry';
import type { EntryFields } from '../entries/entry-base';
import type { FormResult } from '../forms/form-result';

export type MoodFormValues = Pick<MoodEntry, 'mood' | 'energy'>;

export function parseMoodForm({
  mood,
  energy,
}: MoodFormValues): FormResult<MoodFormValues, EntryFields<MoodEntry>> {
  if (mood === undefined && energy === undefined) {
    return { isValid: false, errors: { mood: 'Choose your mood, your energy or both.' } };
  }
  return { isValid: true, output: { kind: 'mood', mood, energy } };
}
