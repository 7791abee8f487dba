import type { Side } from '@vault/protocol';
import { concatLists, getOrCreate } from '../collections';
import type { Kind } from '../kinds/kind';
import { findKind } from '../kinds/registry';
import type { Unsubscribe } from '../ports';
import { SortedSet } from '../sorted-set';
import type { VaultRecord } from './record';

/** Receives the ids of the records that were added, changed or removed. An id may be repeated. */
type ChangeListener = (changedIds: readonly string[], side: Side) => void;

export function compareNewestFirst(a: VaultRecord, b: VaultRecord): number {
  return b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1);
}

function compareOldestCreatedFirst(a: VaultRecord, b: VaultRecord): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}

function listIds(records: readonly VaultRecord[]): string[] {
  return records.map(({ id }) => id);
}

function createSortedSet(kindName: string): SortedSet<VaultRecord> {
  const kind = findKind(kindName);
  return new SortedSet((a, b) => (kind?.compareData?.(a.data, b.data) ?? 0) || compareNewestFirst(a, b));
}

/** The opened records, in memory. A list keeps its identity until a record of its kind changes. */
export class RecordIndex {
  private readonly recordsById = new Map<string, VaultRecord>();
  private readonly recordsByKind = new Map<string, SortedSet<VaultRecord>>();
  private readonly childIdsByParent = new Map<string, Set<string>>();
  /** By kind name, then by query. */
  private readonly cachedLists = new Map<string, Map<string, readonly VaultRecord[]>>();
  private readonly listeners = new Set<ChangeListener>();
  private version = 0;

  readonly subscribe = (listener: ChangeListener): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  subscribeToSide(side: Side, listener: ChangeListener): Unsubscribe {
    return this.subscribe((changedIds, changedSide) => {
      if (changedSide === side) listener(changedIds, side);
    });
  }

  /** Increases with every change. */
  readonly getVersion = (): number => this.version;

  /** Includes records in the trash. */
  get(id: string): VaultRecord | undefined {
    return this.recordsById.get(id);
  }

  /** Includes records in the trash. */
  getOfKind<Data extends object>(kind: Kind<Data>, id: string): VaultRecord<Data> | undefined {
    const record = this.get(id);
    return record?.kind === kind.name ? (record as VaultRecord<Data>) : undefined;
  }

  /** Whether neither the record nor its parent is in the trash. */
  isLive(record: VaultRecord): boolean {
    if (record.deletedAt !== undefined) return false;
    if (record.parentId === null) return true;
    const parent = this.get(record.parentId);
    return parent !== undefined && parent.deletedAt === undefined;
  }

  /** The live records of a kind, in the kind's order: by default newest first. */
  list<Data extends object>(kind: Kind<Data>): readonly VaultRecord<Data>[] {
    return this.getCachedList(kind, 'live', () => this.listOfKind(kind).filter((record) => this.isLive(record)));
  }

  listTrash<Data extends object>(kind: Kind<Data>): readonly VaultRecord<Data>[] {
    return this.getCachedList(kind, 'trash', () =>
      this.listOfKind(kind).filter(({ deletedAt }) => deletedAt !== undefined),
    );
  }

  /** The children that are not themselves deleted, oldest first. */
  listChildren<Data extends object>(kind: Kind<Data>, parentId: string): readonly VaultRecord<Data>[] {
    return this.getCachedList(kind, parentId, () =>
      this.listChildIds(parentId)
        .flatMap((id) => this.getOfKind(kind, id) ?? [])
        .filter(({ deletedAt }) => deletedAt === undefined)
        .sort(compareOldestCreatedFirst),
    );
  }

  listChildIds(parentId: string): string[] {
    return [...(this.childIdsByParent.get(parentId) ?? [])];
  }

  /** Every record of a side, including the trash, kind by kind and in each kind's order. */
  listSide(side: Side): VaultRecord[] {
    const lists = [...this.recordsByKind.values()].map((records) => records.toArray());
    return concatLists(lists).filter((record) => record.side === side);
  }

  /** Only the record cache calls this. */
  applyChanges(side: Side, records: readonly VaultRecord[], removedIds: readonly string[]): void {
    this.notifyListeners(side, this.replaceRecords(records, removedIds));
  }

  /** Replaces a side with `snapshot`, an earlier result of `listSide`, and applies the changes since then. */
  loadSide(
    side: Side,
    snapshot: readonly VaultRecord[],
    records: readonly VaultRecord[],
    removedIds: readonly string[],
  ): void {
    const previousIds = this.replaceRecords([], listIds(this.listSide(side)));
    const snapshotByKind = new Map<string, VaultRecord[]>();
    for (const record of snapshot) {
      this.addToLookups(record);
      getOrCreate(snapshotByKind, record.kind, () => []).push(record);
    }
    for (const [kindName, sorted] of snapshotByKind) {
      getOrCreate(this.recordsByKind, kindName, createSortedSet).addSorted(sorted);
      this.cachedLists.delete(kindName);
    }
    this.notifyListeners(side, previousIds.concat(listIds(snapshot), this.replaceRecords(records, removedIds)));
  }

  private notifyListeners(side: Side, changedIds: readonly string[]): void {
    if (changedIds.length === 0) return;
    this.version++;
    for (const listener of [...this.listeners]) listener(changedIds, side);
  }

  /** A later version of a record replaces an earlier one, and a removal both. Returns the changed ids. */
  private replaceRecords(records: readonly VaultRecord[], removedIds: readonly string[]): string[] {
    for (const record of records) this.replaceRecord(record.id, record);
    for (const id of removedIds) this.replaceRecord(id, undefined);
    return removedIds.concat(listIds(records));
  }

  private addToLookups(record: VaultRecord): void {
    const { id, parentId } = record;
    this.recordsById.set(id, record);
    if (parentId) getOrCreate(this.childIdsByParent, parentId, () => new Set<string>()).add(id);
  }

  private replaceRecord(id: string, record: VaultRecord | undefined): void {
    const previous = this.get(id);
    if (previous) {
      this.recordsById.delete(id);
      this.recordsByKind.get(previous.kind)?.delete(previous);
      if (previous.parentId) this.childIdsByParent.get(previous.parentId)?.delete(id);
      this.cachedLists.delete(previous.kind);
    }
    if (record) {
      this.addToLookups(record);
      getOrCreate(this.recordsByKind, record.kind, createSortedSet).add(record);
      this.cachedLists.delete(record.kind);
    }
    // Whether a child is live depends on its parent.
    if (!previous || !record || previous.deletedAt !== record.deletedAt) {
      this.childIdsByParent.get(id)?.forEach((childId) => this.cachedLists.delete(this.get(childId)?.kind ?? ''));
    }
  }

  private listOfKind(kind: Kind): readonly VaultRecord[] {
    return this.recordsByKind.get(kind.name)?.toArray() ?? [];
  }

  private getCachedList<Data extends object>(
    kind: Kind<Data>,
    query: string,
    createList: () => VaultRecord[],
  ): readonly VaultRecord<Data>[] {
    const lists = getOrCreate(this.cachedLists, kind.name, () => new Map<string, readonly VaultRecord[]>());
    return getOrCreate(lists, query, createList) as readonly VaultRecord<Data>[];
  }
}
