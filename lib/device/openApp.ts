import { Linking } from 'react-native';

/** Hands a link to the app that takes it. `canOpenURL` is not asked: it says no to any scheme not declared. */
export const openApp = (url: string): Promise<unknown> => Linking.openURL(url);
