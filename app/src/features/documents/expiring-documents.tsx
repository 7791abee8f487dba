import { listExpiringDocuments } from '@vault/core/documents';
import { useRecordQuery } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { formatCount } from '../../ui';
import { ExpandableRows } from '../../ui/expandable-rows';

function describeDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'Expires today';
  const duration = formatCount(Math.abs(daysLeft), 'day');
  return daysLeft > 0 ? `Expires in ${duration}` : `Expired ${duration} ago`;
}

export function ExpiringDocuments() {
  return (
    <ExpandableRows
      title="Expires soon"
      initialRowCount={2}
      items={useRecordQuery(listExpiringDocuments)}
      renderRow={({ record, daysLeft }) => <RecordRow record={record} subtitle={describeDaysLeft(daysLeft)} />}
    />
  );
}
