import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { Feature } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { useSession } from '../../shared/session';
import { ListRow } from '../../ui';
import { RestoreScreen } from './restore-screen';
import { TakeOutScreen } from './take-out-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    'take-out': undefined;
    'restore-archive': undefined;
  }
}

function TakeOutLinks() {
  const { openScreen } = useNavigation();
  const canRestore = !useSession().isFormerMember();
  return (
    <>
      <ListRow
        icon={PackageOpen}
        title="Take everything out"
        subtitle="A copy that needs no app"
        onPress={() => openScreen('take-out')}
      />
      {canRestore && (
        <ListRow
          icon={ArchiveRestore}
          title="Bring an archive in"
          subtitle="From this vault or another"
          onPress={() => openScreen('restore-archive')}
        />
      )}
    </>
  );
}

export const takeOutFeature: Feature = {
  screens: { 'take-out': TakeOutScreen, 'restore-archive': RestoreScreen },
  slots: { settingsLink: TakeOutLinks },
};
