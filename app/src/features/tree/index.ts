import type { Feature } from '../../shared/feature';

export const treeFeature: Feature = {};
