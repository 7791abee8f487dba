import { documentsFeature } from '../features/documents';
import { familyFeature } from '../features/family';
import { notesFeature } from '../features/notes';
import { onboardingFeature } from '../features/onboarding';
import { settingsFeature } from '../features/settings';
import { vaultFeature } from '../features/vault';
import type { Feature } from '../shared/feature';

/** Tabs, filters, + actions and slots appear in this order. */
export const FEATURES: readonly Feature[] = [
  onboardingFeature,
  vaultFeature,
  documentsFeature,
  notesFeature,
  familyFeature,
  settingsFeature,
];
