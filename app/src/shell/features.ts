import { calendarFeature } from '../features/calendar';
import { capsuleFeature } from '../features/capsule';
import { conversationFeature } from '../features/conversation';
import { devicesFeature } from '../features/devices';
import { documentsFeature } from '../features/documents';
import { emergencyFeature } from '../features/emergency';
import { familyFeature } from '../features/family';
import { helpFeature } from '../features/help';
import { legacyFeature } from '../features/legacy';
import { loginsFeature } from '../features/logins';
import { moneyFeature } from '../features/money';
import { notesFeature } from '../features/notes';
import { notificationsFeature } from '../features/notifications';
import { occasionsFeature } from '../features/occasions';
import { peopleFeature } from '../features/people';
import { recoveryFeature } from '../features/recovery';
import { settingsFeature } from '../features/settings';
import { setupFeature } from '../features/setup';
import { takeOutFeature } from '../features/take-out';
import { treeFeature } from '../features/tree';
import { vaultFeature } from '../features/vault';
import type { Feature } from '../shared/feature';

/** Tabs, filters, + actions and slots appear in this order. */
export const FEATURES: readonly Feature[] = [
  vaultFeature,
  setupFeature,
  documentsFeature,
  notesFeature,
  calendarFeature,
  loginsFeature,
  emergencyFeature,
  moneyFeature,
  occasionsFeature,
  familyFeature,
  peopleFeature,
  devicesFeature,
  recoveryFeature,
  legacyFeature,
  capsuleFeature,
  treeFeature,
  conversationFeature,
  notificationsFeature,
  takeOutFeature,
  helpFeature,
  settingsFeature,
];
