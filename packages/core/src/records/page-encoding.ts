// Parsing the cache's JSON is most of a warm start, so what a group of records has in common is written once.
import { dequal } from 'dequal';
import { getOrCreate } from '../collections';
import type { StoredFile, VaultRecord } from './record';

type Data = Record<string, unknown>;
type SharedFields = Pick<VaultRecord, 'kind' | 'side' | 'parentId' | 'creatorId' | 'ownerId' | 'authorId' | 'sharing'>;
type Row = [
  id: string,
  revisionHash: string,
  createdAt: number,
  updatedAt: number,
  rareFields: object | null,
  ...values: unknown[],
];

const FIRST_VALUE_INDEX = 5;

export interface RecordGroup {
  shared: SharedFields;
  /** The first record's data. Each row replaces the values of `varyingKeys`. */
  template: Data;
  varyingKeys: string[];
  rows: Row[];
}

function splitRecord(record: VaultRecord) {
  const { kind, side, parentId, creatorId, ownerId, authorId, sharing, ...ownFields } = record;
  const { id, revisionHash, createdAt, updatedAt, data, ...rareFields } = ownFields;
  const hasRareFields = rareFields.files.length > 0 || Object.keys(rareFields).length > 1;
  const row: Row = [id, revisionHash, createdAt, updatedAt, hasRareFields ? rareFields : null];
  return { shared: { kind, side, parentId, creatorId, ownerId, authorId, sharing }, row, data: data as Data };
}

export function encodePage(records: readonly VaultRecord[]): RecordGroup[] {
  const groups = new Map<string, { shared: SharedFields; template: Data; items: { row: Row; data: Data }[] }>();
  for (const { shared, row, data } of records.map(splitRecord)) {
    const groupKey = JSON.stringify([shared, Object.keys(data)]);
    getOrCreate(groups, groupKey, () => ({ shared, template: data, items: [] })).items.push({ row, data });
  }
  return [...groups.values()].map(({ shared, template, items }) => {
    const varyingKeys = Object.keys(template).filter((key) =>
      items.some(({ data }) => !dequal(data[key], template[key])),
    );
    return {
      shared,
      template,
      varyingKeys,
      rows: items.map(({ row, data }): Row => [...row, ...varyingKeys.map((key) => data[key])]),
    };
  });
}

export function decodePage(groups: readonly RecordGroup[]): VaultRecord[] {
  const records: VaultRecord[] = [];
  const files: StoredFile[] = [];
  for (const { shared, template, varyingKeys, rows } of groups) {
    const { kind, side, parentId, creatorId, ownerId, authorId, sharing } = shared;
    for (const row of rows) {
      const [id, revisionHash, createdAt, updatedAt, rareFields] = row;
      const data = { ...template };
      varyingKeys.forEach((key, index) => (data[key] = row[FIRST_VALUE_INDEX + index]));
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
        updatedAt,
        data,
        files,
      };
      records.push(rareFields ? { ...record, ...rareFields } : record);
    }
  }
  return records;
}
