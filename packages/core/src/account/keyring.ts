import {
  type Bytes,
  concatBytes,
  decryptFromStorage,
  decryptPreviousKey,
  deriveSideKemKeys,
  deriveSideSigner,
  deriveStorageKey,
  encryptForStorage,
  generateSideKey,
  type KemKeys,
  type SideKey,
  type Signer,
  type StorageKey,
  type WebCrypto,
} from '@vault/crypto';
import { getKeyGeneration, type Member, type MemberPublicKeys, type Side } from '@vault/protocol';
import { getOrCreate } from '../collections';
import { VaultError } from '../errors';

const GENERATION_PREFIX_LENGTH = 4;

export interface Keyrings {
  vault: Keyring<'vault'>;
  logins: Keyring<'logins'>;
}

/** Every generation of one member's key for one side, with what is derived from them. It exists only in memory. */
export class Keyring<S extends Side = Side> {
  private readonly kemKeys = new Map<number, Promise<KemKeys>>();
  private readonly storageKeys = new Map<number, Promise<StorageKey<S>>>();

  private constructor(
    private readonly crypto: WebCrypto,
    readonly side: S,
    private readonly keys: readonly SideKey<S>[],
    /** Signs with the newest generation. */
    readonly signer: Signer,
  ) {}

  static async generate<S extends Side>(crypto: WebCrypto, side: S, previous?: Keyring<S>): Promise<Keyring<S>> {
    const key = generateSideKey<S>(crypto);
    return new Keyring(crypto, side, [...(previous?.keys ?? []), key], await deriveSideSigner(crypto, side, key));
  }

  /** Checks `key` against the verified log, then decrypts the older generations. */
  static async open<S extends Side>(
    crypto: WebCrypto,
    member: Member,
    side: S,
    generation: number,
    key: SideKey<NoInfer<S>>,
  ): Promise<Keyring<S>> {
    const signer = await deriveSideSigner(crypto, side, key);
    if (signer.publicKey !== member.generations[generation]?.publicKeys[side].signing) {
      throw new VaultError(
        'server-untrusted',
        `The ${side} key of generation ${generation} does not match the family log`,
      );
    }
    const keys = [key];
    let currentKey = key;
    for (let index = generation; index > 0; index--) {
      const ciphertext = getKeyGeneration(member, index).encryptedPreviousKeys?.[side] ?? '';
      currentKey = await decryptPreviousKey(
        crypto,
        { memberId: member.id, side, generation: index },
        currentKey,
        ciphertext,
      );
      keys.unshift(currentKey);
    }
    return new Keyring(crypto, side, keys, signer);
  }

  get generation(): number {
    return this.keys.length - 1;
  }

  getKey(generation = this.generation): SideKey<S> {
    const key = this.keys[generation];
    if (!key) throw new Error(`The ${this.side} keyring has no generation ${generation}`);
    return key;
  }

  getKemKeys(generation = this.generation): Promise<KemKeys> {
    return getOrCreate(this.kemKeys, generation, () =>
      deriveSideKemKeys(this.crypto, this.side, this.getKey(generation)),
    );
  }

  /** Output: generation (4 bytes, big-endian) | box. */
  async encryptLocalValue(name: string, plaintext: Bytes): Promise<Bytes> {
    const prefix = new Uint8Array(GENERATION_PREFIX_LENGTH);
    new DataView(prefix.buffer).setUint32(0, this.generation);
    return concatBytes([
      prefix,
      await encryptForStorage(this.crypto, await this.getStorageKey(this.generation), name, plaintext),
    ]);
  }

  async decryptLocalValue(name: string, ciphertext: Bytes): Promise<Bytes> {
    const generation = new DataView(ciphertext.buffer, ciphertext.byteOffset).getUint32(0);
    return decryptFromStorage(
      this.crypto,
      await this.getStorageKey(generation),
      name,
      ciphertext.subarray(GENERATION_PREFIX_LENGTH),
    );
  }

  private getStorageKey(generation: number): Promise<StorageKey<S>> {
    return getOrCreate(this.storageKeys, generation, () =>
      deriveStorageKey(this.crypto, this.side, this.getKey(generation)),
    );
  }
}

/** Generates a member's first keys or, given `previous`, their next generation. */
export async function generateKeyrings(crypto: WebCrypto, previous?: Keyrings): Promise<Keyrings> {
  return {
    vault: await Keyring.generate(crypto, 'vault', previous?.vault),
    logins: await Keyring.generate(crypto, 'logins', previous?.logins),
  };
}

export async function getPublicKeys({ vault, logins }: Keyrings): Promise<MemberPublicKeys> {
  return {
    vault: { signing: vault.signer.publicKey, kem: (await vault.getKemKeys()).publicKey },
    logins: { signing: logins.signer.publicKey, kem: (await logins.getKemKeys()).publicKey },
  };
}
