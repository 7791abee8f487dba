export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function getOrCreate<Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  createValue: (key: Key) => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue(key);
    map.set(key, value);
  }
  return value;
}

/** Many times faster than `Array.prototype.flat` on long lists. */
export function concatLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...lists);
}

type Comparator<Item> = (a: Item, b: Item) => number;

/** The index of the first item of `sorted` that comes after `item`. */
function findInsertionIndex<Item>(sorted: readonly Item[], item: Item, compare: Comparator<Item>): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sorted[middle] as Item, item) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Merges two sorted lists with one binary search per item of the shorter one. */
export function mergeSorted<Item>(a: readonly Item[], b: readonly Item[], compare: Comparator<Item>): readonly Item[] {
  const [longer, shorter] = a.length < b.length ? [b, a] : [a, b];
  if (shorter.length === 0) return longer;
  const merged: Item[] = [];
  let copiedCount = 0;
  for (const item of shorter) {
    const insertionIndex = findInsertionIndex(longer, item, compare);
    while (copiedCount < insertionIndex) merged.push(longer[copiedCount++] as Item);
    merged.push(item);
  }
  return merged.concat(longer.slice(copiedCount));
}
