import type { Feature } from '../../shared/feature';

export const occasionsFeature: Feature = {};
