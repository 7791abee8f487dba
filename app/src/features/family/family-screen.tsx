import {
  DAY_MS,
  estimateServerTime,
  familyProfileKind,
  getFamilyName,
  isActiveFounder,
  listFormerMembers,
  personKind,
  renameFamily,
} from '@vault/core';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { Slot } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { PersonAvatar, useHousehold, useSessionWithPeople } from '../../shared/people';
import { describeRole } from '../../shared/person-role';
import { useRecordIndex } from '../../shared/records/hooks';
import { RenameForm } from '../../shared/rename-form';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import {
  Banner,
  Button,
  EmptyState,
  ExpandableRows,
  formatDate,
  IconButton,
  ListRow,
  RowGroup,
  Section,
} from '../../ui';
import { FounderVoteNotice } from './founder-vote';

const DEPARTURE_NOTICE_MS = 14 * DAY_MS;

function useFamilyName(): string {
  const session = useSession();
  return useRecordIndex(() => getFamilyName(session));
}

function Household() {
  const session = useSession();
  const { openScreen, selectedId } = useNavigation();
  const openNewRecordForm = useOpenNewRecordForm();
  return (
    <Section
      title={useFamilyName()}
      action={<IconButton label="Rename family" icon={Pencil} onPress={() => openScreen('rename-family')} />}
    >
      <RowGroup>
        {useHousehold().map(({ id, name, member }) => (
          <ListRow
            key={id}
            leading={<PersonAvatar personId={id} />}
            title={id === session.memberId ? `${name} (you)` : name}
            subtitle={describeRole(member)}
            isSelected={id === selectedId}
            onPress={() => openScreen('record', { id })}
          />
        ))}
        <ListRow
          icon={Plus}
          title="Add someone without a phone"
          trailing={null}
          onPress={() => openNewRecordForm(personKind)}
        />
      </RowGroup>
    </Section>
  );
}

function DepartureNotices() {
  const session = useSessionWithPeople();
  const { openScreen } = useNavigation();
  return listFormerMembers(session)
    .filter(({ departedAt }) => estimateServerTime(session) - departedAt < DEPARTURE_NOTICE_MS)
    .map(({ id, name }) => (
      <Banner
        key={id}
        icon={DoorOpen}
        message={`${name} is no longer in the family. See which logins to change.`}
        action={{ label: 'Review', onPress: () => openScreen('departure', { id }) }}
      />
    ));
}

function FormerMembers() {
  const { openScreen } = useNavigation();
  return (
    <ExpandableRows
      title="Former members"
      items={listFormerMembers(useSessionWithPeople())}
      renderRow={({ id, name, departedAt }) => (
        <ListRow
          leading={<PersonAvatar personId={id} />}
          title={name}
          subtitle={`Until ${formatDate(departedAt)}`}
          onPress={() => openScreen('departure', { id })}
        />
      )}
    />
  );
}

export function FamilyScreen() {
  const session = useSessionWithPeople();
  const { openScreen } = useNavigation();
  const isInFamily = !session.isFormerMember();
  return (
    <Screen
      title="Family"
      actions={
        isActiveFounder(session) && (
          <Button label="Invite" icon={UserPlus} variant="primary" isCompact onPress={() => openScreen('invite')} />
        )
      }
    >
      <Slot name="familyHeader" />
      {isInFamily ? (
        <>
          <FounderVoteNotice />
          <DepartureNotices />
          <Household />
        </>
      ) : (
        <EmptyState icon={DoorOpen} title="Just you" message="To start or join another family, sign out first." />
      )}
      <RowGroup>
        <Slot name="familyLink" />
      </RowGroup>
      <Slot name="familySection" />
      {isInFamily && <FormerMembers />}
    </Screen>
  );
}

export function RenameFamilyScreen() {
  const session = useSession();
  return (
    <RenameForm
      label="Family name"
      name={useFamilyName()}
      schema={familyProfileKind.schema}
      saveName={(name) => renameFamily(session, name)}
    />
  );
}
