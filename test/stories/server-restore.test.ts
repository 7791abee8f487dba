import { randomBytes } from 'node:crypto';
import { listMembers, PRIVATE_SHARING, readFile, rotateKeys, shareRecord } from '@vault/core';
import { dumpDatabase, restoreDatabase } from '../support/database-dump';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument, createNote, editNote, getRecord, listNoteTexts } from '../support/records';

const harness = setUpHarness();

test('a device uploads the edits that a restored server has lost', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  await syncAll(ada, ben);
  const backup = await dumpDatabase(harness.server);
  await editNote(ada, note, 'tea');
  await ada.sync();

  await restoreDatabase(harness.server, backup);
  await syncAll(ada, ben);
  expect(listNoteTexts(ben, note)).toEqual(['tea']);
});

test('a restore is noticed even after the server has reused the change numbers', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const backup = await dumpDatabase(harness.server);
  const lostNote = await createNote(ada, 'milk');
  await ada.sync();

  await restoreDatabase(harness.server, backup);
  const laterNote = await createNote(ben, 'tea');
  await syncAll(ben, ada, ben);
  expect([getRecord(ben, lostNote).data.text, getRecord(ada, laterNote).data.text]).toEqual(['milk', 'tea']);
});

test('a lost file is uploaded again from a device that holds it', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const backup = await dumpDatabase(harness.server);
  const bytes = randomBytes(1000);
  const document = await createDocument(ada, bytes);
  await ada.sync();

  await restoreDatabase(harness.server, backup);
  await harness.server.ports.blobStore.deleteChunks([
    `${ada.session.family.getValue().id}/${document.files[0].blobId}/0`,
  ]);
  await syncAll(ada, ben);
  expect(bytes.equals(await readFile(ben.session, getRecord(ben, document).files[0]))).toBe(true);
});

test('a member who joined after the backup can sign in again', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const backup = await dumpDatabase(harness.server);
  const ben = await harness.addMember(ada, 'Ben');
  await syncAll(ada, ben);

  await restoreDatabase(harness.server, backup);
  await syncAll(ben, ada);
  const benLaptop = await harness.addDevice(ben);
  expect(listMembers(benLaptop.session).map(({ name }) => name)).toEqual(['Ada', 'Ben']);
});

test('a family that was created after the backup comes back whole', async () => {
  const backup = await dumpDatabase(harness.server);
  const [ada] = await harness.createFamily(['Ada']);
  const note = await createNote(ada, 'milk');
  await ada.sync();
  await rotateKeys(ada.session);
  await ada.sync();

  await restoreDatabase(harness.server, backup);
  await ada.sync();
  expect(listNoteTexts(await harness.addDevice(ada), note)).toEqual(['milk']);
});

test('an unshare that the backup lacks is applied again', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  await syncAll(ada, ben);
  const backup = await dumpDatabase(harness.server);
  await shareRecord(ada.session, note, PRIVATE_SHARING);
  await syncAll(ada, ben);

  await restoreDatabase(harness.server, backup);
  await syncAll(ben, ada);
  expect(getRecord(ben, note)).toBeUndefined();
});
