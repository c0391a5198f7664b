import { clearSession, selectToken, selectUserId, setSession } from '../store/session.slice';
import { getProfileKey, isQueryOfOtherUser } from './query-keys';
import { loadRecord, saveRecord } from './stored-records';

export const SESSION_RECORD = { key: 'trofare.session', version: 1 };

export function createSession({ device, store, queryClient }) {
  async function loadSession() {
    const storedSession = await loadRecord(device.secureStorage, SESSION_RECORD);
    if (storedSession) store.dispatch(setSession(storedSession));
  }

  /** Removes the cached replies of every account but the current one. */
  function removeOtherUsersQueries() {
    const userId = selectUserId(store.getState());
    queryClient.removeQueries({ predicate: (query) => isQueryOfOtherUser(query, userId) });
  }

  async function startSession({ token, user }) {
    await saveRecord(device.secureStorage, SESSION_RECORD, { token, userId: user.id });
    queryClient.setQueryData(getProfileKey(user.id), user);
    store.dispatch(setSession({ token, userId: user.id }));
  }

  async function endSession({ isExpired = false } = {}) {
    store.dispatch(clearSession({ isExpired }));
    removeOtherUsersQueries();
    await device.secureStorage.removeItem(SESSION_RECORD.key);
  }

  /** A late refusal of an earlier session's token leaves the current session alone. */
  async function expireSession(refusedToken) {
    if (refusedToken && refusedToken === selectToken(store.getState())) {
      await endSession({ isExpired: true });
    }
  }

  return { loadSession, startSession, endSession, expireSession, removeOtherUsersQueries };
}
