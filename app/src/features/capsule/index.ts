import type { Feature } from '../../shared/feature';

export const capsuleFeature: Feature = {};
