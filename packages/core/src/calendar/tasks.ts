import type { SessionTask } from '../session';
import { startReminderTopUps } from './top-up';

export const CALENDAR_TASKS: readonly SessionTask[] = [startReminderTopUps];
