import { maintainOfflineFiles } from '../files/offline-files';
import type { SessionTask } from '../session';

export const DOCUMENTS_TASKS: readonly SessionTask[] = [maintainOfflineFiles];
