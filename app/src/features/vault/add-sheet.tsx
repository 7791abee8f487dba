import { useShowError } from '../../shared/async-state';
import { useOpenNewRecordForm, useSaveDraft } from '../../shared/drafts';
import { useFeatures } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { usePlatform } from '../../shared/platform';
import { ActionSheet, type SheetAction } from '../../ui';

export function AddSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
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
      .filter((view) => view.isAddableInVault)
      .map(({ label, icon, kind }) => ({ title: label, icon, onPress: () => openNewRecordForm(kind) })),
  ]);
  return <ActionSheet title="Add to the vault" isOpen={isOpen} onClose={onClose} actions={actions} />;
}
