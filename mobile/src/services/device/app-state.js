import { AppState } from 'react-native';

function isAppInForeground() {
  // iOS is `inactive` under a system dialog, where the app is still on screen.
  return AppState.currentState !== 'background';
}

export const appState = {
  /** Calls `listener(isForeground)` now and on each change. Returns the unsubscribe function. */
  onChange(listener) {
    listener(isAppInForeground());
    const subscription = AppState.addEventListener('change', () => listener(isAppInForeground()));
    return () => subscription.remove();
  },
};
