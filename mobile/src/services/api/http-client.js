import { MINUTE_MS, SECOND_MS } from '@trofare/common/time.js';
import axios, { isCancel } from 'axios';
import { selectIsOnline, updateConnection } from '../../store/connection.slice';
import { selectToken } from '../../store/session.slice';
import { RequestError, toRequestError } from './request-error';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Returns the server's time minus the device's. A difference that latency can explain is 0. */
function calculateClockOffsetMs(dateHeader) {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  return Math.abs(offsetMs) > MINUTE_MS ? offsetMs : 0;
}

/** Creates the axios client. It rejects only with RequestError, and updates the connection slice. */
export function createHttpClient({ apiUrl, httpAdapter, store, session }) {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function prepareRequest(config) {
    const state = store.getState();
    if (config.method !== 'get' && !selectIsOnline(state)) {
      throw new RequestError({ code: 'offline' });
    }

    const token = selectToken(state);
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  }

  function handleResponse(response) {
    // With an empty data bundle, a carrier can answer 200 with its own top-up page.
    const isCaptivePortal = response.status !== 204 && typeof response.data !== 'object';
    if (isCaptivePortal) {
      store.dispatch(updateConnection({ isOnline: false }));
      throw new RequestError({ code: 'offline' });
    }
    const clockOffsetMs = calculateClockOffsetMs(response.headers.date);
    store.dispatch(updateConnection({ isOnline: true, clockOffsetMs }));
    return response;
  }

  async function handleFailure(error) {
    if (error instanceof RequestError) throw error;
    if (isCancel(error)) throw new RequestError({ code: 'canceled' });

    if (!error.response) store.dispatch(updateConnection({ isOnline: false }));
    const requestError = toRequestError(error);
    if (requestError.status === 401) {
      await session.expireSession(error.config.headers.Authorization?.replace('Bearer ', ''));
    }
    throw requestError;
  }

  http.interceptors.request.use(prepareRequest);
  http.interceptors.response.use(handleResponse, handleFailure);
  return http;
}
