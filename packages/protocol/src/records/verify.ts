import type * as z from 'zod';
import { assertRule } from '../errors';
import { type FamilyState, getKeyGeneration, getMember } from '../family-log/state';
import { type Parsed, parseSignedBody, type SignatureVerifier, type Signed } from '../primitives';
import {
  type Attribution,
  type Grant,
  grantSchema,
  type Revision,
  revisionSchema,
  type SealedPairKey,
  sealedPairKeySchema,
} from './formats';

/** Checks that a member signed the message, with the key that was current at the log head that it names. */
async function verifyAttributed<Body extends Attribution>(
  verifier: SignatureVerifier,
  family: FamilyState,
  purpose: 'grant' | 'revision',
  schema: z.ZodType<Body>,
  signed: Signed,
): Promise<Parsed<Body>> {
  const body = parseSignedBody(schema, signed);
  const logIndex = family.entries.findLastIndex(({ hash }) => hash === body.logHead);
  assertRule(body.familyId === family.id && logIndex >= 0, 'forbidden', `The ${purpose} names another family's log`);
  const keys = getKeyGeneration(getMember(family, body.authorId), body.generation);
  assertRule(
    logIndex >= keys.addedIndex && logIndex < (keys.retiredIndex ?? Infinity),
    'forbidden',
    `Key generation ${body.generation} was not current at log entry ${logIndex}`,
  );
  const [isSigned, hash] = await Promise.all([
    verifier.verifySignature(keys.publicKeys[body.side].signing, purpose, signed),
    verifier.hashMessage(purpose, signed.body),
  ]);
  assertRule(isSigned, 'forbidden', `The ${purpose} has an invalid signature`);
  return { signed, hash, body };
}

export function verifyGrant(verifier: SignatureVerifier, family: FamilyState, signed: Signed): Promise<Parsed<Grant>> {
  return verifyAttributed(verifier, family, 'grant', grantSchema, signed);
}

export function verifyRevision(
  verifier: SignatureVerifier,
  family: FamilyState,
  signed: Signed,
): Promise<Parsed<Revision>> {
  return verifyAttributed(verifier, family, 'revision', revisionSchema, signed);
}

export async function verifyPairKey(
  verifier: SignatureVerifier,
  family: FamilyState,
  signed: Signed,
): Promise<SealedPairKey> {
  const body = parseSignedBody(sealedPairKeySchema, signed);
  getKeyGeneration(getMember(family, body.recipientId), body.recipientGeneration);
  const { publicKeys } = getKeyGeneration(getMember(family, body.senderId), body.senderGeneration);
  const isSigned = await verifier.verifySignature(publicKeys[body.side].signing, 'sealed-pair-key', signed);
  assertRule(isSigned && body.familyId === family.id, 'forbidden', 'The sealed pair key has an invalid signature');
  return body;
}
