import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckInDateOptions, type DateSelectionProps } from './check-in-date-options';
import { formatCheckInQuestion } from '../../domain/check-in/check-in-date';
import { formatRelativeDate } from '../../domain/locale/format-date';
import { useStores } from '../../stores/store-context';
import { DropdownButton } from '../../ui/dropdown-button';
import { Sheet } from '../../ui/sheet/sheet';
import { SheetLayout } from '../../ui/sheet/sheet-layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export const CheckInDateHeader = observer(function CheckInDateHeader({
  date,
  onSelectDate,
}: DateSelectionProps): ReactNode {
  const { today, locale } = useStores().device;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedDateRef = useRef(date);

  function openSheet(): void {
    selectedDateRef.current = date;
    setIsSheetOpen(true);
  }

  // Another date can remount the form, and the sheet with it, so the sheet closes first.
  function applySelectedDate(): void {
    setIsSheetOpen(false);
    if (selectedDateRef.current !== date) onSelectDate(selectedDateRef.current);
  }

  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.question}>
        {formatCheckInQuestion(date, today)}
      </Text>
      <DropdownButton
        title={formatRelativeDate(date, today, locale)}
        purpose="change day"
        isActive={date !== today}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <Sheet onClosed={applySelectedDate}>
          <SheetLayout title="Which day?">
            <CheckInDateOptions
              date={date}
              onSelectDate={(selectedDate) => {
                selectedDateRef.current = selectedDate;
              }}
            />
          </SheetLayout>
        </Sheet>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  question: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.xs },
});
