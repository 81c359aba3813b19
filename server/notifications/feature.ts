import type { Feature } from '../context';

export const notificationsFeature: Feature = () => undefined;
