import { hasErrorCode, pushAfterSignOutRoute, SIDES, signOutRoute } from '@vault/protocol';
import { Api } from '../api';
import type { ClientPorts, StoreTable, StoreWrite } from '../ports';
import { listCacheDirectories } from '../records/cache-files';
import { readOutbox } from '../records/outbox';
import { createWriteBatches, toRecordWrite } from '../sync/batches';
import { restoreAccount } from '../sync/restore';
import { uploadBlobs } from '../sync/upload';
import { createAccountWrite, readAccountRow, readRestoreRequest } from './stored-account';

/** What remains after a sign-out is sealed for the server: the outbox, its pair keys and its files. */
const WIPED_TABLES: StoreTable[] = ['account', 'records', 'cacheInvalidations', 'settings', 'blobs'];

export async function wipeDevice({ store, files, keystore }: ClientPorts): Promise<void> {
  await keystore?.deleteSecret();
  await files.deleteAll();
  await store.deleteAll();
}

/** Removes every key, envelope and record without the network, and leaves a pending sign-out. */
export async function beginSignOut({ store, files, keystore, clock }: ClientPorts): Promise<void> {
  const device = await readAccountRow(store, 'device');
  if (!device) return;
  await keystore?.deleteSecret();
  const writes: StoreWrite[] = [];
  for (const table of WIPED_TABLES) {
    for (const key of (await store.readTable(table)).keys()) writes.push({ table, key, value: null });
  }
  writes.push(
    createAccountWrite('pendingSignOut', {
      deviceId: device.deviceId,
      ticket: device.ticket,
      requestedAt: clock.getTime(),
      restoreRequest: await readRestoreRequest(store),
    }),
  );
  await store.writeRows(writes);
  for (const directory of SIDES.flatMap(listCacheDirectories)) await files.deleteDirectory(directory);
}

/** Delivers a signed-out device's queue with its ticket, then revokes it. Does nothing without a pending sign-out. */
export async function finishSignOut(ports: ClientPorts): Promise<void> {
  const pending = await readAccountRow(ports.store, 'pendingSignOut');
  if (!pending) return;
  const api = new Api(ports, pending.ticket);
  try {
    // A restored server may lack this device, or the log entries that the queue names.
    if (pending.restoreRequest) await restoreAccount(api, pending.restoreRequest);
    await deliverOutbox(ports, api);
    await api.call(signOutRoute, {});
  } catch (error) {
    if (!hasErrorCode(error, 'device-revoked', 'unauthenticated', 'server-restored')) throw error;
  }
  await wipeDevice(ports);
}

async function deliverOutbox(ports: ClientPorts, api: Api): Promise<void> {
  const entries = await readOutbox(ports.store);
  try {
    for (const { uploads } of entries) await uploadBlobs(api, ports.files, uploads);
    for (const batch of await createWriteBatches(
      ports.store,
      entries.map((entry) => toRecordWrite(entry)),
    )) {
      await api.call(pushAfterSignOutRoute, batch);
    }
  } catch (error) {
    // A former member can no longer write, but can still revoke the device.
    if (!hasErrorCode(error, 'forbidden')) throw error;
  }
}
