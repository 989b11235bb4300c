import { getCalendars } from 'expo-localization';

import { nativeClock } from './native-clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('returns the time zone of the device', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);

  expect(nativeClock.getTimeZone()).toBe('Europe/Berlin');
});

test.each([null, 'Unknown/Zone'])(
  'returns the default time zone of Intl if the device reports %s',
  (timeZone) => {
    getCalendars.mockReturnValue([{ timeZone }]);

    expect(nativeClock.getTimeZone()).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
  },
);
