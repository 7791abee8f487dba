import {
  derivePairKey,
  openPairKey,
  type PairKey,
  type PairKeyId,
  type RevisionKey,
  sealPairKey,
  unwrapRevisionKey,
  wrapRevisionKey,
} from '@vault/crypto';
import {
  formatPairId,
  getCurrentGeneration,
  getKeyGeneration,
  type Member,
  type SealedPairKey,
  type Signed,
  type Wrap,
} from '@vault/protocol';
import type { Keyring } from '../account/keyring';
import { getOrCreate } from '../collections';
import type { Session } from '../session';

/** Wraps and unwraps revision keys. Opened pair keys are cached per keyring, so they are discarded with it. */
export class PairKeys {
  private readonly caches = new WeakMap<Keyring, Map<string, Promise<PairKey>>>();

  constructor(private readonly session: Session) {}

  async wrapKey(keyring: Keyring, recipient: Member, revisionHash: string, key: RevisionKey): Promise<Wrap> {
    const { memberId, ports } = this.session;
    const pair = {
      senderId: memberId,
      senderGeneration: keyring.generation,
      recipientId: recipient.id,
      recipientGeneration: recipient.id === memberId ? keyring.generation : getCurrentGeneration(recipient),
    };
    const pairKey = await this.getPairKey(keyring, pair, (id) => this.prepareOutgoingKey(keyring, id, recipient));
    return { ...pair, ciphertext: await wrapRevisionKey(ports.crypto, pairKey, revisionHash, key) };
  }

  async unwrapKey(keyring: Keyring, revisionHash: string, { ciphertext, ...pair }: Wrap): Promise<RevisionKey> {
    const pairKey = await this.getPairKey(keyring, { ...pair, recipientId: this.session.memberId }, (id) =>
      this.openIncomingKey(keyring, id),
    );
    return unwrapRevisionKey(this.session.ports.crypto, pairKey, revisionHash, ciphertext);
  }

  private getPairKey(
    keyring: Keyring,
    pair: Omit<Wrap, 'ciphertext'>,
    loadKey: (id: PairKeyId) => Promise<PairKey>,
  ): Promise<PairKey> {
    const cache = getOrCreate(this.caches, keyring, () => new Map<string, Promise<PairKey>>());
    const pairId = formatPairId(pair, keyring.side);
    return getOrCreate(cache, pairId, () =>
      loadKey({ familyId: this.session.family.getValue().id, side: keyring.side, ...pair }).catch((error: unknown) => {
        cache.delete(pairId);
        throw error;
      }),
    );
  }

  /** Seals and stores the key on first use, so that a later push can send it without the keyring. */
  private async prepareOutgoingKey(keyring: Keyring, id: PairKeyId, recipient: Member): Promise<PairKey> {
    const { crypto, store } = this.session.ports;
    const pairId = formatPairId(id, id.side);
    if (id.recipientId !== id.senderId && (await store.readRows('pairKeys', [pairId])).size === 0) {
      const publicKey = getKeyGeneration(recipient, id.recipientGeneration).publicKeys[id.side].kem;
      const body: SealedPairKey = {
        version: 1,
        ...id,
        sealed: await sealPairKey(crypto, id, keyring.getKey(), publicKey),
      };
      const signed = await keyring.signer.signJson('sealed-pair-key', body);
      await store.writeRows([{ table: 'pairKeys', key: pairId, value: JSON.stringify(signed) }]);
    }
    return derivePairKey(crypto, id, keyring.getKey());
  }

  /** The signature of a stored pair key was verified when it was pulled. */
  private async openIncomingKey(keyring: Keyring, id: PairKeyId): Promise<PairKey> {
    const { crypto, store } = this.session.ports;
    if (id.senderId === id.recipientId) return derivePairKey(crypto, id, keyring.getKey(id.senderGeneration));
    const pairId = formatPairId(id, id.side);
    const json = (await store.readRows('pairKeys', [pairId])).get(pairId);
    if (!json) throw new Error(`Pair key ${pairId} is not on this device`);
    const { sealed } = JSON.parse((JSON.parse(json) as Signed).body) as SealedPairKey;
    return openPairKey(crypto, id, await keyring.getKemKeys(id.recipientGeneration), sealed);
  }
}
