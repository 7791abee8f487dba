import Archive from 'lucide-react-native/icons/archive';
import { DetailPlaceholder } from '../../shared/detail-placeholder';
import type { Feature } from '../../shared/feature';
import { ConflictScreen } from './conflict-screen';
import { HistoryScreen } from './history-screen';
import { RecordFormScreen } from './record-form-screen';
import { RecordScreen } from './record-screen';
import { ShareScreen } from './share-screen';
import { TrashScreen } from './trash-screen';
import { VaultScreen } from './vault-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    share: { id: string };
    history: { id: string };
    conflict: { id: string };
    trash: undefined;
  }
}

export const vaultFeature: Feature = {
  tab: { name: 'vault', label: 'Vault', icon: Archive, Root: VaultScreen, showsPreview: true, DetailPlaceholder },
  screens: {
    record: RecordScreen,
    'record-form': RecordFormScreen,
    share: ShareScreen,
    history: HistoryScreen,
    conflict: ConflictScreen,
    trash: TrashScreen,
  },
};
