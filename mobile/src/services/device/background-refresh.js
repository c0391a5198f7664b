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
  setEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
