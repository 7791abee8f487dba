import type { Feature } from '../../shared/feature';

export const legacyFeature: Feature = {};
