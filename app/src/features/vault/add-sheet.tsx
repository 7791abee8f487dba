import { useShowError } from '../../shared/async-state';
import { useOpenNewRecordForm, useSaveDraft } from '../../shared/drafts';
import { useFeatures } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { usePlatform } from '../../shared/platform';
import { ActionSheet, type SheetAction } from '../../ui';

interface AddSheetProps {
  isOpen: boolean;
  /** The Vault's selected filter. Its kinds are offered too, unless their feature has its own `addActions`. */
  filter: string | undefined;
  onClose: () => void;
}

export function AddSheet({ isOpen, filter, onClose }: AddSheetProps) {
  const context = { navigation: useNavigation(), platform: usePlatform(), saveDraft: useSaveDraft() };
  const openNewRecordForm = useOpenNewRecordForm();
  const showError = useShowError();
  const actions = useFeatures().flatMap(({ addActions = [], kindViews = [] }): SheetAction[] => [
    ...addActions.map((action) => ({
      title: action.label,
      icon: action.icon,
      onPress: () => void Promise.resolve(action.run(context)).catch(showError),
    })),
    ...kindViews
      .filter(
        (view) =>
          view.isAddableInVault || (filter !== undefined && view.vaultFilter === filter && addActions.length === 0),
      )
      .map(({ label, icon, kind }) => ({ title: label, icon, onPress: () => openNewRecordForm(kind) })),
  ]);
  return <ActionSheet title="Add to the vault" isOpen={isOpen} onClose={onClose} actions={actions} />;
}
