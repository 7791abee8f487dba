// Keeps what was typed into a login form while logins are locked, as ciphertext under the logins key.
import { useRoute } from '@react-navigation/native';
import type { Bytes } from '@vault/core';
import { decryptDraft, encryptDraftOnLock, type LoginDraft } from '@vault/core/logins';
import { use, useCallback, useEffect, useEffectEvent } from 'react';
import { useLoadedValue } from '../../shared/async-state';
import { DraftsContext, useDraft } from '../../shared/drafts';
import { useSession } from '../../shared/session';

/** The route outlives the form, which unmounts on a lock. */
function useDraftId(): string {
  return `locked-login-${useRoute().key}`;
}

export function useKeepDraftOnLock(getDraft: () => LoginDraft): void {
  const session = useSession();
  const drafts = use(DraftsContext);
  const draftId = useDraftId();
  const getLatestDraft = useEffectEvent(getDraft);
  useEffect(
    () =>
      encryptDraftOnLock(
        session,
        () => getLatestDraft(),
        (ciphertext) => drafts?.set(draftId, ciphertext),
      ),
    [session, drafts, draftId],
  );
}

export function useRestoredDraft(): { isLoading: boolean; restored?: LoginDraft } {
  const session = useSession();
  const ciphertext = useDraft(useDraftId()) as Promise<Bytes> | undefined;
  const { value, error } = useLoadedValue(
    useCallback(async () => ciphertext && decryptDraft(session, await ciphertext), [session, ciphertext]),
  );
  return { isLoading: ciphertext !== undefined && !value && !error, restored: value };
}
