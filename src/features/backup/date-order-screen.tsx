import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useAnnouncement } from './use-announcement';
import { IMPORT_APPEARANCE } from '../../components/backup-appearances';
import type { DateOrder } from '../../domain/import/date-parser';
import { formatDate } from '../../domain/locale/format-date';
import type { DateOrderQuestion } from '../../stores/backup/import-store';
import { useStores } from '../../stores/store-context';
import { EmptyState } from '../../ui/empty-state';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';

const ANSWERS: { dateOrder: DateOrder; label: string }[] = [
  { dateOrder: 'dayFirst', label: 'The day comes first' },
  { dateOrder: 'monthFirst', label: 'The month comes first' },
];

export const DateOrderScreen = observer(function DateOrderScreen({
  question,
}: {
  question: DateOrderQuestion;
}): ReactNode {
  const { imports, device } = useStores();
  const { ambiguousDate } = question;
  const title = `Which date is ${ambiguousDate.text}?`;
  useAnnouncement(title);
  return (
    <StackScreen title="Import">
      <EmptyState
        icon={CalendarSearch}
        tone={IMPORT_APPEARANCE.tone}
        title={title}
        message="Dates in this file can be read two ways. Your answer applies to all of them."
      />
      <ListCard>
        {ANSWERS.map(({ dateOrder, label }) => (
          <ListRow
            key={dateOrder}
            title={formatDate(ambiguousDate[dateOrder], 'monthDayYear', device.locale)}
            subtitle={label}
            onPress={() => void imports.answerDateOrder(question, dateOrder)}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
});
