import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyedQueue } from '../../utils/keyedQueue';
import type { KeyValueStore } from './KeyValueStore';

const keys = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

const hasValue = (entry: readonly [string, string | null]): entry is [string, string] => entry[1] !== null;

export const storage: KeyValueStore = {
  read: (key) => AsyncStorage.getItem(key),
  readAll: async (prefix) => (await AsyncStorage.multiGet(await keys(prefix))).filter(hasValue),
  keys,
  async write(entries) {
    const removed = entries.filter((entry) => !hasValue(entry)).map(([key]) => key);
    if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    if (removed.length < entries.length) await AsyncStorage.multiSet(entries.filter(hasValue));
  },
  exclusively: keyedQueue(),
};
