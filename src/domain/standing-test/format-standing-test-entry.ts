import type { StandingTestEntry } from './standing-test-entry';
import type { EntryText } from '../entries/entry-text';

export function formatStandingTestEntry(entry: StandingTestEntry): EntryText {
  return { title: 'Standing test', details: `${entry.baselineHeartRate} lying` };
}
