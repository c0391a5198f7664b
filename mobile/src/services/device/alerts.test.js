import { isRunningInExpoGo } from 'expo';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { backgroundRefresh, defineBackgroundRefresh } from './background-refresh';
import { notifications } from './notifications';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const ALERT = { title: 'Title', body: 'Body', data: { alertId: '1', routeId: 'madina_circle' } };

afterEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
});

it('creates the Android channel before the permission prompt', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await notifications.requestPermission()).toBe('granted');
});

describe('getPushToken', () => {
  beforeEach(() => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'token' });
  });

  it('returns the native token', async () => {
    expect(await notifications.getPushToken()).toEqual({ token: 'token', platform: 'android' });
  });

  it('returns null in Expo Go', async () => {
    isRunningInExpoGo.mockReturnValue(true);

    expect(await notifications.getPushToken()).toBeNull();
  });

  it('returns null when the request fails', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is missing'));

    expect(await notifications.getPushToken()).toBeNull();
  });

  it('returns null when the request times out', async () => {
    jest.useFakeTimers();
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const tokenPromise = notifications.getPushToken();
    jest.runAllTimers();

    expect(await tokenPromise).toBeNull();
  });
});

describe('replaceScheduledAlerts', () => {
  it('schedules an alert at its due time', async () => {
    await notifications.replaceScheduledAlerts([{ ...ALERT, dueAt: 1000 }]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { ...ALERT, sound: true },
      trigger: { type: 'date', date: 1000, channelId: 'alerts' },
    });
  });

  it('keeps only the last of two overlapping schedules', async () => {
    const dueTimes = [];
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(() => dueTimes.splice(0));
    Notifications.scheduleNotificationAsync.mockImplementation(({ trigger }) =>
      dueTimes.push(trigger.date),
    );

    await Promise.all(
      [1000, 2000].map((dueAt) => notifications.replaceScheduledAlerts([{ ...ALERT, dueAt }])),
    );

    expect(dueTimes).toEqual([2000]);
  });
});

it.each([
  ['an alert', ALERT, [[ALERT]]],
  ['no other notification', { title: 'Test' }, []],
])('onReceive forwards %s', (_description, content, expectedCalls) => {
  const handler = jest.fn();
  notifications.onReceive(handler);

  Notifications.addNotificationReceivedListener.mock.lastCall[0]({ request: { content } });

  expect(handler.mock.calls).toEqual(expectedCalls);
});

it('onTap forwards the launching tap once', () => {
  const handler = jest.fn();
  const { getLastNotificationResponse, clearLastNotificationResponse } = Notifications;
  getLastNotificationResponse.mockReturnValue({ notification: { request: { content: ALERT } } });
  clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReset());

  notifications.onTap(handler);
  notifications.onTap(handler);

  expect(handler.mock.calls).toEqual([[ALERT]]);
});

describe('the background task', () => {
  it.each([
    ['Success', () => Promise.resolve()],
    ['Failed', () => Promise.reject(new Error('offline'))],
  ])('reports %s', async (resultName, runRefresh) => {
    defineBackgroundRefresh(runRefresh);

    const [, runTask] = defineTask.mock.lastCall;
    expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
  });

  it.each([
    [true, 'registerTaskAsync'],
    [false, 'unregisterTaskAsync'],
  ])('setEnabled(%s) calls %s for the defined task', async (isEnabled, functionName) => {
    defineBackgroundRefresh(jest.fn());

    await backgroundRefresh.setEnabled(isEnabled);

    expect(BackgroundTask[functionName].mock.lastCall[0]).toBe(defineTask.mock.lastCall[0]);
  });

  it('is not registered in Expo Go', async () => {
    isRunningInExpoGo.mockReturnValue(true);

    await backgroundRefresh.setEnabled(true);

    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
  });
});
