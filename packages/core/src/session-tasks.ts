import { startReminderTopUps } from './calendar/top-up';
import { watchCapsuleTrash } from './capsule/trash';
import { publishDeviceName } from './devices/device-name';
import { keepOwnPersonRecord } from './family/own-person-record';
import { maintainOfflineFiles } from './files/offline-files';
import { reconcileLegacyPlansAfterSyncs } from './legacy/reconcile';
import { watchPurgedLogins } from './logins/imported-passwords';
import { indexLoginsOnUnlock } from './search/search-index';
import type { SessionTask } from './session';

export const SESSION_TASKS: readonly SessionTask[] = [
  startReminderTopUps,
  watchCapsuleTrash,
  publishDeviceName,
  keepOwnPersonRecord,
  maintainOfflineFiles,
  reconcileLegacyPlansAfterSyncs,
  watchPurgedLogins,
  indexLoginsOnUnlock,
];
