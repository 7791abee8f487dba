import { useIsFocused } from '@react-navigation/native';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '../../platform/ports';
import { useSaveDraft } from '../../shared/drafts';
import { useNavigation } from '../../shared/navigation';
import { usePlatform } from '../../shared/platform';

const isFormTakingDropsAtom = atom(false);

function useFileDrops(isEnabled: boolean, onDrop: (files: PickedFile[]) => void): void {
  const { watchFileDrops } = usePlatform().scanning;
  const handleDrop = useEffectEvent(onDrop);
  useEffect(
    () => (isEnabled ? watchFileDrops?.((files) => handleDrop(files)) : undefined),
    [isEnabled, watchFileDrops],
  );
}

/** While the form is on screen, dropped files go to it instead of starting a new document. */
export function useFormFileDrops(onDrop: (files: PickedFile[]) => void): void {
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
  useFileDrops(!useAtomValue(isFormTakingDropsAtom), (files) => {
    openTab('vault');
    openScreen('import-files', { draftId: saveDraft(files) });
  });
  return null;
}
