import { rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import {
  createBytesSource,
  createRecord,
  deleteRecord,
  documentKind,
  encodeUtf8,
  importFile,
  leaveFamily,
} from '@vault/core';
import { loginKind } from '@vault/core/logins';
import { createSnapshot, UnavailableFileError, writeArchive } from '@vault/core/take-out';
import { createDemoFamily } from '../../dev/demo';
import { exportArchive, TEST_PASSPHRASE, unpackArchive } from '../support/archives';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument, createNote, shareWith } from '../support/records';

const harness = setUpHarness();

async function exportAllText(device, options) {
  return Object.values(await unpackArchive(await exportArchive(device, options))).join('\n');
}

describe('the demo family’s archive', () => {
  let entries;
  beforeAll(async () => {
    const devices = [await harness.createDevice(), await harness.createDevice(), await harness.createDevice()];
    await createDemoFamily(devices.map(({ client }) => client));
    entries = await unpackArchive(await exportArchive(devices[0]));
  });

  test.each([
    ['calendar.ics', 'BEGIN:VEVENT'],
    ['family-tree.ged', '1 NAME Ada'],
    ['emergency-contacts.vcf', 'BEGIN:VCARD'],
    ['expenses.csv', 'Total balance'],
    ['subscriptions.csv', 'Next due'],
    ['logins-bitwarden.json', '"password"'],
    ['records.jsonl', 'Where my will is'],
    ['index.html', 'Ring the solicitor first'],
  ])('has %s', (path, expectedText) => {
    expect(String(entries[path])).toContain(expectedText);
  });

  test('links every entry from its index page', () => {
    const linkedPaths = [...String(entries['index.html']).matchAll(/href="([^#"][^"]*)"/g)].map(([, url]) =>
      decodeURIComponent(url.replaceAll('&#39;', "'")),
    );
    expect(['index.html', ...linkedPaths].sort()).toEqual(Object.keys(entries).sort());
  });

  test('lacks a capsule that is still sealed for the member, and says so', () => {
    expect(String(entries['records.jsonl'])).not.toContain('Pack for two nights');
    expect(String(entries['index.html'])).toContain('Sealed in a time capsule');
  });
});

describe('logins', () => {
  async function createMemberWithLogin() {
    const [ada] = await harness.createFamily(['Ada']);
    await ada.session.logins.unlock();
    await createRecord(ada.session, loginKind, { title: 'Gas', password: 'meter-44' });
    return ada;
  }

  test('need a new passkey confirmation, even while they are unlocked', async () => {
    const ada = await createMemberWithLogin();
    jest.spyOn(ada.ports.passkeys, 'getAssertion').mockRejectedValue(new Error('The user declined'));
    await expect(exportArchive(ada)).rejects.toMatchObject({ code: 'passkey-cancelled' });
  });

  test('are in no entry when the member leaves them out', async () => {
    const ada = await createMemberWithLogin();
    expect(await exportAllText(ada, { includesLogins: false })).not.toContain('meter-44');
  });

  test('are exported although they lock while the archive is written', async () => {
    const ada = await createMemberWithLogin();
    const snapshot = await createSnapshot(ada.session, { includesLogins: true });
    ada.session.logins.lock();
    const { chunks } = writeArchive(ada.session, snapshot, { passphrase: TEST_PASSPHRASE });
    expect(String((await unpackArchive(await buffer(chunks)))['logins-bitwarden.json'])).toContain('meter-44');
  });
});

describe('a file that the server has lost', () => {
  async function createMemberWithLostFile() {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await createDocument(ben, encodeUtf8('deed'));
    await syncAll(ben, ada);
    await rm(harness.server.blobDirectory, { recursive: true });
    return ada;
  }

  test('stops the export, and is named', async () => {
    const exporting = exportArchive(await createMemberWithLostFile());
    await expect(exporting).rejects.toThrow(UnavailableFileError);
    await expect(exporting).rejects.toThrow('House deed: deed.pdf');
  });

  test('is reported and marked on the index page when the member skips it', async () => {
    const onFileSkipped = jest.fn();
    const text = await exportAllText(await createMemberWithLostFile(), { onFileSkipped });
    expect(onFileSkipped.mock.calls).toEqual([
      [{ item: 'House deed: deed.pdf', reason: 'The server doesn’t have it.' }],
    ]);
    expect(text).toContain('missing from this archive');
  });
});

test('an offline device exports what it has, and says that it could not sync', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  ada.setOnline(false);
  await createDocument(ada, encodeUtf8('unsent deed'));
  const text = await exportAllText(ada, { includesLogins: false });
  expect(text).toContain('unsent deed');
  expect(text).toContain('This device couldn’t sync first');
});

test('the trash is left out', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await deleteRecord(ada.session, await createNote(ada, 'discarded draft'));
  expect(await exportAllText(ada)).not.toContain('discarded draft');
});

test('a former member exports their own files and logins from a device that lacks the files', async () => {
  const [, ben] = await harness.createFamily(['Ada', 'Ben']);
  await createDocument(ben, encodeUtf8('own deed'), shareWith('view'));
  await ben.session.logins.unlock();
  await createRecord(ben.session, loginKind, { title: 'Gas', password: 'meter-44' });
  await ben.sync();
  await leaveFamily(ben.session);
  const text = await exportAllText(await harness.addDevice(ben));
  expect(text).toContain('own deed');
  expect(text).toContain('meter-44');
});

test('markup in a title, a text or a file name is escaped on the index page', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const markup = '"><script>alert(1)</script>';
  const file = await importFile(ada.session, createBytesSource(markup, `image/${markup}`, encodeUtf8('x')));
  const data = { title: markup, ocrText: markup, [markup]: [markup], pages: [{ fileId: file.id }] };
  await createRecord(ada.session, documentKind, data, { files: [file] });
  const page = String((await unpackArchive(await exportArchive(ada)))['index.html']);
  expect(page).toContain('&lt;script&gt;');
  expect(page).not.toMatch(/<script/i);
});

test('an aborted export rejects', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await expect(exportArchive(ada, { signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'cancelled' });
});
