import { documentKind, personKind, type Session, type VaultRecord } from '@vault/core';
import { expenseKind, listPersonCosts, subscriptionKind } from '@vault/core/money';
import { useCallback } from 'react';
import { useRecordQuery, useRecords } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { Column, ExpandableRows } from '../../ui';
import { BalanceSummary } from './summaries';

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

function PersonCosts({ personId }: { personId: string }) {
  const records = useRecordQuery(useCallback((session: Session) => listPersonCosts(session, personId), [personId]));
  if (records.length === 0) return null;
  return (
    <Column gap="sm">
      <ExpandableRows
        title="Bills and expenses"
        initialRowCount={3}
        items={records}
        renderRow={(record) => <RecordRow record={record} />}
      />
      <BalanceSummary personId={personId} />
    </Column>
  );
}

export function MoneyRecordSection({ record }: { record: VaultRecord }) {
  if (record.kind === documentKind.name) return <DocumentCosts documentId={record.id} />;
  return record.kind === personKind.name ? <PersonCosts personId={record.id} /> : null;
}
