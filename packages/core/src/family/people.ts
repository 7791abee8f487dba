import { listActiveMembers, type Member } from '@vault/protocol';
import { familyProfileKind } from '../kinds/family-profile';
import { personKind } from '../kinds/person';
import type { Session } from '../session';

/** A member, or a person without an account. A member's person record has the member's id. */
export interface Person {
  id: string;
  name: string;
  /** Stable on every device. Members get distinct indexes, in joining order. */
  colorIndex: number;
  member?: Member;
}

export function getPerson(session: Session, personId: string): Person {
  const { members } = session.family.getValue();
  const memberIndex = members.findIndex(({ id }) => id === personId);
  const member = members[memberIndex];
  const name = session.records.getOfKind(personKind, personId)?.data.name;
  return {
    id: personId,
    name: name ?? (member?.departedAt === undefined ? 'Family member' : 'Former member'),
    colorIndex: member ? memberIndex : Number.parseInt(personId.slice(0, 4), 16),
    member,
  };
}

export function listMembers(session: Session): Person[] {
  return listActiveMembers(session.family.getValue()).map(({ id }) => getPerson(session, id));
}

/** The members, then the household's people without an account. Relatives who are only in the tree are left out. */
export function listHousehold(session: Session): Person[] {
  const others = session.records
    .list(personKind)
    .filter(({ data }) => data.isInHousehold)
    .map(({ id }) => getPerson(session, id))
    .filter(({ member }) => !member);
  return [...listMembers(session), ...others.sort((a, b) => a.name.localeCompare(b.name))];
}

export function getFamilyName(session: Session): string {
  return session.records.list(familyProfileKind)[0]?.data.name ?? 'Your family';
}
