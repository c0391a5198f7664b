import * as Notifications from 'expo-notifications';
import { toPermissionStatus } from './permissions';

export const notifications = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),
};
