import type { SessionTask } from '../session';

export const LOGINS_TASKS: readonly SessionTask[] = [];
