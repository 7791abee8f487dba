import type { Session } from '@vault/core';
import { useEffect } from 'react';
import { useShowError } from '../../shared/async-state';
import { type Feature, useFeatures } from '../../shared/feature';
import { type Navigation, useNavigation } from '../../shared/navigation';
import { useObservable } from '../../shared/observable';
import { usePlatform } from '../../shared/platform';
import { useSession } from '../../shared/session';

function canShowRecord(session: Session, features: readonly Feature[], id: string): boolean {
  const kindName = session.records.get(id)?.kind;
  return features.some(({ kindViews = [] }) => kindViews.some(({ kind }) => kind.name === kindName));
}

async function openReference(
  reference: string,
  features: readonly Feature[],
  context: { session: Session; navigation: Navigation },
): Promise<void> {
  const { session, navigation } = context;
  // A notification usually arrives before its record does, or before the key that opens it.
  if (!canShowRecord(session, features, reference)) await session.sync.syncNow();
  if (!canShowRecord(session, features, reference)) {
    for (const feature of features) if (await feature.openNotification?.(reference, context)) return;
  }
  // The record screen leads from a child record to its parent, and explains a record that is gone or locked.
  navigation.openScreen('record', { id: reference });
}

/** Opens what a tapped notification refers to. A tap on a locked vault waits in the port until this hook mounts. */
export function useTapRouting(): void {
  const session = useSession();
  const navigation = useNavigation();
  const features = useFeatures();
  const showError = useShowError();
  const { push, clock } = usePlatform();
  const reference = useObservable(push.tappedReference);
  useEffect(() => {
    if (reference === undefined) return;
    // After an unlock the navigators mount in the same commit as this hook, and accept actions only after it.
    return clock.setTimer(() => {
      push.tappedReference.setValue(undefined);
      openReference(reference, features, { session, navigation }).catch(showError);
    }, 0);
  }, [reference, push, clock, features, session, navigation, showError]);
}
