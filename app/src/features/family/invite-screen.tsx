import {
  type CreatedInvite,
  createInvite,
  estimateServerTime,
  getPerson,
  type Invite,
  revokeInvite,
} from '@vault/core';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useAction } from '../../shared/async-state';
import { OneTimeCodeCard } from '../../shared/one-time-code-card';
import { useSessionWithPeople } from '../../shared/people';
import { Screen } from '../../shared/screen';
import { Button, EmptyState, ErrorBanner, formatDateTime, ListRow, RowGroup, Section, Text } from '../../ui';

const INVITE_EXPLANATION =
  'An invite lets one person join, within 7 days. They’ll see everything that is shared with Everyone, so give it only to them.';

function OpenInviteRow({ invite }: { invite: Invite }) {
  const session = useSessionWithPeople();
  const revoke = useAction(() => revokeInvite(session, invite.id));
  return (
    <>
      <ListRow
        icon={Mail}
        title={`From ${getPerson(session, invite.inviterId).name}`}
        subtitle={`Until ${formatDateTime(invite.expiresAt)}`}
        trailing={
          <Button
            label="Cancel"
            accessibilityLabel="Cancel invite"
            variant="danger"
            isCompact
            isBusy={revoke.isBusy}
            onPress={revoke.run}
          />
        }
      />
      <ErrorBanner message={revoke.error} />
    </>
  );
}

export function InviteScreen() {
  const session = useSessionWithPeople();
  const [created, setCreated] = useState<CreatedInvite>();
  const create = useAction(async () => setCreated(await createInvite(session)));
  const openInvites = session.family
    .getValue()
    .invites.filter(({ expiresAt }) => expiresAt > estimateServerTime(session));
  const shown = openInvites.some(({ id }) => id === created?.id) ? created : undefined;
  return (
    <Screen
      title="Invite"
      footer={
        <Button
          label={created ? 'Create another invite' : 'Create invite'}
          variant={shown ? 'secondary' : 'primary'}
          isBusy={create.isBusy}
          onPress={create.run}
        />
      }
    >
      {shown ? (
        <Text>{INVITE_EXPLANATION}</Text>
      ) : (
        <EmptyState icon={UserPlus} title="Bring someone in" message={INVITE_EXPLANATION} />
      )}
      <ErrorBanner message={create.error} />
      {shown && <OneTimeCodeCard label="Invite code" {...shown} />}
      {openInvites.length > 0 && (
        <Section title="Not used yet">
          <RowGroup>
            {openInvites.map((invite) => (
              <OpenInviteRow key={invite.id} invite={invite} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
