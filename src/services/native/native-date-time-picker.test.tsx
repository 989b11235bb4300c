import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PROPS = {
  mode: 'date',
  label: 'Date',
  valueText: 'Jan 9, 2027',
  valueMs: 2000,
  minMs: 1000,
  maxMs: 3000,
  timeZone: 'Europe/Berlin',
};

/** Returns the options that the library receives on the current platform. */
async function openPicker(onChange = jest.fn()) {
  await render(<NativeDateTimePicker {...PROPS} is24HourClock onChange={onChange} />);
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  await fireEvent.press(screen.getByRole('button', { name: 'Jan 9, 2027, Date' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('passes the value, bounds and time zone to the library', async () => {
  expect(await openPicker()).toMatchObject({
    mode: 'date',
    value: new Date(2000),
    minimumDate: new Date(1000),
    maximumDate: new Date(3000),
    timeZoneName: 'Europe/Berlin',
  });
});

test('reports the selected instant', async () => {
  const onChange = jest.fn();
  const { onValueChange } = await openPicker(onChange);

  onValueChange({ nativeEvent: { timestamp: 2500, utcOffset: 60 } }, new Date(2500));

  expect(onChange).toHaveBeenCalledWith(2500);
});
