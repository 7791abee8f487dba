import { mergeSorted } from './collections';

/** A set that sorts when it is read. It keeps its previous order, so only the added items are compared. */
export class SortedSet<Item> {
  private sorted: readonly Item[] = [];
  private added: Item[] = [];
  /** Items of `sorted` or `added` that are no longer in the set. */
  private readonly deleted = new Set<Item>();

  constructor(private readonly compare: (a: Item, b: Item) => number) {}

  /** `item` must not be in the set. */
  add(item: Item): void {
    if (!this.deleted.delete(item)) this.added.push(item);
  }

  /** Skips the sort. `items` must be in order, and not in the set. */
  addSorted(items: readonly Item[]): void {
    this.replaceItems(mergeSorted(this.toArray(), items, this.compare));
  }

  /** `item` must be in the set. */
  delete(item: Item): void {
    this.deleted.add(item);
    // An emptied set keeps no reference to its items, so locked logins leave memory.
    if (this.deleted.size === this.sorted.length + this.added.length) this.replaceItems([]);
  }

  toArray(): readonly Item[] {
    if (this.added.length + this.deleted.size > 0) {
      const additions = [...this.omitDeleted(this.added)].sort(this.compare);
      this.replaceItems(mergeSorted(this.omitDeleted(this.sorted), additions, this.compare));
    }
    return this.sorted;
  }

  private omitDeleted(items: readonly Item[]): readonly Item[] {
    return this.deleted.size === 0 ? items : items.filter((item) => !this.deleted.has(item));
  }

  private replaceItems(sorted: readonly Item[]): void {
    this.sorted = sorted;
    this.added = [];
    this.deleted.clear();
  }
}
