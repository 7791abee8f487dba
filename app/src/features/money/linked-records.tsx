import { useRecordIndex } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';

/** Renders nothing if the record is deleted, or is not shared with this member. */
export function LinkedRecordRow({ recordId = '', label }: { recordId?: string; label: string }) {
  const record = useRecordIndex((records) => records.get(recordId));
  return record && record.deletedAt === undefined ? <RecordRow record={record} subtitle={label} /> : null;
}
