import { randomBytes } from 'node:crypto';
import {
  createRecord,
  deleteRecord,
  documentKind,
  getPerson,
  leaveFamily,
  listHousehold,
  noteKind,
  personKind,
  PRIVATE_SHARING,
  purgeRecords,
  readFile,
  shareRecord,
} from '@vault/core';
import { eventKind, getReply, saveReply } from '@vault/core/calendar';
import { capsuleKind } from '@vault/core/capsule';
import { addComment, listComments } from '@vault/core/conversation';
import { legacyPlanKind } from '@vault/core/legacy';
import { loginKind } from '@vault/core/logins';
import { createDemoFamily } from '../../dev/demo';
import {
  createHeaderLine,
  createRecordLine,
  describeExpectedRestore,
  describeVault,
  exportArchive,
  formatTestId,
  importArchive,
  packArchive,
} from '../support/archives';
import { createDevicePool, syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument, createNote, editNote, getRecord, listNoteTexts, shareWith } from '../support/records';

const harness = setUpHarness();
const listNotes = (device) => device.session.records.list(noteKind);

async function restoreIntoNewFamily(bytes, names = ['Ada'], options = {}) {
  const devices = await harness.createFamily(names);
  const report = await importArchive(devices[0], bytes, options);
  await syncAll(...devices);
  return { report, device: devices[0], otherDevice: devices[1] };
}

describe('the demo family, restored into a new family', () => {
  const pool = createDevicePool(() => harness.server);
  let oldAda, newAda, bytes, report;
  beforeAll(async () => {
    const devices = [await pool.createDevice(), await pool.createDevice(), await pool.createDevice()];
    await createDemoFamily(devices.map(({ client }) => client));
    oldAda = devices[0];
    bytes = await exportArchive(oldAda);
    const [restorer] = await pool.createFamily(['Ada']);
    report = await importArchive(restorer, bytes);
    await restorer.sync();
    newAda = await pool.addDevice(restorer);
    await newAda.session.logins.unlock();
  }, 120_000);
  afterAll(() => pool.closeDevices());

  test('is reported as complete', () => {
    expect(report).toMatchObject({ duplicateCount: 0, omissions: [] });
    expect(report.error).toBeUndefined();
  });

  test('has the same records, links and files, on a second device too', async () => {
    expect(await describeVault(newAda)).toEqual(await describeExpectedRestore(oldAda));
  });

  test('has the other members as people without an account', () => {
    const household = listHousehold(newAda.session).map(({ name, member }) => [name, member !== undefined]);
    expect(household).toEqual([
      ['Ada', true],
      ['Ben', false],
      ['Grandma Ruth', false],
      ['Zara', false],
    ]);
  });

  test('keeps an unopened capsule private, and asks for its recipients', () => {
    expect(newAda.session.records.list(capsuleKind)).toMatchObject([
      { sharing: PRIVATE_SHARING, data: { recipientIds: [] } },
    ]);
    expect(report.followUps.map(({ item }) => item)).toContain('For your eighteenth');
  });

  test('keeps the legacy plan’s letter as a private note, and starts no plan', () => {
    const letter = listNotes(newAda).find(({ data }) => data.text.includes('Ring the solicitor'));
    expect(letter.sharing).toEqual(PRIVATE_SHARING);
    expect(newAda.session.records.list(legacyPlanKind)).toEqual([]);
    expect(report.followUps.map(({ item }) => item)).toContain('Legacy plan');
  });

  test('gains nothing from a second restore', async () => {
    expect(await importArchive(newAda, bytes)).toMatchObject({
      restored: { recordCount: 0 },
      duplicateCount: report.restored.recordCount,
    });
  });

  test('adds nothing to the family that it came from', async () => {
    expect(await importArchive(oldAda, bytes)).toMatchObject({ restored: { recordCount: 0 }, omissions: [] });
  });
});

describe('sharing', () => {
  async function exportSharedNotes() {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await createNote(ada, 'for everyone');
    await createNote(ada, 'for Ben', shareWith('edit', ben));
    return { adaBytes: await exportArchive(ada), benBytes: await exportArchive(ben) };
  }
  const listTexts = (device) =>
    listNotes(device)
      .map(({ data }) => data.text)
      .sort();

  test('nothing reaches the other members of the new family by default', async () => {
    const { otherDevice } = await restoreIntoNewFamily((await exportSharedNotes()).adaBytes, ['Ada', 'Ben']);
    expect(listTexts(otherDevice)).toEqual([]);
  });

  test('only Everyone records reach them on request', async () => {
    const { adaBytes } = await exportSharedNotes();
    const { otherDevice } = await restoreIntoNewFamily(adaBytes, ['Ada', 'Ben'], { sharesWithEveryone: true });
    expect(listTexts(otherDevice)).toEqual(['for everyone']);
  });

  test('two members who restore their own archives get each Everyone record once', async () => {
    const { adaBytes, benBytes } = await exportSharedNotes();
    const { otherDevice: ben } = await restoreIntoNewFamily(adaBytes, ['Ada', 'Ben'], { sharesWithEveryone: true });
    await importArchive(ben, benBytes, { sharesWithEveryone: true });
    await ben.sync();
    expect(listTexts(await harness.addDevice(ben))).toEqual(['for Ben', 'for everyone']);
  });

  test('a record that another member restored and then made private is restored again', async () => {
    const { adaBytes, benBytes } = await exportSharedNotes();
    const options = { sharesWithEveryone: true };
    const { device: ada, otherDevice: ben } = await restoreIntoNewFamily(adaBytes, ['Ada', 'Ben'], options);
    for (const note of listNotes(ada)) await shareRecord(ada.session, note, PRIVATE_SHARING);
    await syncAll(ada, ben);
    await importArchive(ben, benBytes, options);
    await ben.sync();
    expect(listTexts(await harness.addDevice(ben))).toEqual(['for Ben', 'for everyone']);
  });

  test('a login that an archive marks as Everyone stays private', async () => {
    const login = createRecordLine({ kind: 'login', sharing: { everyone: 'edit' } });
    const { device } = await restoreIntoNewFamily(await packArchive([createHeaderLine(), login]));
    expect(device.session.records.list(loginKind)).toMatchObject([{ sharing: PRIVATE_SHARING }]);
  });
});

test('comments keep their authors, times and order', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  await syncAll(ada, ben);
  await addComment(ben.session, getRecord(ben, note), 'Oat or cow?');
  await syncAll(ben, ada);
  await addComment(ada.session, note, 'Oat');
  const { device } = await restoreIntoNewFamily(await exportArchive(ada));
  const describeComments = ({ session }, { id }) =>
    listComments(session, id).map(({ authorId, createdAt, data }) => [
      getPerson(session, data.originalAuthorId ?? authorId).name,
      createdAt,
      data.text,
    ]);
  expect(describeComments(device, listNotes(device)[0])).toEqual(describeComments(ada, note));
});

test('another member’s reply does not become the restoring member’s', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const originalStart = '2027-05-12';
  const event = await createRecord(ben.session, eventKind, {
    title: 'Picnic',
    start: originalStart,
    end: originalStart,
  });
  await saveReply(ben.session, { eventId: event.id, originalStart }, true);
  await ben.sync();
  const { session } = (await restoreIntoNewFamily(await exportArchive(ada))).device;
  const [{ id: eventId }] = session.records.list(eventKind);
  expect(getReply(session, { eventId, originalStart }, session.memberId)).toBeUndefined();
});

test('a member who had left does not rejoin the household', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  await leaveFamily(ben.session);
  const { device } = await restoreIntoNewFamily(await exportArchive(ada));
  expect(listHousehold(device.session).map(({ name }) => name)).toEqual(['Ada']);
});

test('someone who was no member gets the exporter as a separate person', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const { device } = await restoreIntoNewFamily(await exportArchive(ada), ['Cleo'], { selfId: null });
  expect(
    device.session.records
      .list(personKind)
      .map(({ data }) => data.name)
      .sort(),
  ).toEqual(['Ada', 'Cleo']);
});

test('both sides of a conflict survive', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  await syncAll(ada, ben);
  await editNote(ada, note, 'milk, eggs');
  await editNote(ben, note, 'milk, tea');
  await syncAll(ada, ben);
  const { device } = await restoreIntoNewFamily(await exportArchive(ada));
  expect(listNoteTexts(device, listNotes(device)[0])).toEqual(listNoteTexts(ada, note));
});

test('a record that another device deleted for good comes back with its comment, each time', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await addComment(ada.session, await createNote(ada, 'milk'), 'Oat');
  const bytes = await exportArchive(ada);
  for (let round = 0; round < 2; round++) {
    const { id } = await deleteRecord(ada.session, listNotes(ada)[0]);
    await purgeRecords(ada.session, [id]);
    await ada.sync();
    const newDevice = await harness.addDevice(ada);
    await importArchive(newDevice, bytes);
    await syncAll(newDevice, ada);
  }
  expect(listComments(ada.session, listNotes(ada)[0].id)).toMatchObject([{ data: { text: 'Oat' } }]);
});

describe('an interrupted restore', () => {
  async function exportDocuments() {
    const [ada] = await harness.createFamily(['Ada']);
    for (let index = 0; index < 4; index++) await createDocument(ada, randomBytes(600_000));
    return { ada, bytes: await exportArchive(ada) };
  }

  test('is completed by another restore, without duplicates', async () => {
    const { ada, bytes } = await exportDocuments();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: (fraction) => fraction > 0.6 && controller.abort() };
    const { device, report } = await restoreIntoNewFamily(bytes, ['Ada'], options);
    expect(report).toMatchObject({ error: { code: 'cancelled' }, restored: { fileCount: 2 } });
    await device.restart();
    await importArchive(device, bytes);
    expect(await describeVault(device, [documentKind])).toEqual(await describeVault(ada, [documentKind]));
  });

  test('of a truncated archive keeps what was readable, and reports the damage', async () => {
    const { bytes } = await exportDocuments();
    const { report } = await restoreIntoNewFamily(bytes.subarray(0, 2_300_000));
    expect(report.restored.fileCount).toBe(3);
    expect(report.error.message).toContain('damaged or incomplete');
  });
});

test('a file that the export skipped is reported, and the next file is restored', async () => {
  const files = ['front', 'back'].map((id) => ({ id, name: id, mimeType: 'image/jpeg', size: 4, path: `files/${id}` }));
  const document = createRecordLine({ kind: 'document', data: { title: 'Passport', pages: [] }, files });
  const bytes = await packArchive(
    [createHeaderLine(), document],
    [{ path: 'files/back', chunks: [Buffer.from('back')] }],
  );
  const { device, report } = await restoreIntoNewFamily(bytes);
  expect(report.omissions).toMatchObject([{ item: 'Passport: front' }]);
  const [file] = device.session.records.list(documentKind)[0].files;
  expect(Buffer.from(await readFile(device.session, file)).toString()).toBe('back');
});

test.each([
  ['of an unknown kind', { kind: 'recipe' }, 'newer version'],
  ['with invalid data', { data: { title: 'Shopping', text: 7 } }, 'damaged'],
  ['of a child kind without a parent', { kind: 'comment' }, 'damaged'],
])('a record %s is reported with its children, and the rest is restored', async (_, overrides, expectedReason) => {
  const child = createRecordLine({ id: formatTestId(4), kind: 'comment', parentId: formatTestId(3) });
  const lines = [createRecordLine(overrides), createRecordLine({ id: formatTestId(5) }), child];
  const { report } = await restoreIntoNewFamily(await packArchive([createHeaderLine({ recordCount: 3 }), ...lines]));
  expect(report).toMatchObject({
    restored: { recordCount: 1 },
    omissions: [{ reason: expect.stringContaining(expectedReason) }, { reason: expect.stringContaining('left out') }],
  });
});
