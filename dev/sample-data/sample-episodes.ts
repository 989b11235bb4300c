import { createSampleEntry, type SampleDay } from './sample-days';
import type { SeededRandom } from './seeded-random';
import type { Entry } from '../../src/domain/entries/entry';
import type { EpisodeType } from '../../src/domain/episodes/episode-entry';
import type { EntryDraft } from '../../src/stores/journal/entry-actions-store';

const EPISODE_PROBABILITY_PER_DIZZINESS_POINT = 0.035;

function drawEpisodeType(random: SeededRandom): EpisodeType {
  if (random.drawBoolean(0.6)) return 'tachycardia';
  return random.drawBoolean(0.85) ? 'presyncope' : 'syncope';
}

function draftEpisode(random: SeededRandom): EntryDraft {
  const episodeType = drawEpisodeType(random);
  const isTachycardia = episodeType === 'tachycardia';
  return {
    kind: 'episode',
    episodeType,
    peakHeartRate: isTachycardia ? random.drawInteger(132, 164) : undefined,
    durationMinutes: random.drawItem(isTachycardia ? [5, 10, 20] : [1, 2]),
    position: 'standing',
    triggerTags: random.drawItem([[], ['Shower', 'Heat'], ['Large meal'], ['Heat']]),
  };
}

/** Returns at most one entry, more often on a dizzy day. */
export function createSampleEpisodes(day: SampleDay, random: SeededRandom): Entry[] {
  const dizzinessSeverity = day.severityBySymptomName.Dizziness ?? 0;
  if (!random.drawBoolean(dizzinessSeverity * EPISODE_PROBABILITY_PER_DIZZINESS_POINT)) return [];
  return [createSampleEntry(day, random.drawInteger(8, 18), draftEpisode(random), random)];
}
