// The membership rules, as a pure function of a state and an entry. `verify.ts` checks the signatures.
import { assertRule } from '../errors';
import { DURATIONS, LIMITS } from '../limits';
import { type Parsed, parseSignedBody } from '../primitives';
import { type Credential, inviteAcceptanceSchema, type LogActionOf, type LogEntry } from './entry';
import {
  type FamilyState,
  findMember,
  getActiveMember,
  getKeyGeneration,
  type Invite,
  listActiveMembers,
  type Member,
} from './state';

/** Folds entries whose signatures were verified earlier. */
export function foldLogEntries(familyId: string, entries: readonly Parsed<LogEntry>[]): FamilyState {
  return entries.reduce(applyLogEntry, { id: familyId, entries: [], members: [], invites: [] });
}

export function applyLogEntry(family: FamilyState, entry: Parsed<LogEntry>): FamilyState {
  assertEntryExtendsLog(family, entry.body);
  const draft: FamilyState = {
    ...family,
    entries: [...family.entries, entry],
    members: family.members.map((member) => ({
      ...member,
      generations: member.generations.map((keys) => ({ ...keys })),
    })),
  };
  applyAction(draft, entry.body);
  assertFamilyHasFounder(draft);
  draft.invites = draft.invites.filter((invite) => isActiveFounder(draft, invite.inviterId));
  return draft;
}

export function getOpenInvite(family: FamilyState, inviteId: string): Invite {
  const invite = family.invites.find(({ id }) => id === inviteId);
  assertRule(invite, 'not-found', `Invite ${inviteId} is unknown, used or revoked`);
  return invite;
}

function applyAction(draft: FamilyState, entry: LogEntry): void {
  const { action } = entry;
  if (action.type === 'family-created' || action.type === 'member-joined') {
    addMember(draft, entry, action);
    return;
  }
  const author = getActiveMember(draft, entry.authorId);
  // Nominations exist to replace inactive founders, so any entry by a founder voids them.
  if (author.role === 'founder') clearNominations(draft);
  switch (action.type) {
    case 'invite-created':
      assertIsFounder(author);
      addInvite(draft, entry, action);
      break;
    case 'invite-revoked':
      assertIsFounder(author);
      removeInvite(draft, action.inviteId);
      break;
    case 'credential-added':
      addCredential(draft, author, action.credential, entry.time);
      break;
    case 'credential-retired':
      retireCredential(author, action.credentialId);
      break;
    case 'keys-rotated':
      getKeyGeneration(author).retiredIndex = entry.index;
      author.generations.push({
        publicKeys: action.publicKeys,
        encryptedPreviousKeys: action.encryptedPreviousKeys,
        addedIndex: entry.index,
      });
      // A rotation follows a suspected theft, and the thief may hold or have created an invite.
      draft.invites = draft.invites.filter(({ inviterId }) => inviterId !== author.id);
      break;
    case 'role-changed':
      assertIsFounder(author);
      getActiveMember(draft, action.memberId).role = action.role;
      break;
    case 'founder-nominated':
      nominateFounder(draft, author, getActiveMember(draft, action.memberId));
      break;
    case 'member-left':
      endMembership(author, entry);
      break;
    case 'member-removed':
      assertIsFounder(author);
      endMembership(getActiveMember(draft, action.memberId), entry);
      break;
  }
}

function addMember(draft: FamilyState, entry: LogEntry, action: LogActionOf<'family-created' | 'member-joined'>): void {
  assertRule(!findMember(draft, entry.authorId), 'forbidden', `Member id ${entry.authorId} is already in use`);
  assertRule(
    listActiveMembers(draft).length < LIMITS.activeMembers,
    'too-large',
    `A family has at most ${LIMITS.activeMembers} members`,
  );
  if (action.type === 'member-joined') {
    const invite = removeInvite(draft, parseSignedBody(inviteAcceptanceSchema, action.acceptance).inviteId);
    assertRule(entry.time < invite.expiresAt, 'expired', `Invite ${invite.id} has expired`);
  }
  const member: Member = {
    id: entry.authorId,
    role: action.type === 'family-created' ? 'founder' : 'member',
    joinedAt: entry.time,
    generations: [{ publicKeys: action.publicKeys, addedIndex: entry.index }],
    credentials: [],
  };
  draft.members.push(member);
  for (const credential of action.credentials) addCredential(draft, member, credential, entry.time);
  assertHasPasskeyAndRecoveryCode(member);
}

function addInvite(
  draft: FamilyState,
  entry: LogEntry,
  { inviteId, signingPublicKey }: LogActionOf<'invite-created'>,
): void {
  assertRule(!draft.invites.some(({ id }) => id === inviteId), 'forbidden', `Invite id ${inviteId} is already in use`);
  const expiresAt = entry.time + DURATIONS.inviteMs;
  draft.invites = [...draft.invites, { id: inviteId, inviterId: entry.authorId, signingPublicKey, expiresAt }];
}

function removeInvite(draft: FamilyState, inviteId: string): Invite {
  const invite = getOpenInvite(draft, inviteId);
  draft.invites = draft.invites.filter((other) => other !== invite);
  return invite;
}

function addCredential(draft: FamilyState, member: Member, credential: Credential, createdAt: number): void {
  const isIdInUse = draft.members.some(({ credentials }) => credentials.some(({ id }) => id === credential.id));
  assertRule(!isIdInUse, 'forbidden', `Credential id ${credential.id} is already in use`);
  member.credentials = [...member.credentials, { ...credential, createdAt }];
}

function retireCredential(member: Member, credentialId: string): void {
  const remaining = member.credentials.filter(({ id }) => id !== credentialId);
  assertRule(
    remaining.length < member.credentials.length,
    'forbidden',
    `Member ${member.id} has no credential ${credentialId}`,
  );
  member.credentials = remaining;
  assertHasPasskeyAndRecoveryCode(member);
}

/** A majority of the non-founders appoints a founder. The server enforces the founders' inactivity period. */
function nominateFounder(draft: FamilyState, voter: Member, nominee: Member): void {
  voter.nomineeId = nominee.id;
  const voters = listActiveMembers(draft).filter(({ role }) => role === 'member');
  const voteCount = voters.filter(({ nomineeId }) => nomineeId === nominee.id).length;
  if (voteCount * 2 > voters.length) {
    nominee.role = 'founder';
    clearNominations(draft);
  }
}

function clearNominations(draft: FamilyState): void {
  for (const member of draft.members) member.nomineeId = undefined;
}

function endMembership(member: Member, entry: LogEntry): void {
  member.departedAt = entry.time;
  getKeyGeneration(member).retiredIndex = entry.index;
}

function isActiveFounder(family: FamilyState, memberId: string): boolean {
  return listActiveMembers(family).some(({ id, role }) => id === memberId && role === 'founder');
}

function assertEntryExtendsLog(family: FamilyState, entry: LogEntry): void {
  const head = family.entries.at(-1);
  assertRule(
    entry.familyId === family.id,
    'forbidden',
    `Entry belongs to family ${entry.familyId}, expected ${family.id}`,
  );
  assertRule(
    entry.index === family.entries.length && entry.previousHash === (head?.hash ?? null),
    'stale',
    `Entry ${entry.index} does not extend a log of ${family.entries.length} entries`,
  );
  assertRule(
    (entry.action.type === 'family-created') === (entry.index === 0),
    'forbidden',
    'Entry 0, and no other, creates the family',
  );
  assertRule(entry.time >= (head?.body.time ?? 0), 'forbidden', `Entry ${entry.index} is dated before its predecessor`);
}

function assertIsFounder(member: Member): void {
  assertRule(member.role === 'founder', 'forbidden', `Member ${member.id} is not a founder`);
}

function assertFamilyHasFounder(family: FamilyState): void {
  const members = listActiveMembers(family);
  assertRule(
    members.length === 0 || members.some(({ role }) => role === 'founder'),
    'forbidden',
    'The last founder must name a successor first',
  );
}

function assertHasPasskeyAndRecoveryCode(member: Member): void {
  const types = new Set(member.credentials.map(({ type }) => type));
  assertRule(
    types.has('passkey') && types.has('recovery'),
    'forbidden',
    `Member ${member.id} must keep a passkey and a recovery code`,
  );
}
