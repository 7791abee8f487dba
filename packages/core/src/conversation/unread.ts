import * as z from 'zod';
import { readDeviceSetting, writeDeviceSetting } from '../account/device-settings';
import { messageKind } from '../kinds/post';
import { Observable } from '../observable';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import { isActivityRecord } from './activity';

/** Read records are remembered one by one up to this count. Older ones are covered by `readUntil`. */
export const MAX_READ_MARK_COUNT = 200;

/** A time alone would miss a record that was written offline and arrives after later ones have been read. */
const readMarksSchema = z.object({ readUntil: z.number(), timesById: z.record(z.string(), z.number()) });
type ReadMarks = z.infer<typeof readMarksSchema>;

interface Feed {
  includesRecord(session: Session, record: VaultRecord): boolean;
  getTime(record: VaultRecord): number;
}

const FEEDS = {
  activity: { includesRecord: isActivityRecord, getTime: ({ updatedAt }) => updatedAt },
  messages: {
    includesRecord: ({ records }, record) => record.kind === messageKind.name && records.isLive(record),
    getTime: ({ createdAt }) => createdAt,
  },
} satisfies Record<string, Feed>;

export type FeedName = keyof typeof FEEDS;

/** Tracks the unread records of one feed on this device. After `load`, it examines only records that change. */
export class UnreadTracker {
  readonly unreadIds = new Observable<ReadonlySet<string>>(new Set());
  private readonly feed: Feed;

  private constructor(
    private readonly session: Session,
    private readonly feedName: FeedName,
    private marks: ReadMarks,
  ) {
    this.feed = FEEDS[feedName];
    this.updateUnreadIds(session.records.listSide('vault').map(({ id }) => id));
    // A child leaves its feed when its parent is deleted.
    session.records.subscribeToSide('vault', (changedIds) =>
      this.updateUnreadIds(changedIds.flatMap((id) => [id, ...session.records.listChildIds(id)])),
    );
  }

  static async load(session: Session, feedName: FeedName): Promise<UnreadTracker> {
    const marks = await readDeviceSetting(session, `read-marks/${feedName}`, readMarksSchema);
    // What happened before this device was added counts as read. Its record is absent only at the first launch.
    const addedAt = session.records.get(session.deviceId)?.createdAt ?? session.ports.clock.getTime();
    return new UnreadTracker(session, feedName, marks ?? { readUntil: addedAt, timesById: {} });
  }

  async markAllRead(): Promise<void> {
    if (this.unreadIds.getValue().size === 0) return;
    const newestFirst = this.session.records
      .listSide('vault')
      .filter((record) => this.isTracked(record))
      .map((record) => [record.id, this.feed.getTime(record)] as const)
      .sort(([, timeA], [, timeB]) => timeB - timeA);
    this.marks = {
      readUntil: newestFirst[MAX_READ_MARK_COUNT]?.[1] ?? this.marks.readUntil,
      timesById: Object.fromEntries(newestFirst.slice(0, MAX_READ_MARK_COUNT)),
    };
    this.unreadIds.setValue(new Set());
    await writeDeviceSetting(this.session, `read-marks/${this.feedName}`, this.marks);
  }

  private isTracked(record: VaultRecord): boolean {
    return (
      this.feed.getTime(record) > this.marks.readUntil &&
      record.authorId !== this.session.memberId &&
      this.feed.includesRecord(this.session, record)
    );
  }

  private isUnread(recordId: string): boolean {
    const record = this.session.records.get(recordId);
    return (
      record !== undefined && this.isTracked(record) && this.marks.timesById[recordId] !== this.feed.getTime(record)
    );
  }

  private updateUnreadIds(changedIds: readonly string[]): void {
    const previousIds = this.unreadIds.getValue();
    if (changedIds.every((id) => previousIds.has(id) === this.isUnread(id))) return;
    const unreadIds = new Set(previousIds);
    for (const id of changedIds) {
      if (this.isUnread(id)) unreadIds.add(id);
      else unreadIds.delete(id);
    }
    this.unreadIds.setValue(unreadIds);
  }
}

function loadTrackers(session: Session): Record<FeedName, Promise<UnreadTracker>> {
  return { activity: UnreadTracker.load(session, 'activity'), messages: UnreadTracker.load(session, 'messages') };
}

export function getUnreadTracker(session: Session, feedName: FeedName): Promise<UnreadTracker> {
  return session.getDerivedState(loadTrackers)[feedName];
}
