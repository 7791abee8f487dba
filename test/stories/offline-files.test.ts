import { createBytesSource, DAY_MS, importFile, readFile, updateRecord } from '@vault/core';
import { setRecordPinned } from '@vault/core/files';
import { OfflineFiles } from '../../packages/core/src/files/offline-files';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument, getRecord } from '../support/records';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();
const BYTES = new Uint8Array(1_000);

function isOnDevice(device, { blobId }) {
  return device.files.directories.has(`blob-${blobId}`);
}

function importUnsavedFile({ session }) {
  return importFile(session, createBytesSource('deed.pdf', 'application/pdf', BYTES));
}

async function evictBlobs({ session }, budgetBytes) {
  await (await OfflineFiles.open(session)).evictBlobs(budgetBytes);
}

test('the least recently used file is evicted first', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const [used, unused] = [await createDocument(ada, BYTES), await createDocument(ada, BYTES)];
  await ada.sync();
  ada.clockSkewMs = 2 * DAY_MS;
  await readFile(ada.session, used.files[0]);

  await evictBlobs(ada, BYTES.length);

  expect([used, unused].map(({ files }) => isOnDevice(ada, files[0]))).toEqual([true, false]);
});

test('an evicted file is downloaded again when it is opened', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const { files } = await createDocument(ada, BYTES);
  await ada.sync();

  await evictBlobs(ada, 0);

  expect(await readFile(ada.session, files[0])).toEqual(BYTES);
});

test('a file that has not been uploaded is never evicted', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const { files } = await createDocument(ada, BYTES);

  await evictBlobs(ada, 0);

  expect(isOnDevice(ada, files[0])).toBe(true);
});

test('the file of a form that is still open is never evicted', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const offlineFiles = await OfflineFiles.open(ada.session);
  const file = await importUnsavedFile(ada);

  await offlineFiles.evictBlobs(0);

  expect(isOnDevice(ada, file)).toBe(true);
});

test('the file of a discarded form can be evicted in the next session', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const file = await importUnsavedFile(ada);
  await ada.restart();

  await evictBlobs(ada, 0);

  expect(isOnDevice(ada, file)).toBe(false);
});

test('a pinned document is downloaded and never evicted', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const document = await createDocument(ada, BYTES);
  await syncAll(ada, ben);

  await setRecordPinned(ben.session, getRecord(ben, document), true);
  await evictBlobs(ben, 0);

  expect(isOnDevice(ben, document.files[0])).toBe(true);
});

test('a file that is added to a pinned document is downloaded after the next sync', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const document = await createDocument(ada, BYTES);
  await syncAll(ada, ben);
  await setRecordPinned(ben.session, getRecord(ben, document), true);
  const file = await importUnsavedFile(ada);

  await updateRecord(ada.session, document, { pages: [{ fileId: file.id }] }, [file]);
  await syncAll(ada, ben);

  await waitUntil(() => expect(isOnDevice(ben, file)).toBe(true));
});
