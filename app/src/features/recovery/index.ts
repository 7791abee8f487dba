import type { Feature } from '../../shared/feature';

export const recoveryFeature: Feature = {};
