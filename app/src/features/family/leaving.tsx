import { deleteAccount, leaveFamily, needsSuccessor } from '@vault/core';
import DoorOpen from 'lucide-react-native/icons/door-open';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { toPersonOption, useMembers, useSessionWithPeople } from '../../shared/people';
import { Screen } from '../../shared/screen';
import { useClient, useSession } from '../../shared/session';
import { Banner, Button, ChoiceField, ErrorBanner, ListRow, RowGroup, Text, useConfirm } from '../../ui';

export function FormerMemberBanner() {
  if (!useSessionWithPeople().isFormerMember()) return null;
  return (
    <Banner
      icon={DoorOpen}
      message="You’re no longer in this family. You can open and export your own items, but not change them."
    />
  );
}

export function LeavingLinks() {
  const { openScreen } = useNavigation();
  return (
    <RowGroup>
      {!useSessionWithPeople().isFormerMember() && (
        <ListRow icon={DoorOpen} title="Leave the family" onPress={() => openScreen('leave-family')} />
      )}
      <ListRow icon={UserX} title="Delete my account" onPress={() => openScreen('delete-account')} />
    </RowGroup>
  );
}

interface DepartureFormProps {
  title: string;
  onConfirmed: (successorId: string | undefined) => Promise<void>;
  children: ReactNode;
}

function DepartureForm({ title, onConfirmed, children }: DepartureFormProps) {
  const session = useSession();
  const confirm = useConfirm();
  const others = useMembers().filter(({ id }) => id !== session.memberId);
  const [successorId, setSuccessorId] = useState<string>();
  const isSuccessorRequired = needsSuccessor(session);
  const depart = useAction(async () => {
    const confirmation = {
      title: `${title}?`,
      message: 'This can’t be undone.',
      confirmLabel: title,
      isDestructive: true,
    };
    if (await confirm(confirmation)) await onConfirmed(successorId);
  });
  const footer = (
    <>
      <ErrorBanner message={depart.error} />
      <Button
        label={title}
        variant="danger"
        isDisabled={isSuccessorRequired && !successorId}
        isBusy={depart.isBusy}
        onPress={depart.run}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
      {isSuccessorRequired && (
        <ChoiceField<string | undefined>
          label="Who becomes the founder?"
          hint="You’re the only founder, so choose who takes over."
          options={others.map(toPersonOption)}
          value={successorId}
          onChange={setSuccessorId}
        />
      )}
    </Screen>
  );
}

export function LeaveFamilyScreen() {
  const session = useSession();
  const { goBack } = useNavigation();
  return (
    <DepartureForm
      title="Leave the family"
      onConfirmed={(successorId) => leaveFamily(session, successorId).then(goBack)}
    >
      <Text>You keep your own items as they are now. You can open and export them, but not change them.</Text>
      <Text>
        What others shared with you disappears, and you see nothing new. The family keeps what you shared with them.
      </Text>
    </DepartureForm>
  );
}

export function DeleteAccountScreen() {
  const client = useClient();
  const session = useSession();
  return (
    <DepartureForm title="Delete my account" onConfirmed={(successorId) => deleteAccount(client, session, successorId)}>
      <Text>
        Your private items and logins are deleted for good, and all your devices are signed out. Your passkeys and
        recovery code stop working.
      </Text>
      <Text>The family keeps your name and what you shared with them, time capsules included. A legacy plan ends.</Text>
      <Banner tone="warning" message="To keep a copy, first choose Take everything out in Settings." />
    </DepartureForm>
  );
}
