import {
  formatPairId,
  LIMITS,
  type RecordWrite,
  type Side,
  type Signed,
  type Wrap,
  type WriteBatch,
} from '@vault/protocol';
import type { DeviceStore } from '../ports';
import type { OutboxEntry } from '../records/outbox';

/** Half the request limit, which leaves room for the write that crosses it and for the pair keys. */
const TARGET_BATCH_LENGTH = LIMITS.requestBytes / 2;

export interface SidedWrite {
  side: Side;
  write: RecordWrite;
}

export function toRecordWrite(entry: OutboxEntry, isWrapSent: (wrap: Wrap) => boolean = () => true): SidedWrite {
  const revisions = entry.revisions.map(({ signed, ciphertext, wraps }) => ({
    signed,
    ciphertext,
    wraps: wraps.filter(isWrapSent),
  }));
  const { id: recordId, parentId, side, schedule } = entry;
  return { side, write: { recordId, parentId, grants: entry.grants.map(({ signed }) => signed), revisions, schedule } };
}

export async function readSealedPairKeys(
  store: DeviceStore,
  wraps: readonly { side: Side; wrap: Wrap }[],
): Promise<Signed[]> {
  const pairIds = new Set(wraps.map(({ side, wrap }) => formatPairId(wrap, side)));
  return [...(await store.readRows('pairKeys', [...pairIds])).values()].map((json) => JSON.parse(json) as Signed);
}

/** Groups writes into requests, parents first. A record's revisions continue in the next request if one is full. */
export async function createWriteBatches(store: DeviceStore, writes: readonly SidedWrite[]): Promise<WriteBatch[]> {
  const groups: SidedWrite[][] = [];
  let group: SidedWrite[] = [];
  let groupLength = Infinity;

  function startWrite(side: Side, write: RecordWrite): RecordWrite {
    if (groupLength > TARGET_BATCH_LENGTH || group.length === LIMITS.writesPerPush) {
      groups.push((group = []));
      groupLength = 0;
    }
    group.push({ side, write });
    return write;
  }

  for (const { side, write } of [...writes].sort(
    (a, b) => Number(a.write.parentId !== null) - Number(b.write.parentId !== null),
  )) {
    let part = startWrite(side, { ...write, revisions: [] });
    groupLength += JSON.stringify(part).length;
    for (const revision of write.revisions) {
      if (groupLength > TARGET_BATCH_LENGTH && part.revisions.length > 0)
        part = startWrite(side, { ...write, revisions: [], schedule: null });
      part.revisions.push(revision);
      groupLength += JSON.stringify(revision).length;
    }
  }
  return Promise.all(
    groups.map(async (sidedWrites) => ({
      writes: sidedWrites.map(({ write }) => write),
      pairKeys: await readSealedPairKeys(
        store,
        sidedWrites.flatMap(({ side, write }) =>
          write.revisions.flatMap(({ wraps }) => wraps.map((wrap) => ({ side, wrap }))),
        ),
      ),
    })),
  );
}
