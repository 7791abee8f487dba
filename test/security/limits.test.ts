import { randomBytes } from 'node:crypto';
import {
  deleteRecord,
  documentKind,
  getRecordSyncState,
  LIMITS,
  lookUpInvite,
  PRIVATE_SHARING,
  purgeRecords,
  readFile,
  shareRecord,
  startFamily,
} from '@vault/core';
import { createDevicePool } from '../support/device';
import { createDocument, createNote } from '../support/records';
import { startTestServer } from '../support/server';
import { getSyncStatus } from '../support/tampering';

let server;
const pool = createDevicePool(() => server);

afterEach(async () => {
  await pool.closeDevices();
  await server.close();
});

async function requestChallenge(headers = {}, body = '{"purpose":"assertion"}') {
  const response = await fetch(`${server.url}/api/challenges`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  return response.status;
}

test('only the first family may sign up, and it can still invite', async () => {
  server = await startTestServer({ settings: { signUp: 'first-family' } });
  await pool.createFamily(['Ada', 'Ben']);
  const { client } = await pool.createDevice();
  await expect(startFamily(client, { memberName: 'Mallory', familyName: 'Others' })).rejects.toMatchObject({
    code: 'sign-up-closed',
  });
});

test('of two families that race to be the first, one succeeds', async () => {
  server = await startTestServer({ settings: { signUp: 'first-family' } });
  const results = await Promise.allSettled([pool.createFamily(['Ada']), pool.createFamily(['Mallory'])]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

describe('the rate limit of anonymous requests', () => {
  const requestsPerMinute = { anonymous: 1, authenticated: 1 };
  const requestFrom = (address) => requestChallenge({ 'x-forwarded-for': address });

  test('ignores X-Forwarded-For when there is no proxy', async () => {
    server = await startTestServer({ settings: { requestsPerMinute } });
    expect([await requestFrom('192.0.2.1'), await requestFrom('192.0.2.2')]).toEqual([200, 429]);
  });

  test('counts by the address that the proxy appended', async () => {
    server = await startTestServer({ settings: { requestsPerMinute, proxyCount: 1 } });
    expect([
      await requestFrom('192.0.2.1'),
      await requestFrom('192.0.2.2'),
      await requestFrom('192.0.2.9, 192.0.2.1'),
    ]).toEqual([200, 200, 429]);
  });
});

test('guessing invite codes is cut off', async () => {
  server = await startTestServer();
  const { ports } = await pool.createDevice();
  const codes = [];
  for (let attempt = 0; attempt <= 30; attempt++)
    codes.push(await lookUpInvite(ports, '0'.repeat(20)).catch(({ code }) => code));
  expect(codes.slice(-2)).toEqual(['code-unknown', 'rate-limited']);
});

test('an oversized body is refused', async () => {
  server = await startTestServer();
  const payload = { purpose: 'x'.repeat(LIMITS.anonymousRequestBytes) };
  const response = await server.fastify.inject({ method: 'POST', url: '/api/challenges', payload });
  expect(response.json().code).toBe('too-large');
});

describe('a family at its storage quota', () => {
  async function fillQuota() {
    server = await startTestServer({ settings: { quotaBytes: 200_000 } });
    const [ada] = await pool.createFamily(['Ada']);
    const document = await createDocument(ada, randomBytes(150_000));
    await ada.sync();
    return { ada, document };
  }

  test.each([
    ['file', (ada) => createDocument(ada, randomBytes(100_000))],
    ['note', (ada) => createNote(ada, 'x'.repeat(100_000))],
  ])('keeps a %s that does not fit on the device, and says why', async (_name, createItem) => {
    const { ada } = await fillQuota();
    const item = await createItem(ada);
    await ada.sync();
    expect([getRecordSyncState(ada.session, item.id), getSyncStatus(ada).blocker]).toEqual([
      'not-synced',
      'quota-exceeded',
    ]);
  });

  test('a member who signs out with a file that does not fit signs in again, and still has it', async () => {
    const { ada } = await fillQuota();
    const bytes = randomBytes(100_000);
    await createDocument(ada, bytes);

    await ada.client.signOut();
    await ada.client.signIn();
    await ada.sync();

    const files = ada.session.records.list(documentKind).flatMap((document) => document.files);
    const file = files.find(({ size }) => size === bytes.length);
    expect(bytes.equals(await readFile(ada.session, file))).toBe(true);
  });

  test('can still change sharing after a sign-out has exceeded it', async () => {
    const { ada, document } = await fillQuota();
    await createDocument(ada, randomBytes(12 * 1024 * 1024));
    await ada.client.signOut();
    await ada.client.signIn();
    await ada.sync();

    await shareRecord(ada.session, document, { ...PRIVATE_SHARING, everyone: 'view' });
    await ada.sync();
    expect(getRecordSyncState(ada.session, document.id)).toBe('synced');
  });

  test('syncs again after emptying the trash', async () => {
    const { ada, document } = await fillQuota();
    const item = await createDocument(ada, randomBytes(100_000));
    await deleteRecord(ada.session, document);
    await purgeRecords(ada.session, [document.id]);
    await ada.sync();
    expect(getRecordSyncState(ada.session, item.id)).toBe('synced');
  });
});
