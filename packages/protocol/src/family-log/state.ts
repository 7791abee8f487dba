import { assertRule } from '../errors';
import type { Parsed, Side } from '../primitives';
import type { Credential, LogEntry, MemberPublicKeys, Role } from './entry';

export interface KeyGeneration {
  publicKeys: MemberPublicKeys;
  /** Absent in generation 0. */
  encryptedPreviousKeys?: Record<Side, string>;
  /** The index of the log entry that introduced these keys. */
  addedIndex: number;
  /** The index of the log entry that rotated these keys or ended the membership. */
  retiredIndex?: number;
}

export interface Member {
  id: string;
  role: Role;
  joinedAt: number;
  departedAt?: number;
  /** Indexed by generation number. */
  generations: KeyGeneration[];
  /** Credentials that are not retired. */
  credentials: (Credential & { createdAt: number })[];
  /** The member whom this member has nominated as founder. */
  nomineeId?: string;
}

export interface Invite {
  id: string;
  inviterId: string;
  signingPublicKey: string;
  expiresAt: number;
}

/** The result of folding a family's log. */
export interface FamilyState {
  id: string;
  entries: Parsed<LogEntry>[];
  /** In joining order, former members included. */
  members: Member[];
  /** Invites that are neither used nor revoked. */
  invites: Invite[];
}

export function findMember(family: FamilyState, memberId: string): Member | undefined {
  return family.members.find((member) => member.id === memberId);
}

export function getMember(family: FamilyState, memberId: string): Member {
  const member = findMember(family, memberId);
  assertRule(member, 'forbidden', `Member ${memberId} is not in the family log`);
  return member;
}

export function getActiveMember(family: FamilyState, memberId: string): Member {
  const member = getMember(family, memberId);
  assertRule(member.departedAt === undefined, 'forbidden', `Member ${memberId} has left the family`);
  return member;
}

export function listActiveMembers(family: FamilyState): Member[] {
  return family.members.filter((member) => member.departedAt === undefined);
}

export function getCurrentGeneration(member: Member): number {
  return member.generations.length - 1;
}

export function getKeyGeneration(member: Member, generation = getCurrentGeneration(member)): KeyGeneration {
  const keys = member.generations[generation];
  assertRule(keys, 'forbidden', `Member ${member.id} has no key generation ${generation}`);
  return keys;
}

/** Whether one of the first `logLength` entries retires the key. */
export function isKeyRetired(
  family: FamilyState,
  { authorId, generation }: { authorId: string; generation: number },
  logLength = family.entries.length,
): boolean {
  const { retiredIndex } = getKeyGeneration(getMember(family, authorId), generation);
  return retiredIndex !== undefined && retiredIndex < logLength;
}

function getEntry(family: FamilyState, index: number): Parsed<LogEntry> {
  const entry = family.entries.at(index);
  assertRule(entry, 'not-found', `The log of family ${family.id} is empty`);
  return entry;
}

export function getLogHead(family: FamilyState): Parsed<LogEntry> {
  return getEntry(family, -1);
}

export function getFirstEntryHash(family: FamilyState): string {
  return getEntry(family, 0).hash;
}
