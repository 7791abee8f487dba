import { watchCapsuleTrash } from '../capsule/trash';
import { reconcileLegacyPlansAfterSyncs } from '../legacy/reconcile';
import type { SessionTask } from '../session';

export const EMERGENCY_TASKS: readonly SessionTask[] = [watchCapsuleTrash, reconcileLegacyPlansAfterSyncs];
