import type { Feature } from '../../shared/feature';

export const peopleFeature: Feature = {};
