// Parsing the cache's JSON is most of a warm start, so what a group of records has in common is written once.
import { dequal } from 'dequal';
import { getOrCreate } from '../collections';
import type { StoredFile, VaultRecord } from './record';

type Data = Record<string, unknown>;
type SharedFields = Pick<VaultRecord, 'kind' | 'side' | 'parentId' | 'creatorId' | 'ownerId' | 'authorId' | 'sharing'>;

interface RecordGroup {
  index: number;
  shared: SharedFields;
  /** The first record's data. Each record replaces the values of `varyingKeys`. */
  template: Data;
  varyingKeys: string[];
}

/** The fields of `VaultRecord` that few records have. */
type RareFields = Partial<VaultRecord>;

/** Each column has one item for each record, in the order of the records. */
export interface EncodedPage {
  groups: RecordGroup[];
  groupIndexes: number[];
  ids: string[];
  revisionHashes: string[];
  creationTimes: number[];
  /** `updatedAt` minus `createdAt`, which is 0 for most records. */
  updateDelays: number[];
  rareFields: (RareFields | null)[];
  /** The values of each record's `varyingKeys`, one record after another. */
  values: unknown[];
}

function addToGroup(groups: Map<string, RecordGroup>, shared: SharedFields, data: Data): RecordGroup {
  const keys = Object.keys(data);
  const createGroup = () => ({ index: groups.size, shared, template: data, varyingKeys: [] });
  const group = getOrCreate(groups, JSON.stringify([shared, keys]), createGroup);
  const { template, varyingKeys } = group;
  varyingKeys.push(...keys.filter((key) => !varyingKeys.includes(key) && !dequal(data[key], template[key])));
  return group;
}

export function encodePage(records: readonly VaultRecord[]): EncodedPage {
  const groups = new Map<string, RecordGroup>();
  const rows = records.map(({ kind, side, parentId, creatorId, ownerId, authorId, sharing, ...ownFields }) => {
    const shared = { kind, side, parentId, creatorId, ownerId, authorId, sharing };
    const { id, revisionHash, createdAt, updatedAt, data, ...rare } = ownFields;
    const group = addToGroup(groups, shared, data as Data);
    const hasRareFields = rare.files.length > 0 || Object.keys(rare).length > 1;
    return { group, id, revisionHash, createdAt, updatedAt, data: data as Data, rare: hasRareFields ? rare : null };
  });
  return {
    groups: [...groups.values()],
    groupIndexes: rows.map(({ group }) => group.index),
    ids: rows.map(({ id }) => id),
    revisionHashes: rows.map(({ revisionHash }) => revisionHash),
    creationTimes: rows.map(({ createdAt }) => createdAt),
    updateDelays: rows.map(({ createdAt, updatedAt }) => updatedAt - createdAt),
    rareFields: rows.map(({ rare }) => rare),
    values: rows.flatMap(({ group, data }) => group.varyingKeys.map((key) => data[key])),
  };
}

export function decodePage(page: EncodedPage): VaultRecord[] {
  const files: StoredFile[] = [];
  let valueIndex = 0;
  return page.groupIndexes.map((groupIndex, index) => {
    const { shared, template, varyingKeys } = page.groups[groupIndex] as RecordGroup;
    const { kind, side, parentId, creatorId, ownerId, authorId, sharing } = shared;
    const data = { ...template };
    for (const key of varyingKeys) data[key] = page.values[valueIndex++];
    const createdAt = page.creationTimes[index] as number;
    const record = {
      id: page.ids[index] as string,
      kind,
      side,
      parentId,
      creatorId,
      ownerId,
      authorId,
      sharing,
      revisionHash: page.revisionHashes[index] as string,
      createdAt,
      updatedAt: createdAt + (page.updateDelays[index] as number),
      data,
      files,
    };
    const rare = page.rareFields[index];
    return rare ? { ...record, ...rare } : record;
  });
}
