import type { Sharing } from '@vault/protocol';
import { getOrCreate } from '../collections';
import type { Kind } from '../kinds/kind';
import { generateId } from '../random';
import { createRecords, type NewRecord, type ProgressOptions } from '../records/create';
import type { Session } from '../session';
import { assertRecordCount } from './input';

/** Something in a file that is not imported. Both fields are shown to the member. */
export interface Omission {
  /** For example "Gas account" or "Row 12". */
  item: string;
  reason: string;
}

export interface PlannedRecord<Data extends object = object, Input = unknown> {
  kind: Kind<Data, Input>;
  data: NoInfer<Input>;
  /**
   * Runs on this record and on the saved records of its kind; equal keys mean that it is already saved. All records
   * of one kind must use the same logic. The key may include references to earlier records of the plan only.
   */
  getDuplicateKey(data: NoInfer<Data>): string;
  /** From `createReference`. Every string value in the plan's data that equals it becomes this record's id. */
  reference?: string;
  /** For a child kind: the `reference` of an earlier record. */
  parentReference?: string;
}

/** What an importer reads from a file. It depends on no session. */
export interface ImportPlan {
  /** Shown to the member, for example "Bitwarden". */
  formatName: string;
  records: PlannedRecord[];
  omissions: Omission[];
}

export interface ResolvedRecord extends NewRecord {
  id: string;
  data: object;
}

/** A plan after validation and comparison with the vault. */
export interface ResolvedImport {
  newRecords: ResolvedRecord[];
  duplicateCount: number;
  omissions: Omission[];
}

/** Type-checks `data` and `getDuplicateKey` against the kind. */
export function planRecord<Data extends object, Input>(record: PlannedRecord<Data, Input>): PlannedRecord {
  return record;
}

/** A placeholder for the id of the record that the file calls `sourceId`. */
export function createReference(sourceId: string): string {
  return `import-reference:${sourceId}`;
}

function replaceReferences(value: unknown, idsByReference: ReadonlyMap<string, string>): unknown {
  if (typeof value === 'string') return idsByReference.get(value) ?? value;
  if (typeof value !== 'object' || value === null || idsByReference.size === 0) return value;
  if (Array.isArray(value)) return value.map((item) => replaceReferences(item, idsByReference));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, replaceReferences(item, idsByReference)]));
}

function getScopedKey(planned: PlannedRecord, data: object, parentId: string | null | undefined): string {
  return `${parentId ?? ''}:${planned.getDuplicateKey(data)}`;
}

function indexSavedIds(session: Session, planned: PlannedRecord): Map<string, string[]> {
  const idsByKey = new Map<string, string[]>();
  for (const { id, data, parentId } of session.records.list(planned.kind))
    getOrCreate(idsByKey, getScopedKey(planned, data, parentId), () => []).push(id);
  return idsByKey;
}

/** `kind.getTitle` needs valid data, which this record lacks. */
function getInvalidRecordName({ data }: PlannedRecord, index: number): string {
  const { title, name = title } = data as { title?: unknown; name?: unknown };
  return typeof name === 'string' && name.trim() ? name : `Item ${index + 1}`;
}

/**
 * Each saved record matches at most one planned record, so equal rows of one file are all imported by the first run
 * and all skipped by the second. A reference to a duplicate resolves to the saved record.
 */
export function resolveImport(session: Session, plan: ImportPlan): ResolvedImport {
  assertRecordCount(plan.records.length);
  const records = plan.records.map((planned) => ({ planned, id: generateId(session.ports.crypto) }));
  const idsByReference = new Map<string, string>();
  for (const { planned, id } of records) if (planned.reference) idsByReference.set(planned.reference, id);

  const savedIdsByKind = new Map<Kind, Map<string, string[]>>();
  const savedIdsByGeneratedId = new Map<string, string>();
  const newRecords: ResolvedRecord[] = [];
  const omissions = [...plan.omissions];
  for (const [index, { planned, id }] of records.entries()) {
    const { kind, reference, parentReference } = planned;
    const parentId = parentReference && idsByReference.get(parentReference);
    const { data, error } = kind.schema.safeParse(replaceReferences(planned.data, idsByReference));
    if (!data || (parentReference && !parentId)) {
      const reason = error?.issues[0]?.message ?? 'It belongs to an item that was left out';
      omissions.push({ item: getInvalidRecordName(planned, index), reason });
      if (reference) idsByReference.delete(reference);
      continue;
    }
    const savedIds = getOrCreate(savedIdsByKind, kind, () => indexSavedIds(session, planned));
    const savedId = savedIds.get(getScopedKey(planned, data, parentId))?.pop();
    if (savedId) savedIdsByGeneratedId.set(id, savedId);
    else newRecords.push({ id, kind, data, parentId });
    if (savedId && reference) idsByReference.set(reference, savedId);
  }
  return {
    // A record may refer to a later one, which was not yet known to be a duplicate.
    newRecords: newRecords.map((record) => ({
      ...record,
      data: replaceReferences(record.data, savedIdsByGeneratedId) as object,
    })),
    duplicateCount: savedIdsByGeneratedId.size,
    omissions,
  };
}

/** An aborted or failed call keeps what it has saved; `countSavedRecords` tells how much. */
export async function saveImport(
  session: Session,
  { newRecords }: ResolvedImport,
  { sharing, signal, onProgress }: ProgressOptions & { sharing?: Sharing } = {},
): Promise<void> {
  const parents = newRecords.filter(({ parentId }) => !parentId).map((record) => ({ ...record, sharing }));
  const children = newRecords.filter(({ parentId }) => parentId);
  let savedCount = 0;
  for (const records of [parents, children]) {
    await createRecords(session, records, {
      signal,
      onProgress: (fraction) => onProgress?.((savedCount + fraction * records.length) / newRecords.length),
    });
    savedCount += records.length;
  }
}

export function countSavedRecords(session: Session, { newRecords }: ResolvedImport): number {
  return newRecords.filter(({ id }) => session.records.get(id)).length;
}
