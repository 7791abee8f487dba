import { emergencyContactKind } from '../kinds/emergency-contact';
import type { DataOf } from '../kinds/kind';
import { MEDICAL_FIELD_LABELS, MEDICAL_FIELDS, type medicalKind } from '../kinds/medical';
import { personKind } from '../kinds/person';
import { canEditRecord } from '../records/edit';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import { formatPartialDate } from '../tree/partial-date';

export type Medical = DataOf<typeof medicalKind>;
export type CardSelection = Pick<Medical, 'cardFields' | 'cardContactIds'>;

export interface CardLine {
  /** A field name, or a contact's record id. */
  key: string;
  label: string;
  value: string;
}

/** Every non-empty line that the emergency card could show, under the field that stores the choice. */
export function getCardOptions({ records }: Session, medical: Medical): Record<keyof CardSelection, CardLine[]> {
  const person = records.getOfKind(personKind, medical.personId)?.data;
  const fields = [
    { key: 'birthDate', label: 'Date of birth', value: formatPartialDate(person?.birthDate, person?.birthQualifier) },
    ...MEDICAL_FIELDS.map((key) => ({ key, label: MEDICAL_FIELD_LABELS[key], value: medical[key] })),
  ];
  const contacts = records.list(emergencyContactKind).map(({ id, data: { name, role, phones } }) => ({
    key: id,
    label: role ? `${name} (${role})` : name,
    value: phones[0]?.number ?? '',
  }));
  return { cardFields: fields.filter(({ value }) => value), cardContactIds: contacts.filter(({ value }) => value) };
}

export function listCardLines(session: Session, medical: Medical): CardLine[] {
  const { cardFields, cardContactIds } = getCardOptions(session, medical);
  return [
    ...cardFields.filter(({ key }) => medical.cardFields.includes(key)),
    ...cardContactIds.filter(({ key }) => medical.cardContactIds.includes(key)),
  ];
}

/** The record's owner chooses what the card shows, and so does the member whom it is about. Any reader may print it. */
export function canChooseCardLines(session: Session, record: VaultRecord<Medical>): boolean {
  return canEditRecord(session, record) && [record.ownerId, record.data.personId].includes(session.memberId);
}
