import type { Subject } from '../context';

export const reportsSubject: Subject = {};
