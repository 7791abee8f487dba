import type { Subject } from '../context';

export const notificationsSubject: Subject = {};
