import {
  createBytesSource,
  createRecord,
  deleteRecord,
  documentKind,
  encodeUtf8,
  decodeUtf8,
  EVERYONE_SHARING,
  listHistory,
  updateRecord,
} from '@vault/core';
import { ReadingQueue, storePage } from '@vault/core/documents';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { getRecord } from '../support/records';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();
const PAGE_TEXT = 'POLICY 48213';

/** Saves a document before its page is read. The "picture" is the UTF-8 of its text. */
async function saveUnreadDocument({ session }) {
  const source = createBytesSource('Scan.jpg', 'image/jpeg', encodeUtf8(PAGE_TEXT));
  const { page, files } = await storePage(session, { source });
  const data = { title: 'Policy', pages: [page], readingDeviceId: session.deviceId };
  return createRecord(session, documentKind, data, { files, sharing: EVERYONE_SHARING });
}

async function recognizeUtf8(jpeg) {
  return { text: decodeUtf8(jpeg), confidence: 1 };
}

function startReading({ session }, recognizeText = recognizeUtf8) {
  return new ReadingQueue(session, { scanning: { transformImage: async (jpeg) => ({ jpeg }), recognizeText } });
}

function waitForText(device, document) {
  return waitUntil(() => expect(getRecord(device, document).data.ocrText).toBe(PAGE_TEXT));
}

function waitUntilIdle(queue) {
  return waitUntil(() => expect(queue.progress.getValue()).toBeUndefined());
}

test('reading resumes after a restart without a network', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  ada.setOnline(false);
  const document = await saveUnreadDocument(ada);
  await ada.restart();

  await waitUntilIdle(startReading(ada));

  expect(getRecord(ada, document).data.ocrText).toBe(PAGE_TEXT);
});

test('text that is read while another member edits causes no conflict copy', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const document = await saveUnreadDocument(ada);
  await syncAll(ada, ben);
  await updateRecord(ben.session, getRecord(ben, document), { title: 'Home policy' });
  await waitUntilIdle(startReading(ada));

  await syncAll(ada, ben);
  await waitForText(ada, document);
  await syncAll(ada, ben);

  expect(getRecord(ben, document).data).toMatchObject({ title: 'Home policy', ocrText: PAGE_TEXT });
  expect(getRecord(ben, document).conflicts).toBeUndefined();
});

test('a form that was opened before the text arrived causes no conflict copy', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const document = await saveUnreadDocument(ada);
  await waitUntilIdle(startReading(ada));

  await updateRecord(ada.session, document, { title: 'Home policy' });
  await waitForText(ada, document);

  expect(getRecord(ada, document).data.title).toBe('Home policy');
  expect(getRecord(ada, document).conflicts).toBeUndefined();
});

test('two devices that read a page differently cause no conflict copy', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const document = await saveUnreadDocument(ada);
  await syncAll(ada, ben);
  const bensQueue = startReading(ben, async () => ({ text: 'POLICY 48218', confidence: 1 }));

  bensQueue.requestReading(document.id);
  await Promise.all([waitUntilIdle(bensQueue), waitUntilIdle(startReading(ada))]);
  await syncAll(ada, ben);

  expect(getRecord(ada, document).conflicts).toBeUndefined();
});

test('another device does not read a document unasked', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const document = await saveUnreadDocument(ada);
  await syncAll(ada, ben);

  await waitUntilIdle(startReading(ben));

  expect(getRecord(ben, document).data.ocrText).toBe('');
});

test('recognized text adds no version to the history', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const document = await saveUnreadDocument(ada);

  await waitUntilIdle(startReading(ada));

  expect(await listHistory(ada.session, document)).toMatchObject([{ data: { ocrText: PAGE_TEXT } }]);
});

test('a document that is deleted while it is being read stays in the trash', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const document = await saveUnreadDocument(ada);

  await waitUntilIdle(startReading(ada, (jpeg) => deleteRecord(ada.session, document).then(() => recognizeUtf8(jpeg))));

  expect(getRecord(ada, document).deletedAt).toBeDefined();
});

test('a reading that failed is tried again on request', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const document = await saveUnreadDocument(ada);
  const queue = startReading(ada, jest.fn(recognizeUtf8).mockRejectedValueOnce(new Error('Out of memory')));
  await waitUntilIdle(queue);

  queue.requestReading(document.id);
  await waitUntilIdle(queue);

  expect(getRecord(ada, document).data.ocrText).toBe(PAGE_TEXT);
});
