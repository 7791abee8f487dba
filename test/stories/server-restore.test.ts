import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listMembers, PRIVATE_SHARING, readFile, removeMember, rotateKeys, shareRecord } from '@vault/core';
import { cancelLegacyRelease } from '@vault/core/legacy';
import { fetchRecoveryProgress } from '@vault/core/recovery';
import { DAY_MS } from '@vault/protocol';
import { requestRecovery } from '../support/approvals';
import { dumpDatabase, restoreDatabase } from '../support/database-dump';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { confirmAfterInactivity, setUpPlan } from '../support/legacy';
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

test('a device that holds a file which was unshared meanwhile syncs again', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const backup = await dumpDatabase(harness.server);
  const document = await createDocument(ada, randomBytes(1000));
  await syncAll(ada, ben);
  await readFile(ben.session, document.files[0]);
  await shareRecord(ada.session, document, PRIVATE_SHARING);
  await ada.sync();

  await restoreDatabase(harness.server, backup);
  await syncAll(ada, ben);
  expect(getRecord(ben, document)).toBeUndefined();
});

test('a former member’s device syncs again', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const backup = await dumpDatabase(harness.server);
  await removeMember(ada.session, ben.memberId);
  await syncAll(ada, ben);

  await restoreDatabase(harness.server, backup);
  await expect(ben.sync()).resolves.toBeUndefined();
});

test('a signed-out device that the server has lost still delivers its queue', async () => {
  const [laptop] = await harness.createFamily(['Ada']);
  const backup = await dumpDatabase(harness.server);
  const phone = await harness.addDevice(laptop);
  phone.setOnline(false);
  const note = await createNote(phone, 'milk');
  await phone.client.signOut();

  await restoreDatabase(harness.server, backup);
  phone.setOnline(true);
  await phone.client.prepareForNewAccount();
  await laptop.sync();
  expect(listNoteTexts(laptop, note)).toEqual(['milk']);
});

describe('after-restore.sql, before any device has connected', () => {
  async function restoreWithScript(backup) {
    await restoreDatabase(harness.server, backup);
    await harness.server.database.query(readFileSync(join(__dirname, '../../deploy/after-restore.sql'), 'utf8'));
  }

  test('voids a legacy confirmation whose cancellation was lost', async () => {
    const { ada, ben, plan, chosenNote } = await setUpPlan(harness);
    await confirmAfterInactivity(harness.server, ben, plan);
    const backup = await dumpDatabase(harness.server);
    await cancelLegacyRelease(ada.session, plan.id);

    await restoreWithScript(backup);
    await harness.server.advanceClock(7 * DAY_MS);
    await ben.sync();
    expect(getRecord(ben, chosenNote).data).toEqual({ reason: 'held' });
  });

  test('cancels an open recovery', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const phone = await requestRecovery(harness, ada);

    await restoreWithScript(await dumpDatabase(harness.server));
    expect((await fetchRecoveryProgress(phone.ports)).status).toBe('cancelled');
  });
});
