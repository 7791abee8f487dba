import type { Client } from '@vault/core';
import { type DemoFamily, signUpDemoFamily } from './family';
import { addDemoDocuments } from './documents';
import { addDemoLogins } from './logins';
import { addDemoCalendar } from './calendar';
import { addDemoMoney } from './money';
import { addDemoOccasions } from './occasions';
import { addDemoConversation } from './conversation';
import { addDemoEmergency } from './emergency';
import { addDemoLegacy } from './legacy';
import { addDemoCapsule } from './capsule';
import { addDemoTree } from './tree';
import { addDemoNotes } from './notes';

const DEMO_STEPS = [
  addDemoNotes,
  addDemoLogins,
  addDemoCalendar,
  addDemoMoney,
  addDemoOccasions,
  addDemoConversation,
  addDemoEmergency,
  addDemoLegacy,
  addDemoCapsule,
  addDemoTree,
  // Last, so that the Vault opens on documents.
  addDemoDocuments,
];

/** Signs three members up on signed-out clients, and fills their vault. It runs in a browser and in Node. */
export async function createDemoFamily(clients: readonly [Client, Client, Client]): Promise<DemoFamily> {
  const family = await signUpDemoFamily(clients);
  for (const addDemoData of DEMO_STEPS) await addDemoData(family);
  await family.syncAll();
  return family;
}
