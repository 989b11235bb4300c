import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { DropdownButton } from '../../ui/dropdown-button';
import { useTheme } from '../../ui/theme';
import type { DateTimePickerProps } from '../date-time-picker';

/** iOS renders its compact picker inline. Android has only dialogs, so a button opens one. */
export function NativeDateTimePicker({
  mode,
  label,
  valueText,
  valueMs,
  minMs,
  maxMs,
  timeZone,
  is24HourClock,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const pickerOptions = {
    mode,
    value: new Date(valueMs),
    minimumDate: minMs === undefined ? undefined : new Date(minMs),
    maximumDate: maxMs === undefined ? undefined : new Date(maxMs),
    timeZoneName: timeZone,
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date): void =>
      onChange(date.getTime()),
  };

  if (Platform.OS === 'android') {
    return (
      <DropdownButton
        title={valueText}
        purpose={label}
        onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: is24HourClock })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerOptions}
      accessibilityLabel={label}
      display="compact"
      themeVariant={scheme}
      accentColor={colors.accent}
    />
  );
}
