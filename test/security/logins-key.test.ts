import {
  decodeUtf8,
  decryptContent,
  decryptFromStorage,
  derivePairKey,
  deriveSideKemKeys,
  deriveStorageKey,
  encodeBase64,
  openEnvelope,
  openPairKey,
  unwrapRevisionKey,
} from '@vault/crypto';
import { SIDES } from '@vault/protocol';
import { CacheFiles } from '../../packages/core/src/records/cache-files';
import { dumpDatabase } from '../support/database-dump';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createLogin, unlockLogins } from '../support/logins';
import { createNote, shareWith } from '../support/records';

const harness = setUpHarness();

const PASSWORD = 'pilot-light-4471';
const LOGIN_TITLES = ['Own login', 'Shared by Ada', 'Shared by Ben'];
const NOTE_TITLE = 'Shopping';

/** Ada's device has opened every login and cached it, and has then locked. */
async function setUpFamily() {
  const [ada, ben] = await unlockLogins(...(await harness.createFamily(['Ada', 'Ben'])));
  await createNote(ben, 'milk');
  await createLogin(ada, { title: 'Own login', password: PASSWORD });
  await createLogin(ada, { title: 'Shared by Ada', password: PASSWORD }, shareWith('edit', ben));
  await createLogin(ben, { title: 'Shared by Ben', password: PASSWORD }, shareWith('edit', ada));
  await syncAll(ada, ben);
  await ada.session.cache.flushChanges();
  const vaultKey = ada.session.getKeyring('vault').getKey();
  const loginsKey = ada.session.getKeyring('logins').getKey();
  ada.session.logins.lock();
  return { ada, vaultKey, loginsKey, dump: await dumpDatabase(harness.server) };
}

async function collectSuccesses(attempts: Promise<unknown>[]) {
  const results = await Promise.allSettled(attempts);
  return results.flatMap((result) => (result.status === 'fulfilled' && result.value ? [result.value] : []));
}

/** Uses `key` as the sender's and as the recipient's key of every pair, on both sides. */
async function recoverPairKeys(key, familyId, dump) {
  const kemKeys = await Promise.all(SIDES.map((side) => deriveSideKemKeys(crypto, side, key)));
  const memberIds = dump.members.filter((row) => row.family_id === familyId).map(({ id }) => id);
  const sealedKeys = dump.pair_keys.map(({ body }) => JSON.parse(body)).filter((body) => body.familyId === familyId);
  const pairIds = SIDES.flatMap((side) =>
    memberIds.flatMap((senderId) =>
      memberIds.map((recipientId) => ({
        familyId,
        side,
        senderId,
        recipientId,
        senderGeneration: 0,
        recipientGeneration: 0,
      })),
    ),
  );
  return collectSuccesses([
    ...pairIds.map((id) => derivePairKey(crypto, id, key)),
    ...sealedKeys.flatMap((body) => kemKeys.map((keys) => openPairKey(crypto, body, keys, body.sealed))),
  ]);
}

async function recoverTitlesFromDatabase(key, device, dump) {
  const pairKeys = await recoverPairKeys(key, device.session.family.getValue().id, dump);
  async function openWrap(wrap, pairKey) {
    const { body, ciphertext } = dump.revisions.find(({ hash }) => hash === wrap.revision_hash);
    const revision = JSON.parse(body);
    const revisionKey = await unwrapRevisionKey(crypto, pairKey, wrap.revision_hash, wrap.ciphertext);
    return decryptContent(crypto, revision, revisionKey, { ciphertext, contentHash: revision.contentHash });
  }
  return listTitles(
    await collectSuccesses(dump.wraps.flatMap((wrap) => pairKeys.map((pairKey) => openWrap(wrap, pairKey)))),
  );
}

/** Tries both storage keys that `key` can derive on the cache files of both sides. */
async function recoverTitlesFromDevice(key, device) {
  const storageKeys = await Promise.all(SIDES.map((side) => deriveStorageKey(crypto, side, key)));
  const keyrings = SIDES.flatMap((side) =>
    storageKeys.map((storageKey) => ({
      side,
      generation: 0,
      decryptLocalValue: (label, ciphertext) => decryptFromStorage(crypto, storageKey, label, ciphertext.subarray(4)),
    })),
  );
  const attempts = keyrings.map(async (keyring) => {
    const cacheFiles = new CacheFiles(device.files, keyring as never);
    const { snapshot, changedRecords } = await cacheFiles.readManifest();
    return [...(await cacheFiles.readSnapshot(snapshot)), ...changedRecords];
  });
  return listTitles((await collectSuccesses(attempts)).flat());
}

function listTitles(records) {
  return [...new Set(records.flatMap(({ data }) => data.title ?? []))].sort();
}

/** Every row, and every file both as text and as base64url. */
function readDeviceStorage({ store, files }) {
  const rows = [...store.tables.values()].flatMap((table) => [...table].flat());
  const fileContents = [...files.directories.values()].flatMap((directory) => [...directory.values()]);
  return [...rows, ...fileContents.map(decodeUtf8), ...fileContents.map(encodeBase64)].join('\n');
}

function listLoginsEnvelopes(dump, { memberId }) {
  return dump.credentials.filter((row) => row.member_id === memberId).map((row) => row.logins_envelope);
}

test('the vault key opens notes but no login, own or shared, in a full database copy', async () => {
  const { ada, vaultKey, dump } = await setUpFamily();
  expect(await recoverTitlesFromDatabase(vaultKey, ada, dump)).toEqual([NOTE_TITLE]);
});

test('the vault key opens notes but no login in the device’s cache', async () => {
  const { ada, vaultKey } = await setUpFamily();
  expect(await recoverTitlesFromDevice(vaultKey, ada)).toEqual([NOTE_TITLE]);
});

test('control: the same attempts open every login when given the logins key', async () => {
  const { ada, loginsKey, dump } = await setUpFamily();
  expect(await recoverTitlesFromDatabase(loginsKey, ada, dump)).toEqual(LOGIN_TITLES);
  expect(await recoverTitlesFromDevice(loginsKey, ada)).toEqual(LOGIN_TITLES);
});

test('the vault key opens no logins envelope', async () => {
  const { ada, vaultKey, dump } = await setUpFamily();
  const kemKeys = await Promise.all(SIDES.map((side) => deriveSideKemKeys(crypto, side, vaultKey)));
  const id = { memberId: ada.memberId, side: 'logins', generation: 0 } as const;
  const envelopes = listLoginsEnvelopes(dump, ada);
  expect(envelopes).toHaveLength(2);
  const attempts = envelopes.flatMap((envelope) => kemKeys.map((keys) => openEnvelope(keys, id, envelope)));
  expect(await collectSuccesses(attempts)).toEqual([]);
});

test('the device’s storage holds no login text, logins key or logins envelope', async () => {
  const { ada, loginsKey, dump } = await setUpFamily();
  const storage = readDeviceStorage(ada);
  const secrets = [PASSWORD, ...LOGIN_TITLES, encodeBase64(loginsKey), ...listLoginsEnvelopes(dump, ada)];
  expect(secrets.filter((secret) => storage.includes(secret))).toEqual([]);
});

test('signing in and syncing returns no logins envelope', async () => {
  const { ada, dump } = await setUpFamily();
  const laptop = await harness.createDevice({ keychain: ada.keychain });
  let responseText = '';
  laptop.interceptor = async (_path, _request, forward) => {
    const response = await forward();
    responseText += await response.clone().text();
    return response;
  };
  await laptop.client.signIn();
  await laptop.sync();
  expect(responseText).toContain(ada.memberId);
  expect(listLoginsEnvelopes(dump, ada).filter((envelope) => responseText.includes(envelope))).toEqual([]);
});
