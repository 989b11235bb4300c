import Activity from 'lucide-react-native/icons/activity';
import Gauge from 'lucide-react-native/icons/gauge';
import Wind from 'lucide-react-native/icons/wind';

import {
  HEALTH_APPEARANCE,
  KIND_APPEARANCES,
  SALT_APPEARANCE,
} from '../../components/entry-appearance';
import type { EntryKind } from '../../domain/entries/entry';
import type { TrendId } from '../../domain/trends/build-trends';
import type { IconAppearance } from '../../ui/icon-tile';

interface TrendAppearance extends IconAppearance {
  /** The kind of entry that adds a value. Absent if values can only be imported. */
  entryKind?: EntryKind;
  /** The value belongs to the collapsed section of the vitals form. */
  isWearableReading?: boolean;
}

function createKindAppearance(entryKind: EntryKind): TrendAppearance {
  return { ...KIND_APPEARANCES[entryKind], entryKind };
}

export const TREND_APPEARANCES: Record<TrendId, TrendAppearance> = {
  heartRate: createKindAppearance('vitals'),
  symptom: createKindAppearance('symptom'),
  bloodPressure: { ...createKindAppearance('vitals'), icon: Gauge },
  standingRise: createKindAppearance('standingTest'),
  fluid: createKindAppearance('intake'),
  salt: { ...SALT_APPEARANCE, entryKind: 'intake' },
  mood: createKindAppearance('mood'),
  exercise: createKindAppearance('exercise'),
  steps: KIND_APPEARANCES.exercise,
  restingHeartRate: HEALTH_APPEARANCE,
  sdnn: { ...createKindAppearance('vitals'), icon: Activity, isWearableReading: true },
  rmssd: { ...createKindAppearance('vitals'), icon: Activity, isWearableReading: true },
  vo2: { ...createKindAppearance('vitals'), icon: Wind, isWearableReading: true },
};
