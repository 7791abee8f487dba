import type { Feature } from '../../shared/feature';

export const loginsFeature: Feature = {};
