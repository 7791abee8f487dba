import { useIsFocused } from '@react-navigation/native';
import { Observable } from '@vault/core';
import { type FeedName, getUnreadTracker } from '@vault/core/conversation';
import { useCallback, useEffect, useState } from 'react';
import { useLoadedValue, useShowError } from '../../shared/async-state';
import { useObservable } from '../../shared/observable';
import { useSession } from '../../shared/session';

const NO_UNREAD_IDS = new Observable<ReadonlySet<string>>(new Set());

function useUnreadState(feedName: FeedName) {
  const session = useSession();
  const tracker = useLoadedValue(useCallback(() => getUnreadTracker(session, feedName), [session, feedName])).value;
  return { tracker, unreadIds: useObservable(tracker?.unreadIds ?? NO_UNREAD_IDS) };
}

export function useUnreadCount(feedName: FeedName): number {
  return useUnreadState(feedName).unreadIds.size;
}

/** Marks the feed as read while the screen has the focus. Returns the ids that were unread during this visit. */
export function useMarkFeedRead(feedName: FeedName): ReadonlySet<string> {
  const { tracker, unreadIds } = useUnreadState(feedName);
  const isFocused = useIsFocused();
  const showError = useShowError();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  useEffect(() => {
    if (!isFocused || unreadIds.size === 0) return;
    setNewIds((earlierIds) => new Set([...earlierIds, ...unreadIds]));
    tracker?.markAllRead().catch(showError);
  }, [tracker, unreadIds, isFocused, showError]);
  return newIds;
}
