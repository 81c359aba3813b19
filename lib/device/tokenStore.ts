import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// Location updates and reminder refreshes run while the device is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS);

export const writeToken = (token: string | null): Promise<void> =>
  token === null ? SecureStore.deleteItemAsync(KEY, OPTIONS) : SecureStore.setItemAsync(KEY, token, OPTIONS);
