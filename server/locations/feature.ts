import type { Feature } from '../context';

export const locationsFeature: Feature = () => undefined;
