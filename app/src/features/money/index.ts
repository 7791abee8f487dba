import type { Feature } from '../../shared/feature';

export const moneyFeature: Feature = {};
