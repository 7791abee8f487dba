import { useIsFocused } from '@react-navigation/native';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { useSaveDraft } from '../../shared/drafts';
import { useNavigation } from '../../shared/navigation';
import { usePlatform } from '../../shared/platform';
import type { FileSelection } from './page-draft';

const isFormTakingDropsAtom = atom(false);

function useFileDrops(isEnabled: boolean, onDrop: (selection: FileSelection) => void): void {
  const { watchFileDrops } = usePlatform().scanning;
  const handleDrop = useEffectEvent(onDrop);
  useEffect(
    () => (isEnabled ? watchFileDrops?.((files) => handleDrop({ files, source: 'files' })) : undefined),
    [isEnabled, watchFileDrops],
  );
}

/** While the form is on screen, dropped files go to it instead of starting a new document. */
export function useFormFileDrops(onDrop: (selection: FileSelection) => void): void {
  const isFocused = useIsFocused();
  const setIsFormTakingDrops = useSetAtom(isFormTakingDropsAtom);
  useFileDrops(isFocused, onDrop);
  useEffect(() => {
    if (!isFocused) return;
    setIsFormTakingDrops(true);
    return () => setIsFormTakingDrops(false);
  }, [isFocused, setIsFormTakingDrops]);
}

export function FileDropListener() {
  const { openTab, openScreen } = useNavigation();
  const saveDraft = useSaveDraft();
  useFileDrops(!useAtomValue(isFormTakingDropsAtom), (selection) => {
    openTab('vault');
    openScreen('import-files', { draftId: saveDraft(selection) });
  });
  return null;
}
