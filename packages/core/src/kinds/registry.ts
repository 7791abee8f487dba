import { CALENDAR_KINDS } from '../calendar/registration';
import { CONVERSATION_KINDS } from '../conversation/registration';
import { DEVICES_KINDS } from '../devices/registration';
import { DOCUMENTS_KINDS } from '../documents/registration';
import { EMERGENCY_KINDS } from '../emergency/registration';
import { LOGINS_KINDS } from '../logins/registration';
import { MONEY_KINDS } from '../money/registration';
import { NOTIFICATIONS_KINDS } from '../notifications/registration';
import { documentKind } from './document';
import { familyProfileKind } from './family-profile';
import type { Kind } from './kind';
import { noteKind } from './note';
import { personKind } from './person';

export const KINDS: readonly Kind[] = [
  documentKind,
  familyProfileKind,
  noteKind,
  personKind,
  ...DEVICES_KINDS,
  ...LOGINS_KINDS,
  ...DOCUMENTS_KINDS,
  ...CALENDAR_KINDS,
  ...NOTIFICATIONS_KINDS,
  ...MONEY_KINDS,
  ...CONVERSATION_KINDS,
  ...EMERGENCY_KINDS,
];

const KINDS_BY_NAME = new Map(KINDS.map((kind) => [kind.name, kind]));

export function findKind(name: string): Kind | undefined {
  return KINDS_BY_NAME.get(name);
}
