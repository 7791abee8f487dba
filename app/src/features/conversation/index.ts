import type { Feature } from '../../shared/feature';

export const conversationFeature: Feature = {};
