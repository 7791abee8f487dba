import type { Feature } from '../../shared/feature';

export const helpFeature: Feature = {};
