import { createRecord, type Session } from '@vault/core';
import { eventKind } from '@vault/core/calendar';
import { addChecklistItems, checklistKind, listChecklistEntries, setEntryDone } from '@vault/core/checklists';
import { addComment } from '@vault/core/conversation';
import { expenseKind, setBudget } from '@vault/core/money';
import type { DemoFamily } from './family';

async function tickFirstItems(session: Session, parentId: string, itemCount: number): Promise<void> {
  for (const entry of listChecklistEntries(session, parentId).slice(0, itemCount))
    await setEntryDone(session, entry, true);
}

export async function addDemoOccasions({ ada, ben, zara, grandmaId, getDay, syncAll }: DemoFamily): Promise<void> {
  const shopping = await createRecord(ben, checklistKind, { title: 'Shopping' });
  await addChecklistItems(ben, shopping.id, 'Oat milk\nPlantain\nScotch bonnets\nWashing-up liquid\nBirthday candles');
  await tickFirstItems(ben, shopping.id, 2);

  const party = await createRecord(ada, eventKind, {
    type: 'occasion',
    title: 'Party for Grandma',
    start: getDay(13),
    end: getDay(13),
    place: 'St Anne’s hall',
    attendeeIds: [ada.memberId, ben.memberId, zara.memberId, grandmaId],
  });
  await addChecklistItems(ada, party.id, 'Book the hall\nSend the invitations', [ada.memberId]);
  await addChecklistItems(ada, party.id, 'Order the cake', [ben.memberId]);
  await addChecklistItems(ada, party.id, 'Make a playlist', [zara.memberId]);
  await tickFirstItems(ada, party.id, 1);
  await setBudget(ada, party.id, { amount: 300_00, currency: 'GBP' });
  await createRecord(ada, expenseKind, {
    title: 'Hall hire',
    category: 'leisure',
    amount: 120_00,
    currency: 'GBP',
    date: getDay(-4),
    payerId: ada.memberId,
    splitAmong: [ada.memberId, ben.memberId],
    occasionId: party.id,
  });
  await syncAll();
  await addComment(ben, party, '@Ada lemon or ginger cake?');
  await addComment(ada, party, 'Ginger. She still talks about the one from last year.');
}
