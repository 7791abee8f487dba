import type { Feature } from '../../shared/feature';

export const emergencyFeature: Feature = {};
