import { devicesSubject } from './devices/routes';
import { recoverySubject } from './recovery/routes';
import { legacySubject } from './legacy/routes';
import { remindersSubject } from './reminders/routes';
import { reportsSubject } from './reports/routes';
import { notificationsSubject } from './notifications/routes';
import { accountsSubject } from './accounts/routes';
import { blobsSubject } from './blobs/routes';
import type { Subject } from './context';
import { familySubject } from './family/routes';
import { restoreSubject } from './restore/routes';
import { syncSubject } from './sync/routes';

/** Due tasks run in this order, so notifications go last and send what the other subjects have queued. */
export const SUBJECTS: readonly Subject[] = [
  accountsSubject,
  familySubject,
  syncSubject,
  blobsSubject,
  restoreSubject,
  devicesSubject,
  recoverySubject,
  legacySubject,
  remindersSubject,
  reportsSubject,
  notificationsSubject,
];
