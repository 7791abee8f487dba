import { type Client, createClient } from '@vault/core';
import { createDemoFamily } from '../demo';
import { createDevPlatform } from './dev-platform';
import { writeSwitch } from './switches';

async function createEmptyClient(phoneName: string): Promise<Client> {
  writeSwitch(`${phoneName}.isOffline`, false);
  const platform = createDevPlatform(phoneName);
  await platform.store.deleteAll();
  return createClient(platform);
}

/** Replaces the contents of the first three phones. Their frames must not be running. */
export async function loadDemoFamily(): Promise<void> {
  const clients = await Promise.all([
    createEmptyClient('Phone 1'),
    createEmptyClient('Phone 2'),
    createEmptyClient('Phone 3'),
  ]);
  try {
    await createDemoFamily(clients);
  } finally {
    await Promise.all(clients.map((client) => client.close()));
  }
}
