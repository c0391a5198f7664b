import { AlertTapObserver } from '../../observers/AlertTapObserver';
import { CommuteRoomObserver } from '../../observers/CommuteRoomObserver';
import { ForegroundAlertObserver } from '../../observers/ForegroundAlertObserver';
import { LocalAlertObserver } from '../../observers/LocalAlertObserver';
import { WatchObserver } from '../../observers/WatchObserver';
import { NotificationSettingsScreen } from '../../screens/notification-settings/NotificationSettingsScreen';

export const ALERTS_FEATURE = {
  screens: { NotificationSettings: NotificationSettingsScreen },
  observers: {
    AlertTapObserver,
    CommuteRoomObserver,
    ForegroundAlertObserver,
    LocalAlertObserver,
    WatchObserver,
  },
};
