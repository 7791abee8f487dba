import type { SessionTask } from '../session';

export const CALENDAR_TASKS: readonly SessionTask[] = [];
