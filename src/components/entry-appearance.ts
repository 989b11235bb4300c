import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Grip from 'lucide-react-native/icons/grip';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import Smile from 'lucide-react-native/icons/smile';
import Watch from 'lucide-react-native/icons/watch';
import Zap from 'lucide-react-native/icons/zap';

import type { Entry, EntryKind } from '../domain/entries/entry';
import type { IconAppearance } from '../ui/icon-tile';

export const KIND_APPEARANCES: Record<EntryKind, IconAppearance> = {
  symptom: { icon: AudioWaveform, tone: 'symptom' },
  vitals: { icon: HeartPulse, tone: 'vitals' },
  standingTest: { icon: PersonStanding, tone: 'accent' },
  medication: { icon: Pill, tone: 'medication' },
  intake: { icon: Droplet, tone: 'fluid' },
  exercise: { icon: Footprints, tone: 'exercise' },
  mood: { icon: Smile, tone: 'mood' },
  note: { icon: NotebookPen, tone: 'note' },
  dailyCheckIn: { icon: ListChecks, tone: 'accent' },
  episode: { icon: Zap, tone: 'vitals' },
};

export const SALT_APPEARANCE: IconAppearance = { icon: Grip, tone: 'salt' };
export const PRESET_APPEARANCE: IconAppearance = { icon: Bookmark, tone: 'salt' };
export const HEALTH_APPEARANCE: IconAppearance = { icon: Watch, tone: 'vitals' };

export function getEntryAppearance(entry: Entry): IconAppearance {
  if (entry.kind === 'vitals' && entry.source === 'health') return HEALTH_APPEARANCE;
  if (entry.kind === 'intake' && entry.fluidMl === undefined) return SALT_APPEARANCE;
  return KIND_APPEARANCES[entry.kind];
}
