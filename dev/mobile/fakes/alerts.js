import { createFakePermission } from './permission';

export function createFakeAlertServices({ permission } = {}) {
  return { notifications: createFakePermission(permission) };
}
