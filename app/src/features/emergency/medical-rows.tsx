import type { Person, VaultRecord } from '@vault/core';
import { type Medical, medicalKind } from '@vault/core/emergency';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { useNavigation } from '../../shared/navigation';
import { PersonAvatar, useHousehold } from '../../shared/people';
import { useRecords } from '../../shared/records/hooks';
import { Badge, Icon, ListRow, RowGroup, Section } from '../../ui';

function summarizeMedical({ allergies, conditions, medicines }: Medical): string {
  const facts = [allergies && `Allergies: ${allergies}`, conditions, medicines].filter(Boolean);
  return facts.join(' · ').replace(/\s*\n\s*/g, ', ') || 'No allergies, conditions or medicines written down';
}

/** The person's medical records, or a row that adds the first. */
export function MedicalRows({ person }: { person: Person }) {
  const { openScreen } = useNavigation();
  const openNewRecordForm = useOpenNewRecordForm();
  const records = useRecords(medicalKind).filter(({ data }) => data.personId === person.id);
  const avatar = <PersonAvatar personId={person.id} />;
  if (records.length === 0) {
    return (
      <ListRow
        leading={avatar}
        title={person.name}
        subtitle="Add medical information"
        trailing={<Icon icon={Plus} color="primary" />}
        onPress={() => openNewRecordForm(medicalKind, { personId: person.id })}
      />
    );
  }
  return records.map(({ id, data }) => (
    <ListRow
      key={id}
      leading={avatar}
      title={person.name}
      subtitle={summarizeMedical(data)}
      trailing={data.bloodGroup ? <Badge label={data.bloodGroup} tone="danger" /> : undefined}
      onPress={() => openScreen('record', { id })}
    />
  ));
}

export function PersonMedicalSection({ record }: { record: VaultRecord }) {
  const person = useHousehold().find(({ id }) => id === record.id);
  const medical = useRecords(medicalKind).find(({ data }) => data.personId === record.id);
  const { openScreen } = useNavigation();
  if (!person) return null;
  return (
    <Section title="Medical information">
      <RowGroup>
        <MedicalRows person={person} />
        {medical && (
          <ListRow
            icon={Printer}
            title="Emergency card"
            subtitle="To print and carry"
            onPress={() => openScreen('emergency-card', { id: medical.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
