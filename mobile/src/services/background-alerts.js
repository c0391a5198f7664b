import { findNextCommuteTime } from '@trofare/common/alerts.js';
import { HOUR_MS } from '@trofare/common/time.js';
import { createServices } from '.';
import { selectUserId } from '../store/session.slice';
import { createProfileQuery } from './api/profile.api';
import {
  buildLocalAlerts,
  fetchAlertQuery,
  fetchCommute,
  replaceLocalAlerts,
} from './local-alerts';
import { syncPushRegistration } from './push-registration';
import { loadQueryCache } from './query-persistence';
import { loadRecord, saveRecord } from './stored-records';

const REFRESH_TIME_RECORD = { key: 'trofare.alert-refresh-time', version: 1 };
const REFRESH_LEAD_TIME_MS = HOUR_MS;
const MAX_REFRESH_INTERVAL_MS = 12 * HOUR_MS;

/** Saves data. The second condition is for iOS, which may never run the task near an alert. */
async function isRefreshDue(storage, cachedUser, now) {
  const refreshedAt = (await loadRecord(storage, REFRESH_TIME_RECORD)) ?? 0;
  const isAlertNear =
    cachedUser && findNextCommuteTime(cachedUser, now).dueAt - now <= REFRESH_LEAD_TIME_MS;
  return isAlertNear || now - refreshedAt >= MAX_REFRESH_INTERVAL_MS;
}

async function fetchLocalAlerts(services, profileQuery) {
  if ((await syncPushRegistration(services)) !== 'local') return [];

  try {
    const user = await fetchAlertQuery(services.queryClient, profileQuery);
    if (!user.savedRouteId) return [];
    return buildLocalAlerts(user, await fetchCommute(services, user.savedRouteId), Date.now());
  } catch (error) {
    if (error.code === 'unauthorized') return [];
    throw error;
  }
}

/**
 * Rewrites the local alerts while the app is closed. `dependencies` is what the entry point gives
 * the app. When the server is unreachable, it rejects and the scheduled alerts stay.
 */
export async function refreshAlertsInBackground(dependencies) {
  const services = createServices(dependencies);
  const { device, http, queryClient, session, store } = services;
  await Promise.all([session.loadSession(), loadQueryCache(services)]);

  const profileQuery = createProfileQuery(http, selectUserId(store.getState()));
  const cachedUser = queryClient.getQueryData(profileQuery.queryKey);
  if (!(await isRefreshDue(device.storage, cachedUser, Date.now()))) return;

  await replaceLocalAlerts(device, await fetchLocalAlerts(services, profileQuery));
  await saveRecord(device.storage, REFRESH_TIME_RECORD, Date.now());
}
