import type { CalendarDay } from '../../domain/calendar/calendar-day';
import type { ColorName, Colors } from '../../ui/colors';

// Up to 50% opacity, `text` keeps a contrast of 4.5:1 in both themes. Stronger severities take a
// solid fill with `onAccent`.
const MAX_TRANSLUCENT_SEVERITY = 8;
const ALPHA_PER_SEVERITY_POINT = 0x10;

export type DayStatus = Pick<CalendarDay, 'isLogged' | 'worstSeverity'>;

interface DayColors {
  tileStyle: { backgroundColor: string } | { borderColor: string };
  contentColor: ColorName;
}

/** An unlogged day is an outline; every logged day has a fill. */
export function getDayColors({ isLogged, worstSeverity }: DayStatus, colors: Colors): DayColors {
  if (!isLogged)
    return { tileStyle: { borderColor: colors.divider }, contentColor: 'textSecondary' };
  if (worstSeverity === undefined) {
    return { tileStyle: { backgroundColor: colors.surfaceMuted }, contentColor: 'textSecondary' };
  }
  if (worstSeverity === 0) {
    return { tileStyle: { backgroundColor: colors.accentTint }, contentColor: 'accent' };
  }
  if (worstSeverity > MAX_TRANSLUCENT_SEVERITY) {
    return { tileStyle: { backgroundColor: colors.symptom }, contentColor: 'onAccent' };
  }
  const alphaHex = (worstSeverity * ALPHA_PER_SEVERITY_POINT).toString(16);
  return { tileStyle: { backgroundColor: `${colors.symptom}${alphaHex}` }, contentColor: 'text' };
}
