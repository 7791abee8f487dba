import { canNominateFounder, nominateFounder } from '@vault/core';
import Crown from 'lucide-react-native/icons/crown';
import { useAction } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { PersonAvatar, useMembers } from '../../shared/people';
import { useSyncedValue } from '../../shared/refreshed-value';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Badge, Banner, Button, ErrorBanner, formatCount, ListRow, RowGroup, Text, useShowToast } from '../../ui';

export function FounderVoteNotice() {
  const { openScreen } = useNavigation();
  if (!useSyncedValue(canNominateFounder).value) return null;
  return (
    <Banner
      icon={Crown}
      message="No founder has opened the app for 90 days, so the rest of you can appoint one."
      action={{ label: 'Vote', onPress: () => openScreen('founder-vote') }}
    />
  );
}

export function FounderVoteScreen() {
  const session = useSession();
  const { goBack } = useNavigation();
  const showToast = useShowToast();
  const voters = useMembers().filter(({ member }) => member?.role === 'member');
  const vote = useAction(
    async (memberId: string) => {
      await nominateFounder(session, memberId);
      showToast({ message: 'Your vote is counted' });
      goBack?.();
    },
    { 'too-early': 'A founder has opened the app again, so there’s no vote.' },
  );
  return (
    <Screen title="Appoint a founder">
      <Text>A founder can invite and remove members. Whoever gets more than half of the votes becomes one.</Text>
      <ErrorBanner message={vote.error} />
      <RowGroup>
        {voters.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<PersonAvatar personId={id} />}
            title={name}
            subtitle={`${voters.filter(({ member }) => member?.nomineeId === id).length} of ${formatCount(voters.length, 'vote')}`}
            trailing={
              session.getMember().nomineeId === id ? (
                <Badge label="your vote" />
              ) : (
                <Button
                  label="Vote"
                  accessibilityLabel={`Vote for ${name}`}
                  isCompact
                  isDisabled={vote.isBusy}
                  onPress={() => vote.run(id)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
