import type { SessionTask } from '../session';

export const NOTIFICATIONS_TASKS: readonly SessionTask[] = [];
