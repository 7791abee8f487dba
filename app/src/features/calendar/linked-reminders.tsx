import { documentKind, type VaultRecord } from '@vault/core';
import { eventKind } from '@vault/core/calendar';
import { useRecords } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { RowGroup, Section } from '../../ui';

/** The reminders that were made from a document. */
export function LinkedReminders({ record }: { record: VaultRecord }) {
  const events = useRecords(eventKind);
  const reminders = record.kind === documentKind.name ? events.filter(({ data }) => data.documentId === record.id) : [];
  if (reminders.length === 0) return null;
  return (
    <Section title="Reminders">
      <RowGroup>
        {reminders.map((reminder) => (
          <RecordRow key={reminder.id} record={reminder} />
        ))}
      </RowGroup>
    </Section>
  );
}
