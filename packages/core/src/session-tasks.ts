import type { SessionTask } from './session';

export const SESSION_TASKS: readonly SessionTask[] = [];
