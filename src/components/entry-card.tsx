import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { getEntryAppearance } from './entry-appearance';
import { useEntryNavigation } from './use-entry-navigation';
import type { Entry } from '../domain/entries/entry';
import { formatEntry, formatEntryAccessibilityLabel } from '../domain/entries/format-entry';
import { formatTime } from '../domain/locale/format-date';
import { getLocalTime } from '../domain/time/zoned-timestamp';
import { useStores } from '../stores/store-context';
import { ListRow } from '../ui/list-row';

const MAX_DETAIL_LINES = 3;

export const EntryCard = observer(function EntryCard({ entry }: { entry: Entry }): ReactNode {
  const { formatContext } = useStores();
  const { openEntry } = useEntryNavigation();
  const { title, details } = formatEntry(entry, formatContext);
  const timeText =
    entry.kind === 'dailyCheckIn'
      ? 'All day'
      : formatTime(getLocalTime(entry.occurredAt), formatContext.locale);
  return (
    <ListRow
      {...getEntryAppearance(entry)}
      title={title}
      subtitle={details}
      maxSubtitleLines={MAX_DETAIL_LINES}
      valueText={timeText}
      label={formatEntryAccessibilityLabel(entry, timeText, formatContext)}
      trailingIcon={null}
      onPress={() => openEntry(entry)}
    />
  );
});
