import { CALENDAR_TASKS } from './calendar/tasks';
import { CONVERSATION_TASKS } from './conversation/tasks';
import { DEVICES_TASKS } from './devices/tasks';
import { DOCUMENTS_TASKS } from './documents/tasks';
import { EMERGENCY_TASKS } from './emergency/tasks';
import { LOGINS_TASKS } from './logins/tasks';
import { MONEY_TASKS } from './money/tasks';
import { NOTIFICATIONS_TASKS } from './notifications/tasks';
import type { SessionTask } from './session';

export const SESSION_TASKS: readonly SessionTask[] = [
  ...DEVICES_TASKS,
  ...LOGINS_TASKS,
  ...DOCUMENTS_TASKS,
  ...CALENDAR_TASKS,
  ...NOTIFICATIONS_TASKS,
  ...MONEY_TASKS,
  ...CONVERSATION_TASKS,
  ...EMERGENCY_TASKS,
];
