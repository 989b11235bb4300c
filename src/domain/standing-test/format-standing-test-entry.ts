import type { StandingTestEntry } from './standing-test-entry';
import { formatStopReason } from './standing-test-labels';
import { summarizeStandingTest } from './summarize-standing-test';
import { joinTextParts, type EntryText } from '../entries/entry-text';
import { formatSignedInteger } from '../locale/format-number';

export function formatStandingTestEntry(entry: StandingTestEntry): EntryText {
  const { peakHeartRate, isComplete } = summarizeStandingTest(entry);
  const baselineText = `${entry.baselineHeartRate} lying`;
  const statusText = joinTextParts([!isComplete && 'Incomplete', formatStopReason(entry)]);
  if (!peakHeartRate) {
    return { title: 'Standing test', details: joinTextParts([baselineText, statusText]) };
  }

  const { change, value, minute } = peakHeartRate;
  return {
    title: `Standing test ${formatSignedInteger(change)} bpm`,
    details: joinTextParts([`${baselineText}, ${value} at ${minute} min`, statusText]),
  };
}
