import type { Feature } from '../../shared/feature';

export const calendarFeature: Feature = {};
