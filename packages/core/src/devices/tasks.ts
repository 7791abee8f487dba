import { keepOwnPersonRecord } from '../family/own-person-record';
import type { SessionTask } from '../session';
import { publishDeviceName } from './device-name';

export const DEVICES_TASKS: readonly SessionTask[] = [publishDeviceName, keepOwnPersonRecord];
