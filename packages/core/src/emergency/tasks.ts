import type { SessionTask } from '../session';

export const EMERGENCY_TASKS: readonly SessionTask[] = [];
