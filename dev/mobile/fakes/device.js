import { createFakeAlertServices } from './alerts';
import { createFakePermission } from './permission';
import { createFakePhotoServices } from './photos';

function createFakeStorage() {
  const values = new Map();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

/** A device state that a test changes with `setValue`. */
function createFakeObservable(initialValue) {
  const listeners = new Set();
  let currentValue = initialValue;

  return {
    onChange(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** An in-memory phone. Its storage persists across an app restart. */
export function createFakeDevice() {
  const calls = [];
  const createRecorder = (name) => async (argument) => {
    calls.push({ name, argument });
  };

  return {
    calls,
    ...createFakeAlertServices(),
    ...createFakePhotoServices(),
    appState: createFakeObservable(true),
    connectivity: createFakeObservable(true),
    haptics: {
      playSuccess: createRecorder('playSuccess'),
      playError: createRecorder('playError'),
      playSelection: createRecorder('playSelection'),
    },
    location: {
      ...createFakePermission(),
      position: null,
      async getPosition() {
        return this.position;
      },
    },
    secureStorage: createFakeStorage(),
    storage: createFakeStorage(),
    createUuid: () => crypto.randomUUID(),
    openSettings: createRecorder('openSettings'),
    shareText: createRecorder('shareText'),
  };
}
