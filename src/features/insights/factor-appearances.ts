import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import Tag from 'lucide-react-native/icons/tag';

import { KIND_APPEARANCES, SALT_APPEARANCE } from '../../components/entry-appearance';
import type { FactorKind } from '../../domain/insights/factors';
import type { IconAppearance } from '../../ui/icon-tile';

export const FACTOR_APPEARANCES: Record<FactorKind, IconAppearance> = {
  fluid: KIND_APPEARANCES.intake,
  sodium: SALT_APPEARANCE,
  exercise: KIND_APPEARANCES.exercise,
  effort: { icon: Gauge, tone: 'mood' },
  sleep: { icon: Moon, tone: 'symptom' },
  steps: KIND_APPEARANCES.exercise,
  skippedDose: KIND_APPEARANCES.medication,
  trigger: { icon: Tag, tone: 'accent' },
};
