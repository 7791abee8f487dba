import type { Side } from '@vault/protocol';
import { getOrCreate } from '../collections';
import type { Kind } from '../kinds/kind';
import type { Unsubscribe } from '../ports';
import { SortedSet } from '../sorted-set';
import type { VaultRecord } from './record';

/** Receives the ids of the records that were added, changed or removed. */
type ChangeListener = (changedIds: readonly string[]) => void;

export function compareNewestFirst(a: VaultRecord, b: VaultRecord): number {
  return b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1);
}

function compareOldestCreatedFirst(a: VaultRecord, b: VaultRecord): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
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

  /** The live records of a kind, newest first. */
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

  /** Every record of a side, in no order, including the trash. */
  listSide(side: Side): VaultRecord[] {
    return [...this.recordsById.values()].filter((record) => record.side === side);
  }

  /** Only the record cache calls this. */
  applyChanges(records: readonly VaultRecord[], removedIds: readonly string[]): void {
    if (records.length + removedIds.length === 0) return;
    for (const id of removedIds) this.replaceRecord(id, undefined);
    for (const record of records) this.replaceRecord(record.id, record);
    this.version++;
    const changedIds = [...removedIds, ...records.map(({ id }) => id)];
    for (const listener of [...this.listeners]) listener(changedIds);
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
      this.recordsById.set(id, record);
      getOrCreate(this.recordsByKind, record.kind, () => new SortedSet(compareNewestFirst)).add(record);
      if (record.parentId) getOrCreate(this.childIdsByParent, record.parentId, () => new Set<string>()).add(id);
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
