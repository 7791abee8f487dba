import type { Relation } from '@vault/core/tree';
import Network from 'lucide-react-native/icons/network';
import type { Feature } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { ListRow } from '../../ui';
import { ImportTreeScreen } from './import-tree-screen';
import { PersonFormScreen } from './person-form';
import { PersonTreeSection } from './person-section';
import { TreeScreen } from './tree-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    tree: { focusId: string } | undefined;
    /** Edits the person `id`, or adds one, optionally as the `relation` of `relativeId`. */
    'tree-person': { id?: string; relativeId?: string; relation?: Relation } | undefined;
    'import-tree': undefined;
  }
}

function TreeLink() {
  const { openScreen } = useNavigation();
  return (
    <ListRow icon={Network} title="Family tree" subtitle="Who is who, and how" onPress={() => openScreen('tree')} />
  );
}

export const treeFeature: Feature = {
  screens: { tree: TreeScreen, 'tree-person': PersonFormScreen, 'import-tree': ImportTreeScreen },
  slots: { familyLink: TreeLink, recordSection: PersonTreeSection },
};
