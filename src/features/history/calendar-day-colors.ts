import type { CalendarDay } from '../../domain/calendar/calendar-day';
import type { ColorName, Colors } from '../../ui/colors';

// Up to 50% opacity, `text` keeps a contrast of 4.5:1 in both themes. Above it, only a solid fill
// with `onAccent` does.
const MAX_TRANSLUCENT_SEVERITY = 8;
const ALPHA_PER_SEVERITY_POINT = 0x10;

interface DayColors {
  backgroundColor: string;
  contentColor: ColorName;
}

export function getDayColors(
  { isLogged, worstSeverity }: Pick<CalendarDay, 'isLogged' | 'worstSeverity'>,
  colors: Colors,
): DayColors {
  if (!isLogged) return { backgroundColor: 'transparent', contentColor: 'textSecondary' };
  if (worstSeverity === undefined) {
    return { backgroundColor: colors.surfaceMuted, contentColor: 'textSecondary' };
  }
  if (worstSeverity === 0) return { backgroundColor: colors.accentTint, contentColor: 'accent' };
  if (worstSeverity > MAX_TRANSLUCENT_SEVERITY) {
    return { backgroundColor: colors.symptom, contentColor: 'onAccent' };
  }
  const alphaHex = (worstSeverity * ALPHA_PER_SEVERITY_POINT).toString(16);
  return { backgroundColor: `${colors.symptom}${alphaHex}`, contentColor: 'text' };
}
