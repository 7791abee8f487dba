import { createRecord, noteKind } from '@vault/core';
import { chooseRecords, createLegacyPlan, listChoosableRecords, reconcileLegacyPlans } from '@vault/core/legacy';
import type { DemoFamily } from './family';

export async function addDemoLegacy({ ada, ben, syncAll }: DemoFamily): Promise<void> {
  const note = await createRecord(ada, noteKind, {
    title: 'Where my will is',
    text: 'The original is with Marsh & Cole, solicitors. A copy is in the blue folder in the loft.',
  });
  const plan = await createLegacyPlan(ada, {
    trustedMemberId: ben.memberId,
    inactivityDays: 30,
    letter: 'Dear Ben,\n\nRing the solicitor first. Everything else can wait.\n\nAll my love,\nAda',
  });
  await ada.logins.unlock();
  const logins = listChoosableRecords(ada, plan).filter(({ side }) => side === 'logins');
  await chooseRecords(
    ada,
    plan,
    [note, ...logins].map((record) => ({ record, isChosen: true })),
  );
  await syncAll();
  await reconcileLegacyPlans(ada);
}
