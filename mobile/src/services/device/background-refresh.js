import { isRunningInExpoGo } from 'expo';
import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-commute-alerts';
const MIN_INTERVAL_MINUTES = 30;

/** Call this at module scope: the system runs the task without mounting a component. */
export function defineBackgroundRefresh(runRefresh) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  defineTask(TASK_NAME, () =>
    runRefresh().then(
      () => Success,
      () => Failed,
    ),
  );
}

export const backgroundRefresh = {
  /** Does nothing in Expo Go, which runs no background tasks. */
  async setEnabled(isEnabled) {
    if (isRunningInExpoGo()) return;

    if (isEnabled) {
      await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    } else {
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    }
  },
};
