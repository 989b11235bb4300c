import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import Tag from 'lucide-react-native/icons/tag';

import { DAY_MARKER_APPEARANCES } from '../../components/day-marker-appearances';
import { KIND_APPEARANCES, SALT_APPEARANCE } from '../../components/entry-appearance';
import type { FactorKind } from '../../domain/insights/factors';
import type { OutcomeKind } from '../../domain/insights/outcomes';
import type { IconAppearance } from '../../ui/icon-tile';

export const SERIES_APPEARANCES: Record<FactorKind | OutcomeKind, IconAppearance> = {
  fluid: KIND_APPEARANCES.intake,
  sodium: SALT_APPEARANCE,
  exercise: KIND_APPEARANCES.exercise,
  effort: { icon: Gauge, tone: 'mood' },
  sleep: { icon: Moon, tone: 'symptom' },
  steps: KIND_APPEARANCES.exercise,
  skippedDose: KIND_APPEARANCES.medication,
  trigger: { icon: Tag, tone: 'accent' },
  symptom: KIND_APPEARANCES.symptom,
  energy: KIND_APPEARANCES.mood,
  postExertionalMalaise: DAY_MARKER_APPEARANCES.postExertionalMalaise,
};
