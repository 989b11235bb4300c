import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from './use-announcement';
import { formatEntryCount, type EntrySummary } from '../../domain/backup/entry-summary';
import { formatDate } from '../../domain/locale/format-date';
import { preventDateWrap } from '../../domain/locale/prevent-wrap';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { CardTitle } from '../../ui/card-title';
import { Divider } from '../../ui/divider';
import type { IconAppearance } from '../../ui/icon-tile';
import { Text } from '../../ui/text';

interface FileSummaryCardProps extends IconAppearance {
  title: string;
  fileName: string;
  summary: EntrySummary;
  /** Replaces the count if it is 0. */
  emptyText: string;
  /** Points to details further down the screen. */
  noticeText?: string;
}

export const FileSummaryCard = observer(function FileSummaryCard({
  icon,
  tone,
  title,
  fileName,
  summary: { entryCount, dateRange },
  emptyText,
  noticeText,
}: FileSummaryCardProps): ReactNode {
  const { locale } = useStores().device;
  const countText = entryCount === 0 ? emptyText : formatEntryCount(entryCount);
  useAnnouncement(`${title}, ${countText}`);
  return (
    <Card accessible>
      <CardTitle icon={icon} color={tone} title={title} />
      <View>
        <Text variant="value">{countText}</Text>
        {dateRange && (
          <Text color="textSecondary">
            {[...new Set([dateRange.startDate, dateRange.endDate])]
              .map((date) => preventDateWrap(formatDate(date, 'monthDayYear', locale)))
              .join(' – ')}
          </Text>
        )}
      </View>
      {Boolean(noticeText) && (
        <Text variant="secondary" weight="semibold" color="salt">
          {noticeText}
        </Text>
      )}
      <Divider />
      <Text variant="caption" color="textSecondary">
        {fileName}
      </Text>
    </Card>
  );
});
