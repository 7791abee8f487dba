import { createDecipheriv, createPublicKey, hkdfSync, verify } from 'node:crypto';
import fc from 'fast-check';
import {
  createChunkDecryptor,
  createVerifier,
  decodeBase64,
  decryptContent,
  DecryptionError,
  deriveCodeKeys,
  deriveSideKemKeys,
  deriveSideSigner,
  deriveStorageKey,
  encodeBase64,
  encryptContent,
  encryptFile,
  encryptForStorage,
  FILE_CHUNK_SIZE,
  formatCode,
  generateCode,
  generateSideKey,
  hashBytes,
  openEnvelope,
  parseCode,
  sealEnvelope,
} from '.';
import { encryptBox } from './box';
import { importAesKey } from './keys';
import { getPaddedLength } from './padding';

const SEEDED = { seed: 1 };

describe('the documented formats, checked with node:crypto', () => {
  test('a box is AES-256-GCM under an HKDF key, with its context as associated data', async () => {
    const key = generateSideKey(crypto);
    const box = await encryptForStorage(
      crypto,
      await deriveStorageKey(crypto, 'vault', key),
      'token',
      Buffer.from('secret'),
    );
    const aesKey = hkdfSync('sha256', key, new Uint8Array(32), '["family-vault/1/storage-key","vault"]', 32);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(aesKey), box.subarray(1, 13))
      .setAAD(Buffer.from('["family-vault/1/device-storage","token"]'))
      .setAuthTag(box.subarray(-16));
    expect(box[0]).toBe(1);
    expect(Buffer.concat([decipher.update(box.subarray(13, -16)), decipher.final()]).toString()).toBe('secret');
  });

  test('a signature is Ed25519 over the label, a line feed and the body', async () => {
    const signer = await deriveSideSigner(crypto, 'vault', generateSideKey(crypto));
    const { signature } = await signer.signJson('grant', { index: 0 });
    const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x: signer.publicKey } });
    expect(verify(null, Buffer.from('family-vault/1/grant\n{"index":0}'), publicKey, decodeBase64(signature))).toBe(
      true,
    );
  });
});

test('a signature made for one purpose is invalid for another', async () => {
  const signer = await deriveSideSigner(crypto, 'vault', generateSideKey(crypto));
  const signed = await signer.signJson('grant', {});
  const verifier = createVerifier(crypto);
  expect(await verifier.verifySignature(signer.publicKey, 'grant', signed)).toBe(true);
  expect(await verifier.verifySignature(signer.publicKey, 'revision', signed)).toBe(false);
});

test('an envelope opens only for the member, side and generation that it was sealed for', async () => {
  const kemKeys = await deriveSideKemKeys(crypto, 'vault', generateSideKey(crypto));
  const key = generateSideKey(crypto);
  const id = { memberId: 'ada', side: 'vault', generation: 0 };
  const envelope = await sealEnvelope(kemKeys.publicKey, id, key);
  expect(await openEnvelope(kemKeys, id, envelope)).toEqual(key);
  for (const change of [{ memberId: 'ben' }, { side: 'logins' }, { generation: 1 }]) {
    await expect(openEnvelope(kemKeys, { ...id, ...change }, envelope)).rejects.toThrow(DecryptionError);
  }
});

describe('content', () => {
  const location = { familyId: 'okafor', recordId: 'note', side: 'vault' };

  test('short values of different lengths give ciphertext of one length', async () => {
    const short = await encryptContent(crypto, location, { text: 'no' });
    const long = await encryptContent(crypto, location, { text: 'yes'.repeat(100) });
    expect(short.ciphertext).toHaveLength(long.ciphertext.length);
  });

  test('it does not open as another record’s', async () => {
    const { key, ...encrypted } = await encryptContent(crypto, location, {});
    await expect(decryptContent(crypto, { ...location, recordId: 'will' }, key, encrypted)).rejects.toThrow(
      DecryptionError,
    );
  });

  test('a recipient who knows the key cannot replace it', async () => {
    const { key, contentHash } = await encryptContent(crypto, location, {});
    const forged = await encryptBox(
      crypto,
      await importAesKey(crypto, key),
      ['revision-content', 'okafor', 'note', 'vault'],
      Buffer.from('{}'),
    );
    const ciphertext = encodeBase64(forged);
    await expect(
      decryptContent(crypto, location, key, { ciphertext, contentHash: await hashBytes(crypto, forged) }),
    ).resolves.toEqual({});
    await expect(decryptContent(crypto, location, key, { ciphertext, contentHash })).rejects.toThrow(DecryptionError);
  });
});

test('padding never shrinks, adds at most 12%, and adds no chunk to a file', () => {
  const property = fc.property(fc.integer({ min: 512, max: 50 * FILE_CHUNK_SIZE }), (length) => {
    const paddedLength = getPaddedLength(length);
    expect(paddedLength).toBeGreaterThanOrEqual(length);
    expect(paddedLength).toBeLessThanOrEqual(length * 1.12);
    expect(Math.ceil(paddedLength / FILE_CHUNK_SIZE)).toBe(Math.ceil(length / FILE_CHUNK_SIZE));
  });
  fc.assert(property, SEEDED);
});

describe('files', () => {
  async function encryptBytes(bytes) {
    const chunks = [];
    const source = { size: bytes.length, readBytes: async (offset, length) => bytes.subarray(offset, offset + length) };
    const manifest = await encryptFile(crypto, 'blob', source, async (index, chunk) => (chunks[index] = chunk));
    return { manifest, chunks };
  }

  test.each([0, 1, FILE_CHUNK_SIZE - 1, FILE_CHUNK_SIZE, FILE_CHUNK_SIZE + 1])(
    'a file of %i bytes comes back unchanged',
    async (size) => {
      const bytes = Buffer.alloc(size, 'deed');
      const { manifest, chunks } = await encryptBytes(bytes);
      const decryptChunk = await createChunkDecryptor(crypto, manifest);
      const parts = await Promise.all(chunks.map((chunk, index) => decryptChunk(index, chunk)));
      expect(Buffer.concat(parts).equals(bytes)).toBe(true);
    },
  );

  test('a chunk does not open at another index, even with a matching hash', async () => {
    const { manifest, chunks } = await encryptBytes(Buffer.alloc(3 * FILE_CHUNK_SIZE));
    const [first, second, third] = manifest.chunkHashes;
    const decryptChunk = await createChunkDecryptor(crypto, { ...manifest, chunkHashes: [second, first, third] });
    await expect(decryptChunk(0, chunks[1])).rejects.toThrow(DecryptionError);
  });

  test('a middle chunk does not open as the last one', async () => {
    const { manifest, chunks } = await encryptBytes(Buffer.alloc(2 * FILE_CHUNK_SIZE));
    const decryptChunk = await createChunkDecryptor(crypto, {
      ...manifest,
      chunkHashes: manifest.chunkHashes.slice(0, 1),
    });
    await expect(decryptChunk(0, chunks[0])).rejects.toThrow(DecryptionError);
  });
});

describe('codes', () => {
  test.each(['0123-4567-89AB-CDEF-GHJK', ' ol23 4567 89ab cdef ghjk\n', 'OI23–4567—89ABCDEFGHJK'])(
    '%j is read as the same code',
    (input) => {
      expect(parseCode('invite', input)).toBe('0123456789ABCDEFGHJK');
    },
  );

  test.each(['', '0123456789ABCDEFGHJ', '0123456789ABCDEFGHJKM', '0123456789ABCDEFGHJ!'])(
    '%j is not a code',
    (input) => {
      expect(parseCode('invite', input)).toBeUndefined();
    },
  );

  test('a recovery code is shown as six groups of four', () => {
    expect(formatCode(generateCode(crypto, 'recovery'))).toMatch(/^\w{4}(-\w{4}){5}$/);
  });

  test('an invite and a device link with the same characters derive different lookup ids', async () => {
    const code = generateCode(crypto, 'invite');
    expect((await deriveCodeKeys(crypto, 'invite', code)).lookupId).not.toBe(
      (await deriveCodeKeys(crypto, 'device-link', code)).lookupId,
    );
  });
});
