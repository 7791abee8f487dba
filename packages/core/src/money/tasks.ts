import type { SessionTask } from '../session';

export const MONEY_TASKS: readonly SessionTask[] = [];
