import { formatRelativeDate } from '../locale/format-date';
import type { Locale } from '../locale/locale';
import type { LocalDate } from '../time/local-date';
import { getLocalDate, type ZonedTimestamp } from '../time/zoned-timestamp';

export function formatLastBackup(
  lastBackupAt: ZonedTimestamp | undefined,
  today: LocalDate,
  locale: Locale,
): string {
  if (!lastBackupAt) return 'No backup yet';
  return `Last backup: ${formatRelativeDate(getLocalDate(lastBackupAt), today, locale)}`;
}
