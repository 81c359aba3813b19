import { BackgroundNotificationTaskResult as Result, registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { wakeUp } from './wakeUp';

const TASK = 'refresh-reminders';

defineTask(TASK, () =>
  wakeUp().then(
    (worked) => (worked ? Result.NewData : Result.NoData),
    () => Result.Failed,
  ),
);

// Without it, reminders still follow the book whenever the app is open, and pushes cover the rest.
registerTaskAsync(TASK).catch(() => undefined);
