import { documentKind, personKind, type VaultRecord } from '@vault/core';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useNavigation } from '../../shared/navigation';
import { usePerson } from '../../shared/people';
import { useRecords } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { Button, Column, ExpandableRows } from '../../ui';

function PersonDocuments({ personId }: { personId: string }) {
  const { openScreen } = useNavigation();
  const { name } = usePerson(personId);
  return (
    <Column gap="sm">
      <ExpandableRows
        title="Documents"
        initialRowCount={3}
        items={useRecords(documentKind).filter(({ data }) => data.taggedPersonIds.includes(personId))}
        renderRow={(record) => <RecordRow record={record} />}
      />
      <Button
        label={`Add a document for ${name}`}
        icon={ScanLine}
        isCompact
        onPress={() => openScreen('scan', { personId })}
      />
    </Column>
  );
}

export function PersonDocumentsSection({ record }: { record: VaultRecord }) {
  return record.kind === personKind.name ? <PersonDocuments personId={record.id} /> : null;
}
