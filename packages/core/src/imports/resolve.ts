import { encodeUtf8 } from '@vault/crypto';
import { LIMITS } from '@vault/protocol';
import { getOrCreate } from '../collections';
import type { Kind } from '../kinds/kind';
import { generateId } from '../random';
import type { NewRecord } from '../records/create';
import { canEditRecord } from '../records/edit';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import { createTimeSlicer, mapInTimeSlices } from '../time-slices';
import { assertRecordCount } from './input';
import type { ImportPlan, Omission, PlannedRecord } from './plan';

/** Leaves room for the rest of a revision's content. */
const MAX_DATA_BYTES = LIMITS.contentBytes - 1024;

export interface ResolvedRecord extends NewRecord {
  id: string;
  data: object;
  privateRecords?: NewRecord[];
}

/** A plan after validation and comparison with the vault. */
export interface ResolvedImport {
  newRecords: ResolvedRecord[];
  updates: { record: VaultRecord; changes: object }[];
  /** Duplicates that need no update. */
  duplicateCount: number;
  omissions: Omission[];
}

interface ValidRecord extends ResolvedRecord {
  planned: PlannedRecord;
  /** The saved record that this one duplicates. */
  saved?: VaultRecord;
}

export function replaceReferences(value: unknown, idsByReference: ReadonlyMap<string, string>): unknown {
  if (typeof value === 'string') return idsByReference.get(value) ?? value;
  if (typeof value !== 'object' || value === null || idsByReference.size === 0) return value;
  if (Array.isArray(value)) return value.map((item) => replaceReferences(item, idsByReference));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      idsByReference.get(key) ?? key,
      replaceReferences(item, idsByReference),
    ]),
  );
}

function getScopedKey(planned: PlannedRecord, data: object, parentId: string | null | undefined): string {
  return `${parentId ?? ''}:${planned.getDuplicateKey(data)}`;
}

function indexSavedRecords(session: Session, planned: PlannedRecord): Map<string, VaultRecord[]> {
  const recordsByKey = new Map<string, VaultRecord[]>();
  for (const record of session.records.list(planned.kind))
    getOrCreate(recordsByKey, getScopedKey(planned, record.data, record.parentId), () => []).push(record);
  return recordsByKey;
}

/** `kind.getTitle` needs valid data, which this record lacks. */
function getInvalidRecordName({ data }: PlannedRecord, index: number): string {
  const { title, name = title } = data as { title?: unknown; name?: unknown };
  return typeof name === 'string' && name.trim() ? name : `Item ${index + 1}`;
}

export function validateData(kind: Kind, input: unknown): { data: object } | { reason: string } {
  const { data, error } = kind.schema.safeParse(input);
  if (!data) return { reason: error.issues[0]?.message ?? error.message };
  return encodeUtf8(JSON.stringify(data)).length > MAX_DATA_BYTES
    ? { reason: 'It is too large for one item.' }
    : { data };
}

async function matchRecords(
  session: Session,
  plan: ImportPlan,
): Promise<{ validRecords: ValidRecord[]; omissions: Omission[] }> {
  const { ports } = session;
  const records = await mapInTimeSlices(ports, plan.records, (planned) => ({ planned, id: generateId(ports.crypto) }));
  const idsByReference = new Map<string, string>();
  for (const { planned, id } of records) if (planned.reference) idsByReference.set(planned.reference, id);

  const indexesByKind = new Map<Kind, Map<string, VaultRecord[]>>();
  const validRecords: ValidRecord[] = [];
  const omissions = [...plan.omissions];
  const yieldIfDue = createTimeSlicer(ports);
  for (const [index, { planned, id }] of records.entries()) {
    await yieldIfDue();
    const { kind, reference, parentReference } = planned;
    const parentId = parentReference && idsByReference.get(parentReference);
    const result =
      parentReference && !parentId
        ? { reason: 'It belongs to an item that was left out.' }
        : validateData(kind, replaceReferences(planned.data, idsByReference));
    if ('reason' in result) {
      omissions.push({ item: getInvalidRecordName(planned, index), reason: result.reason });
      if (reference) idsByReference.delete(reference);
      continue;
    }
    const savedByKey = getOrCreate(indexesByKind, kind, () => indexSavedRecords(session, planned));
    const saved = savedByKey.get(getScopedKey(planned, result.data, parentId))?.pop();
    if (saved && reference) idsByReference.set(reference, saved.id);
    validRecords.push({ id, kind, data: result.data, parentId, planned, saved });
  }
  return { validRecords, omissions };
}

/**
 * Each saved record matches at most one planned record, so equal rows of one file are all imported by the first run
 * and all skipped by the second. A reference to a duplicate resolves to the saved record.
 */
export async function resolveImport(session: Session, plan: ImportPlan): Promise<ResolvedImport> {
  assertRecordCount(plan.records.length);
  const { validRecords, omissions } = await matchRecords(session, plan);
  const savedIdsByGeneratedId = new Map(validRecords.flatMap(({ id, saved }) => (saved ? [[id, saved.id]] : [])));
  const resolved: ResolvedImport = { newRecords: [], updates: [], duplicateCount: 0, omissions };
  for (const { planned, saved, ...record } of validRecords) {
    // A record may refer to a later one, which was not yet known to be a duplicate.
    const data = replaceReferences(record.data, savedIdsByGeneratedId) as object;
    const changes = saved && canEditRecord(session, saved) ? planned.getUpdate?.(saved.data, data) : undefined;
    if (!saved) resolved.newRecords.push({ ...record, data, privateRecords: planned.getPrivateRecords?.(record.id) });
    else if (changes) resolved.updates.push({ record: saved, changes });
    else resolved.duplicateCount++;
  }
  return resolved;
}
