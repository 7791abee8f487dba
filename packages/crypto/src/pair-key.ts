import { decryptBox, encryptBox } from './box';
import { type Bytes, decodeBase64, encodeBase64, type WebCrypto } from './encoding';
import { type Branded, deriveBytes, importAesKey, type RevisionKey, type Side, type SideKey } from './keys';
import { type KemKeys, openSealed, sealToPublicKey } from './seal';

/** Wraps revision keys from one sender to one recipient, so that a KEM operation is needed once per pair. */
export type PairKey = Branded<CryptoKey, 'pair-key'>;

export interface PairKeyId<S extends Side = Side> {
  familyId: string;
  side: S;
  senderId: string;
  senderGeneration: number;
  recipientId: string;
  recipientGeneration: number;
}

function listIdValues(id: PairKeyId): (string | number)[] {
  return [id.familyId, id.side, id.senderId, id.senderGeneration, id.recipientId, id.recipientGeneration];
}

function derivePairKeyBytes(crypto: WebCrypto, id: PairKeyId, senderKey: SideKey): Promise<Bytes> {
  return deriveBytes(crypto, senderKey, ['pair-key', ...listIdValues(id)]);
}

export async function derivePairKey<S extends Side>(
  crypto: WebCrypto,
  id: PairKeyId<S>,
  senderKey: SideKey<NoInfer<S>>,
): Promise<PairKey> {
  return (await importAesKey(crypto, await derivePairKeyBytes(crypto, id, senderKey))) as PairKey;
}

export async function sealPairKey<S extends Side>(
  crypto: WebCrypto,
  id: PairKeyId<S>,
  senderKey: SideKey<NoInfer<S>>,
  recipientPublicKey: string,
): Promise<string> {
  const pairKey = await derivePairKeyBytes(crypto, id, senderKey);
  return sealToPublicKey(recipientPublicKey, ['pair-key-seal', ...listIdValues(id)], pairKey);
}

export async function openPairKey(
  crypto: WebCrypto,
  id: PairKeyId,
  recipientKeys: KemKeys,
  sealed: string,
): Promise<PairKey> {
  const pairKey = await openSealed(recipientKeys, ['pair-key-seal', ...listIdValues(id)], sealed);
  return (await importAesKey(crypto, pairKey)) as PairKey;
}

export async function wrapRevisionKey(
  crypto: WebCrypto,
  pairKey: PairKey,
  revisionHash: string,
  key: RevisionKey,
): Promise<string> {
  return encodeBase64(await encryptBox(crypto, pairKey, ['revision-key-wrap', revisionHash], key));
}

export async function unwrapRevisionKey(
  crypto: WebCrypto,
  pairKey: PairKey,
  revisionHash: string,
  wrap: string,
): Promise<RevisionKey> {
  return (await decryptBox(crypto, pairKey, ['revision-key-wrap', revisionHash], decodeBase64(wrap))) as RevisionKey;
}
