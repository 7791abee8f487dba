import type { Side } from '@vault/protocol';
import pLimit from 'p-limit';
import { splitIntoBatches } from '../collections';
import { unopenedKind } from '../kinds/unopened';
import { generateId } from '../random';
import type { Session } from '../session';
import type { CacheFiles, Manifest, Snapshot } from './cache-files';
import type { OpenedRecords } from './open-many';
import { selectPreviewRecords } from './preview';

const RECORDS_PER_PAGE = 500;
/** Each flush writes the whole manifest, so a larger one is replaced by a new snapshot. */
const MAX_MANIFEST_RECORD_COUNT = 200;

/** Saves the changes of one unlocked side to its cache files. */
export class CacheWriter {
  private readonly flushLock = pLimit(1);
  /** Invalidation rows that are applied in memory; the next flush deletes them. */
  private readonly appliedKeys = new Set<string>();
  /** The records that differ from `snapshot`. */
  private readonly changedIds: Set<string>;
  private snapshot?: Snapshot;
  private needsSnapshot = false;
  private isClosed = false;

  /** `manifest` is undefined if the cache on the device is unusable. */
  constructor(
    private readonly session: Session,
    private readonly side: Side,
    private readonly files: CacheFiles,
    manifest: Manifest | undefined,
  ) {
    this.snapshot = manifest?.snapshot;
    this.changedIds = new Set(manifest?.changedRecords.map(({ id }) => id));
  }

  trackChanges({ records, removedIds }: OpenedRecords, invalidationKeys: readonly string[]): void {
    for (const { id } of records) this.changedIds.add(id);
    for (const key of invalidationKeys) this.appliedKeys.add(key);
    // A record that was purged or unshared must not stay readable in the old snapshot.
    if (removedIds.length > 0 || records.some(({ kind }) => kind === unopenedKind.name)) this.needsSnapshot = true;
  }

  /** Stops a flush that is in progress. The invalidation rows cover what it has not written. */
  close(): void {
    this.isClosed = true;
  }

  flushChanges(): Promise<void> {
    const { session, side } = this;
    return this.flushLock(async () => {
      const appliedKeys = [...this.appliedKeys];
      if (this.snapshot && appliedKeys.length === 0) return;
      if (this.snapshot && !this.needsSnapshot && this.changedIds.size <= MAX_MANIFEST_RECORD_COUNT)
        await this.writeManifest(this.snapshot);
      else await this.writeSnapshot();
      if (side === 'vault') await this.runWhileOpen(() => this.files.writePreview(selectPreviewRecords(session)));
      await this.runWhileOpen(async () => {
        // What an outdated key could not open must be opened again, so its invalidation rows stay.
        if (session.hasOutdatedKey(side)) return;
        await session.ports.store.writeRows(
          appliedKeys.map((key) => ({ table: 'cacheInvalidations', key, value: null })),
        );
        for (const key of appliedKeys) this.appliedKeys.delete(key);
      });
    });
  }

  private writeManifest(snapshot: Snapshot): Promise<void> {
    const changedRecords = [...this.changedIds].flatMap((id) => this.session.records.get(id) ?? []);
    return this.runWhileOpen(() => this.files.writeManifest({ snapshot, changedRecords }));
  }

  /** Takes the session's lock once per page, so a save waits for one page at most. */
  private async writeSnapshot(): Promise<void> {
    const { session, files } = this;
    const pages = splitIntoBatches(session.records.listSide(this.side), RECORDS_PER_PAGE);
    const [slot, previousSlot] = this.snapshot?.slot === 'a' ? (['b', 'a'] as const) : (['a', 'b'] as const);
    const snapshot: Snapshot = { id: generateId(session.ports.crypto), slot, pageCount: pages.length };
    this.changedIds.clear();
    this.needsSnapshot = false;
    try {
      await this.runWhileOpen(() => files.deleteSnapshot(slot));
      for (const [index, page] of pages.entries())
        await this.runWhileOpen(() => files.writeSnapshotPage(snapshot, index, page));
      await this.writeManifest(snapshot);
      this.snapshot = snapshot;
      await this.runWhileOpen(() => files.deleteSnapshot(previousSlot));
    } catch (error) {
      this.needsSnapshot = true;
      throw error;
    }
  }

  private runWhileOpen(write: () => Promise<void>): Promise<void> {
    return this.session.runExclusive(() => (this.isClosed ? Promise.resolve() : write()));
  }
}
