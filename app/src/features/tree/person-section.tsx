import { canEditRecord, personKind, type VaultRecord } from '@vault/core';
import {
  canMergePerson,
  CHILD_LABELS,
  describePartnership,
  type FamilyGraph,
  formatPartialDate,
  getPersonPhoto,
  getRelatives,
  listSiblingIds,
  mergePeople,
  PARENT_LABELS,
  type PersonRecord,
} from '@vault/core/tree';
import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useAction } from '../../shared/async-state';
import { FileImage } from '../../shared/file-image';
import { useNavigation } from '../../shared/navigation';
import { useRecord } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';
import {
  Button,
  Column,
  DetailRow,
  ExpandableRows,
  ListRow,
  RowGroup,
  Section,
  SelectField,
  useConfirm,
} from '../../ui';
import { useFamilyGraph, usePersonOptions } from './family-graph';
import { Portrait } from './portrait';

const PHOTO_WIDTH = 200;

function listRelationships(graph: FamilyGraph, id: string): { personId: string; text: string }[] {
  const { parents, partners, children } = getRelatives(graph, id);
  return [
    ...parents.map(({ personId, type }) => ({ personId, text: PARENT_LABELS[type] })),
    ...partners.map((link) => ({ personId: link.personId, text: describePartnership(link) })),
    ...children.map(({ personId, type }) => ({ personId, text: CHILD_LABELS[type] })),
    ...listSiblingIds(graph, id).map((personId) => ({ personId, text: 'Sibling' })),
  ];
}

function describeEvent(date: string, place: string | undefined): string {
  return [date, place].filter(Boolean).join(', ');
}

function MergeField({ record }: { record: PersonRecord }) {
  const session = useSession();
  const { replaceScreen } = useNavigation();
  const confirm = useConfirm();
  const [targetId, setTargetId] = useState('');
  const merge = useAction(async () => {
    const target = session.records.getOfKind(personKind, targetId);
    if (!target) return;
    const message = `${target.data.name} takes over this entry’s relatives and any missing details. This entry moves to the trash.`;
    if (!(await confirm({ title: 'Join the two entries?', message, confirmLabel: 'Join' }))) return;
    await mergePeople(session, record, target);
    replaceScreen('record', { id: targetId });
  });
  return (
    <>
      <SelectField
        label="Same person as"
        hint="For someone who is in the tree twice."
        error={merge.error}
        options={usePersonOptions(record.id)}
        value={targetId}
        onChange={setTargetId}
      />
      {targetId ? <Button label="Join the two entries" isBusy={merge.isBusy} onPress={merge.run} /> : null}
    </>
  );
}

function TreeDetails({ record }: { record: PersonRecord }) {
  const session = useSession();
  const { openScreen } = useNavigation();
  const graph = useFamilyGraph();
  const { id, data } = record;
  const photo = getPersonPhoto(record);
  const birthText = describeEvent(formatPartialDate(data.birthDate, data.birthQualifier), data.birthPlace);
  const deathText = describeEvent(formatPartialDate(data.deathDate, data.deathQualifier), data.deathPlace);
  return (
    <>
      <Section title="In the family tree">
        {photo && (
          <Column style={{ width: PHOTO_WIDTH }}>
            <FileImage file={photo} label={`Photo of ${data.name}`} />
          </Column>
        )}
        <RowGroup>
          <DetailRow label="Born" value={birthText} />
          {data.isDeceased && <DetailRow label="Died" value={deathText || 'Date not known'} />}
          <DetailRow label="Notes" value={data.notes} />
          <ListRow icon={Network} title="Show in the tree" onPress={() => openScreen('tree', { focusId: id })} />
          {canEditRecord(session, record) && (
            <ListRow icon={Pencil} title="Edit life and relatives" onPress={() => openScreen('tree-person', { id })} />
          )}
        </RowGroup>
      </Section>
      <ExpandableRows
        title="Relatives"
        items={listRelationships(graph, id)}
        renderRow={({ personId, text }) => (
          <ListRow
            leading={<Portrait personId={personId} />}
            title={graph.get(personId)?.data.name ?? ''}
            subtitle={text}
            onPress={() => openScreen('record', { id: personId })}
          />
        )}
      />
      {canMergePerson(session, record) && <MergeField record={record} />}
    </>
  );
}

export function PersonTreeSection({ record }: { record: VaultRecord }) {
  const person = useRecord(personKind, record.id);
  return person ? <TreeDetails record={person} /> : null;
}
