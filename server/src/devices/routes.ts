import type { Subject } from '../context';

export const devicesSubject: Subject = {};
