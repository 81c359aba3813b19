import type { Feature } from '../context';

export const venuesFeature: Feature = () => undefined;
