import { selectIsOnline } from '../store/connection.slice';
import { selectUserId } from '../store/session.slice';
import { createPushGateway } from './push-gateway';
import { loadRecord, saveRecord } from './stored-records';

// Whether the server pushes to this phone. The record is absent while no token is registered.
const PUSH_RECORD = { key: 'trofare.push', version: 1 };

async function registerPhone(services, isRegistered) {
  const { notifications, storage } = services.device;
  const token = await notifications.getPushToken();
  if (!token) return;

  // The server may store the token although its reply is lost.
  if (!isRegistered) await saveRecord(storage, PUSH_RECORD, true);
  await saveRecord(storage, PUSH_RECORD, await createPushGateway(services).register(token));
}

async function unregisterPhone(services) {
  await createPushGateway(services).unregister();
  await services.device.storage.removeItem(PUSH_RECORD.key);
}

/**
 * Registers the push token of a signed-in phone that allows notifications, and otherwise unregisters
 * it. Resolves to how alerts reach the closed app: `push`, `local` or `none`.
 */
export async function syncPushRegistration(services) {
  const { device, store } = services;
  const isAllowed = (await device.notifications.getPermission()) === 'granted';
  const canShowAlerts = isAllowed && selectUserId(store.getState()) !== null;
  const isRegistered = (await loadRecord(device.storage, PUSH_RECORD)) !== null;

  try {
    if (canShowAlerts && selectIsOnline(store.getState())) {
      await registerPhone(services, isRegistered);
    }
    if (!canShowAlerts && isRegistered) await unregisterPhone(services);
  } catch {
    // The stored answer holds until the next sync succeeds.
  }

  if (!canShowAlerts) return 'none';
  return (await loadRecord(device.storage, PUSH_RECORD)) ? 'push' : 'local';
}
