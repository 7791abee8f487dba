import { documentKind, personKind, type VaultRecord } from '@vault/core';
import { eventKind, getDayPart, listUpcomingEntries, UPCOMING_DAY_COUNT } from '@vault/core/calendar';
import { addDays } from '@vault/core/days';
import { useCallback } from 'react';
import { useRecordQuery, useRecords } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { ExpandableRows } from '../../ui';
import { useLocalClock, usePrefetchedIndex } from './calendar-state';
import { EntryRow } from './entry-row';

function DocumentReminders({ documentId }: { documentId: string }) {
  return (
    <ExpandableRows
      title="Reminders"
      items={useRecords(eventKind).filter(({ data }) => data.documentId === documentId)}
      renderRow={(record) => <RecordRow record={record} />}
    />
  );
}

function PersonDates({ personId }: { personId: string }) {
  const { zone, today } = useLocalClock();
  const index = usePrefetchedIndex(zone, { from: today, to: addDays(today, UPCOMING_DAY_COUNT) });
  const entries = useRecordQuery(
    useCallback(() => (index ? listUpcomingEntries(index, personId, today) : []), [index, personId, today]),
  );
  return (
    <ExpandableRows
      title="Coming up"
      initialRowCount={3}
      items={entries}
      renderRow={(entry) => <EntryRow entry={entry} day={getDayPart(entry.start)} showsDay />}
    />
  );
}

export function CalendarRecordSection({ record }: { record: VaultRecord }) {
  if (record.kind === documentKind.name) return <DocumentReminders documentId={record.id} />;
  return record.kind === personKind.name ? <PersonDates personId={record.id} /> : null;
}
