import NetInfo from '@react-native-community/netinfo';

/** On a phone the SDK learns of a changed network only through this. */
export const plugins = { 'chat-network-monitor': NetInfo };
