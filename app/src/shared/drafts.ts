import { generateId, type Kind } from '@vault/core';
import { createContext, use, useCallback, useEffect, useState } from 'react';
import { useNavigation } from './navigation';
import { usePlatform } from './platform';

/** Values on their way to a screen that must not appear in its URL. They last as long as the session. */
export const DraftsContext = createContext<Map<string, unknown> | undefined>(undefined);

export function useSaveDraft(): (draft: unknown) => string {
  const drafts = use(DraftsContext);
  const platform = usePlatform();
  return useCallback(
    (draft) => {
      const draftId = generateId(platform.crypto);
      drafts?.set(draftId, draft);
      return draftId;
    },
    [drafts, platform],
  );
}

/** Takes a draft out of the store. It is undefined after a reload. */
export function useDraft(draftId: string | undefined): unknown {
  const drafts = use(DraftsContext);
  const [draft] = useState(() => drafts?.get(draftId ?? ''));
  useEffect(() => void drafts?.delete(draftId ?? ''), [drafts, draftId]);
  return draft;
}

/** Opens the form for a new record of any kind, with some fields filled in. */
export function useOpenNewRecordForm(): <Data extends object>(kind: Kind<Data>, draft?: Partial<Data>) => void {
  const { openScreen } = useNavigation();
  const saveDraft = useSaveDraft();
  return (kind, draft) =>
    openScreen('record-form', draft ? { kind: kind.name, draftId: saveDraft(draft) } : { kind: kind.name });
}
