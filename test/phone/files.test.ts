import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { encodeUtf8 } from '@vault/core';
import { Platform } from 'react-native';
import { TestPhone } from './support/phone';

const PICKED_PHOTO_PATH = Platform.select({ ios: 'tmp/photo.jpg', android: 'cache/rn_image_picker_lib_temp_1.jpg' });
const CONTENT = encodeUtf8('policy 48213');

describe('a launch', () => {
  test.each([PICKED_PHOTO_PATH, 'cache/DocumentPicker/a.pdf', 'cache/ImageManipulator/a.jpg', 'cache/plaintext/a/b'])(
    'deletes %s, which a killed run left behind',
    async (path) => {
      const phone = new TestPhone();
      await phone.writeFile(path, CONTENT);
      await phone.writeFile('cache/ExponentAsset-font.ttf', CONTENT);

      phone.createPlatform();

      expect(phone.listTemporaryFiles()).toEqual(['cache/ExponentAsset-font.ttf']);
    },
  );
});

describe('the file picker', () => {
  async function pickPhoto(phone: TestPhone) {
    const { filePicker } = phone.createPlatform();
    const asset = { uri: await phone.writeFile(PICKED_PHOTO_PATH, CONTENT), fileName: 'a.jpg', type: 'image/jpg' };
    phone.libraries.imagePicker.launchImageLibrary.mockResolvedValue({ assets: [asset] });
    const [file] = await filePicker.pickFiles({ source: 'photos', allowsMultiple: false });
    return file;
  }

  test('describes a photo with a registered media type', async () => {
    expect(await pickPhoto(new TestPhone())).toMatchObject({ name: 'a.jpg', mimeType: 'image/jpeg', size: 12 });
  });

  test('reads a range of the file', async () => {
    const file = await pickPhoto(new TestPhone());

    expect(Buffer.from(await file.readBytes(7, 3)).toString()).toBe('482');
  });

  test('deletes its copy on dispose', async () => {
    const phone = new TestPhone();

    (await pickPhoto(phone)).dispose();

    expect(phone.listTemporaryFiles()).toEqual([]);
  });

  test.each(['photos', 'files'])('returns no %s when the member cancels', async (source) => {
    const phone = new TestPhone();
    phone.libraries.imagePicker.launchImageLibrary.mockResolvedValue({ didCancel: true });
    phone.libraries.documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await phone.createPlatform().filePicker.pickFiles({ source, allowsMultiple: true })).toEqual([]);
  });
});

describe('the exporter', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Returns what the share sheet was given. */
  async function shareFile(phone: TestPhone, name: string, chunks: Iterable<Uint8Array> = [CONTENT, CONTENT]) {
    let sharedFile;
    phone.libraries.sharing.shareAsync.mockImplementation(async (uri) => {
      sharedFile = { name: basename(uri), text: readFileSync(uri.replace('file://', ''), 'utf8') };
    });
    await phone.createPlatform().exporter.shareFile({ name, mimeType: 'text/plain', chunks });
    return sharedFile;
  }

  test('shares all chunks as one file', async () => {
    expect(await shareFile(new TestPhone(), 'a.txt')).toEqual({ name: 'a.txt', text: 'policy 48213policy 48213' });
  });

  test.each([
    ['../../documents/will.pdf', '_.._documents_will.pdf'],
    ['..', 'file'],
    ['100% [final].pdf', '100_ _final_.pdf'],
    [`${'é'.repeat(300)}.pdf`, `${'é'.repeat(59)}.pdf`],
  ])('makes file name %# safe', async (name, expectedName) => {
    expect((await shareFile(new TestPhone(), name)).name).toBe(expectedName);
  });

  test('keeps the shared file for the receiving app on Android only', async () => {
    const phone = new TestPhone();

    await shareFile(phone, 'a.txt');

    expect(phone.listTemporaryFiles()).toHaveLength(Platform.select({ ios: 0, android: 1 }));
  });

  test('has deleted the shared file after five minutes', async () => {
    const phone = new TestPhone();
    await shareFile(phone, 'a.txt');

    jest.advanceTimersByTime(5 * 60_000);

    expect(phone.listTemporaryFiles()).toEqual([]);
  });

  test('deletes a partial file when a chunk fails', async () => {
    const phone = new TestPhone();
    function* generateChunks() {
      yield CONTENT;
      throw new Error('Chunk 1 is damaged');
    }

    await expect(shareFile(phone, 'a.txt', generateChunks())).rejects.toThrow('Chunk 1 is damaged');

    expect(phone.listTemporaryFiles()).toEqual([]);
  });

  test('does not report a closed print dialog as a failure', async () => {
    const phone = new TestPhone();
    phone.libraries.print.printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(phone.createPlatform().exporter.printHtml('<p>Code</p>')).resolves.toBeUndefined();
  });
});

describe('the PDF viewer', () => {
  test.each([
    ['an A4 page', { width: 595.3, height: 841.9 }, [1200, 1697]],
    ['a very tall page', { width: 0.5, height: 14_400 }, [1, 8000]],
  ])('renders %s at a bounded size in whole pixels', async (_name, pageSize, expectedSize) => {
    const phone = new TestPhone();
    const { pdfPages } = phone.libraries;
    pdfPages.openDocument.mockResolvedValue({ status: 'opened', documentId: 'a', pageCount: 1 });
    pdfPages.getPageSize.mockResolvedValue(pageSize);
    const { document } = await phone.createPlatform().viewer.openPdf(CONTENT);

    await document.renderPage(0, 1200);

    expect(pdfPages.renderPage).toHaveBeenCalledWith('a', 0, ...expectedSize);
  });
});
