import type { Feature } from '../../shared/feature';

export const takeOutFeature: Feature = {};
