import type { Feature } from '../context';

export const chatFeature: Feature = () => undefined;
