import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'sync-notices';
/** A floor only: the system picks the moment, and iOS often waits for the night. */
const INTERVAL_MINUTES = 60;

/** Call while the bundle loads. The system may start the app for this task alone, with no screen mounted. */
export function defineBackgroundSync(work: () => Promise<void>): void {
  TaskManager.defineTask(TASK, () =>
    work().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

/** Does nothing in Expo Go and in the iOS simulator, which run no background tasks. */
export async function startBackgroundSync(): Promise<void> {
  await BackgroundTask.registerTaskAsync(TASK, {
    minimumInterval: INTERVAL_MINUTES,
  });
}

export async function stopBackgroundSync(): Promise<void> {
  await BackgroundTask.unregisterTaskAsync(TASK);
}
