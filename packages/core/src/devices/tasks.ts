import type { SessionTask } from '../session';

export const DEVICES_TASKS: readonly SessionTask[] = [];
