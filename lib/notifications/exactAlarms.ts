import Constants from 'expo-constants';
import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import type { ExactAlarms } from '../../utils/reminders/obstacles';
import { storage } from '../device/storage';

const KEY = 'device/exactAlarms';
const ANDROID_12 = 31;
const ANDROID_14 = 34;

/** Android 12 made exact alarms a permission, and Android 14 withholds it until the person gives it. */
export async function exactAlarms(): Promise<ExactAlarms> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return 'not-needed';
  const known = (await storage.read(KEY)) as ExactAlarms | null;
  return known ?? (Platform.Version < ANDROID_14 ? 'assumed' : 'unconfirmed');
}

export async function askForExactAlarms(): Promise<void> {
  const { resultCode } = await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
  const answer: ExactAlarms = resultCode === ResultCode.Success ? 'allowed' : 'unconfirmed';
  await storage.write([[KEY, answer]]);
}
