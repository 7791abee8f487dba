import type { EmergencyContact } from '@vault/core/emergency';
import type { DetailProps } from '../../shared/records/kind-view';
import { DetailRow, RowGroup } from '../../ui';
import { CallButton } from './call-button';

export function describeContact({ role, phones }: EmergencyContact): string {
  return [role, phones[0]?.number ?? 'No phone number'].filter(Boolean).join(' · ');
}

export function ContactDetail({ record, isSnapshot }: DetailProps<EmergencyContact>) {
  const { role, phones, emails, address, notes } = record.data;
  return (
    <RowGroup>
      <DetailRow label="Who they are" value={role || 'Emergency contact'} />
      {phones.map(({ label, number }, index) => (
        <DetailRow
          key={index}
          label={label || 'Phone'}
          value={number}
          trailing={!isSnapshot && <CallButton name={number} number={number} />}
        />
      ))}
      <DetailRow label="Email" value={emails.join('\n')} />
      <DetailRow label="Address" value={address} />
      <DetailRow label="Notes" value={notes} />
    </RowGroup>
  );
}
