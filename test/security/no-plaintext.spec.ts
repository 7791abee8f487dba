import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '../acceptance/support/fixtures';
import { runMainJob, STORY } from '../acceptance/support/main-job';
import { dumpDatabase } from '../support/database-dump';

/** The secret as raw bytes, as hex, and as base64 at each of the three alignments. */
function listEncodings(secret: Buffer): string[] {
  const base64Forms = ['base64', 'base64url'].flatMap((encoding) =>
    [0, 1, 2].map((offset) => secret.subarray(offset).toString(encoding).slice(0, -4)),
  );
  // A shorter string would occur in ciphertext by chance.
  return [secret.toString('latin1'), ...[secret.toString('hex'), ...base64Forms].filter((form) => form.length >= 10)];
}

function recordPrfOutputs() {
  const { toJSON } = PublicKeyCredential.prototype;
  PublicKeyCredential.prototype.toJSON = function () {
    const json = toJSON.call(this);
    Object.values(json.clientExtensionResults.prf?.results ?? {}).forEach((output) =>
      globalThis.reportPrfOutput(output),
    );
    return json;
  };
}

async function dumpBrowserStorage(): Promise<string> {
  const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const parts = [
    JSON.stringify([localStorage, sessionStorage, document.cookie, history.state, location.href, document.title]),
  ];
  for (const { name } of await indexedDB.databases()) {
    const database = await getResult(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      for (const value of await getResult(database.transaction(storeName).objectStore(storeName).getAll())) {
        parts.push(
          value instanceof Uint8Array
            ? Array.from(value, (byte) => String.fromCharCode(byte)).join('')
            : JSON.stringify(value),
        );
      }
      parts.push(JSON.stringify(await getResult(database.transaction(storeName).objectStore(storeName).getAllKeys())));
    }
    database.close();
  }
  return parts.join('\n');
}

test('after the main job, no title, name, text, file or secret is readable outside the page', async ({
  openDevice,
  server,
}) => {
  const devices = [await openDevice(), await openDevice()];
  const requests: string[] = [];
  const prfOutputs: string[] = [];
  const sessionTokens = new Set<string>();
  server.fastify.server.prependListener('request', (request) => {
    requests.push(request.url, JSON.stringify(request.headers));
    if (request.url === '/api/sync/pull') sessionTokens.add(request.headers.authorization.replace('Bearer ', ''));
  });
  for (const { context, page } of devices) {
    context.on('request', (request) => requests.push(request.postDataBuffer()?.toString('latin1') ?? ''));
    page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => requests.push(String(payload))));
    await context.exposeFunction('reportPrfOutput', (output) => prfOutputs.push(output));
    await context.addInitScript(recordPrfOutputs);
    await page.reload();
  }

  const { files, recoveryCodes } = await runMainJob(devices[0].page, devices[1].page);
  for (const { page } of devices)
    await expect.poll(() => page.evaluate(dumpBrowserStorage).then((dump) => dump.includes('cache-vault'))).toBe(true);

  const blobFiles = (await readdir(server.blobDirectory, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  );
  const locations = {
    database: JSON.stringify(await dumpDatabase(server)),
    blobs: (
      await Promise.all(blobFiles.map(({ parentPath, name }) => readFile(join(parentPath, name), 'latin1')))
    ).join(''),
    log: server.logLines.join(''),
    requests: requests.join(''),
    browserStorage: (await Promise.all(devices.map(({ page }) => page.evaluate(dumpBrowserStorage)))).join(''),
  };
  const secrets = [
    ...[...Object.values(STORY), ...recoveryCodes].map((text) => Buffer.from(text)),
    ...Object.values(files).map(({ buffer }) => buffer.subarray(buffer.length >> 1, (buffer.length >> 1) + 32)),
    ...prfOutputs.map((output) => Buffer.from(output, 'base64url')),
  ];
  expect(prfOutputs.length).toBeGreaterThanOrEqual(4);
  for (const [name, contents] of Object.entries(locations)) {
    expect(contents.length, `${name} was captured`).toBeGreaterThan(1000);
    expect(
      secrets.flatMap(listEncodings).filter((form) => contents.includes(form)),
      `secrets in ${name}`,
    ).toEqual([]);
    if (name !== 'requests')
      expect(
        [...sessionTokens].filter((token) => contents.includes(token)),
        `tokens in ${name}`,
      ).toEqual([]);
  }
});
