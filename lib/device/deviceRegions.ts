import { getLocales } from 'expo-localization';

export const deviceRegions = (): (string | null)[] => getLocales().map(({ regionCode }) => regionCode);
