// Turns changes into signed, encrypted outbox entries. Nothing here writes the outbox; `commit.ts` does.
import { encodeUtf8, encryptContent } from '@vault/crypto';
import {
  assertGrantExtendsChain,
  grantSchema,
  type Attribution,
  getLogHead,
  getMember,
  type Grant,
  isKeyRetired,
  LIMITS,
  listRecipients,
  type Parsed,
  type RecordIdentity,
  type Revision,
  type Sharing,
} from '@vault/protocol';
import type { Keyring } from '../account/keyring';
import { VaultError } from '../errors';
import type { Session } from '../session';
import type { LocalRecord } from './local-record';
import { createOutboxEntry, type OutboxEntry, type SealedRevision } from './outbox';
import type { Content } from './record';
import { readStoredRecords } from './stored-record';

export interface RevisionDraft {
  /** Null for a tombstone. */
  content: Content | null;
  parentHashes: string[];
  time: number;
  /** Narrows the recipients, so that a resealed draft does not reach a member who was added after it was written. */
  recipientIds?: string[];
}

type SealTarget = Pick<LocalRecord, 'identity' | 'baseGrant' | 'audience' | 'pending' | 'stored'>;

function createAttribution(session: Session, keyring: Keyring, recordId: string): Attribution {
  const family = session.family.getValue();
  const { side, generation } = keyring;
  return {
    version: 1,
    familyId: family.id,
    recordId,
    side,
    authorId: session.memberId,
    generation,
    logHead: getLogHead(family).hash,
  };
}

async function signMessage<Body extends Attribution>(
  session: Session,
  keyring: Keyring,
  purpose: 'grant' | 'revision',
  body: Body,
): Promise<Parsed<Body>> {
  const signed = await keyring.signer.signJson(purpose, body);
  return { signed, body, hash: await session.verifier.hashMessage(purpose, signed.body) };
}

async function listRetiredKeyRevisionHashes(session: Session, recordId: string): Promise<string[]> {
  const family = session.family.getValue();
  const records = await readStoredRecords(session.ports.store, [recordId, ...session.records.listChildIds(recordId)]);
  return [...records.values()].flatMap(({ revisions }) =>
    revisions.filter(({ body }) => isKeyRetired(family, body)).map(({ hash }) => hash),
  );
}

export async function sealGrant(
  session: Session,
  { id, side }: RecordIdentity,
  chain: readonly Parsed<Grant>[],
  sharing: Sharing,
): Promise<Parsed<Grant>> {
  const keyring = session.getKeyring(side);
  const grant: Grant = {
    ...createAttribution(session, keyring, id),
    index: chain.length,
    previousHash: chain.at(-1)?.hash ?? null,
    sharing,
    endorsedHashes: chain.length === 0 ? [] : await listRetiredKeyRevisionHashes(session, id),
  };
  assertGrantExtendsChain(session.family.getValue(), chain, grantSchema.parse(grant));
  return signMessage(session, keyring, 'grant', grant);
}

function assertContentFits(content: Content): void {
  const byteCount = encodeUtf8(JSON.stringify(content)).length;
  if (byteCount > LIMITS.contentBytes || content.files.length > LIMITS.filesPerRecord) {
    throw new VaultError('record-too-large', `The content has ${byteCount} bytes and ${content.files.length} files`);
  }
}

async function sealRevision(
  session: Session,
  { identity, baseGrant, audience }: SealTarget,
  { content, parentHashes, time, recipientIds }: RevisionDraft,
): Promise<SealedRevision> {
  const keyring = session.getKeyring(identity.side);
  const attribution = createAttribution(session, keyring, identity.id);
  const encrypted = content && (await encryptContent(session.ports.crypto, attribution, content));
  const revision = await signMessage<Revision>(session, keyring, 'revision', {
    ...attribution,
    parentRecordId: identity.parentId,
    creatorId: identity.creatorId,
    parentHashes: parentHashes.slice(0, LIMITS.parentsPerRevision),
    grantHash: baseGrant.hash,
    time: Math.max(0, Math.round(time)),
    contentHash: encrypted?.contentHash ?? null,
    blobIds: content?.files.map(({ blobId }) => blobId) ?? [],
  });
  if (!encrypted) return { ...revision, ciphertext: null, wraps: [] };
  const family = session.family.getValue();
  const others = listRecipients(family, audience).filter(
    ({ id }) => !recipientIds || recipientIds.includes(id) || id === audience.authorId,
  );
  const recipients = new Set([getMember(family, session.memberId), ...others]);
  const wraps = await Promise.all(
    [...recipients].map((recipient) => session.pairKeys.wrapKey(keyring, recipient, revision.hash, encrypted.key)),
  );
  return { ...revision, ciphertext: encrypted.ciphertext, wraps };
}

/** Returns the target's outbox entry with one more revision, and with an upload for each new file. */
export async function appendRevision(session: Session, target: SealTarget, draft: RevisionDraft): Promise<OutboxEntry> {
  if (draft.content) assertContentFits({ ...draft.content, isDeleted: undefined, copyOf: undefined });
  const entry = target.pending ?? createOutboxEntry(target.identity);
  const knownBlobIds = new Set([
    ...entry.uploads.map(({ blobId }) => blobId),
    ...(target.stored?.revisions.flatMap(({ body }) => body.blobIds) ?? []),
  ]);
  const uploads = (draft.content?.files ?? [])
    .filter(({ blobId }) => !knownBlobIds.has(blobId))
    .map(({ blobId, chunkHashes }) => ({ blobId, chunkCount: chunkHashes.length }));
  return {
    ...entry,
    revisions: [...entry.revisions, await sealRevision(session, target, draft)],
    uploads: [...entry.uploads, ...uploads],
  };
}

export async function sealNewRecord(
  session: Session,
  identity: RecordIdentity,
  sharing: Sharing,
  content: Content,
  time: number,
): Promise<OutboxEntry> {
  const baseGrant = await sealGrant(session, identity, [], sharing);
  const pending = { ...createOutboxEntry(identity), grants: [baseGrant] };
  return appendRevision(
    session,
    { identity, baseGrant, audience: baseGrant.body, pending },
    { content, parentHashes: [], time },
  );
}
