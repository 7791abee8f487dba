import { maintainOfflineFiles } from '../files/offline-files';
import { indexLoginsOnUnlock } from '../search/search-index';
import type { SessionTask } from '../session';

export const DOCUMENTS_TASKS: readonly SessionTask[] = [maintainOfflineFiles, indexLoginsOnUnlock];
