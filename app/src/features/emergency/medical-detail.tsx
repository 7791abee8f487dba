import { type Medical, MEDICAL_FIELD_LABELS, MEDICAL_FIELDS } from '@vault/core/emergency';
import Printer from 'lucide-react-native/icons/printer';
import { useNavigation } from '../../shared/navigation';
import { PersonAvatar, usePerson } from '../../shared/people';
import type { DetailProps } from '../../shared/records/kind-view';
import { Button, DetailRow, ListRow, RowGroup } from '../../ui';
import { CallButton } from './call-button';

export function MedicalDetail({ record: { id, data }, isSnapshot }: DetailProps<Medical>) {
  const { openScreen } = useNavigation();
  const callDoctor = !isSnapshot && <CallButton name={data.doctorName || 'the doctor'} number={data.doctorPhone} />;
  return (
    <>
      <RowGroup>
        <ListRow leading={<PersonAvatar personId={data.personId} />} title={usePerson(data.personId).name} />
        {MEDICAL_FIELDS.map((field) => (
          <DetailRow
            key={field}
            label={MEDICAL_FIELD_LABELS[field]}
            value={data[field]}
            trailing={field === 'doctorPhone' && callDoctor}
          />
        ))}
      </RowGroup>
      {!isSnapshot && (
        <Button label="Emergency card" icon={Printer} onPress={() => openScreen('emergency-card', { id })} />
      )}
    </>
  );
}
