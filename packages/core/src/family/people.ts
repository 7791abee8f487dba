import { listActiveMembers, type Member } from '@vault/protocol';
import { familyProfileKind } from '../kinds/family-profile';
import { personKind } from '../kinds/person';
import { createRecord } from '../records/create';
import { updateRecord } from '../records/edit';
import type { Session } from '../session';

const PERSON_COLOR_COUNT = 8;

/** A member, or a person without an account. A member's person record has the member's id. */
export interface Person {
  id: string;
  name: string;
  /** Stable on every device. Members get distinct indexes, in joining order. */
  colorIndex: number;
  member?: Member;
}

/** An index that no member has, while one is left. */
function getSpareColorIndex(personId: string, memberCount: number): number {
  const hash = Number.parseInt(personId.slice(0, 4), 16);
  return memberCount < PERSON_COLOR_COUNT ? memberCount + (hash % (PERSON_COLOR_COUNT - memberCount)) : hash;
}

export function getPerson(session: Session, personId: string): Person {
  const { members } = session.family.getValue();
  const memberIndex = members.findIndex(({ id }) => id === personId);
  const member = members[memberIndex];
  const name = session.records.getOfKind(personKind, personId)?.data.name;
  return {
    id: personId,
    name: name ?? (member?.departedAt === undefined ? 'Family member' : 'Former member'),
    colorIndex: member ? memberIndex : getSpareColorIndex(personId, members.length),
    member,
  };
}

export function listMembers(session: Session): Person[] {
  return listActiveMembers(session.family.getValue()).map(({ id }) => getPerson(session, id));
}

export function listFormerMembers(session: Session): (Person & { departedAt: number })[] {
  return session.family
    .getValue()
    .members.flatMap(({ id, departedAt }) =>
      departedAt === undefined ? [] : [{ ...getPerson(session, id), departedAt }],
    );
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

export async function renameFamily(session: Session, name: string): Promise<void> {
  const [profile] = session.records.list(familyProfileKind);
  await (profile ? updateRecord(session, profile, { name }) : createRecord(session, familyProfileKind, { name }));
}
