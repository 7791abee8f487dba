import { type ChecklistItem, checklistItemKind, type ChecklistTick, checklistTickKind } from '../kinds/checklist';
import { createRecord, createRecords } from '../records/create';
import { deleteRecord, restoreRecord, updateRecord } from '../records/edit';
import type { VaultRecord } from '../records/record';
import { compareNewestFirst } from '../records/record-index';
import type { Session } from '../session';

export interface ChecklistEntry {
  parentId: string;
  item: VaultRecord<ChecklistItem>;
  /** The item's latest tick record. Members who tick offline may each create one. */
  tick?: VaultRecord<ChecklistTick>;
  isDone: boolean;
}

/** In the order in which the items were added. */
export function listChecklistEntries({ records }: Session, parentId: string): ChecklistEntry[] {
  const ticksByItemId = new Map<string, VaultRecord<ChecklistTick>>();
  for (const tick of records.listChildren(checklistTickKind, parentId)) {
    const latest = ticksByItemId.get(tick.data.itemId);
    if (!latest || compareNewestFirst(tick, latest) < 0) ticksByItemId.set(tick.data.itemId, tick);
  }
  return records
    .listChildren(checklistItemKind, parentId)
    .map((item) => {
      const tick = ticksByItemId.get(item.id);
      return { parentId, item, tick, isDone: tick?.data.isDone ?? false };
    })
    .sort((a, b) => a.item.data.sortIndex - b.item.data.sortIndex);
}

/** Adds one item for each non-empty line of `text`, and returns their ids. */
export function addChecklistItems(
  session: Session,
  parentId: string,
  text: string,
  assigneeIds: string[] = [],
): Promise<string[]> {
  const firstIndex = (listChecklistEntries(session, parentId).at(-1)?.item.data.sortIndex ?? -1) + 1;
  const items = text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line, index) => ({ text: line, assigneeIds, sortIndex: firstIndex + index }));
  return createRecords(
    session,
    items.map((data) => ({ kind: checklistItemKind, parentId, data })),
  );
}

export async function setEntryDone(
  session: Session,
  { parentId, item, tick }: ChecklistEntry,
  isDone: boolean,
): Promise<void> {
  if (tick) await updateRecord(session, tick, { isDone });
  else await createRecord(session, checklistTickKind, { itemId: item.id, isDone }, { parentId });
}

function listDoneEntries(session: Session, parentId: string): ChecklistEntry[] {
  return listChecklistEntries(session, parentId).filter(({ isDone }) => isDone);
}

export async function resetChecklist(session: Session, parentId: string): Promise<void> {
  for (const entry of listDoneEntries(session, parentId)) await setEntryDone(session, entry, false);
}

/** Returns the function that restores the deleted items. */
export async function deleteDoneItems(session: Session, parentId: string): Promise<() => Promise<void>> {
  const deletedItems: VaultRecord[] = [];
  for (const { item } of listDoneEntries(session, parentId)) deletedItems.push(await deleteRecord(session, item));
  return async () => {
    for (const item of deletedItems) await restoreRecord(session, item);
  };
}
