import type { Subject } from '../context';

export const legacySubject: Subject = {};
