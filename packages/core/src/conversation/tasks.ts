import type { SessionTask } from '../session';

export const CONVERSATION_TASKS: readonly SessionTask[] = [];
