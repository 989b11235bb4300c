import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NativeNotificationService } from './native-notification-service';
import {
  createMedicationReminder,
  createTrackingReminder,
} from '../../../tests/support/reminder-fixtures';
import { computeRequiredRequests } from '../../domain/reminders/reminder-requests';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

let service;

beforeEach(() => {
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mockFunction) => mockFunction.mockReset());
  service = new NativeNotificationService();
});

function scheduleReminder(reminder) {
  return service.scheduleNotification(computeRequiredRequests([reminder])[0]);
}

function createLibraryResponse(actionIdentifier) {
  const request = { identifier: 'reminder/id-1/09:00/daily', content: { title: 'Tablets' } };
  return { actionIdentifier, notification: { date: 1_799_514_000_000, request } };
}

describe('scheduleNotification', () => {
  test('passes a daily trigger and the dose category for an every-day medication reminder', async () => {
    await scheduleReminder(createMedicationReminder({ id: 'id-1', times: ['09:05'] }));

    expect(library.scheduleNotificationAsync.mock.lastCall[0]).toStrictEqual({
      identifier: 'reminder/id-1/09:05/daily',
      content: {
        title: 'Tablets',
        body: 'Tap to log it.',
        sound: true,
        categoryIdentifier: 'dose',
      },
      trigger: { type: 'daily', channelId: 'reminders', hour: 9, minute: 5 },
    });
  });

  test.each([
    ['Sunday', 0, 1],
    ['Monday', 1, 2],
    ['Saturday', 6, 7],
  ])('converts %s from weekday %i to %i', async (_name, weekday, expectedWeekday) => {
    await scheduleReminder(
      createTrackingReminder({ id: 'id-1', times: ['20:30'], weekdays: [weekday] }),
    );

    expect(library.scheduleNotificationAsync.mock.lastCall[0]).toStrictEqual({
      identifier: `reminder/id-1/20:30/${weekday}`,
      content: { title: 'Journal', body: 'Tap to log it.', sound: true },
      trigger: {
        type: 'weekly',
        channelId: 'reminders',
        weekday: expectedWeekday,
        hour: 20,
        minute: 30,
      },
    });
  });

  test('passes a date trigger in epoch milliseconds', async () => {
    const trigger = { type: 'date', epochMs: 1_799_517_000_000 };

    await service.scheduleNotification({
      identifier: 'standing-test-1',
      title: 'Title',
      body: 'Body',
      trigger,
    });

    expect(library.scheduleNotificationAsync.mock.lastCall[0]).toStrictEqual({
      identifier: 'standing-test-1',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: {
        type: 'date',
        channelId: 'reminders',
        date: 1_799_517_000_000,
        delivery: 'alarmClock',
      },
    });
  });

  test('registers Taken and Skip as actions that open the app', async () => {
    await scheduleReminder(createMedicationReminder());

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
      { identifier: 'take', buttonTitle: 'Taken', options: { opensAppToForeground: true } },
      { identifier: 'skip', buttonTitle: 'Skip', options: { opensAppToForeground: true } },
    ]);
  });
});

describe('permissions', () => {
  test.each([
    ['granted', true, true, 'granted'],
    ['undetermined', false, true, 'requestable'],
    ['denied', false, true, 'requestable'],
    ['denied', false, false, 'blocked'],
    ['denied', true, true, 'blocked'],
  ])(
    'maps status %s, granted %s, canAskAgain %s to %s',
    async (status, granted, canAskAgain, expectedPermission) => {
      library.getPermissionsAsync.mockResolvedValue({
        status,
        granted,
        canAskAgain,
        expires: 'never',
      });

      expect(await service.getPermission()).toBe(expectedPermission);
    },
  );

  test('creates the channel before the prompt, on Android only', async () => {
    let channelCallsAtPrompt;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelCallsAtPrompt = [...library.setNotificationChannelAsync.mock.calls];
      return { status: 'granted', granted: true, canAskAgain: true };
    });

    await service.requestPermission();

    const channel = { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH };
    expect(channelCallsAtPrompt).toEqual(
      Platform.select({ android: [['reminders', channel]], ios: [] }),
    );
  });

  test('reports a blocked channel as a blocked permission, on Android only', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    library.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await service.getPermission()).toBe(
      Platform.select({ android: 'blocked', ios: 'granted' }),
    );
  });

  test('reports a missing exact-alarm permission', async () => {
    library.getExactAlarmPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

    expect(await service.hasExactAlarmPermission()).toBe(false);
  });
});

describe('addResponseListener', () => {
  test.each([
    [DEFAULT_ACTION_IDENTIFIER, 'open'],
    ['take', 'take'],
    ['skip', 'skip'],
  ])('maps action identifier %s to %s', (actionIdentifier, action) => {
    const listener = jest.fn();
    service.addResponseListener(listener);

    library.addNotificationResponseReceivedListener.mock.lastCall[0](
      createLibraryResponse(actionIdentifier),
    );

    expect(listener.mock.calls).toEqual([
      [{ identifier: 'reminder/id-1/09:00/daily', action, deliveredAtMs: 1_799_514_000_000 }],
    ]);
  });

  test('reports the launch response to the first listener only', () => {
    library.getLastNotificationResponse.mockReturnValue(createLibraryResponse('take'));
    library.clearLastNotificationResponse.mockImplementation(() =>
      library.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();

    service.addResponseListener(listener);
    service.addResponseListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('lists the identifiers of the scheduled requests', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'standing-test-1' }]);

  expect(await service.listScheduledIdentifiers()).toEqual(['standing-test-1']);
});

test('cancels a request by identifier', async () => {
  await service.cancelNotification('standing-test-1');

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('standing-test-1');
});

test.each([
  ['presents a reminder', 'reminder/id-1/09:00/daily', true],
  ['suppresses a standing-test prompt', 'standing-test-3', false],
])('%s in the foreground', async (_description, identifier, isPresented) => {
  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

  expect(await handleNotification({ request: { identifier } })).toMatchObject({
    shouldShowBanner: isPresented,
    shouldShowList: isPresented,
    shouldPlaySound: isPresented,
  });
});

test('clears scheduled and delivered notifications', async () => {
  await service.clearAllNotifications();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
