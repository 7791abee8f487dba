import type { VaultRecord } from '../records/record';
import type { RecordIndex } from '../records/record-index';
import type { CalendarEntry } from './entries';

/** The entries that `computeEntries` gives for each live record. A read examines only the invalidated records. */
export class EntryCache {
  private readonly entriesByRecordId = new Map<string, readonly CalendarEntry[]>();
  private readonly staleIds: Set<string>;
  private entries: readonly CalendarEntry[] = [];

  constructor(
    private readonly records: RecordIndex,
    initialRecords: readonly VaultRecord[],
    private readonly computeEntries: (record: VaultRecord) => readonly CalendarEntry[],
  ) {
    this.staleIds = new Set(initialRecords.map(({ id }) => id));
  }

  invalidateRecords(ids: readonly string[]): void {
    for (const id of ids) this.staleIds.add(id);
  }

  /** In no order. The list keeps its identity until a record with entries changes. */
  listEntries(): readonly CalendarEntry[] {
    let hasChanged = false;
    for (const id of this.staleIds) {
      const record = this.records.get(id);
      const entries = record && this.records.isLive(record) ? this.computeEntries(record) : [];
      if (entries.length === 0 && !this.entriesByRecordId.has(id)) continue;
      this.entriesByRecordId.set(id, entries);
      hasChanged = true;
    }
    this.staleIds.clear();
    if (hasChanged) this.entries = [...this.entriesByRecordId.values()].flat();
    return this.entries;
  }
}
