// Parsing the cache's JSON is most of a warm start, so what a group of records has in common is written once.
import { dequal } from 'dequal';
import { getOrCreate } from '../collections';
import type { StoredFile, VaultRecord } from './record';

type Data = Record<string, unknown>;
type SharedFields = Pick<VaultRecord, 'kind' | 'side' | 'parentId' | 'creatorId' | 'ownerId' | 'authorId' | 'sharing'>;

interface RecordGroup {
  index: number;
  shared: SharedFields;
  /** The first record's data. Each row replaces the values of `varyingKeys`. */
  template: Data;
  varyingKeys: string[];
}

type Row = [
  groupIndex: number,
  id: string,
  revisionHash: string,
  createdAt: number,
  /** `updatedAt` minus `createdAt`, which is 0 for most records. */
  updateDelayMs: number,
  rareFields: object | null,
  ...values: unknown[],
];

const FIRST_VALUE_INDEX = 6;

export interface EncodedPage {
  groups: RecordGroup[];
  /** In the order of the records. */
  rows: Row[];
}

export function encodePage(records: readonly VaultRecord[]): EncodedPage {
  const groups = new Map<string, RecordGroup>();
  const items = records.map(({ kind, side, parentId, creatorId, ownerId, authorId, sharing, ...ownFields }) => {
    const shared = { kind, side, parentId, creatorId, ownerId, authorId, sharing };
    const data = ownFields.data as Data;
    const keys = Object.keys(data);
    const group = getOrCreate(groups, JSON.stringify([shared, keys]), () => ({
      index: groups.size,
      shared,
      template: data,
      varyingKeys: [],
    }));
    const { template, varyingKeys } = group;
    varyingKeys.push(...keys.filter((key) => !varyingKeys.includes(key) && !dequal(data[key], template[key])));
    return { ...ownFields, data, group };
  });
  const rows = items.map(({ group, id, revisionHash, createdAt, updatedAt, data, ...rareFields }): Row => {
    const hasRareFields = rareFields.files.length > 0 || Object.keys(rareFields).length > 1;
    const values = group.varyingKeys.map((key) => data[key]);
    return [
      group.index,
      id,
      revisionHash,
      createdAt,
      updatedAt - createdAt,
      hasRareFields ? rareFields : null,
      ...values,
    ];
  });
  return { groups: [...groups.values()], rows };
}

export function decodePage({ groups, rows }: EncodedPage): VaultRecord[] {
  const files: StoredFile[] = [];
  return rows.map((row) => {
    const [groupIndex, id, revisionHash, createdAt, updateDelayMs, rareFields] = row;
    const { shared, template, varyingKeys } = groups[groupIndex] as RecordGroup;
    const { kind, side, parentId, creatorId, ownerId, authorId, sharing } = shared;
    const data = { ...template };
    let valueIndex = FIRST_VALUE_INDEX;
    for (const key of varyingKeys) data[key] = row[valueIndex++];
    const record = {
      id,
      kind,
      side,
      parentId,
      creatorId,
      ownerId,
      authorId,
      sharing,
      revisionHash,
      createdAt,
      updatedAt: createdAt + updateDelayMs,
      data,
      files,
    };
    return rareFields ? { ...record, ...rareFields } : record;
  });
}
