import type { Feature } from '../../shared/feature';

export const notificationsFeature: Feature = {};
