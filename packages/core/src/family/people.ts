import { listActiveMembers, type Member } from '@vault/protocol';
import { familyProfileKind } from '../kinds/family-profile';
import type { Kind } from '../kinds/kind';
import { personKind } from '../kinds/person';
import { createRecord } from '../records/create';
import { updateRecord } from '../records/edit';
import type { VaultRecord } from '../records/record';
import { compareNewestFirst } from '../records/record-index';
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

/** The live records of `kinds` that tag the person, newest first. */
export function listTaggedRecords(session: Session, kinds: readonly Kind[], personId: string): VaultRecord[] {
  return kinds
    .flatMap((kind) =>
      session.records.list(kind).filter(({ data }) => kind.getTaggedPersonIds?.(data).includes(personId)),
    )
    .sort(compareNewestFirst);
}

export function getFamilyName(session: Session): string {
  return session.records.list(familyProfileKind)[0]?.data.name ?? 'Your family';
}

export async function renameFamily(session: Session, name: string): Promise<void> {
  const [profile] = session.records.list(familyProfileKind);
  await (profile ? updateRecord(session, profile, { name }) : createRecord(session, familyProfileKind, { name }));
}
