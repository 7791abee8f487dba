import type { Feature } from '../../shared/feature';

export const setupFeature: Feature = {};
