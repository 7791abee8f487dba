import { documentKind, type VaultRecord } from '@vault/core';
import { expenseKind, subscriptionKind } from '@vault/core/money';
import { useRecordIndex, useRecords } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { ExpandableRows } from '../../ui/expandable-rows';

/** Renders nothing if the record is deleted, or is not shared with this member. */
export function LinkedRecordRow({ recordId = '', label }: { recordId?: string; label: string }) {
  const record = useRecordIndex((records) => records.get(recordId));
  return record && record.deletedAt === undefined ? <RecordRow record={record} subtitle={label} /> : null;
}

function DocumentCosts({ documentId }: { documentId: string }) {
  const records = [...useRecords(expenseKind), ...useRecords(subscriptionKind)];
  return (
    <ExpandableRows
      title="Money"
      items={records.filter(({ data }) => data.documentId === documentId)}
      renderRow={(record) => <RecordRow record={record} />}
    />
  );
}

export function DocumentCostsSection({ record }: { record: VaultRecord }) {
  return record.kind === documentKind.name ? <DocumentCosts documentId={record.id} /> : null;
}
