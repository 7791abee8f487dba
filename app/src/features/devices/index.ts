import type { Feature } from '../../shared/feature';

export const devicesFeature: Feature = {};
