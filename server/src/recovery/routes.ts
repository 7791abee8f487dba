import type { Subject } from '../context';

export const recoverySubject: Subject = {};
