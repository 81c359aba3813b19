import type { Feature } from '../context';

export const showDayFeature: Feature = () => undefined;
