import {
  type EmergencyContact,
  emergencyContactKind,
  planContactImport,
  readVCardContacts,
} from '@vault/core/emergency';
import { useMemo, useState } from 'react';
import { ImportPreview } from '../../shared/imports/import-preview';
import { ImportScreen } from '../../shared/imports/import-screen';
import { Screen } from '../../shared/screen';
import { Button, formatCount, Text } from '../../ui';
import { CheckboxList } from '../../ui/checkbox-list';
import { describeContact } from './contact-detail';

const TITLE = 'Import contacts';
/** A longer file is a whole address book, of which only a few are emergency contacts. */
const MAX_COUNT_WITHOUT_CHOICE = 10;

function ContactsPreview({ contacts }: { contacts: EmergencyContact[] }) {
  const plan = useMemo(() => planContactImport(contacts), [contacts]);
  return <ImportPreview plan={plan} kind={emergencyContactKind} noun={['contact']} getSubtitle={describeContact} />;
}

function ContactChooser({ contacts }: { contacts: EmergencyContact[] }) {
  const [chosen, setChosen] = useState<EmergencyContact[]>([]);
  const [isConfirmed, setIsConfirmed] = useState(false);
  if (isConfirmed) return <ContactsPreview contacts={chosen} />;
  const items = contacts.map((contact, index) => ({
    key: String(index),
    label: contact.name,
    hint: describeContact(contact),
    value: chosen.includes(contact),
    onChange: (isChosen: boolean) =>
      setChosen(isChosen ? [...chosen, contact] : chosen.filter((other) => other !== contact)),
  }));
  const footer = (
    <Button
      label={`Continue with ${formatCount(chosen.length, 'contact')}`}
      variant="primary"
      isDisabled={chosen.length === 0}
      onPress={() => setIsConfirmed(true)}
    />
  );
  return (
    <Screen title={TITLE} isScrollable={false} footer={footer}>
      <CheckboxList items={items} header={<Text>Choose the people you’d call in an emergency.</Text>} />
    </Screen>
  );
}

export function ImportContactsScreen() {
  return (
    <ImportScreen
      title={TITLE}
      parseFile={(bytes) => Promise.resolve(readVCardContacts(bytes))}
      renderPreview={(contacts) =>
        contacts.length > MAX_COUNT_WITHOUT_CHOICE ? (
          <ContactChooser contacts={contacts} />
        ) : (
          <ContactsPreview contacts={contacts} />
        )
      }
    >
      <Text>
        In your phone’s Contacts, Gmail or Outlook, share or export contacts as a vCard (.vcf) file. Then choose that
        file here.
      </Text>
    </ImportScreen>
  );
}
