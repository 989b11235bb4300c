import BatteryLow from 'lucide-react-native/icons/battery-low';

import { KIND_APPEARANCES } from './entry-appearance';
import type { DayMarker } from '../domain/calendar/calendar-day';
import type { IconAppearance } from '../ui/icon-tile';

export const DAY_MARKER_APPEARANCES: Record<DayMarker, IconAppearance> = {
  postExertionalMalaise: { icon: BatteryLow, tone: 'mood' },
  episode: KIND_APPEARANCES.episode,
  standingTest: KIND_APPEARANCES.standingTest,
};
