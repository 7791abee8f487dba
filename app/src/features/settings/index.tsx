import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import { DetailPlaceholder } from '../../shared/detail-placeholder';
import { type Feature, Slot } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { PersonAvatar, usePerson } from '../../shared/people';
import { Screen } from '../../shared/screen';
import { useClient, useSession } from '../../shared/session';
import { useSignOut } from '../../shared/sign-out';
import { ErrorBanner, ListRow, RowGroup } from '../../ui';

function SettingsScreen() {
  const client = useClient();
  const { id, name } = usePerson(useSession().memberId);
  const { openScreen } = useNavigation();
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <RowGroup>
        <ListRow
          leading={<PersonAvatar personId={id} />}
          title={name}
          subtitle="Your name and birthday"
          onPress={() => openScreen('record', { id })}
        />
        <Slot name="settingsLink" />
      </RowGroup>
      <RowGroup>
        <ListRow icon={Lock} title="Lock now" trailing={null} onPress={() => void client.lockVault()} />
        <ListRow icon={LogOut} tone="danger" title="Sign out" trailing={null} onPress={signOut.run} />
      </RowGroup>
      <ErrorBanner message={signOut.error} />
      <Slot name="settingsSection" />
    </Screen>
  );
}

export const settingsFeature: Feature = {
  tab: { name: 'settings', label: 'Settings', icon: Settings, Root: SettingsScreen, DetailPlaceholder },
};
