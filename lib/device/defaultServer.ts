import Constants from 'expo-constants';

export const defaultServer: string = (Constants.expoConfig?.extra?.serverUrl as string | undefined) ?? '';
export const canChooseServer: boolean = true;
