import type { Client } from '@vault/core';
import { type DemoFamily, signUpDemoFamily } from './family';
import { addDemoNotes } from './notes';

const DEMO_STEPS = [addDemoNotes];

/** Signs three members up on signed-out clients, and fills their vault. It runs in a browser and in Node. */
export async function createDemoFamily(clients: readonly [Client, Client, Client]): Promise<DemoFamily> {
  const family = await signUpDemoFamily(clients);
  for (const addDemoData of DEMO_STEPS) await addDemoData(family);
  await family.syncAll();
  return family;
}
