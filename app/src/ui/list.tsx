import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef, useFlashListContext } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Freeze } from 'react-freeze';
import { type LayoutChangeEvent, Platform, View, type ViewProps } from 'react-native';
import { KEYBOARD_SCROLL_PROPS } from './keyboard';
import { SPACING } from './theme';

/** Keeps the last row clear of a floating button. */
const BOTTOM_PADDING = 96;

/** FlashList lays out every item on each change, so it gets more of them only as the member scrolls. */
const INITIAL_ITEM_COUNT = 200;

export interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled: a row's state must follow its item, not its component. */
  renderItem: (item: Item) => ReactElement | null;
  getItemType?: (item: Item) => string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState: ReactElement | null;
  /** For a conversation: opens at the last row, and follows new rows. */
  startsAtEnd?: boolean;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** Drops the late layout event of a row that the list no longer has, on which FlashList throws. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  function handleLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }
  return <View {...props} onLayout={handleLayout} />;
}

interface LazyListProps<Item> extends Omit<ListProps<Item>, 'items'> {
  /** Returns the first `count` items, or all if there are fewer. It must be memoized. */
  listItems: (count: number) => readonly Item[];
}

/** A virtualized list. Put it in a `Screen` with `isScrollable={false}`. */
export function List<Item>({ items, ...props }: ListProps<Item>) {
  return <LazyList {...props} listItems={useCallback((count) => items.slice(0, count), [items])} />;
}

/** A `List` whose items are computed only as far as the member has scrolled. */
export function LazyList<Item>({
  listItems,
  getKey,
  renderItem,
  getItemType,
  header,
  footer,
  emptyState,
  startsAtEnd,
  ref,
}: LazyListProps<Item>) {
  // In a browser the rows of a hidden screen measure zero, so an unfrozen list would render every one of them.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useEffect(() => {
    if (Platform.OS !== 'web' || isHidden) return;
    // A scroll that ends after the screen was hidden reports offset 0, so the list must read its offset again.
    (listRef.current?.getScrollableNode() as HTMLElement | undefined)?.dispatchEvent(new Event('scroll'));
  }, [isHidden, listRef]);
  const [loadedCount, setLoadedCount] = useState(startsAtEnd ? Infinity : INITIAL_ITEM_COUNT);
  const loadedItems = useMemo(() => listItems(loadedCount), [listItems, loadedCount]);
  return (
    <Freeze freeze={isHidden}>
      <FlashList
        ref={listRef}
        data={loadedItems}
        onEndReached={() => setLoadedCount(Math.max(loadedCount, 2 * loadedItems.length))}
        onEndReachedThreshold={3}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={({ item }) => renderItem(item)}
        CellRendererComponent={Cell}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        // By default a row added at the top would appear outside the visible area.
        maintainVisibleContentPosition={
          startsAtEnd ? { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 } : { disabled: true }
        }
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={{
          paddingHorizontal: SPACING.sm,
          paddingBottom: startsAtEnd ? SPACING.sm : BOTTOM_PADDING,
        }}
      />
    </Freeze>
  );
}
