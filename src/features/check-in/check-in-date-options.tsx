import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCheckInDates } from '../../domain/check-in/check-in-date';
import { formatRelativeDate } from '../../domain/locale/format-date';
import type { LocalDate } from '../../domain/time/local-date';
import { useStores } from '../../stores/store-context';
import { CardTitle } from '../../ui/card-title';
import { useSelectionHandler } from '../../ui/selection-feedback';
import { useSheet } from '../../ui/sheet/sheet-context';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export interface DateSelectionProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

const DateOption = observer(function DateOption({
  date,
  isSelected,
  onSelectDate,
}: DateSelectionProps & { isSelected: boolean }): ReactNode {
  const { device, checkIns } = useStores();
  const { colors } = useTheme();
  const { closeSheet } = useSheet();
  const selectOption = useSelectionHandler(() => {
    onSelectDate(date);
    closeSheet();
  });
  const title = formatRelativeDate(date, device.today, device.locale);
  const hasCheckIn = checkIns.findCheckIn(date) !== undefined;
  return (
    <Touchable
      role="radio"
      label={hasCheckIn ? `${title}, Checked in` : title}
      aria-checked={isSelected}
      onPress={selectOption}
      style={[styles.option, { backgroundColor: isSelected ? colors.accent : colors.surfaceMuted }]}
    >
      <Text weight="semibold" color={isSelected ? 'onAccent' : 'text'}>
        {title}
      </Text>
      {hasCheckIn && (
        <CardTitle
          icon={CircleCheck}
          title="Checked in"
          color={isSelected ? 'onAccent' : 'accent'}
          isCompact
        />
      )}
    </Touchable>
  );
});

/** Lists the dates that accept a new check-in. Selecting one closes the enclosing sheet. */
export const CheckInDateOptions = observer(function CheckInDateOptions({
  date: selectedDate,
  onSelectDate,
}: DateSelectionProps): ReactNode {
  const { today } = useStores().device;
  return (
    <View role="radiogroup" aria-label="Day" style={styles.list}>
      {listCheckInDates(today).map((date) => (
        <DateOption
          key={date}
          date={date}
          isSelected={date === selectedDate}
          onSelectDate={onSelectDate}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
});
