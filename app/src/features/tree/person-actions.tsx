import { canEditRecord, personKind } from '@vault/core';
import { type FamilyGraph, getRelatives, type Relation } from '@vault/core/tree';
import Baby from 'lucide-react-native/icons/baby';
import Heart from 'lucide-react-native/icons/heart';
import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Users from 'lucide-react-native/icons/users';
import { useNavigation } from '../../shared/navigation';
import { useRecord } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';
import { ActionSheet, type SheetAction } from '../../ui';

interface PersonActionsProps {
  graph: FamilyGraph;
  personId: string;
  isOpen: boolean;
  onClose: () => void;
  /** Absent when the tree is already drawn around this person. */
  onFocus?: () => void;
}

/** What a tap on a card offers. */
export function PersonActions({ graph, personId: id, isOpen, onClose, onFocus }: PersonActionsProps) {
  const session = useSession();
  const { openScreen } = useNavigation();
  const record = useRecord(personKind, id);
  if (!record) return null;
  const canEdit = canEditRecord(session, record);
  const hasParents = getRelatives(graph, id).parents.length > 0;
  const addRelative = (relation: Relation) => () => openScreen('tree-person', { relativeId: id, relation });
  const actions: (SheetAction | false)[] = [
    onFocus !== undefined && { title: 'Show their family', icon: Network, onPress: onFocus },
    canEdit && { title: 'Add parent', icon: UserRoundPlus, onPress: addRelative('parent') },
    { title: 'Add partner', icon: Heart, onPress: addRelative('partner') },
    { title: 'Add child', icon: Baby, onPress: addRelative('child') },
    hasParents && { title: 'Add brother or sister', icon: Users, onPress: addRelative('sibling') },
    canEdit && { title: 'Edit', icon: Pencil, onPress: () => openScreen('tree-person', { id }) },
    { title: 'Open their page', icon: UserRound, onPress: () => openScreen('record', { id }) },
  ];
  return (
    <ActionSheet
      title={record.data.name}
      isOpen={isOpen}
      onClose={onClose}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
