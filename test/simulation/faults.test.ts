import { randomBytes } from 'node:crypto';
import { noteKind, readFile } from '@vault/core';
import { syncAll } from '../support/device';
import { forkServer } from '../support/fork-server';
import { setUpHarness } from '../support/harness';
import { createDocument, createNote, editNote, getRecord, listNoteTexts } from '../support/records';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();
const STORAGE_FULL = new Error('No space left on device');

afterEach(() => jest.restoreAllMocks());

/** Sends the device's requests to a second server process on the same database. Returns the function that kills it. */
async function routeToKillableServer(device, beforeRequest?) {
  const { url, kill } = await forkServer(harness.server);
  device.interceptor = async (path, request) => {
    await beforeRequest?.(path);
    return fetch(url + path, request);
  };
  return kill;
}

/** Runs `causeFault` while the device's push has inserted its revision and is waiting to insert the wraps. */
async function interruptPush(device, causeFault) {
  const { database } = harness.server;
  const connection = await database.connect();
  await connection.query('begin; lock table wraps in share mode');
  const outcome = device.sync().catch((error) => error);
  await waitUntil(async () =>
    expect(
      (await database.query(`select from pg_locks where relation = 'wraps'::regclass and not granted`)).rowCount,
    ).toBe(1),
  );
  await causeFault(connection);
  await connection.query('rollback');
  connection.release();
  return outcome;
}

async function expectFileOnDevice(device, document, bytes) {
  expect(bytes.equals(await readFile(device.session, getRecord(device, document).files[0]))).toBe(true);
}

test('a server killed in the middle of a write leaves nothing half written, and the edit arrives later', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  expect(await interruptPush(ada, await routeToKillableServer(ada))).toMatchObject({ code: 'server-unreachable' });
  await ben.sync();
  expect(getRecord(ben, note)).toBeUndefined();

  ada.interceptor = undefined;
  await syncAll(ada, ben);
  expect(listNoteTexts(ben, note)).toEqual(['milk']);
});

test('an upload whose server is killed finishes on another process', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const bytes = randomBytes(6_000_000);
  const document = await createDocument(ada, bytes);
  const killServer = await routeToKillableServer(ada, (path) => path.endsWith('/3') && killServer());
  await expect(ada.sync()).rejects.toMatchObject({ code: 'server-unreachable' });

  ada.interceptor = undefined;
  await syncAll(ada, ben);
  await expectFileOnDevice(ben, document, bytes);
});

test('after every database connection is cut in the middle of a write, the edit arrives by itself', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const ben = await harness.addMember(ada, 'Ben', { syncsAutomatically: true });
  await syncAll(ada, ben);
  const note = await createNote(ada, 'milk');
  const cutConnections = (connection) =>
    connection.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
  expect(await interruptPush(ada, cutConnections)).toMatchObject({ code: 'internal' });

  await waitUntil(() => ada.sync());
  await waitUntil(() => expect(listNoteTexts(ben, note)).toEqual(['milk']));
  expect(harness.server.takeErrorLogLines()).not.toEqual([]);
});

test('while the file store fails, other records sync, and the file follows once it works', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const bytes = randomBytes(1000);
  const [document, note] = [await createDocument(ada, bytes), await createNote(ada, 'milk')];
  const putChunk = jest.spyOn(harness.server.ports.blobStore, 'putChunk').mockRejectedValue(STORAGE_FULL);
  await syncAll(ada, ben);
  expect([getRecord(ben, document), listNoteTexts(ben, note)]).toEqual([undefined, ['milk']]);
  expect(harness.server.takeErrorLogLines()).not.toEqual([]);

  putChunk.mockRestore();
  await syncAll(ada, ben);
  await expectFileOnDevice(ben, document, bytes);
});

describe('when the device’s storage is full', () => {
  test('a save fails and is not shown as saved', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const note = await createNote(ada, 'milk');
    jest.spyOn(ada.store, 'writeRows').mockRejectedValue(STORAGE_FULL);
    await expect(editNote(ada, note, 'tea')).rejects.toBe(STORAGE_FULL);
    expect(listNoteTexts(ada, note)).toEqual(['milk']);
  });

  test('a failed import leaves no chunk behind', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { writeFile } = ada.files;
    jest
      .spyOn(ada.files, 'writeFile')
      .mockImplementation((...args) => (args[1] === '2' ? Promise.reject(STORAGE_FULL) : writeFile(...args)));
    await expect(createDocument(ada, randomBytes(3_000_000))).rejects.toBe(STORAGE_FULL);
    expect([...ada.files.directories.keys()].filter((name) => name.startsWith('blob-'))).toEqual([]);
  });

  test('changes that could not be stored are pulled again', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const note = await createNote(ada, 'milk');
    await ada.sync();
    const writeRows = jest.spyOn(ben.store, 'writeRows').mockRejectedValue(STORAGE_FULL);
    await expect(ben.sync()).rejects.toBe(STORAGE_FULL);
    writeRows.mockRestore();
    await ben.sync();
    expect(listNoteTexts(ben, note)).toEqual(['milk']);
  });

  test('the vault still opens, although its cache could not be written', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await createNote(ada, 'milk');
    jest.spyOn(ada.files, 'writeFile').mockRejectedValue(STORAGE_FULL);
    jest.spyOn(ada.store, 'writeRows').mockRejectedValue(STORAGE_FULL);
    await expect(ada.session.cache.flushChanges()).rejects.toBe(STORAGE_FULL);
    await ada.restart();
    expect(ada.session.records.list(noteKind)).toHaveLength(1);
  });
});
