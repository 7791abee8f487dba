import type { Kind } from '../kinds/kind';
import type { NewRecord } from '../records/create';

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
  /** For a duplicate: the changes that the file brings to the saved record, if any. References are resolved. */
  getUpdate?(saved: NoInfer<Data>, imported: NoInfer<Data>): Partial<NoInfer<Data>> | undefined;
  /** From `createReference`. Every string value in the plan's data that equals it becomes this record's id. */
  reference?: string;
  /** For a child kind: the `reference` of an earlier record. */
  parentReference?: string;
  /** Records that are saved along with the new record `id`. They stay private, whatever its sharing. */
  getPrivateRecords?(id: string): NewRecord[];
}

/** What an importer reads from a file. It depends on no session. */
export interface ImportPlan {
  /** Shown to the member, for example "Bitwarden". */
  formatName: string;
  records: PlannedRecord[];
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
