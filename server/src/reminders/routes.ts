import type { Subject } from '../context';

export const remindersSubject: Subject = {};
