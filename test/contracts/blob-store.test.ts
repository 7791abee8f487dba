import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '@vault/protocol';
import pg from 'pg';
import { createPostgresBlobStore } from '../../deploy/src/adapters/postgres-blob-store';
import { createS3BlobStore } from '../../deploy/src/adapters/s3-blob-store';
import { dropDatabase, ensureDatabase } from '../../dev/server/local-database';
import { createDiskBlobStore } from '../../dev/stand-ins/disk-blob-store';
import { findOptionalProgram } from '../support/programs';
import { waitUntil } from '../support/wait';

const rclonePath = findOptionalProgram('rclone');
const RCLONE_ADDRESS = /http:\/\/127\.0\.0\.1:\d+\//;

async function openDiskStore() {
  const directory = await mkdtemp(join(tmpdir(), 'family-vault-disk-'));
  return { store: createDiskBlobStore(directory), close: () => rm(directory, { recursive: true }) };
}

async function openPostgresStore() {
  const databaseName = `family_vault_test_${randomBytes(8).toString('hex')}`;
  const pool = new pg.Pool({ connectionString: await ensureDatabase(databaseName) }).on('error', () => undefined);
  // As two server processes that start together do.
  const [store] = await Promise.all([createPostgresBlobStore(pool), createPostgresBlobStore(pool)]);
  return { store, close: () => pool.end().then(() => dropDatabase(databaseName)) };
}

async function openS3Store() {
  const directory = await mkdtemp(join(tmpdir(), 'family-vault-s3-'));
  await mkdir(join(directory, 'vault'));
  const rclone = spawn(rclonePath, [
    'serve',
    's3',
    directory,
    '--addr',
    '127.0.0.1:0',
    '--auth-key',
    'test-id,test-secret',
  ]);
  let output = '';
  rclone.stderr.on('data', (data) => (output += data));
  await waitUntil(() => expect(output).toMatch(RCLONE_ADDRESS));
  const [endpoint] = output.match(RCLONE_ADDRESS);
  const settings = {
    endpoint,
    region: 'us-east-1',
    bucket: 'vault',
    accessKeyId: 'test-id',
    secretAccessKey: 'test-secret',
  };
  async function close() {
    rclone.kill();
    await once(rclone, 'exit');
    await rm(directory, { recursive: true });
  }
  return { store: createS3BlobStore(settings), close };
}

function generateKey() {
  return `${randomUUID()}/${randomUUID()}/0`;
}

function defineContractTests(openStore) {
  let store;
  let close;
  beforeAll(async () => {
    ({ store, close } = await openStore());
  });
  afterAll(() => close());

  async function readText(key) {
    const bytes = await store.getChunk(key);
    return bytes && Buffer.from(bytes).toString();
  }

  test('returns a chunk of the largest size unchanged', async () => {
    const [key, bytes] = [generateKey(), randomBytes(LIMITS.chunkBytes)];
    await store.putChunk(key, bytes);
    expect(bytes.equals(await store.getChunk(key))).toBe(true);
  });

  test('stores only the bytes of a view into a larger buffer', async () => {
    const key = generateKey();
    await store.putChunk(key, new TextEncoder().encode('one two three').subarray(4, 7));
    expect(await readText(key)).toBe('two');
  });

  test('returns undefined for an unknown key', async () => {
    expect(await store.getChunk(generateKey())).toBeUndefined();
  });

  test('replaces an existing value', async () => {
    const key = generateKey();
    await store.putChunk(key, Buffer.from('the first'));
    await store.putChunk(key, Buffer.from('second'));
    expect(await readText(key)).toBe('second');
  });

  test('deletes the named keys only, and ignores unknown ones', async () => {
    const [deletedKey, keptKey] = [generateKey(), generateKey()];
    for (const key of [deletedKey, keptKey]) await store.putChunk(key, Buffer.from('chunk'));
    await store.deleteChunks([deletedKey, generateKey()]);
    expect([await readText(deletedKey), await readText(keptKey)]).toEqual([undefined, 'chunk']);
  });
}

describe('the disk store', () => defineContractTests(openDiskStore));
describe('the PostgreSQL store', () => defineContractTests(openPostgresStore));
(rclonePath ? describe : describe.skip)('the S3 store, against rclone', () => defineContractTests(openS3Store));
