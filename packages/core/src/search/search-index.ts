import type { Side } from '@vault/protocol';
import { getOrCreate } from '../collections';
import { findKind, KINDS } from '../kinds/registry';
import type { Unsubscribe } from '../ports';
import type { VaultRecord } from '../records/record';
import type { Session, SessionTask } from '../session';
import { type TextFields, TextIndex } from './text-index';

/** Half a frame, so that typing stays smooth while the index is built. */
const TIME_SLICE_MS = 8;
const MIN_REMOVALS_BEFORE_REBUILD = 100;
/** Lets the list of logins appear first. */
const UNLOCK_DELAY_MS = 100;

export const RECORD_FIELDS: TextFields<VaultRecord> = {
  getTitle: ({ kind, data }) => findKind(kind)?.getTitle(data) ?? '',
  getBody: ({ kind, data }) => findKind(kind)?.getSearchText?.(data) ?? '',
};

/** Keeps a `TextIndex` of one side's live records up to date, in memory only, until that side locks. */
class SearchIndex {
  readonly texts = new TextIndex(RECORD_FIELDS);
  /** Built at the first change, so that the first search does not wait for it. */
  private positionsById?: Map<string, number>;
  private readonly subscriptions: Unsubscribe[];
  private removalCount = 0;
  private cancelTimer?: Unsubscribe;

  constructor(
    private readonly session: Session,
    private readonly side: Side,
    private readonly onDisposed: () => void,
  ) {
    for (const kind of KINDS.filter((kind) => kind.side === side && kind.getSearchText)) {
      for (const record of session.records.list(kind)) this.addRecord(record);
    }
    this.subscriptions = [
      session.records.subscribeToSide(side, (changedIds) => this.applyChanges(changedIds)),
      session.keys.subscribe(() => {
        if (!session.keys.getValue()[side]) this.dispose();
      }),
    ];
    this.scheduleIndexing();
  }

  private addRecord(record: VaultRecord): void {
    const position = this.texts.addItem(record);
    this.positionsById?.set(record.id, position);
  }

  private removeRecord(id: string): void {
    this.positionsById ??= new Map(this.texts.items.map((record, index) => [record?.id ?? '', index]));
    const position = this.positionsById.get(id);
    if (position === undefined) return;
    this.texts.removeItem(position);
    this.positionsById.delete(id);
    this.removalCount++;
  }

  private applyChanges(changedIds: readonly string[]): void {
    const { records } = this.session;
    // Whether a child is live depends on its parent.
    for (const id of changedIds.flatMap((changedId) => [changedId, ...records.listChildIds(changedId)])) {
      this.removeRecord(id);
      const record = records.get(id);
      if (record?.side === this.side && records.isLive(record) && findKind(record.kind)?.getSearchText)
        this.addRecord(record);
    }
    // A removed record leaves its words behind. The next search starts a new index without them.
    if (this.removalCount > Math.max(MIN_REMOVALS_BEFORE_REBUILD, this.texts.items.length / 2)) this.dispose();
    else this.scheduleIndexing();
  }

  private scheduleIndexing(): void {
    if (this.cancelTimer || this.texts.isComplete()) return;
    const { clock } = this.session.ports;
    this.cancelTimer = clock.setTimer(() => {
      const deadline = clock.getMonotonicTime() + TIME_SLICE_MS;
      while (!this.texts.isComplete() && clock.getMonotonicTime() < deadline) this.texts.indexNextItem();
      this.cancelTimer = undefined;
      this.scheduleIndexing();
    }, 0);
  }

  private dispose(): void {
    this.cancelTimer?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.onDisposed();
  }
}

function createIndexesBySide(): Map<Side, SearchIndex> {
  return new Map();
}

/** The first call for an unlocked side starts indexing it in the background. */
export function getSearchIndex(session: Session, side: Side): TextIndex<VaultRecord> {
  const indexes = session.getDerivedState(createIndexesBySide);
  return getOrCreate(indexes, side, () => new SearchIndex(session, side, () => indexes.delete(side))).texts;
}

/** Logins are usually unlocked in order to search them, so their index is built before the first keystroke. */
export const indexLoginsOnUnlock: SessionTask = (session) => {
  let cancelTimer: Unsubscribe | undefined;
  const unsubscribe = session.keys.subscribe(() => {
    cancelTimer?.();
    if (session.keys.getValue().logins)
      cancelTimer = session.ports.clock.setTimer(() => getSearchIndex(session, 'logins'), UNLOCK_DELAY_MS);
  });
  return () => {
    cancelTimer?.();
    unsubscribe();
  };
};
