/** A set that sorts when it is read. It starts from its previous order, so a few changes cost one pass, not a full sort. */
export class SortedSet<Item> {
  private sorted: readonly Item[] = [];
  private readonly added = new Set<Item>();
  private readonly deleted = new Set<Item>();

  constructor(private readonly compare: (a: Item, b: Item) => number) {}

  /** `item` must not be in the set. */
  add(item: Item): void {
    this.added.add(item);
  }

  delete(item: Item): void {
    if (!this.added.delete(item)) this.deleted.add(item);
    // An emptied set keeps no reference to its items, so locked logins leave memory.
    if (this.deleted.size === this.sorted.length) {
      this.sorted = [];
      this.deleted.clear();
    }
  }

  toArray(): readonly Item[] {
    const { added, deleted } = this;
    if (added.size + deleted.size > 0) {
      const kept = deleted.size > 0 ? this.sorted.filter((item) => !deleted.has(item)) : this.sorted;
      this.sorted = [...added].concat(kept).sort(this.compare);
      added.clear();
      deleted.clear();
    }
    return this.sorted;
  }
}
