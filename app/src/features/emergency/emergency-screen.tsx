import { encodeUtf8, type VaultRecord } from '@vault/core';
import { type EmergencyContact, emergencyContactKind, exportVCards, VCARD_MIME_TYPE } from '@vault/core/emergency';
import ContactRound from 'lucide-react-native/icons/contact-round';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useShowError } from '../../shared/async-state';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { useNavigation } from '../../shared/navigation';
import { useHousehold } from '../../shared/people';
import { usePlatform } from '../../shared/platform';
import { useRecords } from '../../shared/records/hooks';
import { Screen } from '../../shared/screen';
import { Button, Column, EmptyState, IconButton, ListRow, Row, RowGroup, Section, SPACING } from '../../ui';
import { List } from '../../ui/list';
import { CallButton } from './call-button';
import { describeContact } from './contact-detail';
import { MedicalRows } from './medical-rows';

function ContactRow({ record: { id, data } }: { record: VaultRecord<EmergencyContact> }) {
  const { openScreen } = useNavigation();
  return (
    <Row gap="xs" style={{ paddingRight: SPACING.md }}>
      <Column grow>
        <ListRow
          title={data.name}
          subtitle={describeContact(data)}
          trailing={null}
          onPress={() => openScreen('record', { id })}
        />
      </Column>
      <CallButton name={data.name} number={data.phones[0]?.number ?? ''} />
    </Row>
  );
}

function ListHeader() {
  const openNewRecordForm = useOpenNewRecordForm();
  const addButton = (
    <Button label="Add contact" icon={Plus} isCompact onPress={() => openNewRecordForm(emergencyContactKind)} />
  );
  return (
    <Column gap="lg" style={{ paddingHorizontal: SPACING.sm }}>
      <Section title="Medical information">
        <RowGroup>
          {useHousehold().map((person) => (
            <MedicalRows key={person.id} person={person} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Who to call" action={addButton}>
        {null}
      </Section>
    </Column>
  );
}

export function EmergencyScreen() {
  const { openScreen } = useNavigation();
  const { exporter } = usePlatform();
  const showError = useShowError();
  const contacts = useRecords(emergencyContactKind).toSorted((a, b) => a.data.name.localeCompare(b.data.name));

  function exportContacts(): void {
    const chunks = [encodeUtf8(exportVCards(contacts.map(({ data }) => data)))];
    exporter.shareFile({ name: 'Emergency contacts.vcf', mimeType: VCARD_MIME_TYPE, chunks }).catch(showError);
  }

  const actions = (
    <>
      <IconButton label="Import contacts" icon={FileUp} onPress={() => openScreen('import-contacts')} />
      {contacts.length > 0 && <IconButton label="Export contacts" icon={Download} onPress={exportContacts} />}
    </>
  );
  return (
    <Screen title="Emergency" isScrollable={false} actions={actions}>
      <List
        items={contacts}
        getKey={({ id }) => id}
        renderItem={(record) => <ContactRow record={record} />}
        header={<ListHeader />}
        emptyState={
          <EmptyState
            icon={ContactRound}
            title="No contacts yet"
            message="Add the doctor, a neighbour or the school. This page works without a connection."
          />
        }
      />
    </Screen>
  );
}
